import { useEffect, useRef, type ReactElement } from 'react';
import { ExtractionError } from '../extraction/problems';
import { keptFile } from './files.web';
import type { OriginalProps } from './viewProps';

type Closer = () => void;

async function showPicture(holder: HTMLElement, localPath: string, alt: string): Promise<Closer> {
  const src = URL.createObjectURL(await keptFile(localPath));
  const picture = Object.assign(new Image(), { src, alt });
  await picture.decode();
  holder.replaceChildren(picture);
  return () => URL.revokeObjectURL(src);
}

/** Only the pages in view hold a canvas. */
async function showPdf(holder: HTMLElement, localPath: string): Promise<Closer> {
  const { drawPage, loadPdf } = await import('./pdf.web');
  const pdf = await loadPdf(localPath);
  const pages = Array.from({ length: pdf.numPages }, () => document.createElement('div'));
  async function draw(page: HTMLDivElement): Promise<void> {
    const canvas = document.createElement('canvas');
    page.replaceChildren(canvas);
    await drawPage(pdf, pages.indexOf(page), canvas, holder.clientWidth * devicePixelRatio * 1.5);
    page.style.aspectRatio = `${canvas.width} / ${canvas.height}`;
  }
  const watcher = new IntersectionObserver(
    changes => {
      for (const { target, isIntersecting } of changes) {
        // Leaving the screen cancels a drawing, which is no fault.
        if (isIntersecting) draw(target as HTMLDivElement).catch(() => undefined);
        else target.replaceChildren();
      }
    },
    { root: holder, rootMargin: '100% 0px' },
  );
  holder.replaceChildren(...pages);
  for (const page of pages) watcher.observe(page);
  return () => (watcher.disconnect(), void pdf.destroy());
}

export function OriginalView({
  localPath,
  fileType,
  label,
  onProblem,
}: OriginalProps): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (!holder.current) return;
    const [show, problem] =
      fileType === 'pdf' ? [showPdf, 'damaged' as const] : [showPicture, 'picture' as const];
    const shown = show(holder.current, localPath, label).catch((error: unknown) =>
      onProblem(error instanceof ExtractionError ? error.problem : problem),
    );
    return () => void shown.then(close => close?.());
  }, [localPath, fileType, label, onProblem]);
  return <div ref={holder} className="original" role="group" aria-label={label} tabIndex={0} />;
}
