import { del, get, set } from 'idb-keyval';
import { CloudError, type Cloud } from '../sync/cloudStore';
import { createFolderStore } from '../sync/stores/folderStore';
import { directoryFolder } from './directoryFolder.web';

const WRITABLE = { mode: 'readwrite' } as const;
const HANDLE_KEY = 'syncFolder';

interface PickedFolder extends FileSystemDirectoryHandle {
  queryPermission(options: typeof WRITABLE): Promise<PermissionState>;
  requestPermission(options: typeof WRITABLE): Promise<PermissionState>;
}
declare function showDirectoryPicker(options: typeof WRITABLE): Promise<PickedFolder>;

async function allowedFolder(): Promise<PickedFolder> {
  const picked = await get<PickedFolder>(HANDLE_KEY);
  if (!picked) throw new CloudError('signedOut');
  if ((await picked.queryPermission(WRITABLE)) !== 'granted') throw new CloudError('expired');
  return picked;
}

async function connect(): Promise<boolean> {
  const known = await get<PickedFolder>(HANDLE_KEY);
  if (known) return (await known.requestPermission(WRITABLE)) === 'granted';
  try {
    await set(HANDLE_KEY, await showDirectoryPicker(WRITABLE));
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return false;
    throw error;
  }
}

export const folder: Cloud = {
  id: 'folder',
  store: createFolderStore(directoryFolder(allowedFolder)),
  connect,
  disconnect: () => del(HANDLE_KEY),
};
