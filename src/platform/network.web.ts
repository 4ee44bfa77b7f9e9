/** Tells of each change, counting from online. */
export function onConnectivity(tell: (online: boolean) => void): void {
  addEventListener('online', () => tell(true));
  addEventListener('offline', () => tell(false));
  if (!navigator.onLine) tell(false);
}
