import { strFromU8 } from 'fflate';
import { ExtractionError } from '../problems';
import { CompoundFile, type Entry } from './compoundFile';
import { decryptSection } from './distribution';
import type { DocumentText } from './documentText';
import type { Expander, Steps } from './expander';
import { SectionRecords } from './sectionRecords';

const SIGNATURE = 'HWP Document File';
const FLAGS_OFFSET = 36;
const COMPRESSED = 1 << 0;
const PASSWORD = 1 << 1;
const DISTRIBUTION = 1 << 2;
const DRM_OR_CERTIFICATE = (1 << 4) | (1 << 8) | (1 << 10);

function flagsOf(header: Uint8Array | undefined): number {
  if (!header || strFromU8(header.subarray(0, SIGNATURE.length), true) !== SIGNATURE) {
    throw new ExtractionError('unsupported', 'This compound file is not an HWP document.');
  }
  const view = new DataView(header.buffer, header.byteOffset, header.length);
  const flags = view.getUint32(FLAGS_OFFSET, true);
  if (flags & PASSWORD) {
    throw new ExtractionError('password', 'The document has a password. Save a copy without it.');
  }
  if (flags & DRM_OR_CERTIFICATE) {
    throw new ExtractionError(
      'password',
      'The document is locked by DRM or a certificate. Save an unlocked copy.',
    );
  }
  return flags;
}

function sectionsIn(file: CompoundFile, folder: Entry | undefined): Entry[] {
  const entries = folder ? file.list(folder) : new Map<string, Entry>();
  const count = [...entries.keys()].filter(name => /^section\d+$/.test(name)).length;
  return Array.from({ length: Math.max(1, count) }, (_, number) => {
    const section = entries.get(`section${number}`);
    if (!section) throw new ExtractionError('damaged', `Section ${number + 1} is missing.`);
    return section;
  });
}

export function* readHwp5(bytes: Uint8Array, expander: Expander, text: DocumentText): Steps {
  const file = new CompoundFile(bytes);
  const top = file.list(file.root);
  const header = top.get('fileheader');
  const flags = flagsOf(header && file.read(header));
  const sections = sectionsIn(file, top.get(flags & DISTRIBUTION ? 'viewtext' : 'bodytext'));
  expander.expect(sections.reduce((sum, { size }) => sum + size, 0));
  for (const section of sections) {
    const stored = file.read(section);
    const chunks = flags & DISTRIBUTION ? decryptSection(stored) : [stored];
    const records = new SectionRecords();
    for (const piece of expander.piecesOf({ chunks, deflated: Boolean(flags & COMPRESSED) })) {
      text.add(records.textOf(piece));
      yield;
    }
    text.add(records.end());
  }
}
