/**
 * Finds streams in a Microsoft compound file, in place. The cfb package cannot serve here: without
 * Node's Buffer it copies every stream, pictures too, into arrays of numbers in one long call, and
 * it follows some looping sector chains and folders until memory runs out.
 */
import { ExtractionError } from '../problems';
import { MAX_CONTAINER_ENTRIES, refuseOver } from './limits';

const HEADER = { sectorShift: 30, directory: 48, miniTable: 60, moreTables: 68, tables: 76 };
const ENTRY = { nameBytes: 64, left: 68, right: 72, child: 76, start: 116, size: 120 };
const HEADER_BYTES = 512;
const ENTRY_BYTES = 128;
const LONGEST_NAME_BYTES = 64;
const MINI_SECTOR_BYTES = 64;
const MINI_STREAM_CUTOFF = 4096;
/** Numbers from here up mark the end of a chain, a free sector or no entry. */
const FIRST_MARKER = 0xfffffffa;

export interface Entry {
  child: number;
  start: number;
  size: number;
}

const damaged = (cause: string): ExtractionError =>
  new ExtractionError('damaged', `The compound file ${cause}.`);

const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Each sector is handed out once, so no arrangement of chains costs more than the file's size. */
class Sectors {
  private readonly taken: Uint8Array;

  constructor(
    private readonly bytes: Uint8Array,
    private readonly sectorBytes: number,
    private readonly nextOf: (sector: number) => number,
  ) {
    this.taken = new Uint8Array(Math.ceil(bytes.length / sectorBytes));
  }

  /** The first `size` bytes of a chain, or all of it. */
  read(start: number, size?: number): Uint8Array {
    const runs: { from: number; to: number }[] = [];
    const wanted = size ?? Infinity;
    let length = 0;
    for (let sector = start; sector < FIRST_MARKER && length < wanted;) {
      const from = sector * this.sectorBytes;
      let to = Math.min(from + this.sectorBytes, from + wanted - length);
      if (to > this.bytes.length) {
        // Not every program pads the file's last sector.
        to = this.bytes.length;
        const endsChain = size === undefined && from < to && this.nextOf(sector) >= FIRST_MARKER;
        if (!endsChain) throw damaged('is cut short');
      }
      if (this.taken[sector]) throw damaged('uses a sector twice');
      this.taken[sector] = 1;
      const run = runs[runs.length - 1];
      if (run?.to === from) run.to = to;
      else runs.push({ from, to });
      length += to - from;
      if (length < wanted) sector = this.nextOf(sector);
    }
    if (length < (size ?? 0)) throw damaged('has a stream that ends early');
    if (runs.length === 1) return this.bytes.subarray(runs[0]?.from, runs[0]?.to);
    const joined = new Uint8Array(length);
    let at = 0;
    for (const { from, to } of runs) {
      joined.set(this.bytes.subarray(from, to), at);
      at += to - from;
    }
    return joined;
  }
}

/** The offsets of the allocation table's sectors, as many as a file of this size can use. */
function tableOffsets(file: DataView, sectorBytes: number): number[] {
  const needed = Math.ceil(file.byteLength / sectorBytes / (sectorBytes / 4));
  const offsets: number[] = [];
  let [at, end, link] = [HEADER.tables, HEADER_BYTES, HEADER.moreTables];
  while (offsets.length < needed) {
    if (at === end) {
      const more = file.getUint32(link, true);
      if (more >= FIRST_MARKER) break;
      at = (more + 1) * sectorBytes;
      end = link = at + sectorBytes - 4;
    }
    offsets.push((file.getUint32(at, true) + 1) * sectorBytes);
    at += 4;
  }
  return offsets;
}

function mainSectors(bytes: Uint8Array): Sectors {
  const file = viewOf(bytes);
  const sectorBytes = 2 ** file.getUint16(HEADER.sectorShift, true);
  if (sectorBytes !== 512 && sectorBytes !== 4096) throw damaged('has an impossible sector size');
  const tables = tableOffsets(file, sectorBytes);
  const perTable = sectorBytes / 4;
  return new Sectors(bytes.subarray(sectorBytes), sectorBytes, sector => {
    const at = (tables[Math.floor(sector / perTable)] ?? Infinity) + (sector % perTable) * 4;
    if (at + 4 > bytes.length) throw damaged('is cut short');
    return file.getUint32(at, true);
  });
}

export class CompoundFile {
  readonly root: Entry;
  private readonly sectors: Sectors;
  private readonly miniSectors: Sectors;
  private readonly directory: DataView;

  constructor(bytes: Uint8Array) {
    if (bytes.length < HEADER_BYTES) throw damaged('is cut short');
    const header = viewOf(bytes);
    this.sectors = mainSectors(bytes);
    this.directory = viewOf(this.sectors.read(header.getUint32(HEADER.directory, true)));
    this.root = this.entryAt(0);
    const miniTable = viewOf(this.sectors.read(header.getUint32(HEADER.miniTable, true)));
    this.miniSectors = new Sectors(this.sectors.read(this.root.start), MINI_SECTOR_BYTES, sector =>
      miniTable.getUint32(sector * 4, true),
    );
  }

  /** A folder's entries, by their names in lower case. */
  list(folder: Entry): Map<string, Entry> {
    const entries = new Map<string, Entry>();
    const seen = new Set<number>();
    const waiting = [folder.child];
    for (let id = waiting.pop(); id !== undefined; id = waiting.pop()) {
      if (id >= FIRST_MARKER) continue;
      if (seen.has(id)) throw damaged('has a folder that loops');
      refuseOver(MAX_CONTAINER_ENTRIES, seen.add(id).size, 'parts');
      const entry = this.entryAt(id);
      entries.set(this.nameAt(id), entry);
      waiting.push(this.field(id, ENTRY.left), this.field(id, ENTRY.right));
    }
    return entries;
  }

  /** A stream can be read once. */
  read({ start, size }: Entry): Uint8Array {
    return (size < MINI_STREAM_CUTOFF ? this.miniSectors : this.sectors).read(start, size);
  }

  private field(id: number, offset: number): number {
    return this.directory.getUint32(id * ENTRY_BYTES + offset, true);
  }

  private entryAt(id: number): Entry {
    if ((id + 1) * ENTRY_BYTES > this.directory.byteLength) throw damaged('lacks an entry');
    return {
      child: this.field(id, ENTRY.child),
      start: this.field(id, ENTRY.start),
      size: this.field(id, ENTRY.size),
    };
  }

  private nameAt(id: number): string {
    const at = id * ENTRY_BYTES;
    const length = Math.min(
      this.directory.getUint16(at + ENTRY.nameBytes, true),
      LONGEST_NAME_BYTES,
    );
    let name = '';
    for (let offset = 0; offset < length; offset += 2) {
      const code = this.directory.getUint16(at + offset, true);
      if (code === 0) break;
      name += String.fromCharCode(code);
    }
    return name.toLowerCase();
  }
}
