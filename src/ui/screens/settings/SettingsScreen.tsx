import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { changeSettings, TEXT_SIZES, type Settings } from '../../../state/settings';
import { useAppDispatch, useAppSelector } from '../../../state/store';
import { Screen } from '../../bars/Screen';
import { IconButton } from '../../blocks/Icon';
import { Label } from '../../blocks/Label';
import { Band, ListRow } from '../../blocks/lists';
import { ChipRow, ToggleChip } from '../../blocks/ToggleChip';
import { useRoutes } from '../../routes/params';
import { layout, READING_LINE_HEIGHT, TOUCH_TARGET } from '../../theme/tokens';
import { BackupRows } from './BackupRows';
import { SyncRows } from './SyncRows';

const SIZE_STEP = 2;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [dispatch, routes] = [useAppDispatch(), useRoutes()];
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
        <SyncRows />
        <Band>{t('library.textSize')}</Band>
        <View style={[layout.row, layout.padded, { alignItems: 'flex-start' }]}>
          <IconButton
            icon="minus"
            label={t('library.smaller')}
            disabled={textSize <= TEXT_SIZES.min}
            onPress={set({ textSize: textSize - SIZE_STEP })}
          />
          <Label style={{ lineHeight: TOUCH_TARGET }}>{textSize}</Label>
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
        <BackupRows />
        <Band>{t('common.appName')}</Band>
        <ListRow
          icon="information-outline"
          title={t('library.about')}
          onPress={() => routes.navigate('About')}
        />
      </ScrollView>
    </Screen>
  );
}
