import { incrementDayCounts } from '@/db/stats/day-activities';
import { saveStudySession } from '@/db/study/study-sessions';

/** `countsByDay` maps day keys to their counts. */
export function seedDayActivities(transaction, countsByDay) {
  Object.entries(countsByDay).forEach(([dayKey, counts]) =>
    incrementDayCounts(transaction, dayKey, counts),
  );
}

export function seedStudySession(transaction, overrides) {
  saveStudySession(transaction, {
    id: transaction.generateId(),
    setId: null,
    startedAt: transaction.now,
    cardsSeen: 1,
    ...overrides,
  });
}
