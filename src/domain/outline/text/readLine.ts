import type { VerseRange } from '../../bible/passage';
import { plainSigns, type ReferenceProblem } from '../../references/grammar';
import { parseRange } from '../../references/parseReference';
import type { OutlineScope } from '../scope';

export interface OutlineLine {
  indent: number;
  /** The kind of numbering, the same for all lines of one level; empty for none. */
  style: string;
  heading: string;
  range?: VerseRange;
  problem?: ReferenceProblem;
}

const ORDINALS = '가나다라마바사아자차카타파하';
const FIVE_TO_TEN = '다섯|여섯|일곱|여덟|아홉|열';
/** What Scripture itself counts: in 첫째 날, the ordinal belongs to the heading. */
const COUNTED = String.raw`\s?(?:날|아들|계명|재앙|인|나팔|대접)(?![가-힣])`;
const MARKER = new RegExp(
  String.raw`^(?:#{1,6}\s|[-*+]\s|[o§lnuvØ]\t|[•·∙◦▪■□●○◆◇▶▷※\uf0a7\uf0b7①-⑳㉠-㉻⑴-⒇]|[Ⅰ-ⅿ]+[.)]?` +
    String.raw`|\((?:\d+|[a-z]|[${ORDINALS}])\)|\d+(?:\.\d+)+\.?\s|\d+[.)](?!\d+[-절])` +
    // "1-2." is a number only where the range stands at the line's end.
    String.raw`|\d+-\d+[.)]\s(?=.*\d[절장]?\)?$)|(?:제\s?)?\d+\s?대지[\s.:)]+|대지\s?\d+\s?[.:)](?!\d)` +
    String.raw`|(?:[IVXLCDM]+|[ivx]+|([A-Za-z])\1*|[가-힣]{1,3}(?=[.)]\s)|[${ORDINALS}])[.)]` +
    String.raw`|(?:첫|둘|셋|넷|${FIVE_TO_TEN})째(?:[,.:]|(?!${COUNTED}))|(?:첫|두|세|네|${FIVE_TO_TEN})\s?번째[,.:])\s*`,
);

/** Unlike a bullet or a Markdown heading, a number makes a line one of a series. */
export const isNumbered = (line: OutlineLine): boolean => /[1AaⅠ가①⑴㉠째]/.test(line.style);

function styleOf(marker: string, romanSeen: boolean): string {
  const roman = /^(?:[IVX]+|[IVXLCDM]{2,})[.)]/.test(marker) && (romanSeen || marker[0] === 'I');
  if (roman || /^[Ⅰ-Ⅿ]/.test(marker)) return 'Ⅰ';
  return marker
    .replace(/\d+/g, '1')
    .replace(/[A-Z]+/, 'A')
    .replace(/[a-z]+/, 'a')
    .replace(/[가-힣 ]+째.?/, '째')
    .replace(/[가-힣]+(?=[.)])/, '가')
    .replace(/[①-⑳]/, '①')
    .replace(/[⑴-⒇]/, '⑴')
    .replace(/[㉠-㉻]/, '㉠');
}

type Cut = [headingFrom: number, headingTo: number, range: string];

/** The ways to cut a line into heading and range, the likeliest first. */
function cuts(line: string): Cut[] {
  const last = /[([<〈【]([^()[\]<〈【]*)[)\]>〉】][\s.*_]*$/.exec(line);
  const first = /^[([<〈【]([^()[\]>〉】]*)[)\]>〉】]/.exec(line);
  const breaks = [...line.matchAll(/[\s,:|]+|(?<=[가-힣])(?=\d)/g)].map(match => match.index);
  const tails = breaks.map((at): Cut => [0, at, line.slice(at).replace(/^[\s,:|]+/, '')]);
  const heads = breaks.map((at): Cut => [at, line.length, line.slice(0, at)]).reverse();
  const loose = [
    ...tails,
    ...heads.filter(([, , range]) => /^(?:v+\.?\s*)?\d|\d[:장]/.test(range)),
  ];
  const isBare = ([, , range]: Cut): boolean => /^\d+$/.test(range);
  return [
    ...(last ? [[0, last.index, last[1]] as Cut] : []),
    ...(first ? [[first[0].length, line.length, first[1]] as Cut] : []),
    ...loose.filter(cut => !isBare(cut)),
    // A lone number is a verse only in a column of its own: "12 제자" is a heading.
    ...loose.filter(cut => isBare(cut) && /^ *[\t|,]/.test(line.slice(cut[0] || cut[1]))),
  ];
}

const unwrap = (heading: string): string =>
  heading
    .replace(/^[\s,:|：–—-]+|(?:[\s,:|/：–—…·-]|\.{2,})+$/g, '')
    .replace(/^"(.*)"$/, (_, quoted: string) => quoted.replace(/""/g, '"'));

/**
 * Joins a spreadsheet's first-verse and last-verse columns, and moves a range to the line's end
 * from mid-line or from before a cross-reference.
 */
const tidy = (text: string): string =>
  text
    .replace(/[\t,]([\d:]+)[\t,]([\d:]+)[\t,]*$/, '\t$1-$2')
    .replace(/^([^()]+?)\s*(\([^()]*\d[^()]*\))([\s:][^()]*[^\s.*_()])$/, '$1$3 $2')
    .replace(/\(([^();]*\d절?)\s*[;,]\s*((?!v+\.)[가-힣a-z][^()]*\d[:장][^()]*)\)$/i, '($2) ($1)')
    .replace(/(\([^()]*\d[^()]*\))\s*(\((?:cf|참조|참고)[^()]*\))$/i, '$2 $1');

/** Folding turns every dash into a hyphen and keeps the length, so offsets hold for `text`. */
const markerOf = (text: string): string =>
  (MARKER.exec(plainSigns(text)) ?? /^\d+\t(?=.*\t)/.exec(text))?.[0] ?? '';

const withoutBold = (text: string): string =>
  text.replace(/^\*\*([^*]*)\*\*/, '$1').replace(/^\*\*(.*)\*\*$/, '$1');

/** A Markdown heading may be numbered as well: `## 1. 자유`. */
function afterMarker(body: string, marker: string): string {
  const rest = body.slice(marker.length);
  if (!marker.startsWith('#')) return rest;
  const text = withoutBold(rest);
  return text.slice(markerOf(text).length);
}

export function readLine(raw: string, scope: OutlineScope, romanSeen: boolean): OutlineLine {
  const body = withoutBold(raw.trim().replace(/^\|\s*|\s*\|$/g, ''));
  const indent = (/^\s*/.exec(raw)?.[0] ?? '').replace(/[\t\u3000]/g, '    ').length;
  const marker = markerOf(body);
  const text = tidy(afterMarker(body, marker));
  const line = { indent, style: styleOf(plainSigns(marker).trim(), romanSeen), heading: text };
  let problem: ReferenceProblem | undefined;
  for (const [from, to, range] of cuts(plainSigns(text))) {
    const parsed = parseRange(range, scope);
    const cut = text.slice(from, to).trim();
    const bracketed = from === 0 && /[([（]/.test(text.charAt(to));
    const heading = (bracketed ? cut : unwrap(cut)).replace(/^\*\*(.*)\*\*$/, '$1');
    if (parsed.passage) return { ...line, heading, range: parsed.passage };
    if (!/unreadable|Book/.test(parsed.problem.code)) {
      problem = parsed.problem;
      break;
    }
  }
  return { ...line, problem };
}
