import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { readSettings } from '@/db/settings/settings';

import { advanceTime, fireButtonEvent, pressControl, runAndSettle } from '../actions/user-actions';
import { buildCards } from '../builders/library-builders';
import { buildLongText, buildStudyDevice } from '../builders/study-builders';
import { renderApp } from '../support/render-app';

function renderStudy(options = {}, cards = buildCards(20)) {
  return renderApp(buildStudyDevice('/study/set-1', { cards, options }));
}

describe('Hide answer', () => {
  test('ignores a tap', async () => {
    await renderStudy({ shouldHideAnswer: true });

    await pressControl('Hold to reveal');

    expect(screen.queryByText('Answer 1')).toBeNull();
  });

  test('reveals on a long-press', async () => {
    await renderStudy({ shouldHideAnswer: true });

    await fireButtonEvent('Hold to reveal', 'longPress');

    expect(screen.getByText('Answer 1')).toBeOnTheScreen();
  });

  test.each(['Question 1', 'Hold to reveal'])(
    'reveals on the accessibility action of "%s"',
    async (name) => {
      await renderStudy({ shouldHideAnswer: true });

      await fireButtonEvent(name, 'accessibilityAction', {
        nativeEvent: { actionName: 'longpress' },
      });

      expect(screen.getByText('Answer 1')).toBeOnTheScreen();
    },
  );
});

describe('card', () => {
  test('reveals the full text of swapped first letters on activation', async () => {
    await renderStudy({ isFirstLetterMode: true, shouldSwapSides: true });

    await fireButtonEvent('Answer 1, Q 1', 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });

    expect(screen.getByText('Question 1')).toBeOnTheScreen();
  });

  test('does not mount the back face before a flip', async () => {
    await renderStudy({ isFlipMode: true });

    expect(screen.queryByText('Answer 1', { includeHiddenElements: true })).toBeNull();
  });

  test('exposes only the back face after a flip', async () => {
    await renderStudy({ isFlipMode: true });

    await pressControl('Reveal');

    expect(screen.getByText(/^(Question|Answer) 1$/)).toHaveTextContent('Answer 1');
  });

  test('uses smaller type for a longer prompt', async () => {
    await renderStudy({}, [
      { front: 'Short', back: '' },
      { front: buildLongText(2000), back: '' },
    ]);
    const shortFontSize = StyleSheet.flatten(screen.getByText('Short').props.style).fontSize;

    await pressControl('Next');

    expect(StyleSheet.flatten(screen.getByText(/The end\.$/).props.style).fontSize).toBeLessThan(
      shortFontSize,
    );
  });
});

describe('sheet', () => {
  test.each([
    ['Hide answer', 'shouldHideAnswer'],
    ['Swap sides', 'shouldSwapSides'],
    ['Flip mode', 'isFlipMode'],
    ['First letters', 'isFirstLetterMode'],
    ['Shuffle', 'shouldShuffle'],
  ])('persists %s', async (name, optionKey) => {
    const { database } = await renderStudy();
    await pressControl('Study options');

    await pressControl(name, 'switch');

    expect(readSettings(database).studyOptions[optionKey]).toBe(true);
  });

  test('leaves a toggle off when the disk is full', async () => {
    const { services } = await renderStudy();
    await pressControl('Study options');
    services.databaseFile.failWrites();

    await pressControl('Flip mode', 'switch');

    expect(screen.getByRole('switch', { name: 'Flip mode' })).not.toBeChecked();
  });

  test('starts with another card under Shuffle', async () => {
    await renderStudy({ shouldShuffle: true });

    expect(screen.getByText(/^Question \d+$/)).not.toHaveTextContent('Question 1');
  });

  test.each([
    ['Recite: Card', 'Recite · Word 1 of 2'],
    ['Fade out: Flock', 'Fade out · 40 words'],
  ])('opens "%s"', async (name, expectedSubtitle) => {
    await renderStudy();
    await pressControl('Study options');

    await pressControl(name);

    expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
  });
});

describe('autoplay', () => {
  async function startAutoplay() {
    const { services } = await renderStudy();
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
