import { screen } from '@testing-library/react-native';

import { incrementDayCounts } from '@/db/stats/day-activities';
import { MINUTE_MS } from '@/lib/time/units';

import { advanceTime, pressControl, runAndSettle } from '../actions/user-actions';
import { seedDayActivities, seedStudySession } from '../builders/activity-builders';
import { seedBrewLog } from '../builders/brew-builders';
import { buildCards, KNOWN_CARD, MISSED_CARD, seedSet } from '../builders/library-builders';
import { restoreContent } from '../support/backup-runtime';
import { renderApp } from '../support/render-app';

// Today is Monday, 1 March 2027.
function seedHistory(transaction) {
  seedDayActivities(transaction, {
    '2027-02-01': { cardsStudied: 5 },
    '2027-02-02': { focusSec: 3000 },
    '2027-02-03': { cardsStudied: 8, readingSec: 20, knownCountChange: 2 },
    '2027-02-28': { readingSec: 600 },
    '2027-03-01': { cardsStudied: 12, readingSec: 300, focusSec: 1500 },
  });
  seedBrewLog(transaction, { yieldMl: 280 });
  seedStudySession(transaction, { kind: 'srs', answerCount: 250, correct: 249 });
  const missedCard = { ...MISSED_CARD, front: 'Allele', back: 'A version of a gene' };
  seedSet(transaction, { cards: [...buildCards(3, KNOWN_CARD), missedCard] });
}

function renderStats(options) {
  return renderApp({ path: '/stats', seed: seedHistory, ...options });
}

describe('the streak on Home', () => {
  test('shows the empty-state label without activity', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Start a streak' })).toBeOnTheScreen();
  });

  test('opens Stats', async () => {
    await renderApp({ seed: seedHistory });

    await pressControl('2-day streak');

    expect(screen).toHavePathname('/stats');
  });

  test('updates after the first card of the day', async () => {
    const { commit } = await renderApp();

    await runAndSettle(() =>
      commit((transaction) => incrementDayCounts(transaction, '2027-03-01', { cardsStudied: 1 })),
    );

    expect(screen.getByRole('button', { name: '1-day streak' })).toBeOnTheScreen();
  });

  test('ends at the midnight after a missed day', async () => {
    const { services } = await renderApp({
      seed: seedHistory,
      now: new Date(2027, 2, 2, 23, 59).getTime(),
    });

    await advanceTime(services, MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Start a streak' })).toBeOnTheScreen();
  });
});

test('leads from the first-day state to the Library', async () => {
  await renderApp({ path: '/stats' });

  await pressControl(/^Study one card/);

  expect(screen).toHavePathname('/library');
});

test('suggests no hidden module on the first day', async () => {
  await renderApp({ path: '/stats', settings: { enabledModules: ['focus'] } });

  expect(screen.queryByText('Study one card')).toBeNull();
});

test('shows the best streak', async () => {
  await renderStats();

  expect(screen.getByText('Best: 3 days')).toBeOnTheScreen();
});

test.each([
  ['a bar of cards', 'Monday: 12 cards'],
  ['the cards known', 'Cards known: 1 on Feb 2, 3 today'],
  ['a bar of reading', 'Week of Feb 28: 15 minutes'],
  ['the focus total', 'Focused: 75 min'],
  ['the coffee total', 'Coffee brewed: 9.5 oz'],
  [
    'a calendar day',
    'Mar 1, Study: 12 cards, Readrunner: 5 minutes, Focus: 25 minutes, Brewed: 1 brew',
  ],
])('describes %s in text', async (_, label) => {
  await renderStats();

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('starts weeks on the day that the device specifies', async () => {
  await renderStats({ configure: ({ device }) => (device.locale.weekStartsOn = 1) });

  expect(screen.getByText('5 min this week')).toBeOnTheScreen();
});

test('shows the coffee total of a user who only brews', async () => {
  await renderStats({ seed: (transaction) => seedBrewLog(transaction, { yieldMl: 280 }) });

  expect(screen.getByText('9.5 oz')).toBeOnTheScreen();
});

test('shows the figures of a day in an earlier month', async () => {
  await renderStats();

  await pressControl('Previous month');
  await pressControl(/^Feb 3,/, 'radio');

  expect(screen.getByLabelText('Readrunner: Under a minute')).toBeOnTheScreen();
});

test('stops the calendar at the month of the first activity', async () => {
  await renderStats();

  await pressControl('Previous month');

  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('keeps the totals when the clock is set before all activity', async () => {
  await renderStats({ now: new Date(2026, 0, 1).getTime() });

  expect(screen.getByLabelText('Focused: 75 min')).toBeOnTheScreen();
});

test('returns the calendar to today after a restore', async () => {
  const runtime = await renderStats();
  await pressControl('Previous month');
  await pressControl('Settings', 'tab');
  await runAndSettle(() => restoreContent(runtime));

  await pressControl('Stats', 'tab');

  expect(screen.getByText('March 2027')).toBeOnTheScreen();
});

test('shows 249 of 250 reviews as 99%', async () => {
  await renderStats();

  expect(screen.getByText('99%')).toBeOnTheScreen();
});

test('opens one of the hardest cards', async () => {
  await renderStats();

  await pressControl('Allele, A version of a gene, 1 miss');

  expect(screen).toHavePathname('/cards/set-1-card-4');
});

test('studies the hardest cards', async () => {
  await renderStats();
  await pressControl('Study the hardest cards');

  await pressControl('Reveal');

  expect(screen.getByText('A version of a gene')).toBeOnTheScreen();
});
