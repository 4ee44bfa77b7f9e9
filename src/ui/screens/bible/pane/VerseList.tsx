import type { ListRenderItem } from '@shopify/flash-list';
import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { formatPassage } from '../../../../domain/bible/citation';
import { chapterPassage } from '../../../../domain/bible/passage';
import { coversVerse, type Verse } from '../../../../domain/bible/verse';
import { chapterStart, sameChapter, type VerseKey } from '../../../../domain/bible/verseKey';
import type { ReadingPoint } from '../../../../domain/compare/comparison';
import { currentSection, type Heading } from '../../../../domain/outline/headings';
import type { Side } from '../../../../domain/panes';
import { reader } from '../../../../state/reader/readerSlice';
import { changeSettings } from '../../../../state/settings';
import { useAppSelector, useAppStore, useSetting } from '../../../../state/store';
import { AnchoredList, type Anchor, type AnchoredListHandle } from '../../../blocks/AnchoredList';
import { Band } from '../../../blocks/lists';
import { InTextHeadings } from '../../../blocks/outline/InTextHeadings';
import { OutlineCard } from '../../../blocks/outline/OutlineCard';
import { useLanguage } from '../../../messages/i18n';
import { paneRows, type PaneRow } from './paneRows';
import { SECTION_LINE_HEIGHT, SectionLine } from './SectionLine';
import { Swipeable } from './Swipeable';
import type { PaneContent } from './usePaneContent';

export interface VerseListHandle {
  follow(point: ReadingPoint | undefined, distance: number): void;
}

interface VerseListProps {
  side: Side;
  content: PaneContent;
  onScrolled?: (side: Side, point: ReadingPoint, distance: number) => void;
  ref?: Ref<VerseListHandle>;
}

/** The one reader, which either pane holds. */
export function VerseList({ side, content, onScrolled, ref }: VerseListProps): ReactElement {
  const { reading, renderVerse, swiping } = content;
  const [store, language, showHeadings] = [
    useAppStore(),
    useLanguage(),
    useSetting('showHeadings'),
  ];
  const jumps = useAppSelector(state => state.reader[side]?.jumps);
  const list = useRef<AnchoredListHandle>(null);
  const [section, setSection] = useState<Heading>();
  const rows = useMemo(() => (reading ? paneRows(reading, language) : []), [reading, language]);
  // Until the chapters asked for have loaded, the last ones stay where they are.
  const visit = useRef('');
  if (content.current) visit.current = `${jumps} ${reading?.translation} ${reading?.range.start}`;

  const indexOf = useCallback(
    (key: VerseKey) =>
      Math.max(
        0,
        rows.findIndex(row => row.verse && coversVerse(row.verse, key)),
      ),
    [rows],
  );
  const goTo = useCallback(
    (key: VerseKey) => list.current?.moveTo({ index: indexOf(key), fraction: 0 }),
    [indexOf],
  );
  function destination(): Anchor {
    const { top = 0, passage } = store.getState().reader[side] ?? {};
    const showsCard =
      top === chapterStart(top) && (passage?.wholeChapters || top !== passage?.start);
    return { index: Math.max(0, indexOf(top) - Number(showsCard)), fraction: 0 };
  }

  function handleMove({ index, fraction }: Anchor, distance?: number): void {
    const row = rows[index];
    if (!row || !content.current) return;
    const top = row.verse?.key ?? row.of.chapter;
    const pane = store.getState().reader[side];
    // A KJV row can cover two KRV verses; the pane keeps the one that it was on.
    const stays = row.verse ? coversVerse(row.verse, pane?.top ?? 0) : pane?.top === top;
    if (!stays) store.dispatch(reader.scrolled({ side, top }));
    setSection(row.verse && currentSection(row.of.headings, top));
    if (distance) onScrolled?.(side, { verse: top, fraction: row.verse ? fraction : 0 }, distance);
  }

  useImperativeHandle(ref, () => ({
    follow(point, distance) {
      if (point) list.current?.moveTo({ index: indexOf(point.verse), fraction: point.fraction });
      else list.current?.moveBy(distance);
    },
  }));

  const renderItem = useCallback<ListRenderItem<PaneRow>>(
    ({ item: { of, verse } }) => {
      if (!reading) return null;
      const headingsBefore = (shown: Verse) =>
        [...new Set([shown.key, shown.lastKey])].flatMap(key => of.headings.get(key) ?? []);
      const headings = verse && showHeadings ? headingsBefore(verse) : [];
      return verse ? (
        <View>
          {headings.length > 0 && <InTextHeadings headings={headings} />}
          {renderVerse(verse)}
        </View>
      ) : (
        <View>
          {!sameChapter(reading.range.start, reading.range.end) && (
            <Band>{formatPassage(chapterPassage(of.chapter), language)}</Band>
          )}
          <OutlineCard {...of} side={side} links={reading.links} onGoTo={goTo} />
        </View>
      );
    },
    [reading, renderVerse, showHeadings, language, side, goTo],
  );

  function showCard(): void {
    store.dispatch(changeSettings({ collapseOutline: false }));
    const top = store.getState().reader[side]?.top ?? 0;
    list.current?.moveTo({ index: indexOf(chapterStart(top)) - 1, fraction: 0 });
  }
  const turn = useCallback(
    (step: 1 | -1) => void store.dispatch(reader.turn({ side, step })),
    [store, side],
  );

  return (
    <Swipeable swiping={swiping} onSwipe={turn}>
      {section && <SectionLine section={section} onPress={showCard} />}
      {reading && (
        <AnchoredList
          ref={list}
          rows={rows}
          topInset={rows.some(row => row.of.headings.size > 0) ? SECTION_LINE_HEIGHT : 0}
          renderItem={renderItem}
          visit={visit.current}
          destination={destination}
          onMove={handleMove}
        />
      )}
    </Swipeable>
  );
}
