import { pick } from '@react-native-documents/picker';
import { Linking, Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PickRefusedError, type PickedFile, type PickSource } from '../extraction/device';
import { requireCameraAccess } from './cameraAccess';
import { pickedFile } from './pickedFile';
import { unlessCancelled } from './unlessCancelled';

export const PICK_SOURCES: readonly PickSource[] = ['file', 'photo', 'camera'];

/** A quality under 1 makes iOS turn HEIC into JPEG. */
const PHOTO = { mediaType: 'photo', quality: 0.9 } as const;
const NO_LIMIT = 0;

function photosIn({ errorCode, errorMessage, assets = [] }: ImagePickerResponse) {
  if (errorCode === 'permission') throw new PickRefusedError('permission');
  if (errorCode === 'camera_unavailable') throw new PickRefusedError('no-camera');
  if (errorCode) throw new Error(errorMessage ?? 'The photo picker failed.');
  return Promise.all(
    assets.map(({ uri, fileName, fileSize }) => {
      if (!uri) throw new Error('The photo picker gave no file.');
      return pickedFile({ uri, name: fileName, size: fileSize, isCopy: true });
    }),
  );
}

const pickers: Record<PickSource, () => Promise<PickedFile[]>> = {
  async file() {
    // No filter by type: the one that HWP files get depends on which apps are installed.
    const chosen = await unlessCancelled(pick({ allowMultiSelection: true }));
    return Promise.all(chosen.map(file => pickedFile({ ...file, isCopy: Platform.OS === 'ios' })));
  },
  photo: async () => photosIn(await launchImageLibrary({ ...PHOTO, selectionLimit: NO_LIMIT })),
  async camera() {
    await requireCameraAccess();
    return photosIn(await launchCamera(PHOTO));
  },
};

/** Empty if the user cancelled. Rejects with a `PickRefusedError` if access is denied. */
export const pickFiles = (source: PickSource): Promise<PickedFile[]> => pickers[source]();

export const openSystemSettings = (): void => void Linking.openSettings();

/** Nothing is dropped on a phone. */
export const onFilesDropped: (take: (files: PickedFile[]) => void) => () => void = () => () => {};
