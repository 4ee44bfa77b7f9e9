import type { DocumentText } from './documentText';
import type { Steps } from './expander';
import { parseXml, type XmlListener } from './xml';

/** The element names of one of Hancom's two XML formats. */
export interface Vocabulary {
  /** The gloss over a word (덧말) is in both sets: like a note, it gets a line of its own. */
  paragraphs: ReadonlySet<string>;
  texts: ReadonlySet<string>;
  /** Empty elements that stand for a character. */
  characters: ReadonlyMap<string, string>;
  unread: ReadonlySet<string>;
  /** Empty elements around what a tracked change has deleted. */
  deletion?: { start: string; end: string };
  /** Entities that the format declares beyond XML's five. */
  expandEntities?(text: string): string;
}

interface OpenParagraph {
  line: number;
  textDepth: number;
  /** Kept by paragraph, so that a deletion without an end cannot swallow the document. */
  inDeletion: boolean;
}

const FRAGMENT_LENGTH = 16 * 1024;

/** Gives cells, notes and text boxes after the paragraph that holds them, as HWP 5 stores them. */
class Paragraphs implements XmlListener {
  heldLength = 0;
  private lines: string[] = [];
  private readonly openParagraphs: OpenParagraph[] = [];
  private unreadDepth = 0;

  constructor(private readonly names: Vocabulary) {}

  open(name: string): void {
    const { names, current: outer } = this;
    if (this.unreadDepth > 0 || names.unread.has(name)) {
      this.unreadDepth++;
      return;
    }
    if (names.paragraphs.has(name)) {
      const line = this.lines.push('') - 1;
      this.openParagraphs.push({ line, textDepth: 0, inDeletion: outer?.inDeletion ?? false });
    }
    if (names.texts.has(name)) this.changeTextDepth(1);
    if (outer && name === names.deletion?.start) outer.inDeletion = true;
    if (outer && name === names.deletion?.end) outer.inDeletion = false;
    const character = names.characters.get(name);
    if (character) this.append(character);
  }

  close(name: string): void {
    if (this.unreadDepth > 0) {
      this.unreadDepth--;
      return;
    }
    if (this.names.texts.has(name)) this.changeTextDepth(-1);
    if (this.names.paragraphs.has(name)) {
      const isLast = this.openParagraphs.pop()?.line === this.lines.length - 1;
      if (isLast && !this.lines[this.lines.length - 1]) this.lines.pop();
    }
  }

  text(text: string): void {
    if (this.unreadDepth === 0 && this.current?.textDepth) this.append(text);
  }

  /** The lines before the outermost paragraph that is still open. */
  takeFinished(): string[] {
    const count = this.openParagraphs[0]?.line ?? this.lines.length;
    if (count === 0) return [];
    for (const paragraph of this.openParagraphs) paragraph.line -= count;
    const finished = this.lines.splice(0, count);
    this.heldLength = this.lines.reduce((sum, line) => sum + line.length, 0);
    return finished;
  }

  private get current(): OpenParagraph | undefined {
    return this.openParagraphs[this.openParagraphs.length - 1];
  }

  private changeTextDepth(change: number): void {
    if (this.current) this.current.textDepth += change;
  }

  private append(text: string): void {
    if (!this.current || this.current.inDeletion) return;
    this.lines[this.current.line] += text;
    this.heldLength += text.length;
  }
}

export function* readXmlParagraphs(
  pieces: Iterable<Uint8Array>,
  names: Vocabulary,
  text: DocumentText,
): Steps {
  const paragraphs = new Paragraphs(names);
  const parsing = parseXml(pieces, paragraphs);
  while (!parsing.next().done) {
    text.checkRoomFor(paragraphs.heldLength);
    for (const finished of paragraphs.takeFinished()) {
      const line = `${names.expandEntities?.(finished) ?? finished}\n`;
      for (let at = 0; at < line.length; at += FRAGMENT_LENGTH) {
        if (text.add(line.slice(at, at + FRAGMENT_LENGTH))) yield;
      }
    }
    yield;
  }
}
