import type { Script, Word } from './mergeHanja';
import vision from './specs/NativeVisionIOS';

const LANGUAGES = { korean: 'ko-KR', chinese: 'zh-Hant' };

/** iOS reads with Apple Vision, since ML Kit's usage reports cannot be switched off there. */
export const recognizeWords = (path: string, script: Script): Promise<Word[][]> =>
  vision.recognize(path, LANGUAGES[script]);
