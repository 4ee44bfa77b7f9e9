import { DecodeUTF8 } from 'fflate';
import { Parser } from 'htmlparser2';
import { ExtractionError } from '../problems';
import type { Steps } from './expander';
import { MAX_XML_DEPTH, MAX_XML_TAG_LENGTH, refuseOver } from './limits';

/** Names come without their prefixes, which differ between programs. */
export interface XmlListener {
  open(name: string, attributes: Record<string, string>): void;
  close?(name: string): void;
  text?(text: string): void;
}

const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

/** Yields after each piece. */
export function* parseXml(pieces: Iterable<Uint8Array>, listener: XmlListener): Steps {
  let depth = 0;
  let rootClosed = false;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        refuseOver(MAX_XML_DEPTH, ++depth, 'levels of nesting');
        listener.open(localName(name), attributes);
      },
      onclosetag(name) {
        rootClosed = --depth === 0;
        listener.close?.(localName(name));
      },
      ontext: text => listener.text?.(text),
    },
    { xmlMode: true },
  );
  let written = 0;
  const decoder = new DecodeUTF8(text => {
    parser.write(text);
    written += text.length;
  });
  for (const piece of pieces) {
    decoder.push(piece);
    refuseOver(MAX_XML_TAG_LENGTH, written - parser.endIndex, 'characters in one tag');
    yield;
  }
  if (!rootClosed) throw new ExtractionError('damaged', 'The XML of the document is cut short.');
}
