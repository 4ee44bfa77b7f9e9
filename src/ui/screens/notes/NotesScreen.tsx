import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { byMember, spellPath } from '../../../domain/labels';
import { useFolders } from '../../../state/notes';
import { Screen } from '../../bars/Screen';
import { SyncBanner } from '../../bars/SyncBanner';
import { Action } from '../../blocks/Action';
import { IconButton } from '../../blocks/Icon';
import { ItemList } from '../../blocks/ItemList';
import { Band, EmptyState } from '../../blocks/lists';
import { useRoutes } from '../../routes/params';
import { color, layout, WIDE } from '../../theme/tokens';
import { FolderActions } from './FolderActions';
import { FolderTree } from './FolderTree';
import { NoteMenu, type ChosenNote } from './NoteMenu';

export function NotesScreen(): ReactElement {
  const { t } = useTranslation();
  const routes = useRoutes();
  const wide = useWindowDimensions().width >= WIDE;
  const [folderId, setFolderId] = useState<string>();
  const [note, setNote] = useState<ChosenNote>();
  const folders = useFolders() ?? [];
  const folder = byMember(folders).get(folderId ?? '');
  const empty = folder ? (
    <EmptyState
      text={t(
        folders.some(({ parentId }) => parentId === folder.id)
          ? 'library.onlyFolders'
          : 'library.emptyFolder',
      )}
    />
  ) : (
    <EmptyState text={t('library.noReflections')}>
      <Action mode="contained" onPress={() => routes.navigate('Tabs', { screen: 'Bible' })}>
        {t('library.openReader')}
      </Action>
    </EmptyState>
  );
  return (
    <Screen
      tab
      title={t('common.Notes')}
      actions={<FolderActions folders={folders} chosen={folder} />}
    >
      <SyncBanner />
      <View style={[layout.fill, wide && { flexDirection: 'row' }]}>
        {folders.length > 0 && (
          <View style={wide ? styles.beside : styles.above}>
            <FolderTree folders={folders} chosen={folder} onChoose={setFolderId} />
          </View>
        )}
        <View style={layout.fill}>
          {folders.length > 0 && (
            <Band>{folder ? spellPath(folder) : t('library.allFolders')}</Band>
          )}
          <ItemList
            filter={{ folder }}
            empty={empty}
            actions={({ kind, id }, title) =>
              kind !== 'material' && (
                <IconButton
                  icon="dots-vertical"
                  label={t('library.menuOf', { name: title })}
                  onPress={() => setNote({ kind, id, title })}
                />
              )
            }
          />
        </View>
      </View>
      {note && <NoteMenu note={note} onClose={() => setNote(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  beside: { width: 240, borderRightWidth: 1, borderColor: color.band },
  above: { maxHeight: '36%' },
});
