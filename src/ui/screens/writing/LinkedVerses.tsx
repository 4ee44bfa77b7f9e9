import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPassage } from '../../../domain/bible/citation';
import { containsVerse, verseRuns, versesOf } from '../../../domain/bible/passage';
import type { VerseKey } from '../../../domain/bible/verseKey';
import { Problem } from '../../blocks/Action';
import { IconButton } from '../../blocks/Icon';
import { Label } from '../../blocks/Label';
import { PillButton } from '../../blocks/PillButton';
import { ReferenceField } from '../../blocks/ReferenceField';
import { useLanguage } from '../../messages/i18n';
import { useOpenPassage } from '../../routes/params';
import { layout } from '../../theme/tokens';

export function LinkedVerses(props: {
  verses: VerseKey[];
  onChange: (verses: VerseKey[]) => void;
}): ReactElement {
  const { verses, onChange } = props;
  const { t } = useTranslation();
  const [language, openPassage] = [useLanguage(), useOpenPassage()];
  return (
    <View>
      <Label size="small" tone="quiet">
        {t('materials.links')}
      </Label>
      <View style={layout.wrap}>
        {verseRuns(verses).map(run => (
          <View key={run.start} style={layout.row}>
            <PillButton text={formatPassage(run, language)} onPress={() => openPassage(run)} />
            <IconButton
              icon="close"
              size={18}
              label={t('library.removeVerse', { name: formatPassage(run, language) })}
              onPress={() => onChange(verses.filter(key => !containsVerse(run, key)))}
            />
          </View>
        ))}
      </View>
      <Problem text={verses.length === 0 && t('library.needsVerse')} />
      <ReferenceField
        key={verses.length}
        action={t('library.addVerse')}
        onPassage={passage => void onChange([...verses, ...versesOf(passage)])}
      />
    </View>
  );
}
