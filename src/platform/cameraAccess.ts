import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { PickRefusedError } from '../extraction/device';

/** Once denied on iOS, the image picker shows a black camera and reports nothing. */
export async function requireCameraAccess(): Promise<void> {
  const answer = await request(PERMISSIONS.IOS.CAMERA);
  if (answer !== RESULTS.GRANTED) throw new PickRefusedError('permission');
}
