import sortBy from 'lodash/sortBy';
import { foldCharacter, LONGEST_WORD, SPACE } from './letters';

export interface TextPiece {
  /** Where the piece begins in the whole text, in UTF-16 units. */
  offset: number;
  text: string;
}

const PIECE_LETTERS = 2000;
/** Any word of a query fits whole in some piece, together with the letter before it. */
const OVERLAP_LETTERS = LONGEST_WORD + 1;

/** Cuts an NFC text into overlapping pieces, each of which can be indexed without the others. */
export function splitMaterialText(text: string, pieceLetters = PIECE_LETTERS): TextPiece[] {
  if (!text) return [];
  const starts = [0];
  const ends: number[] = [];
  let letters = 0;
  let index = 0;
  for (const character of text) {
    const letter = foldCharacter(character);
    if (letter && letter !== SPACE) {
      if (letters === starts.length * pieceLetters) starts.push(index);
      if (letters === (ends.length + 1) * pieceLetters + OVERLAP_LETTERS) ends.push(index);
      letters++;
    }
    index += character.length;
  }
  return starts
    .slice(0, ends.length + 1)
    .map((offset, piece) => ({ offset, text: text.slice(offset, ends[piece]) }));
}

/** The whole text from pieces in any order. Spaces stand for a piece that has yet to arrive. */
export function joinMaterialText(pieces: readonly TextPiece[]): string {
  let whole = '';
  for (const { offset, text } of sortBy(pieces, 'offset')) {
    whole = whole.padEnd(offset);
    whole += text.slice(whole.length - offset);
  }
  return whole;
}
