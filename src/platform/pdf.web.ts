import { getDocument, GlobalWorkerOptions, type PDFDocumentProxy } from 'pdfjs-dist';
import { ExtractionError } from '../extraction/problems';
import { isNamed } from './directoryFolder.web';
import { engineAsset } from './engineAssets.web';
import { keptFiles } from './files.web';

GlobalWorkerOptions.workerSrc = engineAsset('pdf.worker.min.mjs');

/** A page as long as a scroll must not take more memory than a few ordinary ones. */
const MOST_PIXELS = 16_000_000;

export async function loadPdf(localPath: string): Promise<PDFDocumentProxy> {
  const loading = getDocument({
    data: await keptFiles.read(localPath),
    // Without the CMaps, Korean in a font that is not embedded reads as nothing, with no error.
    cMapUrl: engineAsset('cmaps/'),
    standardFontDataUrl: engineAsset('standard_fonts/'),
    wasmUrl: engineAsset('wasm/'),
    isEvalSupported: false,
  });
  return loading.promise.catch(async (error: unknown) => {
    await loading.destroy();
    throw new ExtractionError(
      isNamed(error, 'PasswordException') ? 'password' : 'damaged',
      `${error}`,
    );
  });
}

export async function pageText(pdf: PDFDocumentProxy, index: number): Promise<string> {
  const page = await pdf.getPage(index + 1);
  const { items } = await page.getTextContent();
  page.cleanup();
  return items.map(item => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
}

export async function drawPage(
  pdf: PDFDocumentProxy,
  index: number,
  canvas: HTMLCanvasElement,
  pixelsWide: number,
): Promise<void> {
  const page = await pdf.getPage(index + 1);
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(
    pixelsWide / Math.min(width, height),
    Math.sqrt(MOST_PIXELS / (width * height)),
  );
  const viewport = page.getViewport({ scale });
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  // For display, pdf.js waits on animation frames, which a hidden tab never gets.
  await page.render({ canvas, viewport, intent: 'print' }).promise;
  page.cleanup();
}
