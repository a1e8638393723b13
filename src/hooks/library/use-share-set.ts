import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { listCards } from '@/db/cards/cards';
import type { SetSummary } from '@/db/library/library-summary';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { buildCsvFileName } from '@/lib/library/csv-file-name';
import { formatCardsCsv } from '@/lib/library/format-cards-csv';

/** Returns a function that opens the share sheet with the cards of `set` as a CSV file. */
export function useShareSet(set: SetSummary): () => Promise<void> {
  const { t } = useTranslation();
  const { database, services, showToast } = useRuntime();
  const isSharingRef = useRef(false);

  return async () => {
    // Android rejects a share request while another is pending.
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    try {
      await services.files.shareFile({
        name: buildCsvFileName(set.name),
        mimeType: 'text/csv',
        text: formatCardsCsv(listCards(database, set.id, set.cardCount)),
      });
    } catch (error) {
      services.logError(error);
      showToast({ message: t('setDetail.menu.shareFailed'), tone: 'error' });
    } finally {
      isSharingRef.current = false;
    }
  };
}
