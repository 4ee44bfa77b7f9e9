import { strFromU8 } from 'fflate';
import { ExtractionError } from '../problems';
import type { DocumentText } from './documentText';
import type { Expander, Steps } from './expander';
import { MAX_CONTAINER_ENTRIES, MAX_EXPANDED_BYTES, refuseOver } from './limits';
import { parseXml } from './xml';
import { readXmlParagraphs, type Vocabulary } from './xmlParagraphs';
import { zipParts, type ZipPart } from './zipParts';

const MEDIA_TYPE = 'application/hwp+zip';
const PACKAGE = 'Contents/content.hpf';
const MANIFEST = 'META-INF/manifest.xml';
const SECTION = /(?:^|\/)(section\d+\.xml)$/i;

const OWPML: Vocabulary = {
  paragraphs: new Set(['p', 'subText']),
  texts: new Set(['t', 'mainText', 'subText']),
  characters: new Map([
    ['tab', '\t'],
    ['lineBreak', '\n'],
    ['hyphen', '-'],
    ['hypen', '-'], // As Hancom Office spells it.
    ['nbSpace', ' '],
    ['fwSpace', ' '],
  ]),
  // A switch's `default` repeats its `case` for older programs.
  unread: new Set(['hiddenComment', 'default']),
  deletion: { start: 'deleteBegin', end: 'deleteEnd' },
};

type Parts = Map<string, ZipPart>;

function partAt(parts: Parts, path: string): ZipPart {
  const part = parts.get(path);
  if (!part) throw new ExtractionError('damaged', `The document lacks its part ${path}.`);
  return part;
}

function* refuseOtherZips(parts: Parts, expander: Expander): Steps {
  if (parts.has(PACKAGE)) return;
  const mimetype = parts.get('mimetype');
  let stated = '';
  for (const piece of mimetype ? expander.piecesOf(mimetype) : []) {
    stated += strFromU8(piece, true);
    if (stated.length >= MEDIA_TYPE.length) break;
    yield;
  }
  if (!stated.startsWith(MEDIA_TYPE)) {
    throw new ExtractionError('unsupported', 'This ZIP file is not an HWPX document.');
  }
}

function* refuseEncrypted(parts: Parts, expander: Expander): Steps {
  const manifest = parts.get(MANIFEST);
  if (!manifest) return;
  yield* parseXml(expander.piecesOf(manifest), {
    open(name) {
      if (name !== 'encryption-data') return;
      throw new ExtractionError('password', 'The document has a password. Save a copy without it.');
    },
  });
}

function* sectionsInOrder(parts: Parts, expander: Expander): Steps<ZipPart[]> {
  const files = new Map<string | undefined, string>();
  const spine = new Set<string | undefined>();
  yield* parseXml(expander.piecesOf(partAt(parts, PACKAGE)), {
    open(name, { id, idref, href = '' }) {
      const file = SECTION.exec(href)?.[1];
      if (name === 'item' && file) files.set(id, file);
      if (name === 'itemref') spine.add(idref);
      refuseOver(MAX_CONTAINER_ENTRIES, Math.max(files.size, spine.size), 'parts');
    },
  });
  // A section that the spine forgets is still read, last.
  const ordered = new Set([...spine, ...files.keys()].flatMap(id => files.get(id) ?? []));
  if (ordered.size === 0) throw new ExtractionError('damaged', 'The document lists no sections.');
  return [...ordered].map(file => partAt(parts, `Contents/${file}`));
}

export function* readHwpx(bytes: Uint8Array, expander: Expander, text: DocumentText): Steps {
  const parts = yield* zipParts(bytes);
  yield* refuseOtherZips(parts, expander);
  yield* refuseEncrypted(parts, expander);
  const sections = yield* sectionsInOrder(parts, expander);
  const statedBytes = sections.reduce((sum, section) => sum + section.statedBytes, 0);
  refuseOver(MAX_EXPANDED_BYTES, statedBytes, 'bytes unpacked');
  expander.expect(
    sections.flatMap(({ chunks }) => chunks).reduce((sum, { length }) => sum + length, 0),
  );
  for (const section of sections) yield* readXmlParagraphs(expander.piecesOf(section), OWPML, text);
}
