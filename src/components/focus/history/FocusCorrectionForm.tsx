import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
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
    <>
      <TextField
        label={t('timers.history.minutes')}
        value={minutesText}
        onChangeText={setMinutesText}
        error={actualSec === null ? t('timers.minutesError', FOCUS_MINUTES_RANGE) : undefined}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
      <TextField
        label={t('focus.label.title')}
        value={labelText}
        onChangeText={setLabelText}
        onSubmitEditing={saveCorrection}
        error={labelError}
        returnKeyType="done"
      />
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        <Button label={t('common.save')} onPress={saveCorrection} />
      </ButtonRow>
    </>
  );
}
