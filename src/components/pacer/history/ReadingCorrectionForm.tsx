import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectionForm } from '@/components/timers/history/CorrectionForm';
import { TextField } from '@/components/ui/inputs/TextField';
import type { ReadingHistoryEntry } from '@/db/pacer/reading-history';
import { correctReadingSession } from '@/db/pacer/reading-sessions';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { estimateEndPage, getEndPageRange } from '@/lib/pacer/reading-result';
import { parseCorrectedSec, parsePage, READING_MINUTES_RANGE } from '@/lib/timer/timer-input';

type Props = { session: ReadingHistoryEntry; onClose: () => void };

export function ReadingCorrectionForm({ session, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const [minutesText, setMinutesText] = useState(String(secondsToMinutes(session.durationSec)));
  const [editedPageText, setEditedPageText] = useState<string | null>(null);
  const durationSec = parseCorrectedSec('readingMin', minutesText, session.durationSec);
  const pageRange = getEndPageRange(session, session.pageCount);
  const estimatedPage = Math.min(
    estimateEndPage(session, durationSec ?? session.durationSec),
    pageRange.max,
  );
  const pageText = editedPageText ?? String(estimatedPage);
  const page = parsePage(pageText, pageRange);

  function saveCorrection(): void {
    if (durationSec === null || page === null) return;
    const changes = { durationSec, actualPage: page };
    if (commit((transaction) => correctReadingSession(transaction, session, changes)).isCommitted)
      onClose();
  }

  return (
    <CorrectionForm
      minutesText={minutesText}
      minutesError={
        durationSec === null ? t('timers.minutesError', READING_MINUTES_RANGE) : undefined
      }
      onChangeMinutes={setMinutesText}
      onSave={saveCorrection}
      onCancel={onClose}
    >
      <TextField
        label={t('pacer.pageDialog.field')}
        value={pageText}
        onChangeText={setEditedPageText}
        onSubmitEditing={saveCorrection}
        error={page === null ? t('pacer.pageError', pageRange) : undefined}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
      />
    </CorrectionForm>
  );
}
