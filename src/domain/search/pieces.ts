import sortBy from 'lodash/sortBy';
import { characterAt, foldCharacter, LONGEST_WORD, SPACE } from './letters';

export interface TextPiece {
  /** Where the piece begins in the whole text, in UTF-16 units. */
  offset: number;
  text: string;
}

const PIECE_LETTERS = 2000;
/** Any word of a query fits whole in some piece, together with the letter before it. */
const OVERLAP_LETTERS = LONGEST_WORD + 1;

/** Where the letter after the next `count` begins, or else the end of the text. */
function skipLetters(text: string, from: number, count: number): number {
  const { length } = text;
  let left = count;
  for (let index = from; index < length; index++) {
    const unit = text.charCodeAt(index);
    // 가 to 힣, a to z and spaces are most of a text, and a call for each is slow without a JIT.
    if ((unit >= 0xac00 && unit <= 0xd7a3) || (unit >= 0x61 && unit <= 0x7a)) {
      if (left-- === 0) return index;
    } else if (unit !== 0x20) {
      const character = characterAt(text, index);
      const letter = foldCharacter(character);
      if (letter && letter !== SPACE && left-- === 0) return index;
      index += character.length - 1;
    }
  }
  return length;
}

/** Cuts an NFC text into overlapping pieces, each of which can be indexed without the others. */
export function* splitMaterialText(
  text: string,
  pieceLetters = PIECE_LETTERS,
): Generator<TextPiece> {
  let offset = 0;
  while (offset < text.length) {
    const next = skipLetters(text, offset, pieceLetters);
    const end = skipLetters(text, next, OVERLAP_LETTERS);
    yield { offset, text: text.slice(offset, end) };
    if (end === text.length) return;
    offset = next;
  }
}

/** The text from `from` on, out of pieces in any order. Spaces stand for one yet to arrive. */
export function joinMaterialText(pieces: readonly TextPiece[], from = 0): string {
  const parts: string[] = [];
  let end = from;
  for (const { offset, text } of sortBy(pieces, 'offset')) {
    parts.push(' '.repeat(Math.max(0, offset - end)), text.slice(Math.max(0, end - offset)));
    end = Math.max(end, offset + text.length);
  }
  return parts.join('');
}
