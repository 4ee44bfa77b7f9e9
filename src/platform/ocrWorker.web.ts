import memoize from 'lodash/memoize';
import { createWorker, OEM, PSM, type ImageLike } from 'tesseract.js';
import type { Picture } from '../extraction/scan/picture';
import { readScan, type LineReader } from '../extraction/scan/readScan';

/** A small picture is enlarged towards this width, but at most twice. */
const GOOD_WIDTH = 1700;
const MOST_PIXELS = 12_000_000;

const fail = (error: unknown): void => postMessage({ error: String(error) });

const engineFor = memoize(async (language: string, assets: string) => {
  const engine = await createWorker(language, OEM.LSTM_ONLY, {
    workerPath: `${assets}worker.min.js`,
    corePath: `${assets}tesseract-core-simd-lstm.wasm.js`,
    langPath: assets,
    workerBlobURL: false,
    cacheMethod: 'none',
    // Missing language data is told only here.
    errorHandler: fail,
  });
  await engine.setParameters({
    preserve_interword_spaces: '1',
    tessedit_do_invert: '0',
    tessedit_pageseg_mode: language === 'kor' ? PSM.SINGLE_BLOCK : PSM.SINGLE_LINE,
  });
  return engine;
});

function toGrey(bitmap: ImageBitmap): Picture {
  const scale = Math.min(
    Math.max(1, Math.min(2, GOOD_WIDTH / bitmap.width)),
    Math.sqrt(MOST_PIXELS / (bitmap.width * bitmap.height)),
  );
  const [width, height] = [Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale)];
  const pen = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!pen) throw new Error('The picture is too large to draw');
  Object.assign(pen, { fillStyle: 'white', imageSmoothingQuality: 'high' });
  pen.fillRect(0, 0, width, height);
  pen.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const { data } = pen.getImageData(0, 0, width, height);
  const shade = (at: number): number =>
    0.3 * (data[at] ?? 0) + 0.59 * (data[at + 1] ?? 0) + 0.11 * (data[at + 2] ?? 0);
  return { width, height, grey: new Uint8Array(width * height).map((_, at) => shade(at * 4)) };
}

async function answer({ picture, assets }: { picture: ImageBitmap; assets: string }) {
  const read: LineReader = async (language, file) => {
    const engine = await engineFor(language, assets);
    const { data } = await engine.recognize(file as ImageLike, {}, { text: false, blocks: true });
    return (data.blocks ?? []).flatMap(block => block.paragraphs).flatMap(({ lines }) => lines);
  };
  postMessage({ text: await readScan(toGrey(picture), read) });
}

onmessage = ({ data }) => void answer(data).catch(fail);
