import type { HighlightColor } from '../../domain/records';

export const color = {
  page: '#FFFFFF',
  text: '#000000',
  preview: '#464646',
  quiet: '#666666',
  /** Too light for text: decoration only. */
  accent: '#2AC1BC',
  primary: '#1A7774',
  tint: '#E8F8F7',
  band: '#ECECEC',
  secondColumn: '#F6FBFB',
  rule: '#9C9C9C',
  danger: '#B23C0A',
  difference: '#FDE8DF',
  echo: '#9BE8E4',
  scrim: '#00000066',
} as const;

export const highlightColor: Record<HighlightColor, string> = {
  yellow: '#F2F3A4',
  green: '#C8F9C0',
  blue: '#C8F2FF',
  pink: '#FDD0FE',
  orange: '#FFDDB8',
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 20 } as const;
export const FONT = 'Noto Sans KR';
export const TOUCH_TARGET = 44;
export const READING_LINE_HEIGHT = 1.6;
/** The widest that one column of text gets. */
export const MEASURE = 760;
/** From this width on, things sit side by side. */
export const WIDE = 700;

export const layout = {
  page: { flex: 1, backgroundColor: color.page },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  column: { width: '100%', maxWidth: MEASURE, alignSelf: 'center' },
  padded: { padding: space.l, gap: space.m },
  divided: { borderBottomWidth: 1, borderBottomColor: color.band },
} as const;
