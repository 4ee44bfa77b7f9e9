/** Tells of the path of each link that opens the app, such as `read/JHN.3.16`. */
export function onLink(open: (path: string) => void): () => void {
  const handle = (): void => {
    const path = location.hash.replace(/^#\/?/, '');
    if (!path) return;
    // Left in the address, the link would win over the reader's place at the next reload.
    history.replaceState(null, '', location.pathname);
    open(path);
  };
  handle();
  addEventListener('hashchange', handle);
  return () => removeEventListener('hashchange', handle);
}
