import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The document picker rejects when the user backs out, which to us is an empty choice. */
export async function unlessCancelled<Chosen>(dialog: Promise<Chosen[]>): Promise<Chosen[]> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  }
}
