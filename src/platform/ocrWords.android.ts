import mlKit, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { fileUri } from './folders';
import type { Script, Word } from './mergeHanja';

const MODELS = { korean: TextRecognitionScript.KOREAN, chinese: TextRecognitionScript.CHINESE };
const NOWHERE = { left: 0, top: 0, width: 0, height: 0 };

export async function recognizeWords(path: string, script: Script): Promise<Word[][]> {
  const { blocks } = await mlKit.recognize(fileUri(path), MODELS[script]);
  return blocks
    .flatMap(block => block.lines)
    .map(line => line.elements.map(({ text, frame }) => ({ text, ...(frame ?? NOWHERE) })));
}
