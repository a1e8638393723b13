import { screen } from '@testing-library/react-native';

import { incrementDayCounts } from '@/db/stats/day-activities';
import { DAY_MS, MINUTE_MS } from '@/lib/time/units';

import { gradeCard } from '../actions/review-actions';
import {
  advanceTime,
  doublePressControl,
  enterText,
  pressControl,
  suspendApp,
} from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { TEST_START_TIME } from '../fakes/clock.fake';
import { renderApp } from '../support/render-app';

const VERSES = [
  { front: 'Verse 1', back: 'The nuthatch walks the oak head down.', sequenceNumber: 1 },
  { front: 'Verse 2', back: 'She carries autumn, seed by seed.', sequenceNumber: 2, srs: {} },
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

  test('follows the first-letter mode of its set', async () => {
    await renderReview([], {
      seed: (transaction) => seedSet(transaction, { cards: VERSES, isFirstLetterMode: true }),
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

  test('suggests a grade from the accuracy of a recitation', async () => {
    await renderReview(VERSES);
    await pressControl('Recite');

    await pressControl('Hint');
    await enterText('Type first letters', 'casbs');

    expect(screen.getByText('83% recited. Suggested grade: Hard')).toBeOnTheScreen();
  });

  test('lists a card graded Again in the summary', async () => {
    await renderReview(buildDueCards(1));

    await gradeCard('Again');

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

  describe('in a set whose new cards wait for another set', () => {
    function renderPendingSet() {
      return renderReview([], {
        path: '/review?setId=set-1',
        seed(transaction) {
          seedSet(transaction, { cards: buildCards(3, { stage: 'studied' }) });
          seedSet(transaction, { id: 'set-2', cards: buildCards(20, { srs: { dueAt: 0 } }) });
        },
      });
    }

    test('names the reason', async () => {
      await renderPendingSet();

      expect(screen.getByText(/^New cards in other sets hold your limit of 20/)).toBeOnTheScreen();
    });

    test('adds its cards on request', async () => {
      await renderPendingSet();

      await pressControl('Add more now');

      expect(screen.getByText('3 cards left')).toBeOnTheScreen();
    });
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

describe('the settings', () => {
  async function openSettings() {
    await renderReview(buildDueCards(1));
    await pressControl('Study options');
    await pressControl(/^Review settings/);
  }

  test('give the grades FSRS intervals once FSRS is saved', async () => {
    await openSettings();
    await pressControl(/^FSRS/, 'radio');
    await pressControl('Save');

    await pressControl('Reveal');

    expect(screen.getByRole('button', { name: 'Easy, 8 days' })).toBeOnTheScreen();
  });

  test('save the daily number', async () => {
    await openSettings();
    await enterText('New cards a day', '35');
    await pressControl('Save');

    await pressControl('Study options');

    expect(screen.getByText('35 new cards a day · SM-2')).toBeOnTheScreen();
  });

  test('refuse a daily number outside the range', async () => {
    await openSettings();

    await enterText('New cards a day', '501');

    expect(screen.getByText('Enter a whole number from 1 to 500.')).toBeOnTheScreen();
  });
});

describe('the banner on Home', () => {
  /** Renders Home for a Pro user with 2 cards that fall due after `delayMs`. */
  function renderHome(delayMs) {
    return renderApp({
      isPro: true,
      seed: (transaction) =>
        seedSet(transaction, {
          cards: buildCards(2, { srs: { dueAt: transaction.now + delayMs } }),
        }),
    });
  }

  test('shows the next due time when nothing is due', async () => {
    await renderHome(10 * MINUTE_MS);

    expect(screen.getByText('Next review today at 9:10 AM')).toBeOnTheScreen();
  });

  test('says that cards join once studied', async () => {
    await renderApp({ isPro: true });

    expect(screen.getByText('Cards join once you study them')).toBeOnTheScreen();
  });

  test('updates the due count as time passes', async () => {
    const { services } = await renderHome(MINUTE_MS);

    await advanceTime(services, MINUTE_MS);

    expect(screen.getByText('2 cards due')).toBeOnTheScreen();
  });

  test('updates the due count on resume', async () => {
    const { services } = await renderHome(DAY_MS);

    await suspendApp(services, DAY_MS);

    expect(screen.getByText('2 cards due')).toBeOnTheScreen();
  });

  test('updates the due count after a review', async () => {
    await renderHome(0);
    await pressControl(/^Swift Review/);

    await gradeCard('Good');
    await pressControl('Close');

    expect(screen.getByText('1 card due')).toBeOnTheScreen();
  });

  test('replaces the due count with a lock after a lapse', async () => {
    const { services } = await renderHome(0);
    services.billing.setOwnership(false);

    await suspendApp(services, MINUTE_MS);

    expect(
      screen.getByRole('button', { name: 'Swift Review, Review just before you forget, Pro' }),
    ).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  function renderCalendar() {
    return renderApp({
      path: '/review/calendar',
      isPro: true,
      seed(transaction) {
        const { now } = transaction;
        seedSet(transaction, { cards: buildCards(2, { srs: { dueAt: now - 3 * DAY_MS } }) });
        seedSet(transaction, {
          id: 'set-2',
          name: 'Genetics',
          cards: buildCards(3, { srs: { dueAt: now + 4 * DAY_MS } }),
        });
        seedSet(transaction, {
          id: 'set-3',
          name: 'Enzymes',
          cards: buildCards(1, { srs: { dueAt: now + 35 * DAY_MS } }),
        });
      },
    });
  }

  test('shows overdue cards on today', async () => {
    await renderCalendar();

    expect(screen.getByRole('radio', { name: 'Mar 1, 2 cards due' })).toBeChecked();
  });

  test('selects the new current day after a date change', async () => {
    const { services } = await renderCalendar();

    await suspendApp(services, DAY_MS);

    expect(screen.getByRole('radio', { name: 'Mar 2, 2 cards due' })).toBeChecked();
  });

  test('lists the sets of the selected day', async () => {
    await renderCalendar();

    await pressControl('Mar 5, 3 cards due', 'radio');

    expect(screen.getByRole('button', { name: 'Genetics, Biology, 3 due' })).toBeOnTheScreen();
  });

  test('explains a day without reviews', async () => {
    await renderCalendar();

    await pressControl('Mar 6, Nothing due', 'radio');

    expect(screen.getByText('No reviews are planned for this day.')).toBeOnTheScreen();
  });

  test('shows the counts of the next month', async () => {
    await renderCalendar();

    await pressControl('Next month');

    expect(screen.getByRole('radio', { name: 'Apr 5, 1 card due' })).toBeOnTheScreen();
  });

  test('opens a listed set', async () => {
    await renderCalendar();

    await pressControl(/^Cell structure/);

    expect(screen).toHavePathname('/sets/set-1');
  });

  test('starts the review of the due cards', async () => {
    await renderCalendar();

    await pressControl('Review 2 cards now');

    expect(screen.getByText('2 cards left')).toBeOnTheScreen();
  });

  test('does not call a card due that is due later today', async () => {
    const cards = buildCards(2, { srs: { dueAt: TEST_START_TIME + MINUTE_MS } });

    await renderReview(cards, { path: '/review/calendar' });

    expect(
      screen.getByRole('button', { name: 'Cell structure, Biology, 2 later today' }),
    ).toBeOnTheScreen();
  });
});
