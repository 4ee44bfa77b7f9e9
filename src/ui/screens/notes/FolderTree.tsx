import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { FolderLabel } from '../../../domain/labels';
import { Icon, type IconName } from '../../blocks/Icon';
import { Label } from '../../blocks/Label';
import { markCurrent } from '../../blocks/markCurrent';
import { Tap } from '../../blocks/Tap';
import { color, layout, space } from '../../theme/tokens';

interface FolderTreeProps {
  folders: readonly FolderLabel[];
  chosen: FolderLabel | undefined;
  onChoose: (id: string | undefined) => void;
}

/** Open along the way to the chosen folder, and one step beyond it. */
export function FolderTree({ folders, chosen, onChoose }: FolderTreeProps): ReactElement {
  const { t } = useTranslation();
  const opened = new Set<string | null>([null]);
  for (let up = chosen; up; up = folders.find(({ id }) => id === up?.parentId)) opened.add(up.id);
  const parents = new Set(folders.map(folder => folder.parentId));

  function row(id: string | undefined, name: string, icon: IconName, depth: number): ReactElement {
    const current = id === chosen?.id;
    const indent = { paddingLeft: space.l + depth * space.xl, paddingRight: space.m, gap: space.s };
    return (
      <Tap
        key={id ?? ''}
        {...markCurrent(current)}
        style={[layout.row, indent, current && { backgroundColor: color.tint }]}
        onPress={() => onChoose(id)}
      >
        <Icon icon={icon} size={20} tone="primary" />
        <Label bold={current} numberOfLines={1} style={layout.fill}>
          {name}
        </Label>
        {id !== undefined && parents.has(id) && (
          <Icon icon={opened.has(id) ? 'chevron-down' : 'chevron-right'} size={20} tone="quiet" />
        )}
      </Tap>
    );
  }
  return (
    <ScrollView>
      {row(undefined, t('library.allFolders'), 'notebook-outline', 0)}
      {folders
        .filter(folder => opened.has(folder.parentId))
        .map(({ id, name, path }) =>
          row(id, name, opened.has(id) ? 'folder-open-outline' : 'folder-outline', path.length - 1),
        )}
    </ScrollView>
  );
}
