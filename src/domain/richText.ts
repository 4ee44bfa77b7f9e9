import escape from 'lodash/escape';
import unescape from 'lodash/unescape';
import { FilterXSS } from 'xss';

const PLAIN_TAGS = 'p br strong em h1 h2 h3 ul li blockquote'.split(' ');

const filter = new FilterXSS({
  allowList: { ...Object.fromEntries(PLAIN_TAGS.map(tag => [tag, []])), ol: ['start'] },
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style'],
});

/** Leaves only what the editor itself can write. */
export const cleanHtml = (html: string): string => filter.process(html);

export const textToHtml = (text: string): string =>
  text
    .split(/\r?\n/)
    .map(line => `<p>${escape(line)}</p>`)
    .join('');

/** The words of cleaned HTML, a paragraph to a line. */
export const htmlToText = (html: string): string =>
  unescape(
    html
      .replace(/<br ?\/?>|<\/(p|h\d)>/g, '\n')
      .replace(/<[^>]*>/g, '')
      .replace(/&nbsp;/g, ' '),
  ).replace(/\n$/, '');
