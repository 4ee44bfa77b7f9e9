import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { chapterPassage, versePassage, type VerseRange } from '../../../domain/bible/passage';
import type { BookMapRow } from '../../../domain/outline/bookMap';
import { formatRange } from '../../../domain/outline/text/formatOutline';
import type { BookOutlines } from '../../../state/outlines/outlines';
import type { LinkedNote } from '../../../state/reader/useReading';
import { useAppSelector } from '../../../state/store';
import { ChapterGrid } from '../../blocks/ChapterGrid';
import { Label } from '../../blocks/Label';
import { PointRow } from '../../blocks/outline/PointRow';
import { SectionButton } from '../../blocks/outline/SectionButton';
import { useLanguage } from '../../messages/i18n';
import { useOpenPassage } from '../../routes/params';
import { color, space } from '../../theme/tokens';

interface MapRowProps {
  row: BookMapRow;
  book: number;
  outlined: BookOutlines['byChapter'] | undefined;
  links: readonly LinkedNote[];
}

/** What a section holds starts under its heading, past its number. */
const NUMBER_WIDTH = 26;

export function MapRow({ row, book, outlined, links }: MapRowProps): ReactElement {
  const { t } = useTranslation();
  const [language, openPassage] = [useLanguage(), useOpenPassage()];
  const side = useAppSelector(state => state.reader.active);
  const rangeOf = (range: VerseRange): string =>
    formatRange(range, { book, chapter: null }, language);
  if (row.kind === 'chapters') {
    return (
      <ChapterGrid
        chapters={row.chapters.map(({ key }) => key)}
        outlined={outlined}
        style={[styles.chapters, { paddingLeft: space.m + NUMBER_WIDTH + row.level * space.l }]}
        onPress={key => openPassage(chapterPassage(key))}
      />
    );
  }
  if (row.kind === 'gap') {
    return (
      <View style={[styles.section, { paddingLeft: row.level * space.l }]}>
        <Label size="small" tone="quiet" style={{ padding: space.m }}>
          {t('outlines.gap', { range: rangeOf(row.range) })}
        </Label>
      </View>
    );
  }
  const { point } = row;
  return (
    <View
      style={
        row.kind === 'section'
          ? styles.section
          : { paddingLeft: NUMBER_WIDTH + row.level * space.l }
      }
    >
      <PointRow
        point={point}
        minor={row.kind === 'chapterPoint'}
        range={rangeOf(point)}
        onPress={() => openPassage(versePassage(point.start, point.end))}
      >
        <SectionButton section={point} side={side} links={links} />
      </PointRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { borderTopWidth: 1, borderTopColor: color.band, paddingVertical: space.xs },
  chapters: { paddingTop: 0, paddingBottom: space.m },
});
