import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { quotePassage } from '../../../../domain/bible/quotation';
import { reader } from '../../../../state/reader/readerSlice';
import { changeSettings } from '../../../../state/settings';
import { useAppDispatch, useAppSelector } from '../../../../state/store';
import { IconButton, type IconName } from '../../../blocks/Icon';
import { copy } from '../../../blocks/toasts';
import { ToggleChip } from '../../../blocks/ToggleChip';
import { useLanguage } from '../../../messages/i18n';
import { useRoutes } from '../../../routes/params';
import { MenuSheet } from '../../../sheets/Sheet';
import { color, layout, space } from '../../../theme/tokens';
import type { PaneContent } from '../pane/usePaneContent';
import { Legend } from './Legend';

type Toggle = 'linkScrolling' | 'markDifferences' | 'pairVerses' | 'showSharedWords';

interface CompareBarProps {
  panes: readonly PaneContent[];
  wide: boolean;
  /** The divider's grip, when the bar lies between the panes. */
  grip?: ReactNode;
}

/** The one bar that the panes share. */
export function CompareBar({ panes, wide, grip }: CompareBarProps): ReactElement {
  const { t } = useTranslation();
  const [dispatch, routes, language] = [useAppDispatch(), useRoutes(), useLanguage()];
  const settings = useAppSelector(state => state.settings);
  const [menuOpen, setMenuOpen] = useState(false);
  const toggle = (name: Toggle) => () => void dispatch(changeSettings({ [name]: !settings[name] }));
  const chip = (name: Toggle, icon: IconName): ReactElement => (
    <ToggleChip
      label={t(`compare.${name}`)}
      icon={icon}
      on={settings[name]}
      onPress={toggle(name)}
    />
  );
  const quotes = (): string[] =>
    panes.flatMap(({ passage, reading }) =>
      reading ? quotePassage(passage, reading, language) : [],
    );
  return (
    <View style={styles.bar}>
      {chip('linkScrolling', 'link-variant')}
      {chip('markDifferences', 'format-underline')}
      {chip('pairVerses', 'table-row')}
      {wide && chip('showSharedWords', 'alphabetical-variant')}
      {grip ?? <View style={layout.fill} />}
      <IconButton
        icon={grip ? 'swap-vertical' : 'swap-horizontal'}
        label={t('compare.swap')}
        onPress={() => dispatch(reader.swap())}
      />
      <IconButton
        icon="dots-horizontal"
        label={t('compare.menu')}
        onPress={() => setMenuOpen(true)}
      />
      {menuOpen && (
        <MenuSheet
          title={t('compare.menu')}
          onClose={() => setMenuOpen(false)}
          items={[
            {
              icon: settings.showSharedWords ? 'checkbox-marked-outline' : 'checkbox-blank-outline',
              title: t('compare.showSharedWords'),
              onPress: toggle('showSharedWords'),
            },
            {
              icon: 'content-copy',
              title: t('compare.copyBoth'),
              onPress: () => copy(quotes().join('\n\n')),
            },
            {
              icon: 'pencil-outline',
              title: t('compare.reflectOnBoth'),
              onPress: () =>
                routes.navigate('Reflection', { passages: panes.map(pane => pane.passage) }),
            },
          ]}
        >
          <Legend />
        </MenuSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...layout.row, gap: space.xs, paddingLeft: space.xs, backgroundColor: color.band },
});
