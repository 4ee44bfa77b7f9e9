/** A gap is given up when this many fragments wait behind it. */
const MOST_HELD_FRAGMENTS = 1000;

/**
 * HWP 5 stores a glossed word (덧말) after its paragraph, and leaves a gap in the sentence.
 * This holds text back until its gaps are filled. A level is that of the format's records.
 */
export class TextWithGaps {
  private readonly fragments: string[] = [];
  private gaps: { level: number; fragment: number }[] = [];

  add(text: string): void {
    if (text) this.fragments.push(text);
  }

  addGap(level: number): void {
    this.gaps.push({ level, fragment: this.fragments.push('') - 1 });
  }

  /** Fills a paragraph's first gap. Without one, the text gets a line of its own. */
  fillGap(level: number, text: string): void {
    const gap = this.gaps.find(open => open.level === level);
    if (gap) this.fragments[gap.fragment] = text;
    else this.add(`${text}\n`);
    this.gaps = this.gaps.filter(open => open !== gap);
  }

  dropGapsBelow(level: number): void {
    const { gaps } = this;
    while (gaps.length > 0 && (gaps[gaps.length - 1]?.level ?? 0) > level) gaps.pop();
  }

  /** All that was added since the last time, or nothing while a gap is open. */
  take(): string {
    const waits = this.gaps.length > 0 && this.fragments.length < MOST_HELD_FRAGMENTS;
    return waits ? '' : this.takeAll();
  }

  takeAll(): string {
    this.gaps = [];
    return this.fragments.splice(0).join('');
  }
}
