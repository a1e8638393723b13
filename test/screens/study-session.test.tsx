import { screen } from '@testing-library/react-native';

import { findSet } from '@/db/library/sets';
import { studySessions } from '@/db/schema/study';
import { getDayCounts } from '@/db/stats/day-activities';

import { doublePressControl, pressButtons, pressControl } from '../actions/user-actions';
import { buildCards } from '../builders/library-builders';
import { buildStudyDevice } from '../builders/study-builders';
import { renderApp } from '../support/render-app';

const TODAY_KEY = '2027-03-01';

function renderStudy(cardCount, { query = '', ...setOptions } = {}) {
  return renderApp(
    buildStudyDevice(`/study/set-1${query}`, {
      cards: buildCards(cardCount),
      flockSize: 5,
      ...setOptions,
    }),
  );
}

describe('opening', () => {
  test('continues from the resume chunk', async () => {
    await renderStudy(7, { resumeCardIndex: 5 });

    expect(screen.getByText('Flock 2 of 2 · Card 1 of 2')).toBeOnTheScreen();
  });

  test('opens the chunk in the link', async () => {
    await renderStudy(7, { query: '?chunkIndex=0', resumeCardIndex: 5 });

    expect(screen.getByText('Question 1')).toBeOnTheScreen();
  });

  test('offers Import for an empty set', async () => {
    await renderStudy(0);

    expect(screen.getByRole('button', { name: 'Import notes' })).toBeOnTheScreen();
  });

  test('shows the not-found screen for a deleted set', async () => {
    await renderApp({ path: '/study/deleted' });

    expect(screen.getByText('This page has flown')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('hides the answer of the next card', async () => {
    await renderStudy(2);

    await pressButtons(['Reveal', 'Next']);

    expect(screen.queryByText('Answer 2', { includeHiddenElements: true })).toBeNull();
  });

  test('returns to the previous card', async () => {
    await renderStudy(2);

    await pressButtons(['Next', 'Previous']);

    expect(screen.getByText('Question 1')).toBeOnTheScreen();
  });

  test('shows the position in the progress bar', async () => {
    await renderStudy(7);

    await pressControl('Next');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 2, max: 5 });
  });
});

describe('saving', () => {
  test('counts a card once per session', async () => {
    const { database } = await renderStudy(2);

    await pressButtons(['Reveal', 'Next', 'Previous', 'Reveal']);

    expect(getDayCounts(database, TODAY_KEY).cardsStudied).toBe(1);
  });

  test('counts one card on a double tap of Reveal', async () => {
    const { database } = await renderStudy(2);

    await doublePressControl('Reveal');

    expect(getDayCounts(database, TODAY_KEY).cardsStudied).toBe(1);
  });

  test('marks one card on a double tap of Got it', async () => {
    const { database } = await renderStudy(3);
    await pressControl('Reveal');

    await doublePressControl('Got it');

    expect(database.select().from(studySessions).all()).toMatchObject([
      { cardsSeen: 1, correct: 1 },
    ]);
  });

  test('adds the marks of a repeat round to the same session', async () => {
    const { database } = await renderStudy(1);

    await pressButtons(['Reveal', 'Missed it', 'Repeat the 1 you missed', 'Reveal', 'Got it']);

    expect(database.select().from(studySessions).all()).toMatchObject([
      { kind: 'study', cardsSeen: 1, answerCount: 2, correct: 1 },
    ]);
  });

  test('remembers the next chunk at the end of a chunk', async () => {
    const { database } = await renderStudy(7);

    await pressButtons(Array(5).fill('Next'));

    expect(findSet(database, 'set-1').resumeCardIndex).toBe(5);
  });

  test.each(['Next', 'Got it', 'Missed it'])(
    'stays on the card when %s cannot be saved',
    async (name) => {
      const { services } = await renderStudy(2);
      await pressControl('Reveal');
      services.databaseFile.failWrites();

      await pressControl(name);

      expect(screen.getByText('Answer 1')).toBeOnTheScreen();
    },
  );

  test('counts the card when Reveal is retried after a full disk', async () => {
    const { database, services } = await renderStudy(2);
    services.databaseFile.failWrites();
    await pressControl('Reveal');
    services.databaseFile.allowWrites();

    await pressControl('Reveal');

    expect(getDayCounts(database, TODAY_KEY).cardsStudied).toBe(1);
  });
});

describe('summary', () => {
  test('shows the metrics of the session', async () => {
    const { services } = await renderStudy(2);
    services.clock.advance(72_000);

    await pressButtons(['Reveal', 'Got it', 'Next']);

    expect(screen.getAllByLabelText(/^(Cards seen: 2|Got it: 1|Time: 1:12)$/)).toHaveLength(3);
  });

  test('says what remains of the set', async () => {
    await renderStudy(7);

    await pressButtons(Array(5).fill('Next'));

    expect(screen.getByText('One flock of 2 cards to go.')).toBeOnTheScreen();
  });

  test('advances one chunk on a double tap of Next flock', async () => {
    await renderStudy(12);
    await pressButtons(Array(5).fill('Next'));

    await doublePressControl('Next flock');

    expect(screen.getByText('Question 6')).toBeOnTheScreen();
  });

  test('announces a finished set', async () => {
    await renderStudy(1);

    await pressControl('Next');

    expect(screen.getByRole('heading', { name: 'Set complete' })).toBeOnTheScreen();
  });

  test('names the unstudied cards before the last chunk', async () => {
    await renderStudy(6, { query: '?chunkIndex=1' });

    await pressControl('Next');

    expect(screen.getByText('5 earlier cards are still new to you.')).toBeOnTheScreen();
  });

  test('restarts at the first chunk on Study again', async () => {
    await renderStudy(6, { query: '?chunkIndex=1' });

    await pressButtons(['Next', 'Study again']);

    expect(screen.getByText('Question 1')).toBeOnTheScreen();
  });
});
