import debounce from 'lodash/debounce';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import { ExtractionError } from '../extraction/problems';
import { engineAsset } from './engineAssets.web';

/** An A4 page at about 270 dots an inch. */
export const OCR_WIDTH = 2200;
const MOST_PIXELS = 12_000_000;
/** Below this, Tesseract is reading the grain of a photograph. */
const LEAST_CONFIDENCE = 45;
const IDLE_MS = 30_000;

let engine: Promise<Worker> | undefined;

async function startEngine(): Promise<Worker> {
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker(['kor', 'chi_tra'], OEM.LSTM_ONLY, {
      workerPath: engineAsset('worker.min.js'),
      corePath: engineAsset('tesseract-core-simd-lstm.wasm.js'),
      langPath: engineAsset(''),
      workerBlobURL: false,
      cacheMethod: 'none',
      // Missing language data is told only here.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await worker.setParameters({ preserve_interword_spaces: '1', tessedit_pageseg_mode: PSM.AUTO });
  return worker;
}

const stopWhenIdle = debounce(() => {
  void engine?.then(worker => worker.terminate());
  engine = undefined;
}, IDLE_MS);

export async function recognize(picture: HTMLCanvasElement): Promise<string> {
  stopWhenIdle.cancel();
  const worker = await (engine ??= startEngine()).catch((error: unknown) => {
    engine = undefined;
    throw error;
  });
  const { data } = await worker
    .recognize(picture, { rotateAuto: true }, { text: false, blocks: true })
    .finally(stopWhenIdle);
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .filter(line => line.confidence >= LEAST_CONFIDENCE)
    .map(line => line.text.trim())
    .join('\n');
}

/** Upright, on white, and at a size that Tesseract reads well. */
export async function drawPicture(file: Blob): Promise<HTMLCanvasElement> {
  const picture = await createImageBitmap(file).catch((error: unknown) => {
    throw new ExtractionError('picture', String(error));
  });
  const scale = Math.min(
    Math.max(1, Math.min(2, OCR_WIDTH / picture.width)),
    Math.sqrt(MOST_PIXELS / (picture.width * picture.height)),
  );
  const [width, height] = [Math.ceil(picture.width * scale), Math.ceil(picture.height * scale)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  pen.fillStyle = 'white';
  pen.imageSmoothingQuality = 'high';
  pen.fillRect(0, 0, width, height);
  pen.drawImage(picture, 0, 0, width, height);
  picture.close();
  return canvas;
}
