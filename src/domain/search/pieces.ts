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
export function* splitMaterialText(
  text: string,
  pieceLetters = PIECE_LETTERS,
): Generator<TextPiece> {
  const starts = [0];
  let [pieces, letters, index] = [0, 0, 0];
  for (const character of text) {
    const letter = foldCharacter(character);
    if (letter && letter !== SPACE) {
      if (letters === starts.length * pieceLetters) starts.push(index);
      if (letters === (pieces + 1) * pieceLetters + OVERLAP_LETTERS) {
        const offset = starts[pieces++] ?? 0;
        yield { offset, text: text.slice(offset, index) };
      }
      letters++;
    }
    index += character.length;
  }
  const offset = starts[pieces] ?? 0;
  if (text) yield { offset, text: text.slice(offset) };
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
