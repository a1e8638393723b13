import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { updateBrewLog } from '@/db/brew/brew-logs';
import type { BrewLog } from '@/db/schema/brew';
import { useLeaveGuard, type LeaveGuard } from '@/hooks/navigation/use-leave-guard';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting } from '@/hooks/settings/use-settings';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import {
  createLogDraft,
  evaluateLogDraft,
  type LogDraft,
  type LogEvaluation,
} from '@/stores/brew/forms/log-draft';

export type BrewLogForm = LogEvaluation & {
  draft: LogDraft;
  updateDraft: (changes: Partial<LogDraft>) => void;
  isDirty: boolean;
  guard: LeaveGuard;
  /** Saves any changes, then calls `onSaved`. */
  submitForm: () => void;
};

export function useBrewLogForm(log: BrewLog, onSaved: () => void): BrewLogForm {
  const { commit } = useRuntime();
  const unitSystem = useSetting('units');
  const [initialDraft] = useState(() => createLogDraft(log, unitSystem));
  const [draft, setDraft] = useState(initialDraft);
  const isDirty = !shallow(draft, initialDraft);
  const guard = useLeaveGuard(isDirty);
  const evaluation = evaluateLogDraft(draft, log, unitSystem);

  function saveLog(): boolean {
    return commit((transaction) => updateBrewLog(transaction, log.id, evaluation.editedLog))
      .isCommitted;
  }

  const submitForm = useSingleFlight(() => {
    if (!evaluation.isValid || (isDirty && !saveLog())) return false;
    guard.allowLeave();
    onSaved();
    return true;
  });

  return {
    ...evaluation,
    draft,
    updateDraft: (changes) => setDraft({ ...draft, ...changes }),
    isDirty,
    guard,
    submitForm,
  };
}
