import type { DocumentEngines } from '../extraction/device';
import { keptFile } from './files.web';

// Loaded when first needed: both engines are far larger than the app.
export const documentEngines: DocumentEngines = {
  async openPdf(localPath) {
    const { drawPage, loadPdf, pageText } = await import('./pdf.web');
    const pdf = await loadPdf(localPath);
    return {
      pageCount: pdf.numPages,
      textLayer: page => pageText(pdf, page),
      async recognize(page) {
        const { OCR_WIDTH, recognize } = await import('./ocr.web');
        const canvas = document.createElement('canvas');
        await drawPage(pdf, page, canvas, OCR_WIDTH);
        return recognize(canvas);
      },
      close: () => pdf.destroy(),
    };
  },
  async recognizeImage(localPath) {
    const { drawPicture, recognize } = await import('./ocr.web');
    return recognize(await drawPicture(await keptFile(localPath)));
  },
};
