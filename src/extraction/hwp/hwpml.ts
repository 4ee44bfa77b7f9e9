import type { DocumentText } from './documentText';
import type { Expander, Steps } from './expander';
import { readXmlParagraphs, type Vocabulary } from './xmlParagraphs';

const HWPML: Vocabulary = {
  paragraphs: new Set(['P', 'SUBTEXT']),
  texts: new Set(['CHAR', 'MAINTEXT', 'SUBTEXT']),
  characters: new Map([
    ['TAB', '\t'],
    ['LINEBREAK', '\n'],
    ['HYPEN', '-'], // The format's own spelling.
    ['NBSPACE', ' '],
    ['FWSPACE', ' '],
  ]),
  unread: new Set(['HEAD', 'HIDDENCOMMENT']),
  expandEntities: text => text.replace(/&nbsp;/g, ' '),
};

export function* readHwpml(bytes: Uint8Array, expander: Expander, text: DocumentText): Steps {
  expander.expect(bytes.length);
  yield* readXmlParagraphs(expander.piecesOf({ chunks: [bytes], deflated: false }), HWPML, text);
}
