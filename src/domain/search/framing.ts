/** Words that frame a request (…때 읽을 말씀) and say nothing of its topic. */
const FRAMING = new RegExp(
  `^(?:${[
    '때(?:문)?(?:에|는|에는|마다)?',
    '(?:나|내|저|제|우리)(?:가|는|를|의|도|에게)?',
    '(?:것|거|수)[이가은는을를]?|(?:몸|생각)[이은도]|[이그게건걸]|거[예에]요|들었[을어다].*|알고',
    '(?:관|대|위)(?:한|해|해서|하여)|관련(?:된)?',
    '너무|정말|진짜|많이|자꾸|계속|요즘|오늘|지금|좀|잘|더|안|못|왜|어떻게|어떤|그냥|또|꼭|제발|다',
    '(?:무엇|누구|무슨|어떡|어쩌).*|뭐(?:[예에]요|야|죠)?|뭔가요?|뭘까요?',
    '[싶싫있없않같][다어은는을고지습아].*',
    '[하되주읽보드받나들오][는을고지기면어]요?|[할될줄볼날들한된해돼]|[해돼나와]요|[하되]나요',
    '[하되주][시셨실신](?:는|나요|어요|까요?|가요)?',
    '(?:[하되]겠|[했됐]).*|중(?:이에요|입니다|인데|일)|좋아요?|가는|[보하]러|살고|생[겨겼긴길].{0,2}',
    '당[한할했].?|겪.+|얻.+|빠[진질졌].?|걸[린릴렸].{0,2}|[드갖]는|드리[고기는]|맞[아은는]|맞이.+',
    '보[낼내]는?|전할|해줄|[전후중]에|추천.*|어울리는|말하는|성경(?:에서|이|적)',
    '해야|할까요?|합니다|됩니다|납니다|좋은|필요[한할해].*|알려.*|찾아.*|주세요|느껴.*|느낄|앞두고|앞둔',
  ].join('|')})$`,
);

/** These name what is asked for, unless the query begins with them (말씀 묵상). */
const REQUESTED =
  /^(?:성경|말씀|구절|성구|성경구절|본문|설교|방법|법|사람|의미|이유|자세|태도|상황|문제|비결)들?(?:[이가은는을를에]|에게|에서)?$/;

export const isFraming = (word: string, opensQuery: boolean): boolean =>
  FRAMING.test(word) || (!opensQuery && REQUESTED.test(word));

/** Words that fit almost any topic, and so only narrow the one beside them: 마음이 아파요. */
const GENERAL = /^(?:마음|맘|가슴|하나님|주님|일|삶|생활|관계)[이가은는을를의도]?$/;
/** Likewise, but only after the topic: 유혹을 이기는 법, 용서하기 힘들어요. */
const COPING =
  /^(?:이[길겨]|이기[고기는려]|극복|다스[리릴려]|벗어[나날]|버[리릴려]|끊[고기는어을]|힘[들듭드]|어[렵려]|고민)/;
/** Whom or what the verse is wanted for: 군대 가는 아들에게, 자녀를 위한 기도. */
const PURPOSE = /.(?:에게|한테)$|^기도문?$/;

export const onlyNarrows = (word: string, followsTopic: boolean): boolean =>
  GENERAL.test(word) || (followsTopic && (COPING.test(word) || PURPOSE.test(word)));
