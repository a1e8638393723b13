import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/lib/time/units';

import { pressControl, runAndSettle, selectRowOption } from '../actions/user-actions';
import { renderApp } from '../support/render-app';
import { buildTimerSettings } from '../support/timer-runtime';

test('previews a cue when it is chosen', async () => {
  const { services } = await renderApp({ path: '/pacer' });

  await selectRowOption('Cue', 'Wood block');

  expect(services.audio.playedCueIds).toEqual(['wood_block']);
});

test('previews the current cue on request', async () => {
  const { services } = await renderApp({ path: '/focus' });

  await pressControl('Hear the cue');

  expect(services.audio.playedCueIds).toEqual(['chime']);
});

test('plays a cue chosen during the session at the next interval', async () => {
  const { services } = await renderApp({ path: '/pacer' });
  await pressControl('Start');
  await selectRowOption('Cue', 'Wood block');

  await runAndSettle(() => services.audio.advancePlayback(2 * MINUTE_MS));

  expect(services.audio.playedCueIds).toEqual(['wood_block', 'wood_block']);
});

test.each([
  ['Cue', 'Nuthatch (Pro)'],
  ['Ambience', 'Ocean (Pro)'],
])('opens the Paywall for the %s "%s"', async (label, optionLabel) => {
  await renderApp({ path: '/pacer' });

  await selectRowOption(label, optionLabel);

  expect(screen).toHavePathname('/paywall');
});

test('starts the chosen ambience with the timer', async () => {
  const { services } = await renderApp({ path: '/focus' });
  await selectRowOption('Ambience', 'Fireplace');

  await pressControl('Start');

  expect(services.audio.playback.mix).toEqual({ fireplace: 0.5 });
});

test('changes the ambience of a running timer', async () => {
  const { services } = await renderApp({
    path: '/pacer',
    settings: buildTimerSettings({ ambienceId: 'rain' }),
  });
  await pressControl('Start');

  await selectRowOption('Ambience', 'Fireplace');

  expect(services.audio.playback.mix).toEqual({ fireplace: 0.5 });
});

test('keeps the ambience when the choice fails on a full disk', async () => {
  const { services } = await renderApp({
    path: '/pacer',
    settings: buildTimerSettings({ ambienceId: 'rain' }),
  });
  await pressControl('Start');
  services.databaseFile.failWrites();

  await selectRowOption('Ambience', 'Fireplace');

  expect(services.audio.playback.mix).toEqual({ rain: 0.5 });
});
