import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { Dialog } from '@/components/ui/overlays/Dialog';
import type { BackupFailure } from '@/hooks/backup/use-backup-tasks';
import { describeBackupFailure } from '@/i18n/describe-backup-failure';

type Props = { failure: BackupFailure; onClose: () => void };

export function FailureDialog({ failure: { kind, detail }, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const reason = detail ? describeBackupFailure(detail) : t(`backup.failures.${kind}.advice`);
  return (
    <Dialog
      title={t(`backup.failures.${kind}.title`)}
      message={t(`backup.failures.${kind}.message`, { reason })}
      onClose={onClose}
    >
      <Button label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
