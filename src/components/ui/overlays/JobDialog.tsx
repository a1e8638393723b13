import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/buttons/Button';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import type { JobStore } from '@/stores/job-store';

import { Dialog } from './Dialog';
import { DialogButtons } from './DialogButtons';

type Props = { jobStore: JobStore };

/** Shows the running job. Only its button cancels it, so that a stray tap loses no work. */
export function JobDialog({ jobStore }: Props): ReactNode {
  const { t } = useTranslation();
  const { job, cancelJob } = useStore(jobStore);
  if (!job) return null;

  return (
    <Dialog
      title={job.title}
      message={t('common.percent', { percent: job.percent })}
      onClose={() => {}}
    >
      <ProgressBar label={job.title} value={job.percent} total={100} />
      {job.isCancellable && (
        <DialogButtons>
          <Button label={t('common.cancel')} variant="text" onPress={cancelJob} />
        </DialogButtons>
      )}
    </Dialog>
  );
}
