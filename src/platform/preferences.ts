import { createMMKV } from 'react-native-mmkv';

const storage = createMMKV({ id: 'preferences' });

/** Small JSON values that belong to this device. Readers validate what they get. */
export const preferences = {
  read(key: string): unknown {
    try {
      return JSON.parse(storage.getString(key) ?? 'null');
    } catch {
      return null;
    }
  },
  write(key: string, value: unknown): void {
    try {
      storage.set(key, JSON.stringify(value));
    } catch {
      // Full storage must not take a screen down: its text is still there, and Save says why.
    }
  },
  remove: (key: string): void => void storage.remove(key),
};
