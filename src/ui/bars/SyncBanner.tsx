import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSyncState, type SyncState } from '../../state/sync';
import { Icon } from '../blocks/Icon';
import { Label } from '../blocks/Label';
import { Tap } from '../blocks/Tap';
import { notify } from '../blocks/toasts';
import { describeSyncProblem } from '../messages/syncProblems';
import { useRoutes } from '../routes/params';
import { color, layout, space } from '../theme/tokens';

/** Says why notes are not reaching the cloud, and leads to what mends it. */
export function SyncBanner(): ReactElement | null {
  useTranslation();
  const [routes, state] = [useRoutes(), useSyncState()];
  if (state.status !== 'disabled' && state.status !== 'error') return null;
  return (
    <Tap
      style={[layout.row, layout.divided, styles.banner]}
      onPress={() => routes.navigate('Settings')}
    >
      <Icon icon="cloud-off-outline" size={20} tone="primary" />
      <Label size="caption" style={layout.fill}>
        {describeSyncProblem(state)}
      </Label>
      <Icon icon="chevron-right" size={20} tone="primary" />
    </Tap>
  );
}

/** Once for each new error, and not at every retry. */
export function SyncErrorToast(): null {
  const state = useSyncState();
  const told = useRef<SyncState['problem']>(undefined);
  useEffect(() => {
    if (state.status === 'syncing' || state.problem === told.current) return;
    told.current = state.problem;
    const stopped = state.problem === 'expired' || state.problem === 'otherAccount';
    if (state.status === 'error' || stopped) notify(describeSyncProblem(state) ?? '');
  }, [state]);
  return null;
}

const styles = StyleSheet.create({
  banner: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    backgroundColor: color.secondColumn,
  },
});
