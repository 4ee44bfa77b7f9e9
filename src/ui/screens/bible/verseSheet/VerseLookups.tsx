import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPassage } from '../../../../domain/bible/citation';
import type { Passage } from '../../../../domain/bible/passage';
import { rangeOf, type TranslationId, type Verse } from '../../../../domain/bible/verse';
import { useQuery } from '../../../../state/services';
import { Label } from '../../../blocks/Label';
import { EmptyState, ListRow } from '../../../blocks/lists';
import { useLanguage } from '../../../messages/i18n';
import { layout } from '../../../theme/tokens';

interface CrossReferencesProps {
  verse: Verse;
  translation: TranslationId;
  onOpen: (stops: Passage[], index: number) => void;
}

export function CrossReferences({
  verse,
  translation,
  onOpen,
}: CrossReferencesProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data } = useQuery(['crossReferences', verse.key, translation], [], async ({ bible }) => {
    const links = await bible.crossReferences(rangeOf(verse));
    return Promise.all(
      links.map(async ({ to }) => {
        const verses = await bible.verses(translation, {
          ...to,
          end: Math.min(to.end, to.start + 2),
        });
        return { to, text: verses.map(row => row.text).join(' ') };
      }),
    );
  });
  return (
    <View testID="cross-references">
      {data?.length === 0 && <EmptyState text={t('reader.noCrossReferences')} />}
      {data?.map(({ to, text }, index) => (
        <ListRow
          key={index}
          title={formatPassage(to, language)}
          detail={text}
          onPress={() =>
            onOpen(
              data.map(link => link.to),
              index,
            )
          }
        />
      ))}
    </View>
  );
}

export function HanjaWords({ verse }: { verse: Verse }): ReactElement {
  const { t } = useTranslation();
  const { data } = useQuery(['hanja', verse.key], [], ({ bible }) => bible.hanja(verse.key));
  const words = sortBy(uniqBy(data, 'hanja'), ({ word }) => word.length === 1);
  return (
    <View>
      {data?.length === 0 && <EmptyState text={t('reader.noHanja')} />}
      {words.map(({ word, hanja, readings, gloss }) => (
        <View key={hanja} style={[layout.padded, layout.divided, { gap: 0 }]}>
          <Label size="title" bold>{`${word} ${hanja}`}</Label>
          <Label size="small" tone="primary">
            {[...hanja].map((character, index) => `${character} ${readings[index]}`).join(' · ')}
          </Label>
          <Label>{gloss}</Label>
        </View>
      ))}
    </View>
  );
}
