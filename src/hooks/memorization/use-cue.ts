import { findPreviousExcerpt } from '@/db/memorization/previous-excerpt';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { getCue, type Cue } from '@/lib/memorization/cue';
import type { PassagePart } from '@/lib/memorization/passage';

/** Reads once per `part`, which an edit replaces. `useQuery` would rerun after each keystroke. */
export function useCue(part: PassagePart): Cue | null {
  const { database } = useRuntime();
  if (part.isContinuation) return null;
  return getCue(part, findPreviousExcerpt(database, part.card.id));
}
