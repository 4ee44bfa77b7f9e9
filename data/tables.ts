import { readFileSync } from 'node:fs';

/** The rows of a tab-separated text, without its header. */
export const tabRows = (text: string): string[][] =>
  text
    .split(/\r?\n/)
    .slice(1)
    .filter(Boolean)
    .map(line => line.split('\t'));

export const readTable = (name: string): string[][] =>
  tabRows(readFileSync(`data/tables/${name}.tsv`, 'utf8'));
