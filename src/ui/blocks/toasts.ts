import i18next from 'i18next';
import Toast from 'react-native-toast-message';
import { copyText } from '../../platform/clipboard';

export const notify = (text: string): void => Toast.show({ type: 'notice', text1: text });

export const describeFailure = (error: unknown): string =>
  i18next.t('common.failed', { cause: error instanceof Error ? error.message : error });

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
