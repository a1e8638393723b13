import { screen } from '@testing-library/react-native';

import { getDayCounts } from '@/db/stats/day-activities';

import { advanceTime, doublePressControl, pressControl } from '../actions/user-actions';
import { buildCards } from '../builders/library-builders';
import { buildStudyDevice } from '../builders/study-builders';
import { renderApp } from '../support/render-app';

const CARD_QUERY = '?cardId=set-1-card-1';

function renderFade(query = '', cards = buildCards(2, { back: 'snow snow snow snow' })) {
  return renderApp(buildStudyDevice(`/fade/set-1${query}`, { cards, flockSize: 50 }));
}

function countVisibleWords() {
  return screen.queryAllByText('snow').length;
}

test('hides another quarter of the chunk at each step', async () => {
  await renderFade();
  const visibleCounts = [countVisibleWords()];

  for (const name of ['Hide a quarter', 'Hide half', 'Hide three quarters', 'Hide every word']) {
    await pressControl(name);
    visibleCounts.push(countVisibleWords());
  }

  expect(visibleCounts).toEqual([8, 6, 4, 2, 0]);
});

test('shows a hidden word on a tap', async () => {
  await renderFade(CARD_QUERY);
  await pressControl('25%', 'radio');

  await pressControl('Hidden word');

  expect(countVisibleWords()).toBe(4);
});

test('hides a tapped word again after two seconds', async () => {
  const { services } = await renderFade(CARD_QUERY);
  await pressControl('25%', 'radio');
  await pressControl('Hidden word');

  await advanceTime(services, 2000);

  expect(countVisibleWords()).toBe(3);
});

test('counts each card once on a double tap', async () => {
  const { database } = await renderFade();

  await doublePressControl('Hide a quarter');

  expect(getDayCounts(database, '2027-03-01').cardsStudied).toBe(2);
});

test('stays on the first step when the disk is full', async () => {
  const { services } = await renderFade();
  services.databaseFile.failWrites();

  await pressControl('Hide a quarter');

  expect(screen.getByRole('radio', { name: 'Read' })).toBeChecked();
});

test('continues to Recite on the same passage', async () => {
  await renderFade(CARD_QUERY);
  await pressControl('100%', 'radio');

  await pressControl('Recite it');

  expect(screen.getByText('Recite · Word 1 of 4')).toBeOnTheScreen();
});

test('mounts fewer than 400 words of 50 cards of 4,000 characters', async () => {
  await renderFade('', buildCards(50, { back: 'snow '.repeat(800) }));

  expect(screen.getAllByText('snow').length).toBeLessThan(400);
});
