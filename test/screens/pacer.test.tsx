import { screen } from '@testing-library/react-native';

import * as buttonModule from '@/components/ui/buttons/Button';
import { readingSessions } from '@/db/schema/timers';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/units';

import {
  advanceTime,
  doublePressControl,
  enterText,
  pressControl,
  runAndSettle,
} from '../actions/user-actions';
import { renderApp } from '../support/render-app';

async function readForSixMinutes() {
  const runtime = await renderApp();
  await pressControl(/^Readrunner/);
  await pressControl('Start');
  await runAndSettle(() => runtime.services.audio.advancePlayback(6 * MINUTE_MS));
  return runtime;
}

async function stopOnPage(pageText) {
  await pressControl('Stop');
  await enterText('Page reached', pageText);
  await doublePressControl('Save');
}

describe.each([
  ['Pages', '11', 'Enter a whole number from 1 to 10.'],
  ['Minutes', '0.4', 'Enter 0.5 to 30 minutes.'],
  ['Start page', '0', 'Enter a page from 1 to 99999.'],
])('with %s set to "%s"', (label, text, expectedMessage) => {
  beforeEach(async () => {
    await renderApp({ path: '/pacer' });
    await enterText(label, text);
  });

  test('names the valid range', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('disables Start', () => {
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });
});

test('counts down to the next cue', async () => {
  const { services } = await readForSixMinutes();

  await advanceTime(services, 17 * SECOND_MS);

  expect(screen.getByText('Next cue in 1:43')).toBeOnTheScreen();
});

test('re-renders no button while it runs', async () => {
  const renderSpy = jest.spyOn(buttonModule, 'Button');
  const { services } = await readForSixMinutes();
  expect(renderSpy).toHaveBeenCalled();
  renderSpy.mockClear();

  await advanceTime(services, 5 * SECOND_MS);
  await runAndSettle(() => services.audio.advancePlayback(2 * MINUTE_MS));

  expect(renderSpy).not.toHaveBeenCalled();
});

test('does not advance the elapsed time while paused', async () => {
  const { services } = await readForSixMinutes();

  await pressControl('Pause');
  await advanceTime(services, MINUTE_MS);

  expect(screen.getByLabelText('Elapsed: 6:00')).toBeOnTheScreen();
});

test.each([
  ['paused', /^Paused by a call/],
  ['failed', 'Sound couldn’t play'],
])('explains a %s playback event', async (eventType, expectedText) => {
  const { services } = await readForSixMinutes();

  await runAndSettle(() => services.audio.emitEvent(eventType));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('saves the session when the page dialog is skipped', async () => {
  const { database } = await readForSixMinutes();

  await pressControl('Stop');
  await pressControl('Skip');

  expect(database.select().from(readingSessions).all()).toMatchObject([
    { durationSec: 360, actualPage: null },
  ]);
});

test('refuses a page before the start page', async () => {
  await renderApp({ path: '/pacer' });
  await enterText('Start page', '84');
  await pressControl('Start');

  await stopOnPage('83');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a page from 84 to 99999.');
});

test('keeps the typed page on a full disk', async () => {
  const { services } = await readForSixMinutes();
  services.databaseFile.failWrites(/^update "reading_sessions"/);

  await stopOnPage('5');

  expect(screen.getByLabelText('Page reached')).toHaveDisplayValue('5');
});

test('shows the real pace for the page reached', async () => {
  await readForSixMinutes();

  await stopOnPage('5');

  expect(screen.getByText('1 page every 1.5 min')).toBeOnTheScreen();
});

test('offers the real pace for the next session', async () => {
  await readForSixMinutes();
  await stopOnPage('5');

  await pressControl('Use this pace next time');
  await pressControl('Done');
  await pressControl(/^Readrunner/);

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('1.5');
});

test('starts the next session on the last page reached', async () => {
  await readForSixMinutes();
  await stopOnPage('5');
  await pressControl('Done');

  await pressControl('Readrunner, Last on page 5');
  await pressControl('Start');

  expect(screen.getByRole('timer')).toHaveTextContent('5');
});
