import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { formatPassage } from '../../domain/bible/citation';
import { chapterPassage } from '../../domain/bible/passage';
import { chapterOf, type VerseKey } from '../../domain/bible/verseKey';
import { useLanguage } from '../messages/i18n';
import { layout, space } from '../theme/tokens';
import { Choice } from './Choice';

interface ChapterGridProps {
  /** The first verse of each chapter. */
  chapters: readonly VerseKey[];
  outlined: { has(chapter: number): boolean } | undefined;
  /** What a filled number means, where that is not that its chapter has an outline. */
  filledLabel?: string;
  current?: VerseKey;
  style?: StyleProp<ViewStyle>;
  onPress: (chapter: VerseKey) => void;
}

interface CellProps extends Pick<ChapterGridProps, 'filledLabel' | 'onPress'> {
  chapter: VerseKey;
  filled: boolean | undefined;
  current: boolean;
}

/** Memoised, or each keystroke in the editor would draw 150 Psalms again. */
const Cell = memo(function Cell({
  chapter,
  filledLabel,
  onPress,
  ...look
}: CellProps): ReactElement {
  const { t } = useTranslation();
  // The number is a word of its own, so that voice control finds the button by what it shows.
  const name = formatPassage(chapterPassage(chapter), useLanguage()).replace(/(?=[장편]$)/, ' ');
  return (
    <Choice
      {...look}
      text={chapterOf(chapter)}
      aria-label={look.filled ? `${name}, ${filledLabel ?? t('outlines.outlined')}` : name}
      onPress={() => onPress(chapter)}
    />
  );
});

export function ChapterGrid(props: ChapterGridProps): ReactElement {
  const { chapters, outlined, current, style, ...cell } = props;
  return (
    <View style={[layout.wrap, { paddingHorizontal: space.l, paddingVertical: space.s }, style]}>
      {chapters.map(key => (
        <Cell
          key={key}
          {...cell}
          chapter={key}
          filled={outlined?.has(chapterOf(key))}
          current={key === current}
        />
      ))}
    </View>
  );
}
