import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDialogFocus } from '../../platform/focus';
import { onDismiss } from '../../platform/keys';
import { IconButton, type IconName } from '../blocks/Icon';
import { Label } from '../blocks/Label';
import { ListRow } from '../blocks/lists';
import { color, layout, MEASURE, space } from '../theme/tokens';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

// The library's own call themselves sliders, in English.
const Background = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View style={[style, styles.background]} />
);
const Handle = (): ReactElement => <View style={styles.handle} />;

/** Open while mounted. Its children are outside the navigator: pass them callbacks. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const dialog = useDialogFocus();
  useEffect(() => onDismiss(onClose), [onClose]);
  return (
    <Portal>
      <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={onClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        backgroundComponent={Background}
        handleComponent={Handle}
        enablePanDownToClose
        enableContentPanningGesture={false}
        maxDynamicContentSize={height * 0.8}
        animationConfigs={{ duration: 150 }}
        style={{ marginHorizontal: Math.max(0, (width - MEASURE) / 2) }}
        onClose={onClose}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom + space.s }}>
          <View ref={dialog} role="dialog" aria-label={title} aria-modal>
            <View style={[layout.row, { paddingLeft: space.l }]}>
              <Label role="heading" size="title" bold numberOfLines={2} style={layout.fill}>
                {title}
              </Label>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

export interface MenuItem {
  title: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
}

type MenuSheetProps = Omit<SheetProps, 'children'> & { items: MenuItem[]; children?: ReactNode };

export function MenuSheet({ items, children, ...sheet }: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      {children}
      {items.map(({ onPress, ...item }, index) => (
        <ListRow
          key={index}
          {...item}
          onPress={() => {
            sheet.onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: color.page, borderRadius: 16, pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 32,
    height: 4,
    margin: 10,
    borderRadius: 2,
    backgroundColor: color.rule,
  },
  scrim: { position: 'absolute', inset: 0, backgroundColor: color.scrim },
});
