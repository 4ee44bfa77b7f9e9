import i18next from 'i18next';
import Toast from 'react-native-toast-message';
import { copyText } from '../../platform/clipboard';

export const notify = (text: string): void => Toast.show({ type: 'notice', text1: text });

/** How SQLite, browsers and phones say that the disk is full. */
const NO_SPACE = /SQLITE_FULL|SQLITE_IOERR|disk is full|quota|ENOSPC|no space/i;

export function describeFailure(error: unknown): string {
  const cause = error instanceof Error ? error.message : String(error);
  return i18next.t(NO_SPACE.test(cause) ? 'common.noSpace' : 'common.failed', { cause });
}

/** Says why an action failed. Resolves to whether it succeeded. */
export async function attempt(action: Promise<unknown>, success?: string): Promise<boolean> {
  try {
    await action;
    if (success) notify(success);
    return true;
  } catch (error) {
    notify(describeFailure(error));
    return false;
  }
}

export const copy = (text: string): void =>
  void attempt(copyText(text), i18next.t('common.copied'));
