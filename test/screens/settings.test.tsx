import { screen } from '@testing-library/react-native';

import { readSettings } from '@/db/settings/settings';

import { pressControl } from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

const path = '/settings';

function seedCards(transaction) {
  seedSet(transaction, { cards: buildCards(12) });
}

const CONTROLS = [
  ['Coast', 'radio', { themeId: 'coast' }],
  ['Plain, No picture behind your work', 'radio', { themeId: 'plain' }],
  ['Goldfinch', 'radio', { paletteId: 'goldfinch' }],
  ['Daily reminder', 'switch', { reminderTime: '19:30' }],
  ['Roast mode', 'switch', { roastMode: true, reminderTime: '19:30' }],
  ['Focus', 'switch', { enabledModules: ['study', 'focus'] }],
  ['Play alongside my music', 'switch', { shouldMixWithOtherAudio: true }],
];

describe.each(CONTROLS)('%s', (name, role, expectedSettings) => {
  const options = { path, settings: { enabledModules: ['study'] } };

  test('saves its setting', async () => {
    const { database } = await renderApp(options);

    await pressControl(name, role);

    expect(readSettings(database)).toMatchObject(expectedSettings);
  });

  test('stays unchecked on a full disk', async () => {
    const { services } = await renderApp(options);
    services.databaseFile.failWrites();

    await pressControl(name, role);

    expect(screen.getByRole(role, { name })).not.toBeChecked();
  });
});

test('applies a palette at once', async () => {
  await renderApp({ path });

  await pressControl('Goldfinch', 'radio');

  expect(screen.getByText('Settings')).toHaveStyle({ color: '#FAD948' });
});

test('removes a hidden module from Home', async () => {
  await renderApp({ path });

  await pressControl('Readrunner', 'switch');
  await pressControl('Home', 'tab');

  expect(screen.queryByRole('button', { name: /^Readrunner/ })).toBeNull();
});

test('says why the last module stays on', async () => {
  await renderApp({ path, settings: { enabledModules: ['focus'] } });

  await pressControl('Focus', 'switch');

  expect(screen.getByRole('alert')).toHaveTextContent('Turn on another tool first.');
});

test('keeps the last free module on beside the locked one', async () => {
  await renderApp({ path, settings: { enabledModules: ['focus', 'brew'] } });

  await pressControl('Focus', 'switch');

  expect(screen.getByRole('switch', { name: 'Focus' })).toBeChecked();
});

test('leads a free user from the card usage to the Paywall', async () => {
  await renderApp({ path, seed: seedCards });

  await pressControl('Cards used, 12 of 2,000');

  expect(screen).toHavePathnameWithParams('/paywall?reason=general');
});

test('shows a Pro user no card limit', async () => {
  await renderApp({ path, seed: seedCards, isPro: true });

  expect(screen.getByText('12, no limit')).toBeOnTheScreen();
});

test('shows Pro as active after a restored purchase', async () => {
  const { services } = await renderApp({ path });
  await services.billing.buy();

  await pressControl('Restore purchases');

  expect(screen.getByRole('button', { name: 'Nuthatch Pro, Active' })).toBeOnTheScreen();
});

test('opens Backup', async () => {
  await renderApp({ path });

  await pressControl(/^Backup and restore/);

  expect(screen).toHavePathname('/backup');
});

test('opens the guide', async () => {
  await renderApp({ path });

  await pressControl('Guide');

  expect(screen.getByText(/Check the preview, then save\./)).toBeOnTheScreen();
});

test.each(['Version 1.0.0', 'It stays on this device'])('shows "%s" in About', async (text) => {
  await renderApp({ path });

  await pressControl('About');

  expect(screen.getByText(text)).toBeOnTheScreen();
});
