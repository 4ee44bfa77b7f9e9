import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { cleanText } from '../../domain/text';
import { Confirm } from '../sheets/Confirm';
import { FormField, lengthProblem } from './FormField';
import { IconButton } from './Icon';
import { attempt } from './toasts';

interface NameActionsProps {
  name: string;
  limit: number;
  /** Whether another already has a name, so that renaming would merge the two. */
  isTaken?: (name: string) => boolean;
  rename: (name: string) => Promise<void>;
  remove: () => Promise<void>;
  removeQuestion: string;
}

/** Rename and Delete, for a bookmark, a folder or a tag. */
export function NameActions(props: NameActionsProps): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<'rename' | 'remove'>();
  const [typed, setTyped] = useState('');
  const close = (): void => setAsking(undefined);
  const run = (write: Promise<void>): void => void attempt(write).then(done => done && close());
  const name = cleanText(typed);
  const merges = asking === 'rename' && props.isTaken?.(name);
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('library.rename')}
        onPress={() => (setTyped(props.name), setAsking('rename'))}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => setAsking('remove')}
      />
      {asking === 'remove' && (
        <Confirm
          question={props.removeQuestion}
          action={t('common.delete')}
          onCancel={close}
          onConfirm={() => run(props.remove())}
        />
      )}
      {asking === 'rename' && (
        <Confirm
          question={t(merges ? 'library.mergeQuestion' : 'library.rename')}
          action={t(merges ? 'library.merge' : 'common.save')}
          onCancel={close}
          onConfirm={() => name && !lengthProblem(name, props.limit) && run(props.rename(name))}
        >
          <FormField
            label={t('library.name')}
            text={typed}
            limit={props.limit}
            problem={!name && t('library.required')}
            onChange={setTyped}
          />
        </Confirm>
      )}
    </>
  );
}
