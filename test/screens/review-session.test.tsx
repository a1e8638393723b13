import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/lib/time/units';

import { gradeCard, renderReview } from '../actions/review-actions';
import { advanceTime, doublePressControl, enterText, pressControl } from '../actions/user-actions';
import { buildCards, buildDueCards, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

const VERSES = [
  { front: 'Verse 1', back: 'The nuthatch walks the oak head down.', sequenceNumber: 1 },
  { front: 'Verse 2', back: 'She carries autumn, seed by seed.', sequenceNumber: 2, srs: {} },
];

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
