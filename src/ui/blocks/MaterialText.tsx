import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { sentenceAround, textBlocks } from '../../domain/materials';
import type { TextSpan } from '../../domain/text';
import { SelectableText } from '../../platform/SelectableText';
import { useMaterialText } from '../../state/materials';
import { useSetting } from '../../state/store';
import { color, FONT, READING_LINE_HEIGHT, space } from '../theme/tokens';
import { AnchoredList } from './AnchoredList';
import { EmptyState } from './lists';
import { markStyles } from './VerseRow';

/** A document is set a little smaller than Scripture. */
const SHARE_OF_TEXT_SIZE = 0.8;

interface MaterialTextProps {
  id: string;
  /** The stretch to open at and to mark. Without an end, that is its sentence. */
  at?: { start: number; end?: number };
  empty?: ReactElement | null;
}

export function MaterialText({ id, at, empty }: MaterialTextProps): ReactElement | null {
  const { t } = useTranslation();
  const text = useMaterialText(id);
  const fontSize = Math.round(useSetting('textSize') * SHARE_OF_TEXT_SIZE);
  const mark =
    text && at && (at.end ? { start: at.start, end: at.end } : sentenceAround(text, at.start));
  const from = mark ? mark.start : 0;
  const { blocks, first } = useMemo(() => textBlocks(text ?? '', from), [text, from]);
  if (text === undefined) return null;
  if (!text) return empty === undefined ? <EmptyState text={t('materials.noText')} /> : empty;

  function renderBlock({ item: { start, end } }: { item: TextSpan }): ReactElement {
    const block = (text ?? '').slice(start, end).replace(/\n$/, '');
    const [a, b] = mark ? [Math.max(0, mark.start - start), Math.max(0, mark.end - start)] : [0, 0];
    const marked = block.slice(a, b);
    return (
      <SelectableText
        style={[
          styles.text,
          { fontSize, lineHeight: fontSize * READING_LINE_HEIGHT },
          start === 0 && { paddingTop: space.s },
        ]}
      >
        {block.slice(0, a)}
        {marked !== '' && (
          <Text testID="material-mark" style={markStyles.echo}>
            {marked}
          </Text>
        )}
        {block.slice(b)}
      </SelectableText>
    );
  }
  return (
    <AnchoredList
      prose
      rows={blocks}
      renderItem={renderBlock}
      visit={`${id} ${from}`}
      destination={() => ({ index: first, fraction: 0 })}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT, color: color.text, paddingHorizontal: space.l, paddingVertical: 0 },
});
