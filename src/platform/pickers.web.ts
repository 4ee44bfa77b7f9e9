import type { PickedFile, PickSource } from '../extraction/device';
import { keepFile } from './files.web';

export const PICK_SOURCES: readonly PickSource[] = ['file'];

const picked = (files: FileList | null | undefined): PickedFile[] =>
  [...(files ?? [])].map(file => ({
    name: file.name,
    size: file.size,
    head: async length => new Uint8Array(await file.slice(0, length).arrayBuffer()),
    text: () => file.text(),
    keepAs: localPath => keepFile(localPath, file),
    release: async () => undefined,
  }));

export const pickFiles: (source: PickSource) => Promise<PickedFile[]> = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
    input.onchange = input.oncancel = () => resolve(picked(input.files));
    input.click();
  });

/** A file input asks for no permission. */
export const openSystemSettings = (): void => undefined;

export function onFilesDropped(take: (files: PickedFile[]) => void): () => void {
  const listening = new AbortController();
  function handle(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    if (event.type === 'drop') take(picked(event.dataTransfer.files));
  }
  addEventListener('dragover', handle, listening);
  addEventListener('drop', handle, listening);
  return () => listening.abort();
}
