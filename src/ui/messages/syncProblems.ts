import i18next from 'i18next';
import type { SyncState } from '../../state/sync';

export function describeSyncProblem(state: SyncState): string | undefined {
  const { problem, cloud, lastError } = state;
  if (problem === 'signedOut' && cloud === 'icloud') return i18next.t('sync.noICloud');
  return problem && i18next.t(`sync.${problem}`, { cause: lastError });
}
