import {
  correctFocusSession,
  deleteFocusSession,
  findFocusSession,
} from '@/db/focus/focus-sessions';
import {
  correctReadingSession,
  deleteReadingSession,
  findReadingSession,
} from '@/db/pacer/reading-sessions';
import { focusSessions, readingSessions } from '@/db/schema/timers';
import { incrementDayCounts } from '@/db/stats/day-activities';

import { readDayTotals } from './session-days';
import { createTestTransaction } from '../../../test/support/test-transaction';

const PACER = {
  timerKind: 'pacer',
  dayField: 'readingSec',
  table: readingSessions,
  buildColumns: (durationSec) => ({
    durationSec,
    pagesPerCue: 1,
    minutesPerCue: 2,
    cues: 0,
    startPage: 1,
    expectedPage: 1,
    actualPage: null,
  }),
  findSession: findReadingSession,
  correctSession: correctReadingSession,
  deleteSession: deleteReadingSession,
};

const FOCUS = {
  timerKind: 'focus',
  dayField: 'focusSec',
  table: focusSessions,
  buildColumns: (actualSec) => ({ actualSec, plannedMin: 25, completed: true, label: null }),
  findSession: findFocusSession,
  correctSession: correctFocusSession,
  deleteSession: deleteFocusSession,
};

describe.each([PACER, FOCUS])('$timerKind', (timer) => {
  let transaction;
  beforeEach(async () => {
    transaction = await createTestTransaction();
  });

  /** Without `secondsByDay` the session is one of format version 1. */
  function insertSession(id, localStart, durationSec, secondsByDay = null) {
    const row = {
      id,
      startedAt: Date.parse(localStart),
      secondsByDay,
      ...timer.buildColumns(durationSec),
    };
    transaction.database.insert(timer.table).values(row).run();
  }

  function insertTotals(secondsByDay) {
    for (const [dayKey, seconds] of Object.entries(secondsByDay)) {
      incrementDayCounts(transaction, dayKey, { [timer.dayField]: seconds });
    }
  }

  function correctSession(id, durationSec) {
    timer.correctSession(
      transaction,
      timer.findSession(transaction.database, id),
      timer.buildColumns(durationSec),
    );
  }

  function deleteSession(id) {
    timer.deleteSession(transaction, timer.findSession(transaction.database, id));
  }

  function readTotals() {
    return readDayTotals(transaction.database, timer.timerKind, '2027-01-01', '2027-12-31');
  }

  describe.each([
    ['version 2', { '2027-03-01': 600, '2027-03-02': 900 }],
    ['version 1', null],
  ])('a %s session across midnight', (_, secondsByDay) => {
    beforeEach(() => {
      insertSession('midnight', '2027-03-01T23:50', 1500, secondsByDay);
      insertSession('later', '2027-03-02T12:00', 60, { '2027-03-02': 60 });
      insertTotals({ '2027-03-01': 600, '2027-03-02': 960 });
    });

    test.each([
      [300, { '2027-03-01': 300, '2027-03-02': 60 }],
      [900, { '2027-03-01': 600, '2027-03-02': 360 }],
      [1800, { '2027-03-01': 600, '2027-03-02': 1260 }],
    ])('corrected to %i seconds leaves %j', (durationSec, expectedTotals) => {
      correctSession('midnight', durationSec);

      expect(readTotals()).toEqual(expectedTotals);
    });

    test('is removed from both days', () => {
      deleteSession('midnight');

      expect(readTotals()).toEqual({ '2027-03-02': 60 });
    });
  });

  test.each([
    ['version 2', { '2027-03-02': 600 }],
    ['version 1', null],
  ])('removes a %s session from the day that it had in another time zone', (_, secondsByDay) => {
    insertSession('earlier', '2027-03-01T08:00', 900);
    insertSession('abroad', '2027-03-01T20:00', 600, secondsByDay);
    insertTotals({ '2027-03-01': 900, '2027-03-02': 600 });

    deleteSession('abroad');

    expect(readTotals()).toEqual({ '2027-03-01': 900 });
  });

  test('removes a version 1 session from the days on either side of its pause', () => {
    insertSession('earlier', '2027-03-01T08:00', 900);
    insertSession('paused', '2027-03-01T20:00', 1800);
    insertSession('later', '2027-03-03T20:00', 300);
    insertTotals({ '2027-03-01': 1500, '2027-03-03': 1500 });

    deleteSession('paused');

    expect(readTotals()).toEqual({ '2027-03-01': 900, '2027-03-03': 300 });
  });

  test('tells equal daily version 1 sessions apart after a time zone change', () => {
    insertSession('first', '2027-03-01T20:00', 1500);
    insertSession('second', '2027-03-02T20:00', 1500);
    insertTotals({ '2027-03-02': 1500, '2027-03-03': 1500 });

    deleteSession('second');

    expect(readTotals()).toEqual({ '2027-03-02': 1500 });
  });

  test('removes a version 1 session that a clock change stretched over a later one', () => {
    insertSession('stretched', '2027-03-01T09:00', 86_460);
    insertSession('later', '2027-03-01T10:00', 1800);
    insertTotals({ '2027-03-01': 55_800, '2027-03-02': 32_460 });

    deleteSession('stretched');

    expect(readTotals()).toEqual({ '2027-03-01': 1800 });
  });
});
