import { configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { preferences } from '../platform/preferences';
import { panelSlice, type MaterialsPanel } from './materialsPanel';
import { readerSlice, type ReaderState } from './reader/readerSlice';
import { restoreReader, saveReader } from './reader/savedReader';
import { restoreSettings, settingsSlice, type Settings } from './settings';

export interface AppState {
  reader: ReaderState;
  settings: Settings;
  materialsPanel: MaterialsPanel;
}

export type AppStore = EnhancedStore<AppState>;

/** The store is the one owner of positions and settings; preferences only mirror it. */
export function createStore(): AppStore {
  const store = configureStore({
    reducer: {
      reader: readerSlice.reducer,
      settings: settingsSlice.reducer,
      materialsPanel: panelSlice.reducer,
    },
    preloadedState: {
      reader: restoreReader(preferences.read('reader')),
      settings: restoreSettings(preferences.read('settings')),
      materialsPanel: panelSlice.getInitialState(),
    },
  });
  let saved = store.getState();
  store.subscribe(() => {
    const [before, now] = [saved, store.getState()];
    saved = now;
    if (now.reader !== before.reader) preferences.write('reader', saveReader(now.reader));
    if (now.settings !== before.settings) preferences.write('settings', now.settings);
  });
  return store;
}

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();

export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  useAppSelector(state => state.settings[name]);
