/** Monday, 1 March 2027, 09:00 local time. */
export const TEST_START_TIME = new Date(2027, 2, 1, 9).getTime();

/** A clock that moves only on request and fires no JavaScript timer. */
export function createFakeClock(startTime = TEST_START_TIME) {
  let now = startTime;
  return {
    now: () => now,
    setTime(time) {
      now = time;
    },
    advance(durationMs) {
      now += durationMs;
    },
  };
}
