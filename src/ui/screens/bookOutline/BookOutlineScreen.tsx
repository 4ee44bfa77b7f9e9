import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chapterCount } from '../../../domain/bible/books';
import { bookName } from '../../../domain/bible/citation';
import { chapterPassage, versePassage } from '../../../domain/bible/passage';
import { bookMap, type BookMapRow } from '../../../domain/outline/bookMap';
import { toPoints } from '../../../domain/outline/points';
import { formatOutline, formatRange } from '../../../domain/outline/text/formatOutline';
import { useBookOutlines } from '../../../state/outlines/outlines';
import { useAppSelector } from '../../../state/store';
import { Screen } from '../../bars/Screen';
import { Action } from '../../blocks/Action';
import { ChapterGrid } from '../../blocks/ChapterGrid';
import { IconButton } from '../../blocks/Icon';
import { Label } from '../../blocks/Label';
import { Band } from '../../blocks/lists';
import { PointRow } from '../../blocks/outline/PointRow';
import { SectionButton } from '../../blocks/outline/SectionButton';
import { copy } from '../../blocks/toasts';
import { useLanguage } from '../../messages/i18n';
import { useOpenPassage, type ScreenProps } from '../../routes/params';
import { space } from '../../theme/tokens';
import { useLinkedNotes } from '../../../state/reader/useReading';

export function BookOutlineScreen({ route, navigation }: ScreenProps<'BookOutline'>): ReactElement {
  const { book } = route.params;
  const { t } = useTranslation();
  const [language, openPassage, outlines] = [
    useLanguage(),
    useOpenPassage(),
    useBookOutlines(book),
  ];
  const side = useAppSelector(state => state.reader.active);
  const links = useLinkedNotes(book);
  const scope = { book, chapter: null };
  const rows = useMemo(
    () => (outlines ? bookMap(book, outlines.own, outlines.byChapter, language) : []),
    [book, outlines, language],
  );
  const edit = (): void => navigation.navigate('OutlineEditor', { scope });

  function renderRow({ item: row }: { item: BookMapRow }): ReactElement {
    if (row.kind === 'chapters') {
      return (
        <ChapterGrid
          chapters={row.chapters.map(({ key }) => key)}
          outlined={outlines?.byChapter}
          onPress={key => openPassage(chapterPassage(key))}
        />
      );
    }
    if (row.kind === 'gap') {
      return (
        <Label size="small" tone="quiet" style={{ padding: space.m }}>
          {t('outlines.gap', { range: formatRange(row.range, scope, language) })}
        </Label>
      );
    }
    const { point } = row;
    return (
      <PointRow
        point={point}
        minor={row.kind === 'chapterPoint'}
        range={formatRange(point, scope, language)}
        onPress={() => openPassage(versePassage(point.start, point.end))}
      >
        <SectionButton section={point} side={side} links={links} />
      </PointRow>
    );
  }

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
      <FlashList
        data={rows}
        extraData={links}
        getItemType={row => row.kind}
        renderItem={renderRow}
      />
    </Screen>
  );
}
