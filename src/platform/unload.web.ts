/** Makes the browser ask before it closes the page. Returns the function that stops that. */
export function guardUnload(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
