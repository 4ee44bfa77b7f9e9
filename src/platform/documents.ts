import type { DocumentEngines } from '../extraction/device';
import { ExtractionError } from '../extraction/problems';
import { originalPath, withScratchFile } from './folders';
import { mergeHanja } from './mergeHanja';
import { recognizeWords } from './ocrWords';
import native from './specs/NativeDocuments';

/** About 260 dpi on A4. */
const PAGE_LONG_SIDE = 3000;
/** Decoding a 200-megapixel photo whole would exhaust a phone's memory. */
const MAX_IMAGE_PIXELS = 16_000_000;

function explain(error: Error & { code?: string }): never {
  const { code, message } = error;
  throw code === 'password' || code === 'damaged' ? new ExtractionError(code, message) : error;
}

const recognizeDrawn = (draw: (target: string) => Promise<void>) =>
  withScratchFile('drawn.jpg', async picture => {
    await draw(picture).catch(explain);
    const korean = await recognizeWords(picture, 'korean');
    return mergeHanja(korean, await recognizeWords(picture, 'chinese'));
  });

export const documentEngines: DocumentEngines = {
  async openPdf(localPath) {
    const path = originalPath(localPath);
    return {
      pageCount: await native.countPages(path).catch(explain),
      textLayer: page => native.readPageText(path, page).catch(explain),
      recognize: page => recognizeDrawn(to => native.drawPage(path, page, PAGE_LONG_SIDE, to)),
      // Each call opens the file for itself, so that a long document's pages do not pile up.
      close: () => Promise.resolve(),
    };
  },
  recognizeImage: localPath =>
    recognizeDrawn(to => native.drawImage(originalPath(localPath), MAX_IMAGE_PIXELS, to)),
};
