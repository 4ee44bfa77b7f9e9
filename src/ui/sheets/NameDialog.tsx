import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { cleanText } from '../../domain/text';
import { FormField, lengthProblem } from '../blocks/FormField';
import { attempt } from '../blocks/toasts';
import { Confirm } from './Confirm';

export interface NameRules {
  limit: number;
  /** Whether another already has a name, so that taking it would merge the two. */
  merges?: (name: string) => boolean;
  problem?: (name: string) => string | undefined;
}

interface NameDialogProps extends NameRules {
  title: string;
  name: string;
  save: (name: string) => Promise<void>;
  onClose: () => void;
}

export function NameDialog({ limit, onClose, ...props }: NameDialogProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(props.name);
  const [tried, setTried] = useState(false);
  const name = cleanText(typed);
  const merges = props.merges?.(name);
  const problem = name ? props.problem?.(name) : tried && t('library.required');
  function save(): void {
    setTried(true);
    if (!name || problem || lengthProblem(name, limit)) return;
    void attempt(props.save(name)).then(done => done && onClose());
  }
  return (
    <Confirm
      question={merges ? t('library.mergeQuestion') : props.title}
      action={t(merges ? 'library.merge' : 'common.save')}
      onCancel={onClose}
      onConfirm={save}
    >
      <FormField
        autoFocus
        label={t('library.name')}
        text={typed}
        limit={limit}
        problem={problem}
        onChange={setTyped}
        onSubmit={save}
      />
    </Confirm>
  );
}
