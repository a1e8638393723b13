import { eq } from 'drizzle-orm';

import { countPendingCards } from '@/db/review/new-card-queue';
import { cards, srsStates } from '@/db/schema/library';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { DAY_MS, MINUTE_MS } from '@/lib/time/units';
import { requestPurchase } from '@/stores/pro/request-purchase';

import { createReviewSession } from './review-session';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { TEST_START_TIME } from '../../../test/fakes/clock.fake';
import { findSrsState, gradeCards, resumeAfter } from '../../../test/support/review-support';
import { restartRuntime, startTestRuntime } from '../../../test/support/test-runtime';

function startWithStudiedCards(cardCount, options = {}) {
  return startTestRuntime({
    isPro: true,
    seed: (transaction) =>
      seedSet(transaction, { cards: buildCards(cardCount, { stage: 'studied' }) }),
    ...options,
  });
}

function listEnqueuedIds({ database }) {
  return database
    .select()
    .from(srsStates)
    .all()
    .map(({ cardId }) => cardId);
}

function gradeEasy(runtime, cardCount) {
  const session = createReviewSession(runtime);
  gradeCards(session, Array(cardCount).fill('easy'));
  return session;
}

function advanceOneMinute({ services }) {
  services.clock.advance(MINUTE_MS);
  jest.advanceTimersByTime(MINUTE_MS);
}

test('enqueues a studied card at start-up as new, due at once', async () => {
  const { database } = await startWithStudiedCards(1);

  expect(findSrsState(database)).toMatchObject({
    state: 'new',
    ease: 2.5,
    reps: 0,
    dueAt: TEST_START_TIME,
  });
});

test('enqueues only the card that has been studied', async () => {
  const runtime = await startTestRuntime({
    isPro: true,
    seed: (transaction) => seedSet(transaction, { cards: buildCards(3) }),
  });

  runtime.commit(({ database }) =>
    database.update(cards).set({ stage: 'studied' }).where(eq(cards.position, 1)).run(),
  );

  expect(listEnqueuedIds(runtime)).toEqual(['set-1-card-2']);
});

test('enqueues no card without Pro', async () => {
  const runtime = await startWithStudiedCards(3, { isPro: false });

  expect(listEnqueuedIds(runtime)).toEqual([]);
});

test('enqueues pending cards after a purchase', async () => {
  const runtime = await startWithStudiedCards(3, { isPro: false });

  await requestPurchase(runtime, 'buy');

  expect(listEnqueuedIds(runtime)).toHaveLength(3);
});

test('leaves the 21st card of a day waiting', async () => {
  const { database } = await startWithStudiedCards(21);

  expect(countPendingCards(database)).toBe(1);
});

test('enqueues no suspended card', async () => {
  const runtime = await startWithStudiedCards(0, {
    seed: (transaction) =>
      seedSet(transaction, { cards: buildCards(1, { stage: 'studied', isSuspended: true }) }),
  });

  expect(listEnqueuedIds(runtime)).toEqual([]);
});

test('enqueues the difference when newCardLimit is raised', async () => {
  const runtime = await startWithStudiedCards(50);

  runtime.settingsStore
    .getState()
    .updateSettings({ review: { ...DEFAULT_SETTINGS.review, newCardLimit: 35 } });

  expect(listEnqueuedIds(runtime)).toHaveLength(35);
});

test('enqueues 20 cards beyond the limit on request', async () => {
  const runtime = await startWithStudiedCards(50);

  gradeEasy(runtime, 20).getState().addNewCards();

  expect(listEnqueuedIds(runtime)).toHaveLength(40);
});

test('enqueues no card tomorrow while the extra cards are ungraded', async () => {
  const runtime = await startWithStudiedCards(50);
  gradeEasy(runtime, 20).getState().addNewCards();

  resumeAfter(runtime, DAY_MS);

  expect(listEnqueuedIds(runtime)).toHaveLength(40);
});

test('enqueues the most recently studied set first, in position order', async () => {
  const runtime = await startTestRuntime({
    isPro: true,
    seed(transaction) {
      seedSet(transaction, {
        id: 'older',
        lastStudiedAt: 2,
        cards: buildCards(1, { stage: 'studied' }),
      });
      const [firstCard, secondCard] = buildCards(2, { stage: 'studied' });
      seedSet(transaction, {
        id: 'newest',
        lastStudiedAt: 3,
        cards: [{ ...firstCard, position: 9 }, secondCard],
      });
      seedSet(transaction, {
        id: 'oldest',
        lastStudiedAt: 1,
        cards: buildCards(1, { stage: 'studied' }),
      });
    },
  });

  expect(listEnqueuedIds(runtime)).toEqual([
    'newest-card-2',
    'newest-card-1',
    'older-card-1',
    'oldest-card-1',
  ]);
});

test('shares the daily limit among all sets', async () => {
  const runtime = await startWithStudiedCards(15);

  runtime.commit((transaction) =>
    seedSet(transaction, { id: 'set-2', cards: buildCards(15, { stage: 'studied' }) }),
  );

  expect(listEnqueuedIds(runtime)).toHaveLength(20);
});

test('keeps the daily limit across a restart', async () => {
  const runtime = await startWithStudiedCards(50);
  gradeEasy(runtime, 20);

  expect(listEnqueuedIds(await restartRuntime(runtime))).toHaveLength(20);
});

test('enqueues 20 more cards at midnight', async () => {
  const runtime = await startWithStudiedCards(50, { now: new Date(2027, 2, 1, 23, 59).getTime() });
  gradeEasy(runtime, 20);

  advanceOneMinute(runtime);

  expect(listEnqueuedIds(runtime)).toHaveLength(40);
});

test('counts ungraded cards from earlier days toward the limit on resume', async () => {
  const runtime = await startWithStudiedCards(50);
  gradeEasy(runtime, 5);

  resumeAfter(runtime, DAY_MS);

  expect(listEnqueuedIds(runtime)).toHaveLength(25);
});

test('still counts carried-over cards once they are graded', async () => {
  const runtime = await startWithStudiedCards(50);
  resumeAfter(runtime, DAY_MS);

  gradeEasy(runtime, 20);

  expect(listEnqueuedIds(runtime)).toHaveLength(20);
});

test('counts a carried-over card once after its grade is undone', async () => {
  const runtime = await startWithStudiedCards(1);
  resumeAfter(runtime, DAY_MS);
  gradeEasy(runtime, 1).getState().undoGrade();

  runtime.commit((transaction) =>
    seedSet(transaction, { id: 'set-2', cards: buildCards(30, { stage: 'studied' }) }),
  );

  expect(listEnqueuedIds(runtime)).toHaveLength(20);
});

test('enqueues no further cards when the clock is set back a day', async () => {
  const runtime = await startWithStudiedCards(50);

  resumeAfter(runtime, -DAY_MS);

  expect(listEnqueuedIds(runtime)).toHaveLength(20);
});

test('does not commit when no card can be enqueued', async () => {
  const runtime = await startWithStudiedCards(50);

  advanceOneMinute(runtime);

  expect(runtime.revisionStore.getState().revision).toBe(1);
});

describe('on a full disk', () => {
  const options = { configure: ({ databaseFile }) => databaseFile.failWrites() };

  test('reports the first failure', async () => {
    const { toastStore } = await startWithStudiedCards(1, options);

    expect(toastStore.getState().toast).toMatchObject({ tone: 'error' });
  });

  test('does not repeat the toast', async () => {
    const runtime = await startWithStudiedCards(1, options);
    runtime.toastStore.getState().dismissToast();

    advanceOneMinute(runtime);

    expect(runtime.toastStore.getState().toast).toBeNull();
  });

  test('enqueues the card once writes succeed', async () => {
    const runtime = await startWithStudiedCards(1, options);
    runtime.services.databaseFile.allowWrites();

    advanceOneMinute(runtime);

    expect(listEnqueuedIds(runtime)).toEqual(['set-1-card-1']);
  });
});
