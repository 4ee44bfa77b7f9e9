import type { ReactElement } from 'react';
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

export function ChapterGrid({
  chapters,
  outlined,
  filledLabel,
  current,
  style,
  onPress,
}: ChapterGridProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={[layout.wrap, { paddingHorizontal: space.l, paddingVertical: space.s }, style]}>
      {chapters.map(key => {
        // The number is a word of its own, so that voice control finds the button by what it shows.
        const name = formatPassage(chapterPassage(key), language).replace(/(?=[장편]$)/, ' ');
        const filled = outlined?.has(chapterOf(key));
        return (
          <Choice
            key={key}
            text={chapterOf(key)}
            aria-label={filled ? `${name}, ${filledLabel ?? t('outlines.outlined')}` : name}
            filled={filled}
            current={key === current}
            onPress={() => onPress(key)}
          />
        );
      })}
    </View>
  );
}
