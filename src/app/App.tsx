import i18next from 'i18next';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Provider } from 'react-redux';
import { becomeSoleWindow } from '../platform/soleWindow';
import { preferences } from '../platform/preferences';
import { ServicesContext, type Services } from '../state/services';
import { restoreSettings } from '../state/settings';
import { createStore, useSetting, type AppStore } from '../state/store';
import { SyncErrorToast } from '../ui/bars/SyncBanner';
import { Action } from '../ui/blocks/Action';
import { Icon, type IconName } from '../ui/blocks/Icon';
import { Label } from '../ui/blocks/Label';
import { EmptyState } from '../ui/blocks/lists';
import { resolveLanguage, startI18n } from '../ui/messages/i18n';
import { Routes } from '../ui/routes/Routes';
import { paperTheme } from '../ui/theme/paperTheme';
import { color, layout, space } from '../ui/theme/tokens';
import { Failure, FailureBoundary } from './Failure';
import { openServices } from './openServices';

startI18n(resolveLanguage(restoreSettings(preferences.read('settings')).language));

type Stage =
  { takeOver: () => void } | { error: unknown } | { services: Services; store: AppStore };

const paperSettings = {
  icon: ({ name, size }: { name: string; size: number }) => (
    <Icon icon={name as IconName} size={size} tone="primary" />
  ),
};
const toasts: ToastConfig = {
  notice: ({ text1, isVisible }) =>
    isVisible && (
      <Label role="status" tone="page" style={styles.toast}>
        {text1}
      </Label>
    ),
};

function Workspace(): ReactElement {
  const language = resolveLanguage(useSetting('language'));
  useEffect(() => void i18next.changeLanguage(language), [language]);
  return (
    <PaperProvider theme={paperTheme} settings={paperSettings}>
      <Routes />
      <SyncErrorToast />
    </PaperProvider>
  );
}

function StartUp(): ReactElement {
  const [stage, setStage] = useState<Stage>();
  useEffect(() => {
    // The store is made last: while another tab was open, that one moved the reader.
    becomeSoleWindow(takeOver => setStage({ takeOver }))
      .then(openServices)
      .then(services => setStage({ services, store: createStore() }))
      .catch((error: unknown) => setStage({ error }));
  }, []);
  if (!stage)
    return (
      <ActivityIndicator
        aria-label={i18next.t('common.appName')}
        style={layout.fill}
        color={color.primary}
      />
    );
  if ('error' in stage) return <Failure error={stage.error} />;
  if ('takeOver' in stage) {
    return (
      <EmptyState text={i18next.t('common.alreadyOpen')}>
        <Action mode="contained" theme={paperTheme} onPress={stage.takeOver}>
          {i18next.t('common.takeOver')}
        </Action>
      </EmptyState>
    );
  }
  return (
    <ServicesContext value={stage.services}>
      <Provider store={stage.store}>
        <Workspace />
      </Provider>
    </ServicesContext>
  );
}

export function App(): ReactElement {
  return (
    <GestureHandlerRootView style={layout.page}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <FailureBoundary>
          <StartUp />
        </FailureBoundary>
        <Toast
          config={toasts}
          position="bottom"
          bottomOffset={110}
          visibilityTime={3000}
          swipeable={false}
        />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  toast: {
    backgroundColor: color.preview,
    borderRadius: space.s,
    marginHorizontal: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    pointerEvents: 'none',
  },
});
