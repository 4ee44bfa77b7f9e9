import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import i18next from 'i18next';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parseReadingLink } from '../../domain/readingLink';
import { onBrowserBack } from '../../platform/keys';
import { onLink } from '../../platform/links';
import { preferences } from '../../platform/preferences';
import { reader } from '../../state/reader/readerSlice';
import { hasLostPlace } from '../../state/reader/savedReader';
import { useAppDispatch } from '../../state/store';
import { takeOpenEditor } from '../../state/useDraft';
import { TabBar } from '../bars/TabBar';
import { notify } from '../blocks/toasts';
import { ReaderScreen } from '../screens/bible/ReaderScreen';
import { BookmarksScreen } from '../screens/bookmarks/BookmarksScreen';
import { BookOutlineScreen } from '../screens/bookOutline/BookOutlineScreen';
import { MaterialScreen } from '../screens/materials/MaterialScreen';
import { MaterialsScreen } from '../screens/materials/MaterialsScreen';
import { NotesScreen } from '../screens/notes/NotesScreen';
import { OutlineEditorScreen } from '../screens/outlineEditor/OutlineEditorScreen';
import { PickerScreen } from '../screens/picker/PickerScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TagScreen } from '../screens/tags/TagScreen';
import { TagsScreen } from '../screens/tags/TagsScreen';
import { MaterialDetailsScreen } from '../screens/writing/MaterialDetailsScreen';
import { MemoScreen } from '../screens/writing/MemoScreen';
import { ReflectionScreen } from '../screens/writing/ReflectionScreen';
import { SummaryScreen } from '../screens/writing/SummaryScreen';
import { layout } from '../theme/tokens';
import type { StackParams, TabParams } from './params';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();
const container = createNavigationContainerRef<StackParams>();
const OWN_HEADERS = { headerShown: false };
const lostPlace = hasLostPlace(preferences.read('reader'));

const Tabs = (): ReactElement => (
  <Tab.Navigator
    screenOptions={OWN_HEADERS}
    tabBar={props => <TabBar {...props} />}
    screenLayout={({ children }) => (
      <View role="tabpanel" style={layout.fill}>
        {children}
      </View>
    )}
  >
    <Tab.Screen name="Bible" component={ReaderScreen} />
    <Tab.Screen name="Notes" component={NotesScreen} />
    <Tab.Screen name="Materials" component={MaterialsScreen} />
    <Tab.Screen name="Search" component={SearchScreen} />
    <Tab.Screen name="Tags" component={TagsScreen} />
  </Tab.Navigator>
);

function useLinks(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (lostPlace) notify(i18next.t('reader.lostPlace'));
    return onLink(path => {
      const passages = parseReadingLink(path);
      if (!passages) return notify(i18next.t('reader.badLink', { path }));
      if (passages.length === 2) dispatch(reader.openPair(passages));
      else dispatch(reader.open({ side: 'a', passage: passages[0] }));
      if (!container.isReady() || !container.canGoBack()) return;
      container.dispatch(StackActions.popTo('Tabs', { screen: 'Bible' }));
    });
  }, [dispatch]);
}

function reopenEditor(): void {
  const editor = takeOpenEditor();
  if (editor) container.dispatch(StackActions.push(editor.name, editor.params));
}

export function Routes(): ReactElement {
  const { t } = useTranslation();
  const [canGoBack, setCanGoBack] = useState(false);
  useLinks();
  useEffect(() => (canGoBack ? onBrowserBack(container.goBack) : undefined), [canGoBack]);
  return (
    <NavigationContainer
      ref={container}
      onReady={reopenEditor}
      onStateChange={() => setCanGoBack(container.canGoBack())}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={OWN_HEADERS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Picker" component={PickerScreen} />
        <Stack.Screen name="OutlineEditor" component={OutlineEditorScreen} />
        <Stack.Screen name="BookOutline" component={BookOutlineScreen} />
        <Stack.Screen name="Reflection" component={ReflectionScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="Memo" component={MemoScreen} />
        <Stack.Screen name="Tag" component={TagScreen} />
        <Stack.Screen name="Material" component={MaterialScreen} />
        <Stack.Screen name="MaterialDetails" component={MaterialDetailsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
