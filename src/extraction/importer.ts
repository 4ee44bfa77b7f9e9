import difference from 'lodash/difference';
import { newId } from '../domain/ids';
import { observable, type Observable } from '../domain/observable';
import type { RecordFields } from '../domain/records';
import { cleanText } from '../domain/text';
import type { Library } from '../storage/library';
import {
  filesOf,
  forgetFile,
  leftovers,
  nextWaitingFile,
  noteFile,
  setAttempts,
  type WaitingFile,
} from '../storage/queries/materialFiles';
import type { DocumentEngines, KeptFiles, PickedFile } from './device';
import { HEAD_BYTES, recogniseFile } from './fileType';
import { ExtractionError, MAX_FILE_BYTES } from './problems';
import { readText, type Pause } from './readText';
import { storeText } from './storeText';

/** A file that ends the app each time must not be tried at every start. */
const MOST_ATTEMPTS = 3;
const LONGEST_WORK_MS = 30;
const READING_SHARE = 0.8;

export interface Importer {
  /** The material that is being extracted. */
  progress: Observable<{ id: string; percent: number } | undefined>;
  /** Copies a file in and queues it. Rejects with an `ExtractionError` before copying a bad one. */
  add(file: PickedFile): Promise<void>;
  retry(id: string): Promise<void>;
  /** Resolves once nothing waits. */
  idle(): Promise<void>;
}

/** Extracts one material at a time, also those that an earlier run left unfinished. */
export function createImporter(
  library: Library,
  device: { files: KeptFiles; engines: DocumentEngines },
): Importer {
  const { database } = library;
  const progress = observable<ReturnType<Importer['progress']['get']>>(undefined);
  const mark = (
    id: string,
    extractStatus: RecordFields['material']['extractStatus'],
    extractError: string | null = null,
  ): Promise<void> =>
    library.write([{ kind: 'material', id, patch: { extractStatus, extractError }, yields: true }]);

  function pauses(id: string, from: number, to: number): Pause {
    let lastPause = 0;
    return async share => {
      if (Date.now() - lastPause < LONGEST_WORK_MS) return;
      const percent = Math.floor(100 * (from + share * (to - from)));
      if (percent !== progress.get()?.percent) progress.set({ id, percent });
      // Waiting on the database lets the screen draw, and unlike a timer it is not slowed in a hidden tab.
      if (!(await library.get('material', id))) throw new Error('The material was deleted');
      lastPause = Date.now();
    };
  }

  async function extract(file: WaitingFile): Promise<void> {
    const { id } = file;
    if (file.attempts >= MOST_ATTEMPTS) return mark(id, 'failed', 'interrupted');
    await setAttempts(database, id, file.attempts + 1);
    try {
      await mark(id, 'extracting');
      const text = await readText(file, device, pauses(id, 0, READING_SHARE));
      await storeText(library, id, text, pauses(id, READING_SHARE, 1));
      await mark(id, 'done');
    } catch (error) {
      await mark(id, 'failed', error instanceof ExtractionError ? error.problem : String(error));
    } finally {
      progress.set(undefined);
    }
    await setAttempts(database, id, 0);
  }

  async function free(localPaths: readonly string[]): Promise<void> {
    for (const localPath of localPaths) {
      await device.files.remove(localPath);
      await forgetFile(database, localPath);
    }
  }

  async function work(): Promise<void> {
    for (;;) {
      await free(await filesOf(database, 'deleted'));
      const next = await nextWaitingFile(database);
      if (!next) break;
      await extract(next);
    }
    // Here too, since without a cloud nothing else purges.
    await library.purge();
    await library.write((await leftovers(database)).map(key => ({ ...key, deleted: true })));
  }

  // What fails here, on a full disk say, is taken up again at the next change or start.
  const ignore = (): void => undefined;
  /** The copies of imports that were cut short. */
  const swept = Promise.all([device.files.list(), filesOf(database, 'live')])
    .then(([kept, wanted]) => free(difference(kept, wanted)))
    .catch(ignore);
  let working = swept;
  let asked = false;
  function wake(): void {
    if (asked) return;
    asked = true;
    working = working.then(() => ((asked = false), work())).catch(ignore);
  }
  library.subscribe(({ kinds }) => kinds.has('material') && wake());
  wake();

  async function add(file: PickedFile): Promise<void> {
    if (file.size > MAX_FILE_BYTES) throw new ExtractionError('too-large', 'Over 50 MB');
    if (file.size === 0) throw new ExtractionError('damaged', 'Empty');
    const found = recogniseFile(await file.head(HEAD_BYTES));
    if (!found) throw new ExtractionError('unsupported', 'Not an HWP, PDF or image file');
    await swept;
    const [id, fileName] = [newId(), cleanText(file.name)];
    const localPath = `${id}.${found.extension}`;
    const fields: RecordFields['material'] = {
      title: fileName.replace(/(?<=.)\.[a-z]{3,4}$/i, ''),
      fileType: found.fileType,
      fileName,
      sizeBytes: file.size,
      extractStatus: 'pending',
      extractError: null,
      tagIds: [],
    };
    try {
      await file.keepAs(localPath);
      await noteFile(database, id, localPath);
      await library.write([{ kind: 'material', id, fields }]);
    } catch (error) {
      await free([localPath]).catch(ignore);
      throw error;
    }
  }

  return {
    progress,
    add: file => add(file).finally(() => file.release()),
    retry: id => setAttempts(database, id, 0).then(() => mark(id, 'pending')),
    async idle() {
      for (let last; last !== working; await last) last = working;
    },
  };
}
