/** Words that frame a request (…때 읽을 말씀) and say nothing of its topic. */
const FRAMING = new RegExp(
  `^(?:${[
    '때(?:문)?(?:에|는|에는|마다)?',
    '(?:나|내|저|제|우리)(?:가|는|를|의|도|에게)?',
    '(?:것|거|수)[이가은는을를]?|(?:몸|생각)[이은도]|[이그게건걸]|거[예에]요|들었[을어다].*|알고',
    '(?:관|대|위)(?:한|해|해서|하여)|관련(?:된)?',
    '너무|정말|진짜|많이|자꾸|계속|요즘|오늘|지금|좀|잘|더|안|못|왜|어떻게|어떤|무엇|뭐|그냥',
    '[싶있없않같][다어은는을고지습아].*',
    '[하되주읽보드받나들오][는을고지기면어]요?|[할될줄볼날들한된해돼]|[해돼나와]요|[하되]나요',
    '[하되주][시셨실신](?:는|나요|어요|까요?|가요)?',
    '해야|할까요?|합니다|됩니다|납니다|좋은|필요[한할해].*|알려.*|찾아.*|주세요|느껴.*|느낄|앞두고|앞둔',
  ].join('|')})$`,
);

/** These name what is asked for, unless the query begins with them (말씀 묵상). */
const REQUESTED = /^(?:성경|말씀|구절|성구|성경구절|본문|설교|방법|법|사람)들?[이가은는을를에]?$/;

export const isFraming = (word: string, opensQuery: boolean): boolean =>
  FRAMING.test(word) || (!opensQuery && REQUESTED.test(word));
