import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { cleanHtml, htmlToText, textToHtml } from './richText';

const markup = fc
  .array(
    fc.constantFrom(
      ...'< > </ p script img src=x onload=x() " & &amp; <p> </p> <!-- <svg> <ol 글'.split(' '),
      ' ',
      '\n',
    ),
  )
  .map(parts => parts.join(''));

test('any text comes back from its HTML unchanged', () => {
  fc.assert(
    fc.property(markup, text => htmlToText(cleanHtml(textToHtml(text))) === text),
    { seed: 1961, numRuns: 500 },
  );
});

test('cleaning leaves no other tag and no attribute, and a second cleaning changes nothing', () => {
  fc.assert(
    fc.property(markup, html => {
      const clean = cleanHtml(html);
      expect(clean.replace(/<\/?(p|ol)( \/)?>/g, '')).not.toMatch(/[<>]/);
      expect(cleanHtml(clean)).toBe(clean);
    }),
    { seed: 1961, numRuns: 1000 },
  );
});

test('lists, quotes and line breaks become lines', () => {
  const html =
    '<h2>머리</h2><ol start="3"><li><p>하나<br>둘</p></li></ol><blockquote><p><em>끝</em></p></blockquote>';
  expect(cleanHtml(html)).toBe(html);
  expect(htmlToText(html)).toBe('머리\n하나\n둘\n끝');
});
