import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { updateBrewLog } from '@/db/brew/brew-logs';
import type { BrewLog } from '@/db/schema/brew';
import { useLeaveGuard, type LeaveGuard } from '@/hooks/navigation/use-leave-guard';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting } from '@/hooks/settings/use-settings';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import { formatRangeError } from '@/i18n/brew-text';
import { getLengthError } from '@/i18n/text-errors';
import { parseAmount } from '@/lib/brew/parse-amount';
import { YIELD_RANGE_ML } from '@/lib/brew/ranges';
import { getLiquidUnit } from '@/lib/brew/recipe';
import { convertFromMetric, type Unit } from '@/lib/brew/units';
import { MAX_BREW_NOTE_LENGTH } from '@/lib/limits';

type Fields = Pick<BrewLog, 'rating' | 'taste'> & { note: string; yieldText: string };

export type BrewLogForm = {
  fields: Fields;
  changeFields: (changes: Partial<Fields>) => void;
  yieldUnit: Unit;
  noteError: string | undefined;
  yieldError: string | undefined;
  isDirty: boolean;
  isValid: boolean;
  guard: LeaveGuard;
  /** Saves any changes, then calls `onSaved`. */
  submitForm: () => void;
};

export function useBrewLogForm(log: BrewLog, onSaved: () => void): BrewLogForm {
  const { commit } = useRuntime();
  const yieldUnit = getLiquidUnit(log.methodId, useSetting('units'));
  const [initialFields] = useState<Fields>({
    rating: log.rating,
    taste: log.taste,
    note: log.note ?? '',
    yieldText: String(convertFromMetric(log.yieldMl, yieldUnit)),
  });
  const [fields, setFields] = useState(initialFields);
  const isDirty = !shallow(fields, initialFields);
  const guard = useLeaveGuard(isDirty);

  const note = fields.note.trim();
  const noteError = getLengthError(note, MAX_BREW_NOTE_LENGTH);
  // The text is rounded, so parsing an untouched field would alter the yield.
  const yieldMl =
    fields.yieldText === initialFields.yieldText
      ? log.yieldMl
      : parseAmount(fields.yieldText, yieldUnit, YIELD_RANGE_ML);
  const isValid = noteError === undefined && yieldMl !== undefined;

  const submitForm = useSingleFlight(() => {
    if (!isValid) return false;
    if (isDirty) {
      const changes = { rating: fields.rating, taste: fields.taste, note: note || null, yieldMl };
      const { isCommitted } = commit((transaction) => updateBrewLog(transaction, log.id, changes));
      if (!isCommitted) return false;
    }
    guard.allowLeave();
    onSaved();
    return true;
  });

  return {
    fields,
    changeFields: (changes) => setFields({ ...fields, ...changes }),
    yieldUnit,
    noteError,
    yieldError: yieldMl === undefined ? formatRangeError(YIELD_RANGE_ML, yieldUnit) : undefined,
    isDirty,
    isValid,
    guard,
    submitForm,
  };
}
