import pull from 'lodash/pull';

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

/** The last one is that of whatever lies on top. */
const backHandlers: (() => void)[] = [];

/** Makes the browser's Back close a screen or a sheet, by keeping one spare entry in its history. */
export function onBrowserBack(goBack: () => void): () => void {
  const keepSpare = (): void => void (history.state === 'spare' || history.pushState('spare', ''));
  function handle(event: Event): void {
    // A link to a passage moves through the history too.
    if (location.hash || backHandlers.at(-1) !== goBack) return;
    event.stopImmediatePropagation();
    keepSpare();
    goBack();
  }
  keepSpare();
  backHandlers.push(goBack);
  addEventListener('popstate', handle);
  return () => {
    pull(backHandlers, goBack);
    removeEventListener('popstate', handle);
  };
}

export function onDismiss(dismiss: () => void): () => void {
  const stops = [onKey(key => key === 'Escape' && dismiss()), onBrowserBack(dismiss)];
  return () => stops.forEach(stop => stop());
}
