import { useState } from 'react';

import type { Book } from '@/db/pacer/books';
import { findLastPage } from '@/db/pacer/reading-sessions';
import { useQuery } from '@/hooks/runtime/use-query';
import { useSetting } from '@/hooks/settings/use-settings';
import type { Range } from '@/lib/number/range';
import type { ReadingGoal } from '@/lib/pacer/pacer-session';
import { FIRST_PAGE, MAX_PAGE, type PacerPlan } from '@/lib/timer/pacer';
import { parsePage, parseTimerInput } from '@/lib/timer/timer-input';

type FieldName = keyof PacerPlan;
type Edits = Partial<Record<FieldName, string>> & { goal?: ReadingGoal };

export type PacerForm = {
  texts: Record<FieldName, string>;
  /** `null` marks invalid text. */
  values: Record<FieldName, number | null>;
  defaultPage: number;
  pageRange: Range;
  /** A page goal that is not after the start page is left out. */
  goal?: ReadingGoal;
  applyEdits: (edits: Edits) => void;
};

/** An unedited field follows `book`, or the last session without one. Edits are kept per book. */
export function usePacerForm(book: Book | undefined): PacerForm {
  const preferences = useSetting('pacer');
  const lastPage = useQuery(findLastPage);
  const [editsByBookId, setEditsByBookId] = useState<Record<string, Edits>>({});
  const bookId = book?.id ?? '';
  const edits = editsByBookId[bookId] ?? {};
  const { pagesPerCue, minutesPerCue } = book ?? preferences;
  const defaultPage = book?.currentPage ?? lastPage ?? FIRST_PAGE;
  const pageRange = { min: FIRST_PAGE, max: book?.pageCount ?? MAX_PAGE };

  const texts = {
    pagesPerCue: edits.pagesPerCue ?? String(pagesPerCue),
    minutesPerCue: edits.minutesPerCue ?? String(minutesPerCue),
    startPage: edits.startPage ?? String(defaultPage),
  };
  const values = {
    pagesPerCue: parseTimerInput('pagesPerCue', texts.pagesPerCue),
    minutesPerCue: parseTimerInput('minutesPerCue', texts.minutesPerCue),
    startPage: parsePage(texts.startPage.trim() || String(defaultPage), pageRange),
  };
  const isGoalPassed = edits.goal?.unit === 'page' && edits.goal.value <= (values.startPage ?? 0);

  return {
    texts,
    values,
    defaultPage,
    pageRange,
    goal: isGoalPassed ? undefined : edits.goal,
    applyEdits: (changes) =>
      setEditsByBookId({ ...editsByBookId, [bookId]: { ...edits, ...changes } }),
  };
}
