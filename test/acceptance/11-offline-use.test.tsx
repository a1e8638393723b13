import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MINUTE_MS } from '@/lib/time/units';

import { advanceTime, enterText, pressControl, runAndSettle } from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

/** Renders the app with an unreachable store, which is its only network service. */
function renderOfflineApp(options?) {
  return renderApp({ ...options, configure: ({ billing }) => billing.setOutcome('offline') });
}

test('creates a folder offline', async () => {
  await renderOfflineApp();
  await pressControl(/^Study/);

  await pressControl('Add to library');
  await pressControl(/^New folder/);
  await enterText('Folder name', 'Chemistry');
  await pressControl('Create');

  expect(screen.getByText('Chemistry')).toBeOnTheScreen();
});

test('starts the streak by studying offline', async () => {
  await renderOfflineApp({ seed: (transaction) => seedSet(transaction, { cards: buildCards(2) }) });
  await pressControl(/^Study/);
  await pressControl(/^Cell structure/);

  await pressControl('Study');
  await pressControl('Reveal');
  await runAndSettle(router.dismissAll);

  expect(screen.getByRole('button', { name: '1-day streak' })).toBeOnTheScreen();
});

test('starts the streak by completing a focus session offline', async () => {
  const { services } = await renderOfflineApp();
  await pressControl(/^Focus/);
  await enterText('Minutes', '1');

  await pressControl('Start');
  await advanceTime(services, MINUTE_MS);
  await pressControl('Done');

  expect(screen.getByRole('button', { name: '1-day streak' })).toBeOnTheScreen();
});
