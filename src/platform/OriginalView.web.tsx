import { useEffect, useRef, useState, type ReactElement } from 'react';
import { keptFile } from './files.web';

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

export function OriginalView(props: {
  localPath: string;
  fileType: 'pdf' | 'image';
  label: string;
}): ReactElement {
  const { localPath, fileType, label } = props;
  const holder = useRef<HTMLDivElement>(null);
  const [failure, setFailure] = useState<string>();
  useEffect(() => {
    if (!holder.current) return;
    const show = fileType === 'pdf' ? showPdf : showPicture;
    const shown = show(holder.current, localPath, label).catch(error => setFailure(`${error}`));
    return () => void shown.then(close => close?.());
  }, [localPath, fileType, label]);
  if (failure) return <p role="alert">{failure}</p>;
  return <div ref={holder} className="original" role="group" aria-label={label} tabIndex={0} />;
}
