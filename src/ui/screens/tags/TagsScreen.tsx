import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLabels, useNotes, useTagCounts } from '../../../state/notes';
import { Screen } from '../../bars/Screen';
import { LabelActions } from '../../blocks/LabelActions';
import { Band, EmptyState, ListRow } from '../../blocks/lists';
import { NoteList } from '../../blocks/NoteList';
import { PillButton } from '../../blocks/PillButton';
import { ChipRow } from '../../blocks/ToggleChip';
import { useRoutes, type ScreenProps } from '../../routes/params';

export function TagsScreen(): ReactElement {
  const { t } = useTranslation();
  const [routes, tags] = [useRoutes(), useTagCounts()];
  return (
    <Screen tab title={t('common.Tags')}>
      {tags?.length === 0 && <EmptyState text={t('library.noTags')} />}
      <FlashList
        data={tags}
        renderItem={({ item: { id, name, uses } }) => (
          <ListRow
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

export function TagScreen({ route: { params }, navigation }: ScreenProps<'Tag'>): ReactElement {
  const { t } = useTranslation();
  const [notes, related = []] = [useNotes({ tagId: params.id }), useTagCounts(params.id)];
  const tags = useLabels('tag');
  const tag = tags?.find(({ id }) => id === params.id);
  const gone = tags !== undefined && !tag;
  const focused = useIsFocused();
  useEffect(() => {
    if (gone && focused) navigation.goBack();
  }, [gone, focused, navigation]);
  return (
    <Screen title={tag?.name ?? ''} actions={<LabelActions kind="tag" id={params.id} />}>
      {related.length > 0 && <Band>{t('library.relatedTags')}</Band>}
      <ChipRow>
        {related.map(({ id, name, uses }) => (
          <PillButton
            key={id}
            text={`${name} · ${uses}`}
            onPress={() => navigation.push('Tag', { id })}
          />
        ))}
      </ChipRow>
      <Band>{t('library.taggedItems')}</Band>
      <NoteList notes={notes} />
    </Screen>
  );
}
