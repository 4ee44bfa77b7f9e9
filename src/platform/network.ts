import NetInfo from '@react-native-community/netinfo';

// Left on, the library would test the connection against a server of Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onReconnect(act: () => void): void {
  let connected = true;
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !connected) act();
    connected = Boolean(isConnected);
  });
}
