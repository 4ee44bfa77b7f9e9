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
