import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { clouds } from '../platform/clouds';
import { saveText } from '../platform/files';
import { onConnectivity } from '../platform/network';
import { pickFiles } from '../platform/pickers';
import { preferences } from '../platform/preferences';
import type { Library } from '../storage/library';
import { makeBackup, MAX_BACKUP_BYTES, restoreBackup } from '../sync/backup';
import { BatchError } from '../sync/batch';
import type { Cloud } from '../sync/cloudStore';
import type { Sync, SyncState } from '../sync/sync';
import { useServices } from './services';

export { CloudError } from '../sync/cloudStore';
export { BatchError, clouds, type SyncState };

const CHOICE_KEY = 'cloud';

/** No cloud that needs connecting is touched until the user has chosen it. */
export function startSync(sync: Sync): void {
  const chosen = preferences.read(CHOICE_KEY);
  void sync.use(clouds.find(cloud => !cloud.connect || cloud.id === chosen));
  AppState.addEventListener('change', state => sync.setForeground(state === 'active'));
  onConnectivity(sync.setOnline);
}

export function useSyncState(): SyncState {
  const { state } = useServices().sync;
  return useSyncExternalStore(state.subscribe, state.get);
}

export async function connectCloud(sync: Sync, cloud: Cloud): Promise<void> {
  if (!(await cloud.connect?.())) return;
  preferences.write(CHOICE_KEY, cloud.id);
  await sync.use(cloud);
}

export async function disconnectCloud(sync: Sync, cloud: Cloud): Promise<void> {
  preferences.remove(CHOICE_KEY);
  await sync.use(undefined);
  await cloud.disconnect?.();
}

/** False if the user cancelled. */
export const saveBackup = async (library: Library): Promise<boolean> =>
  saveText(`bible-study-notes-${dayjs().format('YYYY-MM-DD')}.json`, await makeBackup(library));

/** False if the user cancelled. */
export async function pickAndRestore(
  library: Library,
  onProgress: (shareDone: number) => void,
): Promise<boolean> {
  const files = await pickFiles('file');
  try {
    for (const file of files) {
      if (file.size > MAX_BACKUP_BYTES) throw new BatchError('tooLarge');
      await restoreBackup(library, await file.text(), onProgress);
    }
  } finally {
    await Promise.all(files.map(file => file.release()));
  }
  return files.length > 0;
}
