import { useIsFocused, useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useCallback, useEffect } from 'react';
import type { Passage } from '../../domain/bible/passage';
import type { VerseKey } from '../../domain/bible/verseKey';
import type { OutlineScope } from '../../domain/outline/scope';
import type { Side } from '../../domain/panes';
import { reader } from '../../state/reader/readerSlice';
import { useAppStore } from '../../state/store';

export type TabParams = Record<'Bible' | 'Notes' | 'Materials' | 'Search' | 'Tags', undefined>;

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Picker: { side: Side; step: 'book' | 'chapter' };
  OutlineEditor: { scope: OutlineScope; splitAt?: VerseKey };
  BookOutline: { book: number };
  Reflection: { id: string } | { id?: undefined; passages: Passage[] };
  Summary: { chapter: VerseKey };
  Memo: { verse: VerseKey; id?: string };
  Tag: { id: string };
  /** `at` is a stretch of its text; without an end, the sentence there. */
  Material: { id: string; at?: { start: number; end?: number } };
  MaterialDetails: { id: string };
  About: undefined;
  Bookmarks: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const useRoutes = (): NativeStackNavigationProp<StackParams> => useNavigation();

/** Closes a screen whose subject was deleted, here or on another device. */
export function useLeaveWhen(gone: boolean): void {
  const [routes, focused] = [useRoutes(), useIsFocused()];
  useEffect(() => {
    if (gone && focused) routes.goBack();
  }, [gone, focused, routes]);
}

/** Shows a passage in the reader, by default in the active pane. */
export function useOpenPassage(): (passage: Passage, side?: Side) => void {
  const routes = useRoutes();
  const store = useAppStore();
  return useCallback(
    (passage, side = store.getState().reader.active) => {
      store.dispatch(reader.open({ side, passage }));
      routes.popTo('Tabs', { screen: 'Bible' });
    },
    [routes, store],
  );
}
