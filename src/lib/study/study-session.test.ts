import {
  addElapsedTime,
  countCorrectCards,
  getResumeCardIndex,
  markCard,
  repeatMissedCards,
  revealCard,
  setShuffled,
  showNextCard,
  showPreviousCard,
  startSession,
} from './study-session';

/** Starts a session at card index 20, with one card per character of `cardIds`. */
function buildSession(cardIds = 'abc') {
  const cards = [...cardIds].map((id, position) => ({ id, position, front: id, back: id }));
  return startSession('session-1', { startIndex: 20, cards }, 1000);
}

function getQueueIds(session) {
  return session.queue.map(({ id }) => id).join('');
}

test('counts a revealed card as studied', () => {
  expect([...revealCard(buildSession()).studiedCardIds]).toEqual(['a']);
});

test('counts a skipped card as studied', () => {
  expect([...showNextCard(buildSession()).studiedCardIds]).toEqual(['a']);
});

test('does not count a card that is left backwards', () => {
  expect([...showPreviousCard(showNextCard(buildSession())).studiedCardIds]).toEqual(['a']);
});

test('stays on the first card when moving backwards', () => {
  expect(showPreviousCard(buildSession()).cardIndex).toBe(0);
});

test('replaces the mark of a card that is marked again', () => {
  const session = showPreviousCard(markCard(buildSession(), true));

  expect(countCorrectCards(markCard(session, false))).toBe(0);
});

test('repeats only the missed cards', () => {
  const session = [false, true, false].reduce(markCard, buildSession());

  expect(getQueueIds(repeatMissedCards(session))).toBe('ac');
});

test('resumes at the same chunk until it is finished', () => {
  expect(getResumeCardIndex(showNextCard(buildSession()))).toBe(20);
});

test('resumes at the next chunk during a repeat round', () => {
  const session = [false, true, false].reduce(markCard, buildSession());

  expect(getResumeCardIndex(repeatMissedCards(session))).toBe(23);
});

test('does not shuffle passed or revealed cards', () => {
  const session = revealCard(showNextCard(buildSession('abcdefgh')));

  expect(getQueueIds(setShuffled(session, true))).toMatch(/^ab(?!cdefgh)[c-h]{6}$/);
});

test('restores position order when shuffle is turned off', () => {
  const session = setShuffled(buildSession('abcdefgh'), true);

  expect(getQueueIds(setShuffled(session, false))).toBe('abcdefgh');
});

test('counts at most five minutes of an idle period', () => {
  expect(addElapsedTime(buildSession(), 9_000_000).elapsedMs).toBe(300_000);
});

test('adds no time when the clock is set backwards', () => {
  expect(addElapsedTime(buildSession(), 0).elapsedMs).toBe(0);
});
