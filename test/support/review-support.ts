import { eq } from 'drizzle-orm';

import { srsStates } from '@/db/schema/library';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { createReviewSession } from '@/stores/review/review-session';

import { startTestRuntime } from './test-runtime';
import { buildDueCards, seedSet } from '../builders/library-builders';

/** Starts a session on `set-1`, which has `dueCount` due cards, beside an empty `set-2`. */
export async function startReviewSession(dueCount, noteIds = []) {
  const runtime = await startTestRuntime({
    isPro: true,
    seed(transaction) {
      const cards = buildDueCards(dueCount).map((card, index) => ({
        ...card,
        noteId: noteIds[index],
      }));
      seedSet(transaction, { cards });
      seedSet(transaction, { id: 'set-2' });
    },
  });
  const session = createReviewSession(runtime, 'set-1');
  runtime.revisionStore.subscribe(session.getState().refreshCard);
  return { runtime, database: runtime.database, session };
}

export function selectScheduler({ settingsStore }, schedulerId) {
  settingsStore.getState().updateSettings({ review: { ...DEFAULT_SETTINGS.review, schedulerId } });
}

export function findSrsState(database, cardId = 'set-1-card-1') {
  return database.select().from(srsStates).where(eq(srsStates.cardId, cardId)).get();
}

/** Reveals and grades one card of `session` per entry of `grades`. */
export function gradeCards(session, grades) {
  for (const grade of grades) {
    session.getState().revealCard();
    session.getState().gradeCard(grade);
  }
}

export function resumeAfter({ services }, durationMs) {
  services.clock.advance(durationMs);
  services.device.setForeground(true);
}
