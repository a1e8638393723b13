import {
  addElapsedTime,
  countCorrectCards,
  getCurrentCard,
  hasManyMisses,
  isMostlyCorrect,
  listMissedCards,
  markCard,
  repeatMissedCards,
  setShuffled,
  showNextCard,
  showPreviousCard,
  startSession,
} from './study-session';

/** Starts a session with one card per character of `cardIds`. An uppercase card was missed before. */
function buildSession(cardIds = 'abc', options = {}) {
  const cards = [...cardIds].map((id) => ({
    id,
    noteId: null,
    ...(/[A-Z]/.test(id) ? { masteryLevel: 'learning', missBitmask: 1 } : { masteryLevel: 'new' }),
  }));
  return startSession({ cards, resumeCardId: null, shouldShuffle: false, ...options }, 1000);
}

function joinIds(cards) {
  return cards.map(({ id }) => id).join('');
}

test('stays on the first card when moving backwards', () => {
  expect(showPreviousCard(buildSession()).cardIndex).toBe(0);
});

test('replaces the mark of a card that is marked again', () => {
  const session = showPreviousCard(markCard(buildSession(), true));

  expect(countCorrectCards(markCard(session, false))).toBe(0);
});

test('repeats only the missed cards', () => {
  const session = [false, true, false].reduce(markCard, buildSession());

  expect(joinIds(repeatMissedCards(session).queue)).toBe('ac');
});

test('keeps the misses that a repeat round passes unmarked', () => {
  const repeatRound = repeatMissedCards([false, true, false].reduce(markCard, buildSession()));

  expect(joinIds(listMissedCards(showNextCard(showNextCard(repeatRound))))).toBe('ac');
});

test.each([
  [[], false],
  [[false, true, true, true], true],
  [[false, true, true, true, true], false],
])('rates the marks %j as many misses: %s', (marks, isExpectedMany) => {
  expect(hasManyMisses(marks.reduce(markCard, buildSession('abcdef')))).toBe(isExpectedMany);
});

test.each([
  [[], false],
  [[true], false],
  [[true, true, true, true], true],
  [[false, true, true, true, true], true],
])('rates the marks %j on five cards as mostly correct: %s', (marks, isExpectedCorrect) => {
  expect(isMostlyCorrect(marks.reduce(markCard, buildSession('abcde')))).toBe(isExpectedCorrect);
});

describe('resuming', () => {
  test.each([false, true])('shows the resume card when shouldShuffle is %s', (shouldShuffle) => {
    const session = buildSession('ABCdefg', { resumeCardId: 'C', shouldShuffle });

    expect(getCurrentCard(session).id).toBe('C');
  });

  test('restores the misses before the resume card', () => {
    expect(joinIds(listMissedCards(buildSession('ABc', { resumeCardId: 'c' })))).toBe('AB');
  });

  test('moves an earlier new card after the resume card', () => {
    expect(joinIds(buildSession('AbCd', { resumeCardId: 'C' }).queue)).toBe('ACbd');
  });
});

test('starts in another order under Shuffle', () => {
  expect(joinIds(buildSession('abcdefgh', { shouldShuffle: true }).queue)).not.toBe('abcdefgh');
});

test('does not shuffle passed or revealed cards', () => {
  const session = { ...showNextCard(buildSession('abcdefgh')), isRevealed: true };

  expect(joinIds(setShuffled(session, true).queue)).toMatch(/^ab(?!cdefgh)[c-h]{6}$/);
});

test('restores the order when shuffle is turned off', () => {
  const session = setShuffled(buildSession('abcdefgh'), true);

  expect(joinIds(setShuffled(session, false).queue)).toBe('abcdefgh');
});

test('counts at most five minutes of an idle period', () => {
  expect(addElapsedTime(buildSession(), 9_000_000).elapsedMs).toBe(300_000);
});

test('adds no time when the clock is set backwards', () => {
  expect(addElapsedTime(buildSession(), 0).elapsedMs).toBe(0);
});
