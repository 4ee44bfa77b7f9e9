import { BackHandler } from 'react-native';

/** Phones have no key handling of their own: every key has a button. */
export const onKey: (handle: (key: string) => void) => () => void = () => () => undefined;

/** Takes Android's back button while something lies over the screen. */
export function onDismiss(dismiss: () => void): () => void {
  const back = BackHandler.addEventListener('hardwareBackPress', () => (dismiss(), true));
  return () => back.remove();
}

/** The navigator takes a phone's back button and gesture itself. */
export const onBrowserBack: (goBack: () => void) => () => void = () => () => undefined;
