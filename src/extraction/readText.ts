import type { WaitingFile } from '../storage/queries/materialFiles';
import type { DocumentEngines, KeptFiles, OpenPdf } from './device';

/** Tells how much is done, lets the screen draw, and throws if the work is no longer wanted. */
export type Pause = (shareDone: number) => Promise<void>;

/** A scanner's stamp or a page number is not yet a text layer. */
const LEAST_LAYER_LETTERS = 24;

const letters = (text: string): number => text.replace(/[^\p{L}\p{N}]/gu, '').length;

async function readPages(pdf: OpenPdf, pause: Pause): Promise<string> {
  const pages: string[] = [];
  for (let page = 0; page < pdf.pageCount; page++) {
    await pause(page / pdf.pageCount);
    const layer = await pdf.textLayer(page);
    const seen = letters(layer) < LEAST_LAYER_LETTERS ? await pdf.recognize(page) : '';
    pages.push(letters(seen) > 2 * letters(layer) ? seen : layer);
  }
  return pages.join('\n\n');
}

/** Offsets are into this very text, so it must come back from the database unchanged. */
const tidy = (text: string): string =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n\t]|\p{Cs}|[\uFEFF\uFFFE\uFFFF]/gu, '')
    .normalize('NFC')
    .trim();

export async function readText(
  { fileType, localPath }: WaitingFile,
  device: { files: KeptFiles; engines: DocumentEngines },
  pause: Pause,
): Promise<string> {
  if (fileType === 'image') return tidy(await device.engines.recognizeImage(localPath));
  if (fileType === 'hwp') {
    const { readHwp } = await import('./hwp/readHwp');
    return readHwp(await device.files.read(localPath), pause);
  }
  const pdf = await device.engines.openPdf(localPath);
  try {
    return tidy(await readPages(pdf, pause));
  } finally {
    await pdf.close();
  }
}
