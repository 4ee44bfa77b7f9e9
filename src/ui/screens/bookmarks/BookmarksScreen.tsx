import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPassage } from '../../../domain/bible/citation';
import { chapterPassage, versePassage } from '../../../domain/bible/passage';
import { fromVerseId } from '../../../domain/bible/verseKey';
import type { Bookmark } from '../../../domain/records';
import { cleanText, LENGTH_LIMITS } from '../../../domain/text';
import { useQuery, useServices } from '../../../state/services';
import { Screen } from '../../bars/Screen';
import { FormField, lengthProblem } from '../../blocks/FormField';
import { IconButton } from '../../blocks/Icon';
import { EmptyState, ListRow } from '../../blocks/lists';
import { attempt } from '../../blocks/toasts';
import { useLanguage } from '../../messages/i18n';
import { useOpenPassage } from '../../routes/params';
import { Confirm } from '../../sheets/Confirm';
import { layout } from '../../theme/tokens';

export function BookmarksScreen(): ReactElement {
  const { t } = useTranslation();
  const [language, openPassage, { library }] = [useLanguage(), useOpenPassage(), useServices()];
  const { data } = useQuery(['bookmarks'], ['bookmark'], () =>
    library.select('bookmark', 'ORDER BY createdAt DESC'),
  );
  /** With a label it is being renamed; without, deleted. */
  const [asked, ask] = useState<{ id: string; label?: string }>();

  async function confirm({ id, label }: NonNullable<typeof asked>): Promise<void> {
    if (label !== undefined && (!label.trim() || lengthProblem(label, LENGTH_LIMITS.bookmarkLabel)))
      return;
    const change =
      label === undefined ? { deleted: true as const } : { patch: { label: cleanText(label) } };
    if (await attempt(library.write([{ kind: 'bookmark', id, ...change }]))) ask(undefined);
  }
  function renderBookmark({
    item: { id, label, verseId, wholeChapter },
  }: {
    item: Bookmark;
  }): ReactElement {
    const passage = (wholeChapter ? chapterPassage : versePassage)(fromVerseId(verseId));
    const citation = formatPassage(passage, language);
    return (
      <View style={layout.row}>
        <ListRow
          style={layout.fill}
          title={label}
          detail={label !== citation && citation}
          onPress={() => openPassage(passage)}
        />
        <IconButton
          icon="pencil-outline"
          label={t('library.rename')}
          onPress={() => ask({ id, label })}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={() => ask({ id })}
        />
      </View>
    );
  }
  const renaming = asked?.label !== undefined;
  return (
    <Screen title={t('library.bookmarks')}>
      {data?.length === 0 && <EmptyState text={t('library.noBookmarks')} />}
      <FlashList data={data} renderItem={renderBookmark} />
      {asked && (
        <Confirm
          question={t(renaming ? 'library.rename' : 'common.deleteQuestion')}
          action={t(renaming ? 'common.save' : 'common.delete')}
          onCancel={() => ask(undefined)}
          onConfirm={() => void confirm(asked)}
        >
          {asked.label !== undefined && (
            <FormField
              label={t('library.name')}
              text={asked.label}
              limit={LENGTH_LIMITS.bookmarkLabel}
              problem={!asked.label.trim() && t('library.required')}
              onChange={label => ask({ ...asked, label })}
            />
          )}
        </Confirm>
      )}
    </Screen>
  );
}
