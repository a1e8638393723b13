import { useMemo } from 'react';

import { findPreviousExcerpt } from '@/db/memorization/previous-excerpt';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { getCue, type Cue } from '@/lib/memorization/cue';
import type { PassagePart } from '@/lib/memorization/passage';

/** Avoids `useQuery`, which would rerun after the commit of each keystroke. */
export function useCue(part: PassagePart): Cue | null {
  const { database } = useRuntime();
  return useMemo(() => {
    if (part.isContinuation) return null;
    return getCue(part, findPreviousExcerpt(database, part.card.id));
  }, [database, part]);
}
