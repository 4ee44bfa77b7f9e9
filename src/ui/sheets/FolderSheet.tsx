import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { spellPath, type FolderLabel } from '../../domain/labels';
import { useFolders } from '../../state/notes';
import { MenuSheet } from './Sheet';

export function FolderSheet(props: {
  onChoose: (folder: FolderLabel | undefined) => void;
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const folders = useFolders();
  if (!folders) return null;
  return (
    <MenuSheet
      title={t('library.chooseFolder')}
      onClose={props.onClose}
      items={[undefined, ...folders].map(folder => ({
        icon: folder ? 'folder-outline' : 'folder-off-outline',
        title: folder ? spellPath(folder) : t('library.noFolder'),
        onPress: () => props.onChoose(folder),
      }))}
    />
  );
}
