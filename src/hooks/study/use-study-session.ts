import { useRef, useState } from 'react';

import type { Transaction } from '@/db/database';
import type { CardSet } from '@/db/schema/library';
import { readStudyChunk } from '@/db/study/study-chunks';
import { saveStudyProgress } from '@/db/study/study-progress';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting } from '@/hooks/settings/use-settings';
import {
  addElapsedTime,
  countCorrectCards,
  getResumeCardIndex,
  markCard,
  repeatMissedCards,
  revealCard,
  setShuffled,
  showNextCard,
  showPreviousCard,
  startSession,
  type StudySession,
} from '@/lib/study/study-session';

/** An action that returns `false` could not be saved, and has left `session` unchanged. */
export type StudyController = {
  session: StudySession;
  revealCard: () => boolean;
  markCard: (isCorrect: boolean) => boolean;
  showNextCard: () => boolean;
  showPreviousCard: () => void;
  repeatMissedCards: () => void;
  startChunk: (chunkIndex: number) => void;
};

function saveStep(
  transaction: Transaction,
  previousSession: StudySession,
  session: StudySession,
): void {
  saveStudyProgress(transaction, {
    setId: session.chunk.setId,
    newCardIds: [...session.studiedCardIds].filter(
      (cardId) => !previousSession.studiedCardIds.has(cardId),
    ),
    resumeCardIndex: getResumeCardIndex(session),
    totals: {
      id: session.id,
      startedAt: session.startedAt,
      cardsSeen: session.studiedCardIds.size,
      answerCount: session.marks.size + session.repeatedCardCount,
      correct: countCorrectCards(session),
    },
  });
}

/** Runs study sessions on `set`. A session reads its cards once, and saves each step in one commit. */
export function useStudySession(set: CardSet, initialChunkIndex: number): StudyController {
  const { database, commit, services } = useRuntime();
  const { shouldShuffle } = useSetting('studyOptions');

  function createSession(chunkIndex: number): StudySession {
    return startSession(
      services.generateId(),
      readStudyChunk(database, set, chunkIndex),
      services.clock.now(),
    );
  }

  const [session, setSession] = useState(() => createSession(initialChunkIndex));
  const replacedSessionRef = useRef<StudySession | null>(null);
  if (session.isShuffled !== shouldShuffle) setSession(setShuffled(session, shouldShuffle));

  function commitStep(nextSession: StudySession): boolean {
    // The second tap of a double tap can arrive before the next render.
    if (replacedSessionRef.current === session) return false;
    const { isCommitted } = commit((transaction) => saveStep(transaction, session, nextSession));
    if (!isCommitted) return false;
    replacedSessionRef.current = session;
    setSession(addElapsedTime(nextSession, services.clock.now()));
    return true;
  }

  return {
    session,
    revealCard: () => commitStep(revealCard(session)),
    markCard: (isCorrect) => commitStep(markCard(session, isCorrect)),
    showNextCard: () => commitStep(showNextCard(session)),
    showPreviousCard: () => setSession(showPreviousCard),
    repeatMissedCards: () => setSession(repeatMissedCards(session)),
    startChunk: (chunkIndex) => setSession(createSession(chunkIndex)),
  };
}
