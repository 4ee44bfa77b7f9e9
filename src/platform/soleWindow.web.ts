const LOCK = 'bible-study-notes';

/**
 * Resolves once this tab alone may open the databases. While another has them, `onTaken` gets the
 * function that asks it to let go.
 */
export function becomeSoleWindow(onTaken: (takeOver: () => void) => void): Promise<void> {
  const channel = new BroadcastChannel(LOCK);
  return new Promise(resolve => {
    // A reloaded page's lock lingers for a moment, which is no reason to speak up.
    const notice = setTimeout(() => onTaken(() => channel.postMessage('take-over')), 400);
    void navigator.locks.request(LOCK, () => {
      clearTimeout(notice);
      channel.onmessage = () => location.reload();
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
}
