import { listBirds } from '@/db/focus/focus-birds';
import { deleteFocusSession, listFocusSessions } from '@/db/focus/focus-sessions';
import { getDayCounts } from '@/db/stats/day-activities';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/units';
import { isInOvertime } from '@/lib/timer/step-timer';

import { TEST_START_TIME } from '../../../test/fakes/clock.fake';
import { restartRuntime } from '../../../test/support/test-runtime';
import {
  buildTimerSettings,
  startFocusRuntime,
  suspendForMinutes,
} from '../../../test/support/timer-runtime';

const MANUAL = { shouldAutoStartBreaks: false, shouldAutoStartRounds: false };
const AUTOMATIC = { shouldAutoStartBreaks: true, shouldAutoStartRounds: true };

/** Starts three rounds of 25 minutes. */
function startCycle(starts) {
  const cycle = { roundCount: 3, shortBreakMin: 5, longBreakMin: 15, ...starts };
  return startFocusRuntime({ settings: buildTimerSettings({ isCycleEnabled: true, cycle }) });
}

function describeSession({ focusStore }) {
  const { session } = focusStore.getState();
  return `${session.kind} ${session.roundNumber} ${isInOvertime(session) ? 'ended' : 'running'}`;
}

function listSessions({ database }) {
  return listFocusSessions(database, Number.MAX_SAFE_INTEGER, 10).reverse();
}

function listSpeciesIds({ database }) {
  return listBirds(database, '2027-03-01', '2027-03-01').map(({ speciesId }) => speciesId);
}

describe('phases', () => {
  test.each([
    [MANUAL, 120, 'round 1 ended'],
    [{ ...MANUAL, shouldAutoStartBreaks: true }, 120, 'shortBreak 1 ended'],
    [AUTOMATIC, 26, 'shortBreak 1 running'],
    [AUTOMATIC, 31, 'round 2 running'],
    [AUTOMATIC, 600, 'round 3 ended'],
  ])('with %j after %i minutes: %s', async (starts, elapsedMin, expected) => {
    const runtime = await startCycle(starts);

    suspendForMinutes(runtime, elapsedMin);

    expect(describeSession(runtime)).toBe(expected);
  });

  test('starts the next round by itself after a manual break', async () => {
    const runtime = await startCycle({ ...MANUAL, shouldAutoStartRounds: true });
    suspendForMinutes(runtime, 40);

    runtime.focusStore.getState().startBreak();
    suspendForMinutes(runtime, 6);

    expect(describeSession(runtime)).toBe('round 2 running');
  });

  test('offers the long break after the last round', async () => {
    const runtime = await startCycle(AUTOMATIC);
    suspendForMinutes(runtime, 120);

    runtime.focusStore.getState().startBreak();

    expect(runtime.focusStore.getState().session).toMatchObject({
      kind: 'longBreak',
      plannedMin: 15,
    });
  });

  test.each([MANUAL, AUTOMATIC])('skips one break for two requests with %j', async (starts) => {
    const runtime = await startCycle(starts);
    suspendForMinutes(runtime, 26);

    runtime.focusStore.getState().startNextRound();
    runtime.focusStore.getState().startNextRound();

    expect(describeSession(runtime)).toBe('round 2 running');
  });

  test('removes a cycle that has waited since the day before', async () => {
    const runtime = await startCycle(MANUAL);

    suspendForMinutes(runtime, 24 * 60);

    expect(runtime.focusStore.getState().session).toBeNull();
  });
});

test('schedules a notification for each boundary', async () => {
  const { services } = await startCycle(AUTOMATIC);

  const notifications = services.notifier.scheduled.map(({ date, message }) => [
    (date - TEST_START_TIME) / MINUTE_MS,
    message.title,
  ]);

  expect(notifications).toEqual([
    [25, 'Round 1 done'],
    [30, 'Break’s over'],
    [55, 'Round 2 done'],
    [60, 'Break’s over'],
    [85, 'Round 3 done'],
  ]);
});

describe('saved rounds', () => {
  test('saves each round once after a killed process', async () => {
    const runtime = await restartRuntime(await startCycle(AUTOMATIC), 3 * HOUR_MS);

    const sessions = listSessions(await restartRuntime(runtime));

    expect(sessions.map(({ actualSec }) => actualSec)).toEqual([1500, 1500, 1500]);
  });

  test.each([
    [28, 1500],
    [40, 2100],
  ])(
    'ending after %i minutes counts %i seconds, without the break',
    async (elapsedMin, expectedSec) => {
      const runtime = await startCycle(AUTOMATIC);
      suspendForMinutes(runtime, elapsedMin);

      runtime.focusStore.getState().endFocus();

      expect(getDayCounts(runtime.database, '2027-03-01').focusSec).toBe(expectedSec);
    },
  );

  test('does not restore a round that was deleted during the cycle', async () => {
    const runtime = await startCycle(AUTOMATIC);
    suspendForMinutes(runtime, 26);

    runtime.commit((transaction) => deleteFocusSession(transaction, listSessions(runtime)[0]));
    suspendForMinutes(runtime, 120);

    expect(listSessions(runtime)).toHaveLength(2);
  });
});

describe('birds', () => {
  test('each finished round brings another species', async () => {
    const runtime = await startCycle(AUTOMATIC);

    suspendForMinutes(runtime, 120);

    expect(listSpeciesIds(runtime)).toEqual(['blueJay', 'goldfinch', 'cardinal']);
  });

  test('a cancelled round brings none', async () => {
    const runtime = await startCycle(MANUAL);
    suspendForMinutes(runtime, 24);

    runtime.focusStore.getState().endFocus();

    expect(listSpeciesIds(runtime)).toEqual([]);
  });

  test('a bird stays when its session is deleted', async () => {
    const runtime = await startCycle(MANUAL);
    suspendForMinutes(runtime, 26);

    runtime.commit((transaction) => deleteFocusSession(transaction, listSessions(runtime)[0]));

    expect(listSpeciesIds(runtime)).toEqual(['blueJay']);
  });
});
