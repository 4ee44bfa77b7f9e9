import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

/** Closes the keyboard, which would cover a sheet. A phone needs no ref to the dialog. */
export function useDialogFocus(): ((dialog: unknown) => void) | undefined {
  // Before the portal draws the dialog, whose own field may want the keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return undefined;
}
