import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '../../../domain/ids';
import { named, type FolderLabel } from '../../../domain/labels';
import { LENGTH_LIMITS } from '../../../domain/text';
import { deleteLabel, renameFolder } from '../../../state/notes';
import { useServices } from '../../../state/services';
import { IconButton } from '../../blocks/Icon';
import { NameActions } from '../../blocks/NameActions';
import { NameDialog } from '../../sheets/NameDialog';

/** Makes a folder inside the chosen one, and renames or deletes that. */
export function FolderActions(props: {
  folders: readonly FolderLabel[];
  chosen: FolderLabel | undefined;
}): ReactElement {
  const { folders, chosen } = props;
  const { t } = useTranslation();
  const { library } = useServices();
  const [creating, setCreating] = useState(false);
  const inside = (id: string | null): FolderLabel[] => folders.filter(f => f.parentId === id);
  const parentId = chosen?.id ?? null;
  const title = chosen ? t('library.newFolderIn', { name: chosen.name }) : t('library.newFolder');
  return (
    <>
      <IconButton icon="folder-plus-outline" label={title} onPress={() => setCreating(true)} />
      {creating && (
        <NameDialog
          title={title}
          name=""
          limit={LENGTH_LIMITS.folderName}
          problem={name => named(inside(parentId), name) && t('library.nameTaken')}
          save={name =>
            library.write([{ kind: 'folder', id: newId(), fields: { name, parentId } }])
          }
          onClose={() => setCreating(false)}
        />
      )}
      {chosen && (
        <NameActions
          name={chosen.name}
          limit={LENGTH_LIMITS.folderName}
          merges={name => (named(inside(chosen.parentId), name) ?? chosen) !== chosen}
          rename={name => renameFolder(library, chosen, name)}
          remove={() => deleteLabel(library, 'folder', chosen)}
          removeQuestion={t('library.deleteFolderQuestion', { name: chosen.name })}
        />
      )}
    </>
  );
}
