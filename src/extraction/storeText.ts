import { toVerseId } from '../domain/bible/verseKey';
import { derivedId } from '../domain/ids';
import { findReferences } from '../domain/references/findReferences';
import { splitMaterialText } from '../domain/search/pieces';
import type { Change, Library } from '../storage/library';
import type { Pause } from './readText';

/** Small enough for a phone to do between two frames' worth of waiting. */
const PIECES_AT_ONCE = 16;
const SCANNED_AT_ONCE = 30_000;
/** Enough on each side of a stretch for any reference, or list of them, that crosses its edge. */
const SCAN_MARGIN = 1000;

async function storePieces(library: Library, materialId: string, text: string, pause: Pause) {
  let changes: Change[] = [];
  for (const piece of splitMaterialText(text)) {
    const id = derivedId(`${materialId}/text/${piece.offset}`);
    if (
      changes.push({ kind: 'materialText', id, fields: { materialId, ...piece } }) < PIECES_AT_ONCE
    )
      continue;
    await pause(piece.offset / text.length);
    await library.write(changes);
    changes = [];
  }
  await library.write(changes);
}

async function storeLinks(library: Library, materialId: string, text: string, pause: Pause) {
  const mentionsSoFar = new Map<string, number>();
  for (let from = 0; from < text.length; from += SCANNED_AT_ONCE) {
    await pause(1);
    const lead = Math.max(0, from - SCAN_MARGIN);
    const links = findReferences(text.slice(lead, from + SCANNED_AT_ONCE + SCAN_MARGIN))
      .map(({ passage, offset }) => ({ passage, offset: lead + offset }))
      .filter(({ offset }) => from <= offset && offset < from + SCANNED_AT_ONCE)
      .map(({ passage: { start, end }, offset }) => {
        const name = `${materialId}/link/${start}-${end}`;
        mentionsSoFar.set(name, (mentionsSoFar.get(name) ?? 0) + 1);
        const ends = { startVerseId: toVerseId(start), endVerseId: toVerseId(end) };
        return {
          kind: 'materialLink',
          id: derivedId(`${name}/${mentionsSoFar.get(name)}`),
          fields: { materialId, ...ends, source: 'auto', offset },
        } as const;
      });
    // A mention has the same id at every attempt, so one that the user removed stays removed.
    const removed = new Set((await library.versions(links)).filter(v => v.deleted).map(v => v.id));
    await library.write(links.filter(link => !removed.has(link.id)));
  }
}

/** Stores a material's text and the references in it. Doing it again changes nothing. */
export async function storeText(
  library: Library,
  materialId: string,
  text: string,
  pause: Pause,
): Promise<void> {
  await storePieces(library, materialId, text, pause);
  await storeLinks(library, materialId, text, pause);
}
