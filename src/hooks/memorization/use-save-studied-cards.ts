import { useRef, useState } from 'react';

import { saveStudyProgress } from '@/db/study/study-progress';
import { useRuntime } from '@/hooks/runtime/use-runtime';

/**
 * Returns a function that counts `cardIds` as studied, each once while the caller is mounted, in a
 * session without marks. The function returns `false` when the write fails.
 */
export function useSaveStudiedCards(setId: string): (cardIds: string[]) => boolean {
  const { commit, services } = useRuntime();
  const [session] = useState(() => ({
    id: services.generateId(),
    startedAt: services.clock.now(),
  }));
  const savedCardIdsRef = useRef(new Set<string>());

  return (cardIds) => {
    const savedCardIds = savedCardIdsRef.current;
    const newCardIds = cardIds.filter((cardId) => !savedCardIds.has(cardId));
    if (newCardIds.length === 0) return true;

    const totals = {
      ...session,
      cardsSeen: savedCardIds.size + newCardIds.length,
      answerCount: 0,
      correct: 0,
    };
    const { isCommitted } = commit((transaction) =>
      saveStudyProgress(transaction, { setId, newCardIds, totals }),
    );
    if (isCommitted) newCardIds.forEach((cardId) => savedCardIds.add(cardId));
    return isCommitted;
  };
}
