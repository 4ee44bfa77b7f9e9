import type { DocumentEngines } from '../extraction/device';
import { ExtractionError } from '../extraction/problems';
import { keptFile } from './files.web';
import { recognize } from './ocr.web';

/** An A4 page at about 240 dots an inch. */
const OCR_WIDTH = 2000;

export const documentEngines: DocumentEngines = {
  async openPdf(localPath) {
    // Loaded when first needed, since it is as large as the app.
    const { drawPage, loadPdf, pageText } = await import('./pdf.web');
    const pdf = await loadPdf(localPath);
    return {
      pageCount: pdf.numPages,
      textLayer: page => pageText(pdf, page),
      async recognize(page) {
        const canvas = document.createElement('canvas');
        await drawPage(pdf, page, canvas, OCR_WIDTH);
        return recognize(await createImageBitmap(canvas));
      },
      close: () => pdf.destroy(),
    };
  },
  async recognizeImage(localPath) {
    const picture = await createImageBitmap(await keptFile(localPath)).catch((error: unknown) => {
      throw new ExtractionError('picture', String(error));
    });
    return recognize(picture);
  },
};
