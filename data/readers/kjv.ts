import { readFileSync } from 'node:fs';
import type { Verse } from '../../src/domain/bible/verse';
import { rowLastKey } from '../../src/domain/bible/verseKey';
import { fromEnglish } from './numbering';

export const KJV_FILE = require.resolve('kjv/json/verses-1769.json');

/** Only the KJV has these two in the other order. */
const SWAPPED: Record<string, number> = { 'Philippians 1:16': 17, 'Philippians 1:17': 16 };

/** In the KJV's order and with its numbers, joined where the KRV has one row for several. */
export function readKjv(): Verse[] {
  const verses = JSON.parse(readFileSync(KJV_FILE, 'utf8')) as Record<string, string>;
  const rows: Verse[] = [];
  let book = 0;
  for (const [reference, marked] of Object.entries(verses)) {
    const [, chapter, label = ''] = /(\d+):(\d+)$/.exec(reference) ?? [];
    if (chapter === '1' && label === '1') book++;
    const [key, last] = fromEnglish(book, Number(chapter), SWAPPED[reference] ?? Number(label));
    const text = marked.replace(/[[\]#]/g, '').trim();
    const previous = rows.at(-1);
    if (previous?.key === key) {
      previous.label = `${parseInt(previous.label)}-${label}`;
      previous.text += ` ${text}`;
    } else rows.push({ key, lastKey: rowLastKey(last), label, text });
  }
  return rows;
}
