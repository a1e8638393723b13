import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderStudy } from '../actions/study-actions';
import { enterText, fireButtonEvent, pressButtons, pressControl } from '../actions/user-actions';
import { buildLongText } from '../builders/study-builders';
import { renderApp } from '../support/render-app';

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
