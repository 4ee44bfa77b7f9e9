import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Portal } from 'react-native-paper';
import { Action } from '../blocks/Action';
import { Label } from '../blocks/Label';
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
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={props.onCancel}
        style={{ width: 340, maxWidth: '92%', alignSelf: 'center' }}
      >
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
      </Dialog>
    </Portal>
  );
}
