import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';
import type { Cloud } from '../sync/cloudStore';
import { createFolderStore } from '../sync/stores/folderStore';
import { iCloudFolder } from '../sync/stores/iCloudFolder';

// The visible Documents folder, so that a desktop can pick the same one in iCloud Drive.
const documents = new CloudStorage(CloudStorageProvider.ICloud, {
  scope: CloudStorageScope.Documents,
});

/** iOS. Android has a twin, since each phone links only its own cloud's library. */
export const clouds: readonly Cloud[] = [
  { id: 'icloud', store: createFolderStore(iCloudFolder(documents)) },
];
