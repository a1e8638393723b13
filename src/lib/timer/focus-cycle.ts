import * as v from 'valibot';

import { createIntegerSchema } from '@/lib/number/range';
import type { NumberRange } from '@/lib/number/step-number';

export const ROUND_COUNT_RANGE: NumberRange = { min: 2, max: 8, step: 1 };
export const SHORT_BREAK_MINUTES_RANGE: NumberRange = { min: 1, max: 30, step: 1 };
export const LONG_BREAK_MINUTES_RANGE: NumberRange = { min: 5, max: 60, step: 5 };
const DEFAULT_SHORT_BREAK_MIN = 5;

export const focusCycleSchema = v.object({
  roundCount: v.optional(createIntegerSchema(ROUND_COUNT_RANGE), 4),
  shortBreakMin: v.optional(
    createIntegerSchema(SHORT_BREAK_MINUTES_RANGE),
    DEFAULT_SHORT_BREAK_MIN,
  ),
  longBreakMin: v.optional(createIntegerSchema(LONG_BREAK_MINUTES_RANGE), 15),
  shouldAutoStartBreaks: v.optional(v.boolean(), false),
  shouldAutoStartRounds: v.optional(v.boolean(), false),
});

/** Rounds with short breaks between them and a long break after the last one. */
export type FocusCycle = v.InferOutput<typeof focusCycleSchema>;

export type FocusPhase = {
  kind: 'round' | 'shortBreak' | 'longBreak';
  /** Counts from 1. A break has the number of the round before it. */
  roundNumber: number;
  plannedMin: number;
  /** Whether the phase starts by itself when the previous one ends. */
  isAutomatic: boolean;
};

/** The long break is never automatic, so an unattended cycle stops after its last round. */
export function listFocusPhases(roundMin: number, cycle: FocusCycle | null): FocusPhase[] {
  if (!cycle) {
    return [
      { kind: 'round', roundNumber: 1, plannedMin: roundMin, isAutomatic: false },
      {
        kind: 'shortBreak',
        roundNumber: 1,
        plannedMin: DEFAULT_SHORT_BREAK_MIN,
        isAutomatic: false,
      },
    ];
  }

  const { roundCount, shortBreakMin, longBreakMin, shouldAutoStartBreaks, shouldAutoStartRounds } =
    cycle;
  const phases: FocusPhase[] = [];
  for (let roundNumber = 1; roundNumber <= roundCount; roundNumber += 1) {
    phases.push(
      { kind: 'round', roundNumber, plannedMin: roundMin, isAutomatic: shouldAutoStartRounds },
      roundNumber < roundCount
        ? {
            kind: 'shortBreak',
            roundNumber,
            plannedMin: shortBreakMin,
            isAutomatic: shouldAutoStartBreaks,
          }
        : { kind: 'longBreak', roundNumber, plannedMin: longBreakMin, isAutomatic: false },
    );
  }
  return phases;
}
