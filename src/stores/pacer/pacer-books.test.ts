import { deleteBook, findBook, finishBook, listBooks, reopenBook } from '@/db/pacer/books';
import { sumPagesRead } from '@/db/pacer/reading-history';
import { correctReadingSession, deleteReadingSession } from '@/db/pacer/reading-sessions';
import { MINUTE_MS } from '@/lib/time/units';

import { seedBook } from '../../../test/builders/timer-builders';
import { restartRuntime, startTestRuntime } from '../../../test/support/test-runtime';

const PLAN = { bookId: 'walden', startPage: 100, pagesPerCue: 2, minutesPerCue: 1 };

/** Reads for 5 minutes, which is 10 pages, and leaves the pacer running. */
function readWalden({ pacerStore, services }, overrides = {}) {
  pacerStore.getState().startPacer({ ...PLAN, ...overrides });
  services.audio.advancePlayback(5 * MINUTE_MS);
}

async function startReading(overrides?) {
  const runtime = await startTestRuntime({
    seed(transaction) {
      seedBook(transaction, { id: 'walden' });
      seedBook(transaction, { id: 'emma', title: 'Emma', currentPage: 7 });
    },
  });
  readWalden(runtime, overrides);
  return runtime;
}

function stopReading({ pacerStore }) {
  pacerStore.getState().stopPacer();
  return pacerStore.getState().result;
}

function getWalden({ database }) {
  return findBook(database, 'walden');
}

describe('a session', () => {
  test('moves its book to the expected page', async () => {
    expect(getWalden(await startReading()).currentPage).toBe(110);
  });

  test('gives its book an adjusted pace', async () => {
    const runtime = await startReading();

    runtime.pacerStore.getState().adjustCueInterval(1);

    expect(getWalden(runtime)).toMatchObject({ pagesPerCue: 2, minutesPerCue: 1.25 });
  });

  test('leaves another book unchanged', async () => {
    const { database } = await startReading();

    expect(findBook(database, 'emma')).toMatchObject({ currentPage: 7, minutesPerCue: 2 });
  });

  test('keeps a corrected page across a restart', async () => {
    const runtime = await startReading();
    runtime.pacerStore.getState().correctPage(120);

    expect(stopReading(await restartRuntime(runtime)).expectedPage).toBe(120);
  });

  test('is saved without a book that was deleted meanwhile', async () => {
    const runtime = await startReading();

    runtime.commit((transaction) => deleteBook(transaction, 'walden'));

    expect(stopReading(runtime)).toMatchObject({ bookId: null, durationSec: 300 });
  });

  test('counts no page after the last one', async () => {
    const { database } = await startReading({ startPage: 296 });

    expect(sumPagesRead(database, 0)).toBe(4);
  });
});

describe('finishing', () => {
  test('does not follow from cues alone', async () => {
    expect(getWalden(await startReading({ startPage: 296 }))).toMatchObject({
      currentPage: 300,
      finishedAt: null,
    });
  });

  test('follows from entering the last page', async () => {
    const runtime = await startReading();
    stopReading(runtime);

    runtime.pacerStore.getState().saveActualPage(300);

    expect(listBooks(runtime.database, 'finished', 10)).toMatchObject([{ id: 'walden' }]);
  });

  test('is undone by correcting that page', async () => {
    const runtime = await startReading();
    stopReading(runtime);
    runtime.pacerStore.getState().saveActualPage(300);

    runtime.pacerStore.getState().saveActualPage(130);

    expect(getWalden(runtime)).toMatchObject({ currentPage: 130, finishedAt: null });
  });

  test.each([
    [100, 110],
    [296, 1],
  ])('after a session from page %i reopens on page %i', async (startPage, expectedPage) => {
    const runtime = await startReading({ startPage });
    stopReading(runtime);
    runtime.commit((transaction) => finishBook(transaction, 'walden'));

    runtime.commit((transaction) => reopenBook(transaction, getWalden(runtime)));

    expect(getWalden(runtime).currentPage).toBe(expectedPage);
  });
});

describe('the history', () => {
  test('returns the book to the start page of its deleted latest session', async () => {
    const runtime = await startReading();
    const session = stopReading(runtime);

    runtime.commit((transaction) => deleteReadingSession(transaction, session));

    expect(getWalden(runtime).currentPage).toBe(100);
  });

  test('keeps the book’s page when an earlier session is corrected', async () => {
    const runtime = await startReading();
    const earlierSession = stopReading(runtime);
    readWalden(runtime, { startPage: 110 });
    stopReading(runtime);

    runtime.commit((transaction) =>
      correctReadingSession(transaction, earlierSession, { durationSec: 300, actualPage: 105 }),
    );

    expect(getWalden(runtime).currentPage).toBe(120);
  });
});
