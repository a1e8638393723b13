import { screen } from '@testing-library/react-native';

import * as buttonModule from '@/components/ui/buttons/Button';
import { books, readingSessions } from '@/db/schema/timers';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/units';

import {
  advanceTime,
  doublePressControl,
  enterText,
  pressControl,
  runAndSettle,
  suspendApp,
} from '../actions/user-actions';
import { seedBook, seedReadingSession } from '../builders/timer-builders';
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

test.each([
  ['Pages', '11', 'Enter a whole number of pages from 1 to 10.'],
  ['Minutes', '0.4', 'Enter 0.5 to 30 minutes.'],
  ['Start page', '0', 'Enter a page from 1 to 99999.'],
])('names the valid range when %s is "%s"', async (label, text, expectedMessage) => {
  await renderApp({ path: '/pacer' });

  await enterText(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('disables Start while a value is invalid', async () => {
  await renderApp({ path: '/pacer' });

  await enterText('Minutes', '0.4');

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('steps the minutes by half a minute', async () => {
  await renderApp({ path: '/pacer' });

  await pressControl('Increase Minutes');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('2.5');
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
  renderSpy.mockRestore();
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

test('reopens the page question with the page that was entered', async () => {
  await readForSixMinutes();
  await stopOnPage('11');

  await pressControl('Change page');

  expect(screen.getByLabelText('Page reached')).toHaveDisplayValue('11');
});

test('corrects the page while reading', async () => {
  await readForSixMinutes();
  await pressControl('Set page');

  await enterText('Current page', '20');
  await pressControl('Save');

  expect(screen.getByRole('timer')).toHaveTextContent('20');
});

describe('books', () => {
  test('selects a book that needs only a title', async () => {
    await renderApp({ path: '/pacer' });
    await pressControl('New book');

    await enterText('Title', 'Emma');
    await doublePressControl('Save');

    expect(screen.getByRole('radio', { name: 'Emma' })).toBeChecked();
  });

  test('saves a cover photo', async () => {
    const { database } = await renderApp({ path: '/books/edit' });
    await enterText('Title', 'Emma');

    await pressControl('Add a cover photo');
    await pressControl('Choose from your photos');
    await pressControl('Save');

    expect(database.select().from(books).get().coverFileName).toEqual(expect.any(String));
  });

  test('refuses a current page after the last page', async () => {
    await renderApp({ path: '/books/edit' });

    await enterText('Number of pages', '200');
    await enterText('Current page', '201');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a page from 1 to 200.');
  });

  test('names the selected book on Home', async () => {
    await renderApp({ path: '/pacer', seed: seedBook });
    await pressControl('Walden', 'radio');

    await pressControl('Back');

    expect(screen.getByText('Page 100 of Walden')).toBeOnTheScreen();
  });

  test('expects no page after the last one', async () => {
    const { services } = await renderApp({
      path: '/pacer',
      seed: (transaction) => seedBook(transaction, { currentPage: 299 }),
    });
    await pressControl('Walden', 'radio');
    await pressControl('Start on page 299');

    await runAndSettle(() => services.audio.advancePlayback(6 * MINUTE_MS));

    expect(screen.getByText('300')).toBeOnTheScreen();
  });

  test('celebrates reaching the last page', async () => {
    await renderApp({ path: '/pacer', seed: seedBook });
    await pressControl('Walden', 'radio');
    await pressControl('Start on page 100');

    await stopOnPage('300');

    expect(screen.getByText('You finished it')).toBeOnTheScreen();
  });
});

describe('history', () => {
  async function openForgottenSession() {
    await renderApp({
      path: '/sessions/reading',
      seed: (transaction) => seedReadingSession(transaction, { durationMin: 480 }),
    });
    await pressControl(/8 h$/);
  }

  test('corrects a forgotten session', async () => {
    await openForgottenSession();
    await pressControl('Correct session');

    await enterText('Minutes', '30');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /Pages 10–25, 30 min$/ })).toBeOnTheScreen();
  });

  test('deletes a session', async () => {
    await openForgottenSession();

    await pressControl('Delete session');
    await pressControl('Delete session');

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });
});

test('counts a paused session toward the next day’s streak', async () => {
  const { services } = await readForSixMinutes();
  await pressControl('Pause');

  await suspendApp(services, DAY_MS);
  await pressControl('Close');

  expect(screen.getByRole('button', { name: '1-day streak' })).toBeOnTheScreen();
});
