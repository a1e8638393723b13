import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { findSet } from '@/db/library/sets';

import {
  advanceTime,
  doublePressControl,
  enterText,
  fireButtonEvent,
  pressButtons,
  pressControl,
  runAndSettle,
} from '../actions/user-actions';
import { buildCards, KNOWN_CARD, MISSED_CARD, seedSet } from '../builders/library-builders';
import { buildLongText, buildStudyDevice } from '../builders/study-builders';
import { renderApp } from '../support/render-app';

function renderStudy(cardCount, { query = '', ...setOptions } = {}) {
  return renderApp(
    buildStudyDevice(`/study/set-1${query}`, {
      cards: buildCards(cardCount),
      flockSize: 5,
      ...setOptions,
    }),
  );
}

describe('opening', () => {
  test('continues from the resume chunk', async () => {
    await renderStudy(7, { resumeCardId: 'set-1-card-6' });

    expect(screen.getByText('Flock 2 of 2 · Card 1 of 2')).toBeOnTheScreen();
  });

  test('opens the chunk in the link', async () => {
    await renderStudy(7, { query: '?chunkIndex=0', resumeCardId: 'set-1-card-6' });

    expect(screen.getByText('Question 1')).toBeOnTheScreen();
  });

  test('offers Import for an empty set', async () => {
    await renderStudy(0);

    expect(screen.getByRole('button', { name: 'Import notes' })).toBeOnTheScreen();
  });

  test('shows the not-found screen for a deleted set', async () => {
    await renderApp({ path: '/study/deleted' });

    expect(screen.getByText('This page has flown')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('hides the answer of the next card', async () => {
    await renderStudy(2);

    await pressButtons(['Reveal', 'Next']);

    expect(screen.queryByText('Answer 2', { includeHiddenElements: true })).toBeNull();
  });

  test('returns to the previous card', async () => {
    await renderStudy(2);

    await pressButtons(['Next', 'Previous']);

    expect(screen.getByText('Question 1')).toBeOnTheScreen();
  });
});

describe('summary', () => {
  test('shows no score without marks, as after autoplay', async () => {
    await renderStudy(1);

    await pressControl('Next');

    expect(screen.queryByText('Got it')).toBeNull();
  });

  test('lists a missed card with its answer', async () => {
    await renderStudy(2);

    await pressButtons(['Reveal', 'Missed it', 'Next']);

    expect(screen.getByText(/^Answer/)).toHaveTextContent('Answer 1');
  });

  test('does not celebrate many misses', async () => {
    const { services } = await renderStudy(1);

    await pressButtons(['Reveal', 'Missed it']);

    expect(services.haptics.play).not.toHaveBeenCalledWith('success');
  });

  test('offers a miss again after a repeat round passes it', async () => {
    await renderStudy(1);

    await pressButtons(['Reveal', 'Missed it', 'Repeat the one you missed', 'Next']);

    expect(screen.getByRole('heading', { name: '1 card to repeat' })).toBeOnTheScreen();
  });

  test('shows the metrics of the session', async () => {
    const { services } = await renderStudy(2);
    services.clock.advance(72_000);

    await pressButtons(['Reveal', 'Got it', 'Next']);

    expect(screen.getAllByLabelText(/^(Got it: 1|Missed: 0|Time: 1:12)$/)).toHaveLength(3);
  });

  test('says how a card becomes known when none is', async () => {
    await renderStudy(7);

    await pressButtons(Array(5).fill('Next'));

    expect(screen.getByText('A card counts as known once you mark it Got it.')).toBeOnTheScreen();
  });

  test('advances one chunk on a double tap of Next flock', async () => {
    await renderStudy(12);
    await pressButtons(Array(5).fill('Next'));

    await doublePressControl('Next flock');

    expect(screen.getByText('Question 6')).toBeOnTheScreen();
  });

  test('announces a known set', async () => {
    await renderStudy(1);

    await pressButtons(['Reveal', 'Got it']);

    expect(screen.getByRole('heading', { name: 'Set complete' })).toBeOnTheScreen();
  });

  test('restarts at the first chunk on Study again', async () => {
    await renderStudy(6, { query: '?chunkIndex=1', cards: buildCards(6, KNOWN_CARD) });

    await pressButtons(['Next', 'Study again']);

    expect(screen.getByText('Question 1')).toBeOnTheScreen();
  });
});

describe('Hide answer', () => {
  test('ignores a tap', async () => {
    await renderStudy(5, { shouldHideAnswer: true });

    await pressControl('Hold to reveal');

    expect(screen.queryByText('Answer 1')).toBeNull();
  });

  test('reveals on a long-press', async () => {
    await renderStudy(5, { shouldHideAnswer: true });

    await fireButtonEvent('Hold to reveal', 'longPress');

    expect(screen.getByText('Answer 1')).toBeOnTheScreen();
  });

  test.each(['Question 1', 'Hold to reveal'])(
    'reveals on the accessibility action of "%s"',
    async (name) => {
      await renderStudy(5, { shouldHideAnswer: true });

      await fireButtonEvent(name, 'accessibilityAction', {
        nativeEvent: { actionName: 'longpress' },
      });

      expect(screen.getByText('Answer 1')).toBeOnTheScreen();
    },
  );
});

describe('card', () => {
  test('reveals the full text of swapped first letters on activation', async () => {
    await renderStudy(5, { isFirstLetterMode: true, shouldSwapSides: true });

    await fireButtonEvent('Answer 1, Q 1', 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });

    expect(screen.getByText('Question 1')).toBeOnTheScreen();
  });

  test('does not mount the back face before a flip', async () => {
    await renderStudy(5, { isFlipMode: true });

    expect(screen.queryByText('Answer 1', { includeHiddenElements: true })).toBeNull();
  });

  test('stars the card', async () => {
    await renderStudy(5);

    await pressControl('Star card');

    expect(screen.getByRole('button', { name: 'Remove star' })).toBeOnTheScreen();
  });

  test('shows an edit on return from the editor', async () => {
    await renderStudy(5);
    await pressControl('Edit card');
    await enterText('Front', 'Nucleus');

    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Nucleus' })).toBeOnTheScreen();
  });

  test('speaks the revealed answer in its language', async () => {
    const { services } = await renderStudy(5, { backLanguage: 'es-ES' });

    await pressButtons(['Reveal', 'Read aloud']);

    expect(services.speech.utterances).toEqual([{ text: 'Answer 1', languageTag: 'es-ES' }]);
  });

  test('uses smaller type for a longer prompt', async () => {
    await renderStudy(2, {
      cards: [
        { front: 'Short', back: '' },
        { front: buildLongText(2000), back: '' },
      ],
    });
    const shortFontSize = StyleSheet.flatten(screen.getByText('Short').props.style).fontSize;

    await pressControl('Next');

    expect(StyleSheet.flatten(screen.getByText(/The end\.$/).props.style).fontSize).toBeLessThan(
      shortFontSize,
    );
  });
});

describe('sheet', () => {
  test('saves each toggle to the set', async () => {
    const { database } = await renderStudy(5);
    await pressControl('Study options');

    for (const name of ['Hide answer', 'Swap sides', 'Flip mode', 'First letters', 'Shuffle']) {
      await pressControl(name, 'switch');
    }

    expect(findSet(database, 'set-1')).toMatchObject({
      shouldHideAnswer: true,
      shouldSwapSides: true,
      isFlipMode: true,
      isFirstLetterMode: true,
      shouldShuffle: true,
    });
  });

  test('leaves a toggle off when the disk is full', async () => {
    const { services } = await renderStudy(5);
    await pressControl('Study options');
    services.databaseFile.failWrites();

    await pressControl('Flip mode', 'switch');

    expect(screen.getByRole('switch', { name: 'Flip mode' })).not.toBeChecked();
  });

  test.each([
    ['Recite: Card', '/recite/set-1?cardId=set-1-card-1'],
    ['Fade out: Flock', '/fade/set-1?chunkIndex=0'],
  ])('opens "%s"', async (name, expectedHref) => {
    await renderStudy(5);
    await pressControl('Study options');

    await pressControl(name);

    expect(screen).toHavePathnameWithParams(expectedHref);
  });
});

describe('autoplay', () => {
  async function startAutoplay() {
    const { services } = await renderStudy(5);
    await pressControl('Study options');
    await pressControl('5 s', 'radio');
    await pressControl('Close options');
    return services;
  }

  test('reveals after one interval', async () => {
    const services = await startAutoplay();

    await advanceTime(services, 5000);

    expect(screen.getByText('Answer 1')).toBeOnTheScreen();
  });

  test('advances one interval after a reveal', async () => {
    const services = await startAutoplay();
    await pressControl('Reveal');

    await advanceTime(services, 5000);

    expect(screen.getByText('Question 2')).toBeOnTheScreen();
  });

  test('keeps the screen awake', async () => {
    const { device } = await startAutoplay();

    expect(device.keepAwakeTags.size).toBe(1);
  });

  test('allows the screen timeout while paused', async () => {
    const { device } = await startAutoplay();

    await pressControl('Pause hands-free');

    expect(device.keepAwakeTags.size).toBe(0);
  });

  test.each([
    ['while paused', () => pressControl('Pause hands-free')],
    ['under the sheet', () => pressControl('Study options')],
    ['in the background', ({ device }) => runAndSettle(() => device.setForeground(false))],
  ])('does not reveal %s', async (_, suspendAutoplay) => {
    const services = await startAutoplay();
    await suspendAutoplay(services);

    await advanceTime(services, 6000);

    expect(screen.queryByText('Answer 1', { includeHiddenElements: true })).toBeNull();
  });

  test('pauses when the disk is full', async () => {
    const services = await startAutoplay();
    services.databaseFile.failWrites();

    await advanceTime(services, 5000);

    expect(screen.getByRole('button', { name: 'Resume hands-free' })).toBeOnTheScreen();
  });
});

describe('selection', () => {
  function renderSelection(query) {
    function seed(transaction) {
      seedSet(transaction, { cards: [...buildCards(1, MISSED_CARD), ...buildCards(2)] });
      seedSet(transaction, {
        id: 'set-2',
        shouldSwapSides: true,
        cards: [{ front: 'owl', back: 'búho', ...MISSED_CARD }],
      });
    }
    return renderApp({ path: `/study/selection?${query}`, seed });
  }

  test.each([
    ['folderId=folder-1&filter=weak', 'Weak cards · Card 1 of 2'],
    ['setId=set-1&cardIds=set-1-card-3,deleted', 'Missed cards · Card 1 of 1'],
    ['setId=set-1&filter=starred', 'Nothing to study here'],
  ])('opens %s on "%s"', async (query, expectedText) => {
    await renderSelection(query);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('swaps only the cards of the set that has Swap on', async () => {
    await renderSelection('folderId=folder-1&filter=weak');

    await fireButtonEvent('Question 1', 'accessibilityAction');
    await pressControl('Next');

    expect(screen.getByText('búho')).toBeOnTheScreen();
  });
});
