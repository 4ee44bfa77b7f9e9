import { useState } from 'react';

const CONTROLS = 'input, textarea, button:not(:disabled), [tabindex="0"]';

function holdFocus(dialog: HTMLElement, opener: Element | null): () => void {
  function wrap(event: KeyboardEvent): void {
    if (event.key !== 'Tab') return;
    const controls = [...dialog.querySelectorAll<HTMLElement>(CONTROLS)];
    if (event.shiftKey) controls.reverse();
    const at = controls.indexOf(document.activeElement as HTMLElement);
    event.preventDefault();
    (controls[at + 1] ?? controls[0])?.focus();
  }
  dialog.tabIndex = -1;
  // A sheet is hidden until it has been measured, and nothing hidden takes focus.
  const entering = setTimeout(() => {
    if (!dialog.contains(document.activeElement)) dialog.focus({ preventScroll: true });
  }, 50);
  addEventListener('keydown', wrap, true);
  return () => {
    clearTimeout(entering);
    removeEventListener('keydown', wrap, true);
    const within = dialog.contains(document.activeElement);
    if (within && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
  };
}

/** A ref for a dialog: the keyboard goes into it, stays there, and returns when it closes. */
export function useDialogFocus(): ((dialog: unknown) => void) | undefined {
  return useState(() => {
    const opener = document.activeElement;
    let release: (() => void) | undefined;
    return (dialog: unknown): void => {
      release?.();
      release = dialog instanceof HTMLElement ? holdFocus(dialog, opener) : undefined;
    };
  })[0];
}
