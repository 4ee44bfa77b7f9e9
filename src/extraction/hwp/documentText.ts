import { MAX_TEXT_LENGTH, refuseOver } from './limits';

const BATCH_LENGTH = 16 * 1024;
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\x00-\x08\x0b-\x1f\x7f-\x9f\ufeff\ufffe\uffff]/g;
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/** Gathers a document's text as NFC without empty lines, cleaning a small batch at a time. */
export class DocumentText {
  private readonly batches: string[] = [];
  private pending = '';
  private atLineStart = true;
  private addedLength = 0;

  /** For a reader that holds text back before adding it. */
  checkRoomFor(length: number): void {
    refuseOver(MAX_TEXT_LENGTH, this.addedLength + length, 'characters');
  }

  /** True when that filled a batch, which is a good moment to pause. */
  add(fragment: string): boolean {
    this.checkRoomFor(fragment.length);
    this.addedLength += fragment.length;
    this.pending += fragment;
    if (this.pending.length < BATCH_LENGTH) return false;
    // Cutting between words keeps jamo and surrogate pairs together.
    const wordsEnd = Math.max(this.pending.lastIndexOf('\n'), this.pending.lastIndexOf(' ')) + 1;
    this.cleanUpTo(wordsEnd || this.pending.length);
    return true;
  }

  finish(): string {
    this.cleanUpTo(this.pending.length);
    const last = this.batches.pop() ?? '';
    return [...this.batches, last.replace(/\n$/, '')].join('');
  }

  private cleanUpTo(end: number): void {
    const lines = this.pending
      .slice(0, end)
      .replace(UNPRINTABLE, '')
      .replace(SURROGATES, '$1')
      .replace(/\n\n+/g, '\n')
      .normalize('NFC');
    this.pending = this.pending.slice(end);
    const batch = this.atLineStart && lines.startsWith('\n') ? lines.slice(1) : lines;
    if (!batch) return;
    this.batches.push(batch);
    this.atLineStart = batch.endsWith('\n');
  }
}
