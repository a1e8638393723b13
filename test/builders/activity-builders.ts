import { studySessions } from '@/db/schema/study';
import { incrementDayCounts } from '@/db/stats/day-activities';

/** `countsByDay` maps day keys to their counts. */
export function seedDayActivities(transaction, countsByDay) {
  Object.entries(countsByDay).forEach(([dayKey, counts]) =>
    incrementDayCounts(transaction, dayKey, counts),
  );
}

export function seedStudySession({ database, now, generateId }, overrides) {
  database
    .insert(studySessions)
    .values({ id: generateId(), startedAt: now, endedAt: now, cardsSeen: 1, ...overrides })
    .run();
}
