import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPassage } from '../../../domain/bible/citation';
import { chapterPassage, versePassage } from '../../../domain/bible/passage';
import { fromVerseId } from '../../../domain/bible/verseKey';
import type { Bookmark } from '../../../domain/records';
import { LENGTH_LIMITS } from '../../../domain/text';
import { useQuery, useServices } from '../../../state/services';
import { Screen } from '../../bars/Screen';
import { EmptyState, ListRow, RowWithActions } from '../../blocks/lists';
import { LongList } from '../../blocks/LongList';
import { NameActions } from '../../blocks/NameActions';
import { useLanguage } from '../../messages/i18n';
import { useOpenPassage } from '../../routes/params';

export function BookmarksScreen(): ReactElement {
  const { t } = useTranslation();
  const [language, openPassage, { library }] = [useLanguage(), useOpenPassage(), useServices()];
  const { data } = useQuery(['bookmarks'], ['bookmark'], () =>
    library.select('bookmark', 'ORDER BY createdAt DESC'),
  );

  function renderBookmark({
    item: { id, label, verseId, wholeChapter },
  }: {
    item: Bookmark;
  }): ReactElement {
    const passage = (wholeChapter ? chapterPassage : versePassage)(fromVerseId(verseId));
    const citation = formatPassage(passage, language);
    return (
      <RowWithActions
        actions={
          <NameActions
            name={label}
            limit={LENGTH_LIMITS.bookmarkLabel}
            rename={name => library.write([{ kind: 'bookmark', id, patch: { label: name } }])}
            remove={() => library.write([{ kind: 'bookmark', id, deleted: true }])}
            removeQuestion={t('library.deleteNamedQuestion', { name: label })}
          />
        }
      >
        <ListRow
          title={label}
          detail={label !== citation && citation}
          onPress={() => openPassage(passage)}
        />
      </RowWithActions>
    );
  }
  return (
    <Screen title={t('library.bookmarks')}>
      {data?.length === 0 && <EmptyState text={t('library.noBookmarks')} />}
      <LongList data={data} keyExtractor={({ id }) => id} renderItem={renderBookmark} />
    </Screen>
  );
}
