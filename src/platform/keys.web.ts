/** Tells of plain key presses that no field or slider uses. Returns the function that stops it. */
export function onKey(handle: (key: string) => void): () => void {
  const listener = (event: KeyboardEvent): void => {
    const inControl = (event.target as Element).closest('input, textarea, [role=slider]');
    if (event.altKey || event.ctrlKey || event.metaKey || event.isComposing) return;
    if (!inControl || event.key === 'Escape') handle(event.key);
  };
  addEventListener('keydown', listener, true);
  return () => removeEventListener('keydown', listener, true);
}

export const onDismiss = (dismiss: () => void): (() => void) =>
  onKey(key => key === 'Escape' && dismiss());

/** Makes the browser's Back close a screen, by keeping one spare entry in its history. */
export function onBrowserBack(goBack: () => void): () => void {
  const keepSpare = (): void => void (history.state === 'spare' || history.pushState('spare', ''));
  function handle(): void {
    // A link to a passage moves through the history too.
    if (location.hash) return;
    keepSpare();
    goBack();
  }
  keepSpare();
  addEventListener('popstate', handle);
  return () => removeEventListener('popstate', handle);
}
