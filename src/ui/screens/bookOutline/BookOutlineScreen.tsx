import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chapterCount } from '../../../domain/bible/books';
import { bookName } from '../../../domain/bible/citation';
import { bookMap } from '../../../domain/outline/bookMap';
import { toPoints } from '../../../domain/outline/points';
import { formatOutline } from '../../../domain/outline/text/formatOutline';
import { useBookOutlines } from '../../../state/outlines/outlines';
import { useLinkedNotes } from '../../../state/reader/useReading';
import { Screen } from '../../bars/Screen';
import { Action } from '../../blocks/Action';
import { IconButton } from '../../blocks/Icon';
import { Band } from '../../blocks/lists';
import { LongList } from '../../blocks/LongList';
import { copy } from '../../blocks/toasts';
import { useLanguage } from '../../messages/i18n';
import type { ScreenProps } from '../../routes/params';
import { MapRow } from './MapRow';

export function BookOutlineScreen({ route, navigation }: ScreenProps<'BookOutline'>): ReactElement {
  const { book } = route.params;
  const { t } = useTranslation();
  const [language, outlines] = [useLanguage(), useBookOutlines(book)];
  const links = useLinkedNotes(book);
  const scope = { book, chapter: null };
  const rows = useMemo(
    () => (outlines ? bookMap(book, outlines.own, outlines.byChapter, language) : []),
    [book, outlines, language],
  );
  const edit = (): void => navigation.navigate('OutlineEditor', { scope });

  const own = outlines?.own ?? [];
  const copyOwn = (): void => copy(formatOutline(toPoints(own), scope, language));
  return (
    <Screen
      title={t('outlines.of', { name: bookName(book, language) })}
      actions={
        own.length === 0 ? (
          <Action onPress={edit}>{t('outlines.write')}</Action>
        ) : (
          <>
            <IconButton icon="content-copy" label={t('common.copy')} onPress={copyOwn} />
            <IconButton icon="pencil-outline" label={t('outlines.edit')} onPress={edit} />
          </>
        )
      }
    >
      <Band>
        {t('outlines.progress', { done: outlines?.byChapter.size ?? 0, total: chapterCount(book) })}
      </Band>
      <LongList
        data={rows}
        extraData={links}
        getItemType={row => row.kind}
        renderItem={({ item }) => (
          <MapRow row={item} book={book} outlined={outlines?.byChapter} links={links} />
        )}
      />
    </Screen>
  );
}
