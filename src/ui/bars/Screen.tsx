import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../blocks/Icon';
import { Label } from '../blocks/Label';
import { layout, space } from '../theme/tokens';

interface ScreenProps {
  title: string;
  /** A tab's own screen: no way back, and the tab bar keeps the bottom edge clear. */
  tab?: boolean;
  /** Uses the whole width, not one readable column. */
  wide?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, tab, wide, actions, children }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SafeAreaView style={layout.page} edges={tab ? ['top', 'left', 'right'] : undefined}>
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, !wide && layout.column]}>
        <View style={[layout.row, layout.divided, { minHeight: 56, paddingRight: space.s }]}>
          {!tab && (
            <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
          )}
          <Label
            role="heading"
            size="heading"
            bold
            numberOfLines={1}
            style={[layout.fill, tab && { marginLeft: space.l }]}
          >
            {title}
          </Label>
          {actions}
        </View>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
