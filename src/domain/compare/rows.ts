import sortBy from 'lodash/sortBy';
import type { Verse } from '../bible/verse';
import type { Side } from '../panes';
import type { Match } from './align';

/** Verses that match. A row with an empty side holds one verse without a partner. */
export type PairedRow = Record<Side, Verse[]>;

/** Every verse of both sides exactly once, in the first side's order. `matches` are best first. */
export function pairRows(verses: PairedRow, matches: readonly Match[]): PairedRow[] {
  type Group = Record<Side, number[]>;
  const groupOf = { a: new Map<number, Group>(), b: new Map<number, Group>() };
  const join = (group: Group, side: Side, index: number): void => {
    if (groupOf[side].has(index)) return;
    group[side].push(index);
    groupOf[side].set(index, group);
  };
  for (const match of matches) {
    const group = groupOf.a.get(match.a) ?? groupOf.b.get(match.b) ?? { a: [], b: [] };
    // A row is one stretch of each side: a far-off echo of it stays in its own place.
    const adjoins = (side: Side): boolean =>
      group[side].length === 0 || group[side].some(index => Math.abs(index - match[side]) <= 1);
    if (!adjoins('a') || !adjoins('b')) continue;
    join(group, 'a', match.a);
    join(group, 'b', match.b);
  }
  // A partnerless verse of the second side follows the row of the verse before it.
  const followers = new Map<Group | undefined, Group[]>();
  let previous: Group | undefined;
  for (const index of verses.b.keys()) {
    const alone = { a: [], b: [index] };
    if (groupOf.b.has(index)) previous = groupOf.b.get(index);
    else if (!followers.get(previous)?.push(alone)) followers.set(previous, [alone]);
  }
  const ofA = new Set(verses.a.map((_, index) => groupOf.a.get(index) ?? { a: [index], b: [] }));
  const groups = [...ofA].flatMap(group => [group, ...(followers.get(group) ?? [])]);
  const opening = followers.get(undefined) ?? [];
  const firstPaired = groups.findIndex(group => group.b.length > 0);
  const at = firstPaired === -1 ? groups.length : firstPaired;
  const pick = (group: Group, side: Side): Verse[] =>
    sortBy(group[side]).flatMap(index => verses[side][index] ?? []);
  return [...groups.slice(0, at), ...opening, ...groups.slice(at)].map(group => ({
    a: pick(group, 'a'),
    b: pick(group, 'b'),
  }));
}
