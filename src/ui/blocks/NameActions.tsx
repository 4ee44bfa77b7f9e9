import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDelete } from '../sheets/Confirm';
import { NameDialog, type NameRules } from '../sheets/NameDialog';
import { IconButton } from './Icon';

interface NameActionsProps extends NameRules {
  name: string;
  rename: (name: string) => Promise<void>;
  remove: () => Promise<void>;
  removeQuestion: string;
}

/** Rename and Delete, for a bookmark, a folder or a tag. */
export function NameActions(props: NameActionsProps): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<'rename' | 'remove'>();
  const close = (): void => setAsking(undefined);
  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('library.rename')}
        onPress={() => setAsking('rename')}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => setAsking('remove')}
      />
      {asking === 'remove' && (
        <ConfirmDelete question={props.removeQuestion} remove={props.remove} onClose={close} />
      )}
      {asking === 'rename' && (
        <NameDialog {...props} title={t('library.rename')} save={props.rename} onClose={close} />
      )}
    </>
  );
}
