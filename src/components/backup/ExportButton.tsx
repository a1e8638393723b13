import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { icons } from '@/constants/icons';
import type { BackupTasks } from '@/hooks/backup/use-backup-tasks';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import { exportBackup } from '@/stores/backup/export-backup';

type Props = { tasks: BackupTasks };

export function ExportButton({ tasks: { runJob, reportError } }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [repairedCount, setRepairedCount] = useState(0);

  const shareBackup = useSingleFlight(async () => {
    const backup = await runJob('export', (reportProgress) =>
      exportBackup(runtime, reportProgress),
    );
    if (!backup) return;
    try {
      await backup.file.share();
      runtime.backupStore.getState().restartExportInterval();
      setRepairedCount(backup.repairedCount);
    } catch (error) {
      reportError('export', error);
    }
  });

  return (
    <>
      <Button label={t('backup.export')} symbol={icons.share} onPress={shareBackup} />
      {repairedCount > 0 && (
        <Dialog
          title={t('backup.repaired.title')}
          message={t('backup.repaired.message', { count: repairedCount })}
          onClose={() => setRepairedCount(0)}
        >
          <Button label={t('common.close')} onPress={() => setRepairedCount(0)} />
        </Dialog>
      )}
    </>
  );
}
