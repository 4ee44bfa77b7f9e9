import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLabels, useNotes } from '../../../state/notes';
import { Screen } from '../../bars/Screen';
import { Action } from '../../blocks/Action';
import { LabelActions } from '../../blocks/LabelActions';
import { EmptyState } from '../../blocks/lists';
import { NoteList } from '../../blocks/NoteList';
import { ChipRow, ToggleChip } from '../../blocks/ToggleChip';
import { useRoutes } from '../../routes/params';

export function NotesScreen(): ReactElement {
  const { t } = useTranslation();
  const routes = useRoutes();
  const [chosen, setFolderId] = useState<string>();
  const folders = useLabels('folder') ?? [];
  const folderId = folders.find(({ id }) => id === chosen)?.id;
  const notes = useNotes({ folderId });
  return (
    <Screen
      tab
      title={t('common.Notes')}
      actions={folderId !== undefined && <LabelActions kind="folder" id={folderId} />}
    >
      {folders.length > 0 && (
        <ChipRow>
          {[{ id: undefined, name: t('library.allFolders') }, ...folders].map(({ id, name }) => (
            <ToggleChip
              key={id ?? ''}
              icon="folder-outline"
              label={name}
              on={id === folderId}
              onPress={() => setFolderId(id)}
            />
          ))}
        </ChipRow>
      )}
      {notes?.length === 0 && (
        <EmptyState text={t('library.noReflections')}>
          <Action mode="contained" onPress={() => routes.navigate('Tabs', { screen: 'Bible' })}>
            {t('library.openReader')}
          </Action>
        </EmptyState>
      )}
      <NoteList notes={notes} />
    </Screen>
  );
}
