import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useDialogFocus } from '../../platform/focus';
import { onDismiss } from '../../platform/keys';
import { Action } from '../blocks/Action';
import { Label } from '../blocks/Label';
import { attempt } from '../blocks/toasts';
import { layout } from '../theme/tokens';

interface ConfirmProps {
  question: string;
  /** Without an action, the dialog can only be closed. */
  action?: string;
  onConfirm?: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Open while mounted. */
export function Confirm(props: ConfirmProps): ReactElement {
  const { t } = useTranslation();
  const dialog = useDialogFocus();
  useEffect(() => onDismiss(props.onCancel), [props.onCancel]);
  return (
    <Portal>
      {/* Paper centres a dialog on the screen, keyboard or not. */}
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={layout.fill}>
          <Dialog
            visible
            onDismiss={props.onCancel}
            style={{ width: 340, maxWidth: '92%', alignSelf: 'center' }}
          >
            <View ref={dialog} role="alertdialog" aria-label={props.question} aria-modal>
              <Dialog.Content style={{ gap: layout.padded.gap }}>
                <Label role="alert">{props.question}</Label>
                {props.children}
              </Dialog.Content>
              <Dialog.Actions>
                <Action onPress={props.onCancel}>
                  {t(props.action ? 'common.cancel' : 'common.close')}
                </Action>
                {props.action !== undefined && (
                  <Action mode="contained" onPress={props.onConfirm}>
                    {props.action}
                  </Action>
                )}
              </Dialog.Actions>
            </View>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

export function ConfirmDelete(props: {
  question: string;
  remove: () => Promise<void>;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Confirm
      question={props.question}
      action={t('common.delete')}
      onCancel={props.onClose}
      onConfirm={() => void attempt(props.remove()).then(done => done && props.onClose())}
    />
  );
}
