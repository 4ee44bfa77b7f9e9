import { expect, test } from '@jest/globals';
import { parseReference } from '../references/parseReference';
import { BOOKS } from './books';
import { formatShort } from './citation';
import { parsePassageId } from './passage';

test.each(['ko', 'en'])('a short citation in %s names its own book and no other', language => {
  const passages = BOOKS.map(({ code }) => parsePassageId(`${code}.1.2`));
  expect(passages.map(p => parseReference(formatShort(p, language)).passage)).toEqual(passages);
});
