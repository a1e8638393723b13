import type { BrewLog } from '@/db/schema/brew';
import { formatRangeError, formatSeconds } from '@/i18n/brew-text';
import { getYieldRange } from '@/lib/brew/logged-brew';
import { parseAmount } from '@/lib/brew/parse-amount';
import { getLiquidUnit } from '@/lib/brew/recipe';
import { convertFromMetric, type Unit, type UnitSystem } from '@/lib/brew/units';
import { MAX_BREW_NOTE_LENGTH } from '@/lib/limits';

import {
  hasFieldErrors,
  parseDurationField,
  parseTextField,
  type ParsedField,
} from './parse-fields';
import {
  createSetupDraft,
  evaluateSetupDraft,
  type SetupDraft,
  type SetupEvaluation,
} from './setup-draft';

export type LogDraft = SetupDraft &
  Pick<BrewLog, 'rating' | 'taste'> & { note: string; yieldText: string; durationText: string };

export type LogEvaluation = SetupEvaluation & {
  editedLog: BrewLog;
  noteError: string | undefined;
  yieldError: string | undefined;
  durationError: string | undefined;
};

function formatYieldInput({ yieldMl }: BrewLog, unit: Unit): string {
  return String(convertFromMetric(yieldMl, unit));
}

/** An untouched yield is kept: its text is rounded, and a version 1 log can exceed the range. */
function parseYieldField(text: string, log: BrewLog, unit: Unit): ParsedField<number> {
  if (text === formatYieldInput(log, unit)) return { value: log.yieldMl };
  const range = getYieldRange(log);
  const yieldMl = parseAmount(text, unit, range);
  if (yieldMl === undefined) return { value: log.yieldMl, error: formatRangeError(range, unit) };
  return { value: yieldMl };
}

export function createLogDraft(log: BrewLog, unitSystem: UnitSystem): LogDraft {
  return {
    ...createSetupDraft(log, unitSystem),
    rating: log.rating,
    taste: log.taste,
    note: log.note ?? '',
    yieldText: formatYieldInput(log, getLiquidUnit(log.methodId, unitSystem)),
    durationText: log.durationSec === null ? '' : formatSeconds(log.durationSec),
  };
}

export function evaluateLogDraft(
  draft: LogDraft,
  log: BrewLog,
  unitSystem: UnitSystem,
): LogEvaluation {
  const setupEvaluation = evaluateSetupDraft(draft, unitSystem);
  const note = parseTextField(draft.note, MAX_BREW_NOTE_LENGTH);
  const yieldMl = parseYieldField(draft.yieldText, log, getLiquidUnit(log.methodId, unitSystem));
  const durationSec = parseDurationField(draft.durationText);
  return {
    ...setupEvaluation,
    editedLog: {
      ...log,
      ...setupEvaluation.setup,
      rating: draft.rating,
      taste: draft.taste,
      note: note.value || null,
      yieldMl: yieldMl.value,
      durationSec: durationSec.value,
    },
    noteError: note.error,
    yieldError: yieldMl.error,
    durationError: durationSec.error,
    isValid: setupEvaluation.isValid && !hasFieldErrors({ note, yieldMl, durationSec }),
  };
}
