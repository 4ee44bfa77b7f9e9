import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { byMember, named, TAG_SEPARATOR } from '../../../domain/labels';
import { LENGTH_LIMITS } from '../../../domain/text';
import { deleteLabel, renameTag, useTags } from '../../../state/notes';
import { useServices } from '../../../state/services';
import { Screen } from '../../bars/Screen';
import { ViewTabs } from '../../bars/ViewTabs';
import { ItemList } from '../../blocks/ItemList';
import { EmptyState } from '../../blocks/lists';
import { NameActions } from '../../blocks/NameActions';
import { useLeaveWhen, type ScreenProps } from '../../routes/params';
import { TagGraph } from './TagGraph';

export function TagScreen({ route: { params } }: ScreenProps<'Tag'>): ReactElement | null {
  const { t } = useTranslation();
  const [{ library }, tags] = [useServices(), useTags()];
  const [view, setView] = useState<'taggedItems' | 'relatedTags'>('taggedItems');
  const tag = tags && byMember(tags).get(params.id);
  useLeaveWhen(tags !== undefined && !tag);
  if (!tags || !tag) return null;
  return (
    <Screen
      title={tag.name}
      actions={
        <NameActions
          name={tag.name}
          limit={LENGTH_LIMITS.tagName}
          merges={name => (named(tags, name) ?? tag) !== tag}
          // Editors separate tags by commas, so a tag's name holds none.
          problem={name => (TAG_SEPARATOR.test(name) ? t('library.commaInTag') : undefined)}
          rename={name => renameTag(library, tag, name)}
          remove={() => deleteLabel(library, 'tag', tag)}
          removeQuestion={t('library.deleteTagQuestion', { name: tag.name })}
        />
      }
    >
      <ViewTabs
        views={{ taggedItems: t('library.taggedItems'), relatedTags: t('library.relatedTags') }}
        shown={view}
        onShow={setView}
      />
      {view === 'relatedTags' ? (
        <TagGraph tag={tag} />
      ) : (
        <ItemList filter={{ tag }} empty={<EmptyState text={t('library.unusedTag')} />} />
      )}
    </Screen>
  );
}
