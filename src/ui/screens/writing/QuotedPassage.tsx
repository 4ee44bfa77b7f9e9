import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPassage } from '../../../domain/bible/citation';
import type { Passage } from '../../../domain/bible/passage';
import { useQuotation } from '../../../state/reader/useReading';
import { IconButton } from '../../blocks/Icon';
import { Label } from '../../blocks/Label';
import { Tap } from '../../blocks/Tap';
import { useLanguage } from '../../messages/i18n';
import { useOpenPassage } from '../../routes/params';
import { color, layout, space } from '../../theme/tokens';

const FIRST_LINES = 3;

/** A passage's words, in full after a tap, with the button that opens it in the reader. */
export function QuotedPassage(props: { passage: Passage; action: ReactNode }): ReactElement {
  const { passage } = props;
  const { t } = useTranslation();
  const [name, openPassage] = [formatPassage(passage, useLanguage()), useOpenPassage()];
  const [whole, setWhole] = useState(false);
  const words = useQuotation(passage);
  return (
    <View style={styles.card}>
      <View style={layout.row}>
        <Label size="small" tone="primary" bold style={layout.fill}>
          {name}
        </Label>
        <IconButton
          icon="book-open-outline"
          size={20}
          tone="primary"
          label={t('library.openPassage', { name })}
          onPress={() => openPassage(passage)}
        />
        {props.action}
      </View>
      {words !== undefined && (
        <Tap aria-expanded={whole} style={styles.words} onPress={() => setWhole(!whole)}>
          <Label size="small" numberOfLines={whole ? undefined : FIRST_LINES}>
            {words}
          </Label>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: color.tint, borderRadius: space.s, paddingLeft: space.m },
  words: { justifyContent: 'flex-start', paddingRight: space.m, paddingBottom: space.s },
});
