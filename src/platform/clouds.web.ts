import type { Cloud } from '../sync/cloudStore';
import { drive } from './driveCloud.web';
import { folder } from './folderCloud.web';

/** Only Chromium's browsers can keep a folder. */
export const clouds: readonly Cloud[] = 'showDirectoryPicker' in window ? [drive, folder] : [drive];
