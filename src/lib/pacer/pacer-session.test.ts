import { correctSessionPage, getSessionProgress, stepCueInterval } from './pacer-session';
import { MINUTE_MS } from '../time/units';

const SESSION = { startPage: 10, pagesPerCue: 1, minutesPerCue: 2 };

test('adds one page per cue without a correction', () => {
  expect(getSessionProgress(SESSION, 7 * MINUTE_MS)).toEqual({
    cueCount: 3,
    expectedPage: 13,
    sinceLastCueMs: 60_000,
  });
});

describe('correcting the page', () => {
  test('counts the next cue from it, on time', () => {
    const session = correctSessionPage(SESSION, 20, 7 * MINUTE_MS);

    expect(getSessionProgress(session, 8 * MINUTE_MS)).toEqual({
      cueCount: 4,
      expectedPage: 21,
      sinceLastCueMs: 0,
    });
  });

  test.each([
    [312, 1, 312],
    [20, 7, 10],
    [5, 7, 5],
  ])('to %i after %i minutes gives the start page %i', (page, elapsedMin, expectedPage) => {
    expect(correctSessionPage(SESSION, page, elapsedMin * MINUTE_MS).startPage).toBe(expectedPage);
  });
});

describe('changing the pace', () => {
  test('keeps the progress so far', () => {
    const session = stepCueInterval(SESSION, -1, 61 * MINUTE_MS);

    expect(getSessionProgress(session, 61 * MINUTE_MS)).toEqual({
      cueCount: 30,
      expectedPage: 40,
      sinceLastCueMs: 52_500,
    });
  });

  test('spaces later cues by the new interval', () => {
    const session = stepCueInterval(SESSION, 1, 2 * MINUTE_MS);

    expect(getSessionProgress(session, 20 * MINUTE_MS).cueCount).toBe(9);
  });

  test('stops at the shortest interval', () => {
    expect(stepCueInterval({ ...SESSION, minutesPerCue: 0.5 }, -1, 0).minutesPerCue).toBe(0.5);
  });
});
