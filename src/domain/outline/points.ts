import type { VerseRange } from '../bible/passage';
import { fromVerseId, toVerseId } from '../bible/verseKey';
import type { Language } from '../language';
import type { OutlineItem } from '../records';
import { cleanText } from '../text';
import { outlineLabels } from './numbering';

/** An outline item as the logic works on it. Its sub-points are the deeper points that follow. */
export interface Point extends VerseRange {
  /** Tells a point from the others of its outline while it is edited; never stored. */
  id: number;
  heading: string;
  level: number;
}

export interface NumberedPoint extends Point {
  label: string;
}

export type Points = readonly Point[];

export const toPoints = (items: readonly OutlineItem[]): Point[] =>
  items.map((item, id) => ({
    id,
    heading: item.heading,
    start: fromVerseId(item.startVerseId),
    end: fromVerseId(item.endVerseId),
    level: item.level ?? 0,
  }));

export const toItems = (points: Points): OutlineItem[] =>
  points.map(({ heading, start, end, level }) => ({
    heading: cleanText(heading),
    startVerseId: toVerseId(start),
    endVerseId: toVerseId(end),
    ...(level > 0 && { level }),
  }));

export function numberPoints(points: Points, language: Language): NumberedPoint[] {
  const labels = outlineLabels(points, language);
  return points.map((point, index) => ({ ...point, label: labels[index] ?? '' }));
}
