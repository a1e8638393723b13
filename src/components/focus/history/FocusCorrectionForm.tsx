import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CorrectionForm } from '@/components/timers/history/CorrectionForm';
import { TextField } from '@/components/ui/inputs/TextField';
import { correctFocusSession, type SavedFocusSession } from '@/db/focus/focus-sessions';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { getLengthError } from '@/i18n/text-errors';
import { parseCorrectedSec } from '@/lib/timer/timer-input';
import { FOCUS_MINUTES_RANGE, MAX_FOCUS_LABEL_LENGTH } from '@/lib/timer/timer-preferences';

type Props = { session: SavedFocusSession; onClose: () => void };

export function FocusCorrectionForm({ session, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const [minutesText, setMinutesText] = useState(String(secondsToMinutes(session.actualSec)));
  const [labelText, setLabelText] = useState(session.label ?? '');
  const actualSec = parseCorrectedSec('plannedMin', minutesText, session.actualSec);
  const labelError = getLengthError(labelText.trim(), MAX_FOCUS_LABEL_LENGTH);

  function saveCorrection(): void {
    if (actualSec === null || labelError) return;
    const changes = { actualSec, label: labelText.trim() || null };
    if (commit((transaction) => correctFocusSession(transaction, session, changes)).isCommitted)
      onClose();
  }

  return (
    <CorrectionForm
      minutesText={minutesText}
      minutesError={actualSec === null ? t('timers.minutesError', FOCUS_MINUTES_RANGE) : undefined}
      onChangeMinutes={setMinutesText}
      onSave={saveCorrection}
      onCancel={onClose}
    >
      <TextField
        label={t('focus.label.title')}
        value={labelText}
        onChangeText={setLabelText}
        onSubmitEditing={saveCorrection}
        error={labelError}
        returnKeyType="done"
      />
    </CorrectionForm>
  );
}
