import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { moveNote } from '../../../state/notes';
import { useServices } from '../../../state/services';
import { attempt } from '../../blocks/toasts';
import { ConfirmDelete } from '../../sheets/Confirm';
import { FolderSheet } from '../../sheets/FolderSheet';
import { ListRow } from '../../blocks/lists';
import { Sheet } from '../../sheets/Sheet';

export interface ChosenNote {
  kind: 'reflection' | 'summary';
  id: string;
  title: string;
}

/** Moves or deletes one note. */
export function NoteMenu(props: { note: ChosenNote; onClose: () => void }): ReactElement {
  const { note, onClose } = props;
  const { kind, id } = note;
  const { t } = useTranslation();
  const { library } = useServices();
  const [step, setStep] = useState<'move' | 'delete'>();
  const move = (folderId: string | null): void =>
    void attempt(moveNote(library, note, folderId), t('library.moved'));
  if (step === 'move') {
    return <FolderSheet onChoose={folder => move(folder?.id ?? null)} onClose={onClose} />;
  }
  if (step === 'delete') {
    const remove = (): Promise<void> => library.write([{ kind, id, deleted: true }]);
    return (
      <ConfirmDelete
        question={t('library.deleteNamedQuestion', { name: note.title })}
        remove={remove}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={note.title} onClose={onClose}>
      <ListRow
        icon="folder-move-outline"
        title={t('library.move')}
        onPress={() => setStep('move')}
      />
      <ListRow
        icon="trash-can-outline"
        title={t('common.delete')}
        onPress={() => setStep('delete')}
      />
    </Sheet>
  );
}
