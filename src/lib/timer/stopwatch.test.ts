import {
  applyClockJump,
  getElapsedMs,
  pauseStopwatch,
  resumeStopwatch,
  startStopwatch,
} from './stopwatch';

test('measures the time since the start', () => {
  expect(getElapsedMs(startStopwatch(1000), 4000)).toBe(3000);
});

test('excludes paused time', () => {
  const stopwatch = resumeStopwatch(pauseStopwatch(startStopwatch(0), 2000), 9000);

  expect(getElapsedMs(stopwatch, 10_000)).toBe(3000);
});

test('ignores a second pause', () => {
  const stopwatch = pauseStopwatch(pauseStopwatch(startStopwatch(0), 2000), 5000);

  expect(getElapsedMs(stopwatch, 9000)).toBe(2000);
});

test('ignores a resume while running', () => {
  expect(getElapsedMs(resumeStopwatch(startStopwatch(0), 2000), 3000)).toBe(3000);
});

test('keeps completed intervals when the clock is set backwards', () => {
  const stopwatch = resumeStopwatch(pauseStopwatch(startStopwatch(5000), 7000), 8000);

  expect(getElapsedMs(stopwatch, 1000)).toBe(2000);
});

test('continues from the measured time after a clock rollback', () => {
  const stopwatch = applyClockJump(startStopwatch(5000), {
    previousTime: 8000,
    currentTime: 1000,
  });

  expect(getElapsedMs(stopwatch, 2000)).toBe(4000);
});

test('stays paused after a clock rollback', () => {
  const pausedStopwatch = pauseStopwatch(startStopwatch(5000), 7000);

  const stopwatch = applyClockJump(pausedStopwatch, { previousTime: 8000, currentTime: 1000 });

  expect(getElapsedMs(stopwatch, 2000)).toBe(2000);
});
