import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotes } from '../../../state/notes';
import { useQuery } from '../../../state/services';
import { Screen } from '../../bars/Screen';
import { Action } from '../../blocks/Action';
import { EmptyState } from '../../blocks/lists';
import { NoteList } from '../../blocks/NoteList';
import { ChipRow, ToggleChip } from '../../blocks/ToggleChip';
import { useRoutes } from '../../routes/params';

export function NotesScreen(): ReactElement {
  const { t } = useTranslation();
  const routes = useRoutes();
  const [folderId, setFolderId] = useState<string>();
  const notes = useNotes({ folderId });
  const { data: folders = [] } = useQuery(['folders'], ['folder'], ({ library }) =>
    library.select('folder', 'ORDER BY name'),
  );
  return (
    <Screen tab title={t('common.Notes')}>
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
