import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTagCounts } from '../../../state/notes';
import { Screen } from '../../bars/Screen';
import { EmptyState, ListRow } from '../../blocks/lists';
import { LongList } from '../../blocks/LongList';
import { useRoutes } from '../../routes/params';

export function TagsScreen(): ReactElement {
  const { t } = useTranslation();
  const [routes, tags] = [useRoutes(), useTagCounts()];
  return (
    <Screen tab title={t('common.Tags')}>
      {tags?.length === 0 && <EmptyState text={t('library.noTags')} />}
      <LongList
        data={tags}
        renderItem={({ item: { id, name, uses } }) => (
          <ListRow
            testID="tag"
            icon="tag-outline"
            title={name}
            note={String(uses)}
            onPress={() => routes.navigate('Tag', { id })}
          />
        )}
      />
    </Screen>
  );
}
