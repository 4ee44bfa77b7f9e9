import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../state/services';
import {
  CloudError,
  clouds,
  connectCloud,
  disconnectCloud,
  useSyncState,
} from '../../../state/sync';
import { Action, Problem } from '../../blocks/Action';
import { Label } from '../../blocks/Label';
import { Band, FactRow } from '../../blocks/lists';
import { attempt } from '../../blocks/toasts';
import { describeSyncProblem } from '../../messages/syncProblems';
import { Confirm } from '../../sheets/Confirm';
import { color, layout } from '../../theme/tokens';

export function SyncRows(): ReactElement {
  const { t } = useTranslation();
  const [{ sync }, state] = [useServices(), useSyncState()];
  const [refusal, setRefusal] = useState<string>();
  const [asking, setAsking] = useState(false);
  const cloud = clouds.find(({ id }) => id === state.cloud);
  const problem = describeSyncProblem(state);
  const time = state.lastSyncAt && dayjs(state.lastSyncAt).format('YYYY.MM.DD HH:mm');

  function connect(to: (typeof clouds)[number]): void {
    setRefusal(undefined);
    connectCloud(sync, to).catch((error: unknown) =>
      setRefusal(
        t(`sync.${error instanceof CloudError ? error.problem : 'cannotConnect'}`, {
          cause: `${error}`,
        }),
      ),
    );
  }
  const button = (label: string, onPress: () => void, main = true): ReactElement => (
    <Action key={label} mode={main ? 'contained' : 'outlined'} onPress={onPress}>
      {label}
    </Action>
  );
  function mainButton(to: (typeof clouds)[number]): ReactElement {
    if (state.problem === 'expired') return button(t('sync.reconnect'), () => connect(to));
    if (state.problem === 'otherAccount')
      return button(t('sync.useAccount'), () => setAsking(true));
    return button(t('sync.now'), () => void sync.now());
  }
  return (
    <>
      <Band>{t('sync.title')}</Band>
      {problem !== undefined && (
        <Label role="status" size="small" style={[layout.padded, { backgroundColor: color.tint }]}>
          {problem}
        </Label>
      )}
      <FactRow
        testID="sync-status"
        name={t('sync.status')}
        value={t(`sync.status_${state.status}`)}
      />
      <FactRow name={t('sync.lastSync')} value={time || t('sync.never')} />
      {cloud && <FactRow name={t('sync.cloud')} value={t(`sync.${cloud.id}`)} />}
      <View style={layout.padded}>
        <View style={layout.wrap}>
          {cloud
            ? mainButton(cloud)
            : clouds.map(to => button(t(`sync.connect_${to.id}`), () => connect(to), false))}
          {cloud?.connect &&
            button(t('sync.disconnect'), () => void attempt(disconnectCloud(sync, cloud)), false)}
        </View>
        <Problem text={refusal} />
      </View>
      {asking && (
        <Confirm
          question={t('sync.useAccountQuestion')}
          action={t('sync.now')}
          onCancel={() => setAsking(false)}
          onConfirm={() => (setAsking(false), void attempt(sync.acceptAccount()))}
        />
      )}
    </>
  );
}
