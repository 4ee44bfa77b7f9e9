export const onReconnect = (act: () => void): void => addEventListener('online', () => act());
