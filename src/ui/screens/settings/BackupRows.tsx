import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../state/services';
import { BatchError, pickAndRestore, saveBackup } from '../../../state/sync';
import { Band, ListRow } from '../../blocks/lists';
import { describeFailure, notify } from '../../blocks/toasts';
import { Confirm } from '../../sheets/Confirm';

export function BackupRows(): ReactElement {
  const { t } = useTranslation();
  const { library } = useServices();
  const [busy, setBusy] = useState<'saveBackup' | 'restore'>();
  const [share, setShare] = useState(0);
  const working = t('sync.working') + (share > 0 ? ` ${Math.floor(share * 100)}%` : '');
  const [failure, setFailure] = useState<string>();
  async function run(job: 'saveBackup' | 'restore'): Promise<void> {
    setBusy(job);
    setShare(0);
    try {
      const done = await (job === 'restore'
        ? pickAndRestore(library, setShare)
        : saveBackup(library));
      if (done) notify(t(job === 'restore' ? 'sync.restored' : 'common.saved'));
    } catch (error) {
      const known = error instanceof BatchError;
      setFailure(known ? t(`sync.backup_${error.problem}`) : describeFailure(error));
    }
    setBusy(undefined);
  }
  return (
    <>
      <Band>{t('sync.backup')}</Band>
      {(['saveBackup', 'restore'] as const).map(job => (
        <ListRow
          key={job}
          icon={job === 'restore' ? 'backup-restore' : 'content-save-outline'}
          title={t(`sync.${job}`)}
          footnote={busy === job ? working : t(`sync.${job}Detail`)}
          disabled={busy !== undefined}
          onPress={() => void run(job)}
        />
      ))}
      {failure !== undefined && (
        <Confirm question={failure} onCancel={() => setFailure(undefined)} />
      )}
    </>
  );
}
