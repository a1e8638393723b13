import { incrementDayCounts } from '@/db/stats/day-activities';
import { getDayKey } from '@/lib/time/day-key';
import { DAY_MS } from '@/lib/time/units';

import { insertSampleData } from '../../dev/sample-data/insert-sample-data';
import { buildCards, seedSet } from '../../test/builders/library-builders';
import { defineScreen } from '../support/define-screen';

const options = { path: '/review', isPro: true, seed: insertSampleData };

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function revealCard(page) {
  return clickButton(page, 'Reveal');
}

async function recite(page, letters) {
  await clickButton(page, 'Recite');
  await page.getByLabel('Type first letters').pressSequentially(letters);
}

function seedVerses(transaction) {
  const cards = [
    {
      front: 'Verse 1',
      sequenceNumber: 1,
      back: 'The nuthatch walks the oak head down, and reads the bark as I read books.',
    },
    {
      front: 'Verse 2',
      sequenceNumber: 2,
      back: 'She carries autumn, seed by seed, to all her narrow, hidden nooks.',
      srs: {},
    },
  ];
  seedSet(transaction, { name: 'The Winter Store', folderName: 'By heart', cards });
}

function seedLongText(transaction) {
  seedSet(transaction, {
    name: 'Oxidative phosphorylation and the electron transport chain, second semester',
    folderName: 'Molecular biology and biochemistry for the final exam',
    cards: buildCards(1200, {
      front: 'How does the electron transport chain build the gradient that drives ATP synthase?',
      back: 'Each complex pumps protons across the inner membrane as electrons pass through it. '.repeat(
        8,
      ),
      srs: { state: 'review', reps: 6, intervalDays: 170 },
    }),
  });
}

function seedNothingDue(transaction) {
  const scheduledCards = buildCards(3, {
    srs: { state: 'review', dueAt: transaction.now + DAY_MS },
  });
  seedSet(transaction, { cards: [...scheduledCards, ...buildCards(14, { stage: 'studied' })] });
  incrementDayCounts(transaction, getDayKey(transaction.now), { newCardCount: 20 });
}

function seedShortSession(transaction) {
  seedNothingDue(transaction);
  seedSet(transaction, { id: 'set-2', cards: buildCards(3, { srs: {} }) });
}

defineScreen('review-revealed', options, async (page) => {
  await revealCard(page);
  await clickButton(page, /^Good/);
  await revealCard(page);
});

defineScreen(
  'review-first-letters',
  { ...options, path: '/review?setId=set-1', seed: seedVerses },
  async (page) => {
    await clickButton(page, 'Study options');
    await page.getByRole('switch', { name: 'First letters' }).click();
    await clickButton(page, 'Close options');
  },
);

defineScreen(
  'review-long-text',
  { ...options, path: '/review?setId=set-1', seed: seedLongText },
  revealCard,
);

defineScreen('review-summary', { ...options, seed: seedShortSession }, async (page) => {
  for (const gradeName of [/^Good/, /^Again/, /^Easy/]) {
    await revealCard(page);
    await clickButton(page, gradeName);
  }
});

defineScreen('review-nothing-due', { ...options, seed: seedNothingDue });

defineScreen('review-waiting-for-other-sets', {
  ...options,
  path: '/review?setId=set-1',
  seed(transaction) {
    seedSet(transaction, { cards: buildCards(12, { stage: 'studied' }) });
    seedSet(transaction, { id: 'set-2', cards: buildCards(20, { srs: { dueAt: 0 } }) });
  },
});

defineScreen('review-reciting', { ...options, seed: seedVerses }, (page) => recite(page, 'scas'));

defineScreen('review-recited', { ...options, seed: seedVerses }, (page) =>
  recite(page, 'scasbstahnhn'),
);

defineScreen('review-settings', { ...options, path: '/review/settings' }, (page) =>
  page.getByRole('radio', { name: /^FSRS/ }).click(),
);

defineScreen(
  'review-calendar-tomorrow',
  {
    ...options,
    path: '/review/calendar',
    now: new Date(2027, 0, 12, 9).getTime(),
    seed: seedShortSession,
  },
  (page) => page.getByRole('radio', { name: /^Jan 13,/ }).click(),
);

defineScreen('review-nothing-studied', { path: '/review', isPro: true });

defineScreen('review-calendar-today', { ...options, path: '/review/calendar' });

defineScreen('review-calendar-empty', { path: '/review/calendar', isPro: true });

defineScreen('review-banner-nothing-due', { isPro: true, seed: seedNothingDue });
