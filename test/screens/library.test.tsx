import { screen } from '@testing-library/react-native';

import { createFolder } from '@/db/library/folders';
import { MINUTE_MS } from '@/lib/time/units';

import { advanceTime, pressControl } from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { TEST_START_TIME } from '../fakes/clock.fake';
import { renderApp } from '../support/render-app';

function seedLibrary(transaction) {
  seedSet(transaction, { cards: [...buildCards(2, { srs: {} }), ...buildCards(3)] });
  seedSet(transaction, {
    id: 'set-2',
    name: 'Genetics',
    cards: buildCards(1, { srs: { dueAt: TEST_START_TIME + MINUTE_MS } }),
  });
}

function renderLibrary(options = {}) {
  return renderApp({ path: '/library', seed: seedLibrary, ...options });
}

describe('an empty library', () => {
  beforeEach(() => renderApp({ path: '/library' }));

  test('shows the empty state', () => {
    expect(screen.getByText('No sets yet – paste notes to begin')).toBeOnTheScreen();
  });

  test.each([
    ['Import', '/import'],
    ['Try an example', '/import?example=true'],
  ])('links "%s" to %s', async (label, expectedHref) => {
    await pressControl(label);

    expect(screen).toHavePathnameWithParams(expectedHref);
  });
});

test('shows the due count of a set with Pro', async () => {
  await renderLibrary({ isPro: true });

  expect(screen.getByRole('button', { name: 'Cell structure, 5 cards, 2 due' })).toBeOnTheScreen();
});

test('shows the totals of a folder with Pro', async () => {
  await renderLibrary({ isPro: true });

  expect(screen.getByText('6 cards · 2 due')).toBeOnTheScreen();
});

test('updates the due counts as time passes', async () => {
  const { services } = await renderLibrary({ isPro: true });

  await advanceTime(services, MINUTE_MS);

  expect(screen.getByText('6 cards · 3 due')).toBeOnTheScreen();
});

test('hides the due counts without Pro', async () => {
  await renderLibrary();

  expect(screen.queryByText(/due/)).not.toBeOnTheScreen();
});

test.each([
  [{ resumeCardIndex: 20, lastStudiedAt: 1000 }, '45 cards · Flock 2 of 3'],
  [{ examDate: '2027-03-06' }, '45 cards · Exam in 5 days'],
])('describes a set with %j as "%s"', async (options, expectedText) => {
  await renderLibrary({
    seed: (transaction) => seedSet(transaction, { cards: buildCards(45), ...options }),
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Genetics, 1 card', '/sets/set-2'],
  ['Search', '/search'],
  ['Review calendar', '/review/calendar'],
  ['Recently deleted', '/trash'],
])('links "%s" to %s', async (label, expectedPathname) => {
  await renderLibrary({ isPro: true });

  await pressControl(label);

  expect(screen).toHavePathname(expectedPathname);
});

test('opens the Paywall for the calendar without Pro', async () => {
  await renderLibrary();

  await pressControl('Review calendar');

  expect(screen).toHavePathnameWithParams('/paywall?reason=review');
});

test('links an empty folder to Import', async () => {
  await renderLibrary({ seed: (transaction) => createFolder(transaction, 'French') });

  await pressControl('No sets yet, Paste notes to begin');

  expect(screen).toHavePathnameWithParams('/import?folderId=id-1');
});

test('keeps the trash reachable after the last folder is deleted', async () => {
  await renderLibrary();

  await pressControl('Options for Biology');
  await pressControl('Delete folder');
  await pressControl('Delete folder');

  expect(screen.getByRole('button', { name: 'Recently deleted, 1' })).toBeOnTheScreen();
});
