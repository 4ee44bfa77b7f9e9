import NetInfo from '@react-native-community/netinfo';

// Left on, the library would test the connection against a server of Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells of each change, counting from online. */
export function onConnectivity(tell: (online: boolean) => void): void {
  let online = true;
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null && isConnected !== online) tell((online = isConnected));
  });
}
