import debounce from 'lodash/debounce';
import { engineAsset } from './engineAssets.web';

const IDLE_MS = 30_000;

let worker: Worker | undefined;

function stop(): void {
  worker?.terminate();
  worker = undefined;
}
const stopWhenIdle = debounce(stop, IDLE_MS);

/** One picture at a time. */
export async function recognize(picture: ImageBitmap): Promise<string> {
  stopWhenIdle.cancel();
  const reader = (worker ??= new Worker(new URL('./ocrWorker.web.ts', import.meta.url), {
    type: 'module',
  }));
  const { text, error } = await new Promise<{ text?: string; error?: string }>(resolve => {
    reader.onmessage = ({ data }) => resolve(data);
    reader.onerror = () => resolve({ error: 'The OCR worker did not start' });
    reader.postMessage({ picture, assets: engineAsset('') }, [picture]);
  });
  if (text === undefined) {
    stop();
    throw new Error(error);
  }
  stopWhenIdle();
  return text;
}
