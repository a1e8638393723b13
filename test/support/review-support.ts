import { eq } from 'drizzle-orm';

import { srsStates } from '@/db/schema/library';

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
