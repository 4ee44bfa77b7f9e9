import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { changeSettings, TEXT_SIZES, type Settings } from '../../../state/settings';
import { useAppDispatch, useAppSelector } from '../../../state/store';
import { Screen } from '../../bars/Screen';
import { IconButton } from '../../blocks/Icon';
import { Label } from '../../blocks/Label';
import { Band } from '../../blocks/lists';
import { ChipRow, ToggleChip } from '../../blocks/ToggleChip';
import { layout, READING_LINE_HEIGHT } from '../../theme/tokens';
import hanjaNotice from './hanjaNotice.json';

const SIZE_STEP = 2;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { textSize, stackPanes, language } = useAppSelector(state => state.settings);
  const set = (change: Partial<Settings>) => () => void dispatch(changeSettings(change));
  const languages = [
    ['device', t('library.deviceLanguage')],
    ['ko', '한국어'],
    ['en', 'English'],
  ] as const;
  return (
    <Screen title={t('library.settings')}>
      <ScrollView>
        <Band>{t('library.textSize')}</Band>
        <View style={[layout.row, layout.padded]}>
          <IconButton
            icon="minus"
            label={t('library.smaller')}
            disabled={textSize <= TEXT_SIZES.min}
            onPress={set({ textSize: textSize - SIZE_STEP })}
          />
          <Label>{textSize}</Label>
          <IconButton
            icon="plus"
            label={t('library.larger')}
            disabled={textSize >= TEXT_SIZES.max}
            onPress={set({ textSize: textSize + SIZE_STEP })}
          />
          <Label
            style={{ flex: 1, fontSize: textSize, lineHeight: textSize * READING_LINE_HEIGHT }}
          >
            {t('library.sample')}
          </Label>
        </View>
        <Band>{t('library.compareLayout')}</Band>
        <ChipRow>
          <ToggleChip
            label={t('library.stackPanes')}
            on={stackPanes}
            onPress={set({ stackPanes: !stackPanes })}
          />
        </ChipRow>
        <Band>{t('library.language')}</Band>
        <ChipRow>
          {languages.map(([choice, label]) => (
            <ToggleChip
              key={choice}
              label={label}
              on={language === choice}
              onPress={set({ language: choice })}
            />
          ))}
        </ChipRow>
        <Band>{t('library.storage')}</Band>
        <Label size="small" style={layout.padded}>
          {t('library.localOnly')}
        </Label>
        <Band>{t('library.about')}</Band>
        <View style={layout.padded}>
          {(['creditText', 'creditLinks', 'creditFonts', 'creditHanja'] as const).map(credit => (
            <Label key={credit} size="small">
              {t(`library.${credit}`)}
            </Label>
          ))}
          <Label size="caption" tone="quiet">
            {hanjaNotice}
          </Label>
        </View>
      </ScrollView>
    </Screen>
  );
}
