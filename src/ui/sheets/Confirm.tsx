import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Portal } from 'react-native-paper';
import { Label } from '../blocks/Label';
import { layout } from '../theme/tokens';

interface ConfirmProps {
  question: string;
  action: string;
  onConfirm: () => void;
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
          <Button onPress={props.onCancel}>{t('common.cancel')}</Button>
          <Button mode="contained" onPress={props.onConfirm}>
            {props.action}
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}
