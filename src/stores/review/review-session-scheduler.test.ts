import { getCurrentStreak } from '@/db/stats/stats';

import { exportFile, restoreContent } from '../../../test/support/backup-runtime';
import {
  findSrsState,
  gradeCards,
  selectScheduler,
  startReviewSession,
} from '../../../test/support/review-support';
import { startTestRuntime } from '../../../test/support/test-runtime';

describe('the scheduler setting', () => {
  test('makes FSRS schedule the next grade', async () => {
    const { runtime, database, session } = await startReviewSession(1);
    selectScheduler(runtime, 'fsrs');

    gradeCards(session, ['good']);

    expect(findSrsState(database)).toMatchObject({ intervalDays: 2, stability: 2.3065 });
  });

  test.each([
    ['sm2', 'fsrs'],
    ['fsrs', 'sm2'],
  ])('changes no review state on a switch from %s to %s', async (firstId, secondId) => {
    const { runtime, database, session } = await startReviewSession(1);
    selectScheduler(runtime, firstId);
    gradeCards(session, ['easy']);
    const previousState = findSrsState(database);

    selectScheduler(runtime, secondId);

    expect(findSrsState(database)).toEqual(previousState);
  });
});

describe('a restored backup', () => {
  async function restoreFsrsGrade() {
    const { runtime, session } = await startReviewSession(1);
    selectScheduler(runtime, 'fsrs');
    gradeCards(session, ['good']);
    const { bytes } = await exportFile(runtime);
    const targetRuntime = await startTestRuntime();
    await restoreContent(targetRuntime, bytes);
    return targetRuntime.database;
  }

  test('keeps the FSRS memory state', async () => {
    expect(findSrsState(await restoreFsrsGrade()).stability).toBe(2.3065);
  });

  test('keeps the streak', async () => {
    expect(getCurrentStreak(await restoreFsrsGrade(), '2027-03-01')).toBe(1);
  });
});
