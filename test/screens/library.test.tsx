import { screen } from '@testing-library/react-native';

import { createFolder } from '@/db/library/folders';
import { MINUTE_MS } from '@/lib/time/units';

import { renderLibrary } from '../actions/library-actions';
import { advanceTime, pressButtons, pressControl } from '../actions/user-actions';
import { buildCards, KNOWN_CARD, MISSED_CARD, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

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
  [{ cards: [...buildCards(1, KNOWN_CARD), ...buildCards(3)] }, '25%'],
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

test('links a folder to its weak cards', async () => {
  await renderLibrary({
    seed: (transaction) => seedSet(transaction, { cards: buildCards(2, MISSED_CARD) }),
  });

  await pressButtons(['Options for Biology', 'Study 2 weak cards']);

  expect(screen).toHavePathnameWithParams('/study/selection?folderId=folder-1&filter=weak');
});
