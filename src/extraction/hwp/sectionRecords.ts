import { ExtractionError } from '../problems';
import { TextWithGaps } from './textWithGaps';

const PARAGRAPH_TEXT = 67;
const CONTROL_HEADER = 71;
const SIZE_FOLLOWS = 0xfff;
/** `tcmt`, `tdut` and `tcps`, as control ids are stored. */
const [HIDDEN_COMMENT, GLOSSED_WORD, OVERLAID_SIGNS] = [0x74636d74, 0x74647574, 0x74637073];
/** The code that stands in the text for either of the last two. */
const GAP = 23;
const NOT_HIDDEN = Infinity;

const [TAB, LINE_FEED, SPACE, HYPHEN] = [0x09, 0x0a, 0x20, 0x2d];
/** What the codes below 32 show as, if anything. */
const SHOWN_AS: Record<number, number> = {
  9: TAB,
  10: LINE_FEED,
  13: LINE_FEED,
  24: HYPHEN,
  30: SPACE,
  31: SPACE,
};
const WIDE_CONTROL_BYTES = 16;
const isWideControl = (code: number): boolean =>
  code > 0 && code < 24 && code !== 10 && code !== 13;

/** A string that is stored after its length. */
function stringAt(record: DataView, at: number): string {
  const length = record.getUint16(at, true);
  const codes = Array.from({ length }, (_, index) => record.getUint16(at + 2 + index * 2, true));
  return String.fromCharCode(...codes);
}

/** Picks the text out of an HWP 5 section, which may arrive cut at any byte. */
export class SectionRecords {
  /** The start of a header or character that the last piece cut through. */
  private carried: Uint8Array = new Uint8Array(0);
  private bytesToSkip = 0;
  private textBytesLeft = 0;
  private hiddenBelowLevel = NOT_HIDDEN;
  private textLevel = 0;
  private readonly codes: number[] = [];
  private readonly text = new TextWithGaps();

  textOf(piece: Uint8Array): string {
    const bytes = new Uint8Array(this.carried.length + piece.length);
    bytes.set(this.carried);
    bytes.set(piece, this.carried.length);
    const view = new DataView(bytes.buffer);
    let at = this.bytesToSkip;
    while (at < bytes.length) {
      const next = this.textBytesLeft > 0 ? this.readText(bytes, at) : this.readHeader(view, at);
      if (next === at) break;
      at = next;
    }
    this.bytesToSkip = Math.max(0, at - bytes.length);
    this.carried = bytes.subarray(at);
    this.flushCodes();
    return this.text.take();
  }

  /** Returns the text that was still held back. */
  end(): string {
    if (this.bytesToSkip > 0 || this.textBytesLeft > 0) {
      throw new ExtractionError('damaged', 'A section ends in the middle of a record.');
    }
    return this.text.takeAll();
  }

  private flushCodes(): void {
    this.text.add(String.fromCharCode.apply(null, this.codes));
    this.codes.length = 0;
  }

  private readGlossedWord(record: DataView, level: number): void {
    const word = stringAt(record, 4);
    this.flushCodes();
    this.text.fillGap(level, word);
    this.text.add(`${stringAt(record, 6 + word.length * 2)}\n`);
  }

  /** Returns where to go on, which is `at` if the header is not all here yet. */
  private readHeader(view: DataView, at: number): number {
    const available = view.byteLength;
    if (at + 4 > available) return at;
    const header = view.getUint32(at, true);
    const tag = header & 0x3ff;
    const level = (header >>> 10) & 0x3ff;
    const isLong = header >>> 20 === SIZE_FOLLOWS;
    const body = at + (isLong ? 8 : 4);
    if (body > available) return at;
    const size = isLong ? view.getUint32(at + 4, true) : header >>> 20;

    if (level > this.hiddenBelowLevel) return body + size;
    this.hiddenBelowLevel = NOT_HIDDEN;
    this.text.dropGapsBelow(level);
    if (tag === PARAGRAPH_TEXT) {
      this.textLevel = level;
      this.textBytesLeft = size;
      return body;
    }
    if (tag === CONTROL_HEADER && size >= 4) {
      if (body + 4 > available) return at;
      const id = view.getUint32(body, true);
      if (id === HIDDEN_COMMENT) this.hiddenBelowLevel = level;
      // Mostly a number in a circle, which would run into the numbers beside it.
      if (id === OVERLAID_SIGNS) this.text.fillGap(level, '');
      if (id === GLOSSED_WORD && !isLong) {
        if (body + size > available) return at;
        this.readGlossedWord(new DataView(view.buffer, body, size), level);
      }
    }
    return body + size;
  }

  private readText(bytes: Uint8Array, start: number): number {
    const { codes } = this;
    const recordEnd = start + this.textBytesLeft;
    const lastStart = Math.min(recordEnd, bytes.length) - 2;
    let at = start;
    while (at <= lastStart) {
      const code = (bytes[at] as number) | ((bytes[at + 1] as number) << 8);
      if (code >= SPACE) {
        codes.push(code);
        at += 2;
        continue;
      }
      const shown = SHOWN_AS[code];
      if (shown) codes.push(shown);
      if (code === GAP) {
        this.flushCodes();
        this.text.addGap(this.textLevel);
      }
      at += isWideControl(code) ? WIDE_CONTROL_BYTES : 2;
    }
    if (recordEnd - at >= 2) {
      this.textBytesLeft = recordEnd - at;
      return at;
    }
    // Not every program ends a paragraph with code 13.
    if (codes[codes.length - 1] !== LINE_FEED) codes.push(LINE_FEED);
    this.textBytesLeft = 0;
    return recordEnd;
  }
}
