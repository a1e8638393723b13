import { i18n } from '@/i18n/i18n';
import { buildCsvFileName } from '@/lib/library/csv-file-name';
import type { CoreRuntime } from '@/stores/core-runtime';

import { exportSetCsv, type SetCsv } from './export-set-csv';

function describeOmissions({ omittedCount }: SetCsv): string {
  return omittedCount > 0
    ? i18n.t('importNotes.csv.cardsOmitted', { count: omittedCount })
    : i18n.t('importNotes.csv.mediaOmitted');
}

/** Opens the share sheet with `set` as a CSV file, then says what the file lacks. Never rejects. */
export async function shareSetCsv(
  { database, jobStore, services, showToast }: CoreRuntime,
  set: { id: string; name: string },
): Promise<void> {
  const { runJob } = jobStore.getState();
  const result = await runJob({ title: i18n.t('importNotes.csv.preparing') }, (reportProgress) =>
    exportSetCsv(database, set.id, reportProgress),
  );
  if (result.status === 'cancelled') return;

  try {
    if (result.status === 'failed') throw result.error;
    const { text, recordCount, hasMedia } = result.value;
    if (recordCount === 0 && hasMedia) {
      showToast({ message: i18n.t('importNotes.csv.onlyMedia'), tone: 'error' });
      return;
    }
    await services.files.shareFile({
      name: buildCsvFileName(set.name),
      mimeType: 'text/csv',
      text,
    });
    // The share sheet would cover an earlier toast.
    if (hasMedia) showToast({ message: describeOmissions(result.value) });
  } catch (error) {
    services.logError(error);
    showToast({ message: i18n.t('setDetail.menu.shareFailed'), tone: 'error' });
  }
}
