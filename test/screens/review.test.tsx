import { screen } from '@testing-library/react-native';

import { incrementDayCounts } from '@/db/stats/day-activities';
import { DEFAULT_STUDY_OPTIONS } from '@/lib/study/study-options';
import { DAY_MS, MINUTE_MS } from '@/lib/time/units';

import { gradeCard } from '../actions/review-actions';
import { advanceTime, doublePressControl, enterText, pressControl } from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { TEST_START_TIME } from '../fakes/clock.fake';
import { renderApp } from '../support/render-app';

const VERSES = [
  { front: 'Verse 1', back: 'The nuthatch walks the oak head down.' },
  { front: 'Verse 2', back: 'She carries autumn, seed by seed.', srs: {} },
];

function renderReview(cards, options = {}) {
  return renderApp({
    path: '/review',
    isPro: true,
    seed: (transaction) => seedSet(transaction, { cards }),
    ...options,
  });
}

function buildDueCards(cardCount) {
  return buildCards(cardCount, { srs: {} });
}

describe('the queue', () => {
  function seedTwoSets(transaction) {
    seedSet(transaction, { cards: buildDueCards(1) });
    seedSet(transaction, {
      id: 'set-2',
      cards: [{ front: 'Allele', back: 'A version of a gene', srs: { dueAt: 0 } }],
    });
  }

  test('starts with the earliest dueAt of all sets', async () => {
    await renderApp({ path: '/review', isPro: true, seed: seedTwoSets });

    expect(screen.getByText('Allele')).toBeOnTheScreen();
  });

  test('holds only the cards of setId', async () => {
    await renderApp({ path: '/review?setId=set-1', isPro: true, seed: seedTwoSets });

    await gradeCard('Good');

    expect(screen.getByRole('heading', { name: 'All caught up' })).toBeOnTheScreen();
  });

  test('explains a link to a deleted set', async () => {
    await renderReview([], { path: '/review?setId=deleted' });

    expect(screen.getByRole('heading', { name: 'This page has flown' })).toBeOnTheScreen();
  });

  test('adds a card that falls due during the session', async () => {
    const { services } = await renderReview(buildDueCards(2));
    await gradeCard('Again');

    await advanceTime(services, 10 * MINUTE_MS);

    expect(screen.getByText('2 cards left')).toBeOnTheScreen();
  });

  test('continues from the summary when a card falls due', async () => {
    const { services } = await renderReview(buildDueCards(1));
    await gradeCard('Again');

    await advanceTime(services, 10 * MINUTE_MS);

    expect(screen.getByText('Question 1')).toBeOnTheScreen();
  });
});

describe('the card', () => {
  test('names its set', async () => {
    await renderReview(buildDueCards(1));

    expect(screen.getByText('Biology · Cell structure')).toBeOnTheScreen();
  });

  test('shows the end of the previous verse', async () => {
    await renderReview(VERSES);

    expect(screen.getByText('The nuthatch walks the oak head down.')).toBeOnTheScreen();
  });

  test('shows no excerpt for a question', async () => {
    await renderReview(buildDueCards(2));

    await gradeCard('Good');

    expect(screen.queryByText('Answer 1')).not.toBeOnTheScreen();
  });

  test('follows first-letter mode', async () => {
    await renderReview(VERSES, {
      settings: { studyOptions: { ...DEFAULT_STUDY_OPTIONS, isFirstLetterMode: true } },
    });

    expect(screen.getByText('S c a, s b s.')).toBeOnTheScreen();
  });

  test('shows its new text after an edit', async () => {
    await renderReview(buildDueCards(2));
    await pressControl('Edit card');

    await enterText('Front', 'What is a ribosome?');
    await pressControl('Save');

    expect(screen.getByText('What is a ribosome?')).toBeOnTheScreen();
  });

  test('is replaced by the next card after its deletion', async () => {
    await renderReview(buildDueCards(2));
    await pressControl('Edit card');

    await pressControl('Delete card');

    expect(screen.getByText('Question 2')).toBeOnTheScreen();
  });
});

describe('grading', () => {
  test('labels each grade with its interval', async () => {
    await renderReview(buildCards(1, { srs: { state: 'review', reps: 2, intervalDays: 4 } }));

    await pressControl('Reveal');

    expect(screen.getByRole('button', { name: 'Again, 10 minutes' })).toHaveTextContent(/10 min$/);
    expect(screen.getByRole('button', { name: 'Hard, 4.8 days' })).toHaveTextContent(/4\.8 d$/);
    expect(screen.getByRole('button', { name: 'Good, 10 days' })).toHaveTextContent(/10 d$/);
    expect(screen.getByRole('button', { name: 'Easy, 13 days' })).toHaveTextContent(/13 d$/);
  });

  test('grades one card on a double tap', async () => {
    await renderReview(buildDueCards(3));
    await pressControl('Reveal');

    await doublePressControl(/^Good/);

    expect(screen.getByText('2 cards left')).toBeOnTheScreen();
  });

  test('keeps the revealed card when the disk is full', async () => {
    const { services } = await renderReview(buildDueCards(2));
    services.databaseFile.failWrites();

    await gradeCard('Good');

    expect(screen.getByText('Answer 1')).toBeOnTheScreen();
  });

  test('disables Undo before the first grade', async () => {
    await renderReview(buildDueCards(1));

    expect(screen.getByRole('button', { name: 'Undo last grade' })).toBeDisabled();
  });

  test('returns from the summary to the last card on Undo', async () => {
    await renderReview(buildDueCards(1));
    await gradeCard('Good');

    await pressControl('Undo last grade');

    expect(screen.getByText('Answer 1')).toBeOnTheScreen();
  });

  test('summarizes the share of grades other than Again', async () => {
    await renderReview(buildDueCards(2));

    await gradeCard('Again');
    await gradeCard('Hard');

    expect(screen.getByLabelText('Recalled: 50%')).toBeOnTheScreen();
  });
});

describe('with nothing due', () => {
  const scheduledCards = buildCards(1, {
    srs: { state: 'review', dueAt: TEST_START_TIME + DAY_MS },
  });

  test('shows the next due time', async () => {
    await renderReview(scheduledCards);

    expect(screen.getByText('Next review tomorrow at 9:00 AM')).toBeOnTheScreen();
  });

  test('shows how many cards are waiting', async () => {
    await renderApp({
      path: '/review',
      isPro: true,
      seed(transaction) {
        seedSet(transaction, { cards: buildCards(7, { stage: 'studied' }) });
        incrementDayCounts(transaction, '2027-03-01', { newCardCount: 20 });
      },
    });

    expect(screen.getByText('7 new cards are waiting')).toBeOnTheScreen();
  });

  test('leads to the calendar', async () => {
    await renderReview(scheduledCards);

    await pressControl('Review calendar');

    expect(screen).toHavePathname('/review/calendar');
  });

  test('explains that cards join once studied', async () => {
    await renderReview(buildCards(2));

    expect(screen.getByText(/^Cards join review once you’ve studied them/)).toBeOnTheScreen();
  });

  test('leads from an unstudied set to its study session', async () => {
    await renderReview(buildCards(2), { path: '/review?setId=set-1' });

    await pressControl('Study this set');

    expect(screen).toHavePathname('/study/set-1');
  });
});
