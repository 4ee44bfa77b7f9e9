/**
 * 본 제품은 한글과컴퓨터의 ᄒᆞᆫ글 문서 파일(.hwp) 공개 문서를 참고하여 개발하였습니다.
 * (Hancom asks for this notice in products that are built from its format documents.)
 */
import { ExtractionError, MAX_FILE_BYTES } from '../problems';
import { DocumentText } from './documentText';
import { Expander, type Steps } from './expander';
import { readHwp5 } from './hwp5';
import { readHwpml } from './hwpml';
import { readHwpx } from './hwpx';
import { refuseOver } from './limits';
import { containerOf } from './signature';

const READERS = { compound: readHwp5, zip: readHwpx, hwpml: readHwpml };

function* readDocument(bytes: Uint8Array, expander: Expander): Steps<string> {
  refuseOver(MAX_FILE_BYTES, bytes.length, 'bytes');
  const container = containerOf(bytes);
  if (!container) throw new ExtractionError('unsupported', 'This is no HWP, HWPX or HWPML file.');
  if (container === 'hwp3') {
    throw new ExtractionError('hwp3', 'HWP 3 cannot be read. Save the document as HWP or HWPX.');
  }
  const text = new DocumentText();
  try {
    yield* READERS[container](bytes, expander, text);
    return text.finish();
  } catch (error) {
    if (error instanceof ExtractionError) throw error;
    // Bad data is what makes the libraries throw, or a read pass the end of its bytes.
    const cause = error instanceof Error ? error.message : String(error);
    throw new ExtractionError('damaged', `The document is damaged: ${cause}.`);
  }
}

/**
 * The text of an HWP 5, HWPX or HWPML file, as NFC, one paragraph a line and no empty lines.
 * `pause` is awaited after every few kilobytes, so it decides when to really hand the thread back.
 * Rejects with an `ExtractionError`, or with whatever `pause` throws.
 */
export async function readHwp(
  bytes: Uint8Array,
  pause: (shareDone: number) => Promise<void> | void,
): Promise<string> {
  const expander = new Expander();
  const steps = readDocument(bytes, expander);
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    await pause(expander.shareDone);
  }
}
