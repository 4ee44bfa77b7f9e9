import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../blocks/Icon';
import { Label } from '../blocks/Label';
import { Tap } from '../blocks/Tap';
import type { TabParams } from '../routes/params';
import { color, layout } from '../theme/tokens';

const ICONS: Record<keyof TabParams, IconName> = {
  Bible: 'book-open-page-variant-outline',
  Notes: 'notebook-outline',
  Materials: 'file-document-outline',
  Search: 'magnify',
  Tags: 'tag-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.row, layout.column]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const active = index === state.index;
          const tone = active ? 'primary' : 'text';
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={active}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon icon={ICONS[name]} tone={tone} />
              <Label size="caption" tone={tone} bold={active}>
                {t(`common.${name}`)}
              </Label>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: color.rule, backgroundColor: color.page },
  tab: { flex: 1, minHeight: 50, alignItems: 'center' },
});
