/** Tells a book's abbreviation from the everyday word that is spelled alike. */
import type { Span, Spot } from './grammar';

const setOf = (words: string): Set<string> => new Set(words.split(' '));

/** These come before a count of sheets or poems: 약 5장, 단 2장, 시 3편. */
const BEFORE_COUNT = setOf('약 단 전 시 말 수 유 나 계 합 아 에 누가');
/** These come before a time of day: 매주 수 7:30, 예배 전 10:10. */
const BEFORE_TIME = setOf('수 전 시 약 요일');
const BEFORE_OTHER_NUMBERS = setOf('사 호 미 신 행 애 막 골 대상 고전 유다');

export const isEverydayWord = (word: string): boolean =>
  BEFORE_COUNT.has(word) || BEFORE_TIME.has(word) || BEFORE_OTHER_NUMBERS.has(word);

/** A name with its numbers, and a few words of the same line on each side. */
export interface Excerpt {
  before: string;
  written: string;
  after: string;
  /** What joins it to a reference just before it, if there is one. */
  joint: string;
}

const SMALL_COUNT = 10;
const CALLED_SCRIPTURE_BEFORE = /(?:본문|말씀|성경|봉독|통독|암송|구절|참조|cf)[\s.,:]*$/i;
const CALLED_SCRIPTURE_AFTER =
  /^(?:[의을를]?\s*(?:말씀|묵상|강해|설교|본문|통독)|에서|에\s*(?:나[오온옵]|보면|기록)|;\s*\d+:\d)/;
const MEASURE =
  /^(?:\s*(?:(?:의\s*)?비율|정도|가량|분량|씩|경쟁|승리?(?![가-힣])|분(?![가-힣]))|,000)/;
const RATIO_WORD = /[쟁찰]률|비율|배율|성비|점수|스코어|희석/;
const ONE_TO_ONE = /^\s*(?:양육|상담|면담|안내|문의|레슨|수업|코칭|멘토|맞춤|매칭|결연|제자)/;
const SCHEDULE_WORD =
  /집합|출발|도착|마감|연습|모여|(?:^|[^가-힣])[월화목금토](?:\s*\d+:\d\d|\s*[,·/])/;
const RECURRING = /[매격]주\s*$/;
const SCHEDULED = /^(?:까지|경|쯤|\s*(?:[ap]m|시작|(?:\S\S)?(?:예배|기도회|모임)))/i;

const isAmongScripture = ({ before, after, joint }: Excerpt): boolean =>
  /^[,;과와]$/.test(joint) ||
  CALLED_SCRIPTURE_BEFORE.test(before) ||
  CALLED_SCRIPTURE_AFTER.test(after);

const isRoundTime = ({ unit, number, verse }: Spot): boolean =>
  unit === 'pair' && number < 24 && verse >= 10 && verse < 60 && verse % 5 === 0;

function isTime(word: string, { from, to }: Span, { before, written, after }: Excerpt): boolean {
  if (!BEFORE_TIME.has(word)) return false;
  if (/\D[1-9]\d?:0\d/.test(written)) return true;
  if (!isRoundTime(from) || !isRoundTime(to ?? from)) return false;
  // 시 16:10 and 약 5:15 are well-known verses, so their shape alone decides nothing.
  const isScheduled =
    word !== '시' && word !== '약' && (RECURRING.test(before) || SCHEDULED.test(after));
  return isScheduled || SCHEDULE_WORD.test(before) || SCHEDULE_WORD.test(after);
}

function isRatio({ from, to }: Span, { before, after }: Excerpt): boolean {
  if (to || (from.number !== 1 && from.verse !== 1)) return false;
  return RATIO_WORD.test(before + after) || (from.number === from.verse && ONE_TO_ONE.test(after));
}

/** Whether the numbers after an everyday word are a count, a decimal, a ratio or a time. */
export function isEverydayUse(word: string, span: Span, excerpt: Excerpt): boolean {
  const { written, after } = excerpt;
  if (written.includes('절')) return false;
  if (MEASURE.test(after)) return true;
  if (isAmongScripture(excerpt)) return false;
  if (span.from.unit !== 'pair') {
    if (written.includes('편') && word !== '시') return true;
    return BEFORE_COUNT.has(word) && span.from.number <= SMALL_COUNT;
  }
  if (/\d\.\d+$/.test(written)) return !/^\s*(?:[);,]|$)/.test(after);
  return isRatio(span, excerpt) || isTime(word, span, excerpt);
}
