import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { Verse } from '../../domain/bible/verse';
import { toVerseId } from '../../domain/bible/verseKey';
import { markedRuns } from '../../domain/compare/runs';
import type { HighlightColor } from '../../domain/records';
import type { TextSpan } from '../../domain/text';
import { color, FONT, highlightColor, layout, READING_LINE_HEIGHT, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { markCurrent } from './markCurrent';

export interface TextMark extends TextSpan {
  kind: keyof typeof markStyles;
}

interface VerseRowProps {
  verse: Verse;
  size: number;
  onPress: (verse: Verse) => void;
  highlight?: HighlightColor;
  marks?: readonly TextMark[];
  /** Within the range that the pane was opened on. */
  marked?: boolean;
  bookmarked?: boolean;
  annotated?: boolean;
  /** Tells what a tap does, where that is not the verse sheet. */
  actionIcon?: IconName;
}

export const VerseRow = memo(function VerseRow(props: VerseRowProps): ReactElement {
  const { verse, size, highlight, marks, marked } = props;
  const { t } = useTranslation();
  const type = { fontFamily: FONT, fontSize: size, lineHeight: size * READING_LINE_HEIGHT };
  const marker = (icon: IconName, label: string): ReactElement => (
    <Text role="img" aria-label={label}>
      {' '}
      <Icon icon={icon} size={size * 0.9} tone="primary" />
    </Text>
  );
  return (
    <Pressable
      role="button"
      testID={`verse-${toVerseId(verse.key)}`}
      {...markCurrent(marked)}
      onPress={() => props.onPress(verse)}
      style={({ pressed }) => [styles.row, marked && styles.marked, pressed && styles.pressed]}
    >
      {verse.title !== undefined && <Label tone="quiet">{verse.title}</Label>}
      <View style={styles.verse}>
        <Text style={[type, styles.number]}>{verse.label}.</Text>
        <Text lineBreakStrategyIOS="hangul-word" style={[type, styles.text]}>
          <Text style={highlight && { backgroundColor: highlightColor[highlight] }}>
            {marks?.length
              ? markedRuns(verse.text, marks).map((run, index) => (
                  <Text
                    key={index}
                    testID={run.marks[0] && `mark-${run.marks[0].kind}`}
                    style={run.marks.map(mark => markStyles[mark.kind])}
                  >
                    {run.text}
                  </Text>
                ))
              : verse.text}
          </Text>
          {props.annotated && marker('note-text-outline', t('reader.annotated'))}
          {props.bookmarked && marker('bookmark', t('reader.bookmarked'))}
        </Text>
        {props.actionIcon && <Icon icon={props.actionIcon} size={20} tone="primary" />}
      </View>
    </Pressable>
  );
});

export const markStyles = StyleSheet.create({
  only: {
    backgroundColor: color.difference,
    textDecorationLine: 'underline',
    textDecorationColor: color.danger,
  },
  // Android draws every underline solid, so the grey tells the two apart there.
  ending: {
    color: color.preview,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: color.quiet,
  },
  memo: { color: color.primary, fontWeight: '700' },
  echo: { backgroundColor: color.echo, fontWeight: '700' },
});

const styles = StyleSheet.create({
  row: {
    ...layout.column,
    padding: space.s,
    paddingLeft: space.xs,
    borderLeftWidth: 4,
    borderLeftColor: 'transparent',
  },
  marked: { borderLeftColor: color.primary },
  pressed: { backgroundColor: color.tint },
  verse: { flexDirection: 'row', gap: 6 },
  number: { color: color.primary, fontWeight: '700' },
  text: { flex: 1, color: color.text },
});
