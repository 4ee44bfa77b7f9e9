import { Linking } from 'react-native';

/** Tells of the path of each link that opens the app, such as `read/JHN.3.16`. */
export function onLink(open: (path: string) => void): () => void {
  const handle = (url?: string | null): void => {
    if (url) open(url.replace(/^biblestudynotes:\/*/, ''));
  };
  void Linking.getInitialURL().then(handle);
  const subscription = Linking.addEventListener('url', ({ url }) => handle(url));
  return () => subscription.remove();
}
