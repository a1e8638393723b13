import { fireEvent, screen } from '@testing-library/react-native';

import { findCard } from '@/db/cards/cards';

import { SAMPLE_SCENE, SAMPLE_SONNET } from '../../dev/sample-data/memorization-texts';
import { pasteNotes, waitForPreview } from '../actions/import-actions';
import {
  advanceTime,
  enterText,
  pressButtons,
  pressControl,
  runAndSettle,
  selectRowOption,
} from '../actions/user-actions';
import { buildCards } from '../builders/library-builders';
import { buildNumberedCards } from '../builders/memorization-builders';
import { buildStudyDevice } from '../builders/study-builders';
import { renderApp } from '../support/render-app';

const INPUT_LABEL = 'Type first letters';
const CARDS = buildNumberedCards(['Ash boughs\ncreak daily.', 'Each fir\ngrows high.']);
const PLAN_PATH = '/memorization/set-1';
const RECITE_PATH = '/recite/set-1?cardId=set-1-card-1';
const FADE_PATH = '/fade/set-1?cardId=set-1-card-1';

function renderText(path, setOptions = {}) {
  return renderApp(buildStudyDevice(path, { cards: CARDS, ...setOptions }));
}

function countVisibleWords() {
  return screen.queryAllByText(/^(Ash|boughs|creak|daily)$/).length;
}

describe('plan', () => {
  test('leads from the first reading to the whole text', async () => {
    await renderText(PLAN_PATH);

    for (const [buttonName, letters] of [
      ['Start with lines 1–2', 'abcd'],
      ['Continue with lines 3–4', 'efgh'],
    ]) {
      await pressControl(buttonName);
      await pressControl('100%', 'radio');
      await pressControl('Recite it');
      await enterText(INPUT_LABEL, letters);
    }
    await pressControl('Continue with the whole text');
    await enterText(INPUT_LABEL, 'abcdefgh');

    expect(screen.getByText('You know it by heart')).toBeOnTheScreen();
  });

  test('shows where a step that was opened directly stopped', async () => {
    await renderText(PLAN_PATH);
    await pressButtons([/^Lines 3–4/, 'Recite']);
    await enterText(INPUT_LABEL, 'ef');

    await pressControl('Close');

    expect(screen.getByText('You stopped at word 3')).toBeOnTheScreen();
  });

  test('opens the next step at once for Continue on Home', async () => {
    await renderText(`${PLAN_PATH}?resume=true`);

    expect(screen.getByText('Read · 4 words')).toBeOnTheScreen();
  });

  test('clears progress after a confirmation', async () => {
    await renderText(PLAN_PATH);
    await pressControl('Recite');
    await enterText(INPUT_LABEL, 'abcd');

    await pressButtons(['Done', 'By heart options', 'Reset progress', 'Reset progress']);

    expect(screen.getByText('0 of 8 words by heart')).toBeOnTheScreen();
  });

  test.each([PLAN_PATH, RECITE_PATH])('%s explains a set without words', async (path) => {
    await renderText(path, { cards: [{ front: 'Therefore', back: '∴' }] });

    expect(screen.getByText('No words to practice')).toBeOnTheScreen();
  });
});

describe('Recite', () => {
  test('exposes only the recited words', async () => {
    await renderText(RECITE_PATH);

    await enterText(INPUT_LABEL, 'a');

    expect(countVisibleWords()).toBe(1);
  });

  test('applies two text changes that arrive before a render', async () => {
    await renderText('/recite/set-1?chunkIndex=0');
    const input = screen.getByLabelText(INPUT_LABEL);

    await runAndSettle(() => ['a', 'ab'].forEach((text) => fireEvent.changeText(input, text)));

    expect(screen.getByText('Recite · Word 3 of 8')).toBeOnTheScreen();
  });

  test('reveals a word as missed on Hint', async () => {
    await renderText(RECITE_PATH);

    await pressControl('Hint');

    expect(screen.getByText('Ash')).toHaveStyle({ textDecorationLine: 'underline' });
  });

  test('offers to reopen a dismissed keyboard', async () => {
    await renderText(RECITE_PATH);

    await runAndSettle(() => fireEvent(screen.getByLabelText(INPUT_LABEL), 'blur'));

    expect(screen.getByText('Tap to type', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('ends with the missed words', async () => {
    await renderText(RECITE_PATH);

    await enterText(INPUT_LABEL, 'abxcd');

    expect(screen.getByText('creak')).toBeOnTheScreen();
  });

  test('scores a second attempt on its own', async () => {
    await renderText(RECITE_PATH);
    await enterText(INPUT_LABEL, 'xaxbcd');

    await pressControl('Try again');
    await enterText(INPUT_LABEL, 'abxcd');

    expect(screen.getByLabelText('Accuracy: 75%')).toBeOnTheScreen();
  });

  test.each([
    ['Keep going', 'Recite · Word 3 of 4'],
    ['Start over', 'Recite · Word 1 of 4'],
  ])('answering "%s" to Start over shows "%s"', async (answer, expectedSubtitle) => {
    await renderText(RECITE_PATH);
    await enterText(INPUT_LABEL, 'ab');

    await pressButtons(['Start over', answer]);

    expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
  });

  test('omits a set name that is the first line', async () => {
    await renderText(RECITE_PATH, { name: 'Ash boughs' });

    expect(screen.queryByText('Ash boughs')).toBeNull();
  });

  test('does not print the hidden side under Swap', async () => {
    const cards = [{ front: 'the owl', back: 'el búho' }];
    await renderText(RECITE_PATH, { cards, shouldSwapSides: true });

    expect(screen.queryByText(/owl/)).toBeNull();
  });

  test('speaks the previous line', async () => {
    const { services } = await renderText('/recite/set-1?cardId=set-1-card-2');

    await pressControl('Read aloud');

    expect(services.speech.utterances).toMatchObject([{ text: 'creak daily.' }]);
  });

  test('stars the card of the current word', async () => {
    const { database } = await renderText('/recite/set-1');
    await enterText(INPUT_LABEL, 'abcde');

    await pressControl(/^Star\b/);

    expect(findCard(database, 'set-1-card-2').isStarred).toBe(true);
  });

  test('mounts at most 200 words of a long recitation', async () => {
    await renderText(RECITE_PATH, { cards: buildNumberedCards(['snow '.repeat(800)]) });

    await enterText(INPUT_LABEL, 's'.repeat(700));

    expect(screen.getAllByText('snow').length).toBeLessThanOrEqual(200);
  });

  test('shows the not-found screen for a deleted card', async () => {
    await renderText('/recite/set-1?cardId=deleted');

    expect(screen.getByText('This page has flown')).toBeOnTheScreen();
  });
});

describe('Fade out', () => {
  test('hides another quarter at each step', async () => {
    await renderText(FADE_PATH);
    const visibleCounts = [countVisibleWords()];

    for (const name of ['Hide a quarter', 'Hide half', 'Hide three quarters', 'Hide every word']) {
      await pressControl(name);
      visibleCounts.push(countVisibleWords());
    }

    expect(visibleCounts).toEqual([4, 3, 2, 1, 0]);
  });

  test.each([
    [1999, 4],
    [2000, 3],
  ])('%i ms after a tap on a gap shows %i words', async (elapsedMs, expectedCount) => {
    const { services } = await renderText(`${FADE_PATH}&stage=fade`);
    await pressControl('Hidden word');

    await advanceTime(services, elapsedMs);

    expect(countVisibleWords()).toBe(expectedCount);
  });

  test('shows an edit made from inside', async () => {
    await renderText(FADE_PATH);

    await pressControl('Edit card');
    await enterText('Back', 'Oak boughs creak.');
    await pressControl('Save');

    expect(screen.getByText('Oak')).toBeOnTheScreen();
  });

  test('mounts fewer than 400 words of 20 cards of 4,000 characters', async () => {
    await renderText('/fade/set-1', { cards: buildCards(20, { back: 'snow '.repeat(800) }) });

    expect(screen.getAllByText('snow').length).toBeLessThan(400);
  });
});

describe('import', () => {
  test('makes cards of a scene once its role is chosen', async () => {
    await renderApp({ path: '/import' });
    await pasteNotes(SAMPLE_SCENE);

    await pressControl('MARIAN');
    await waitForPreview();

    expect(screen.getByRole('button', { name: 'Save 5 cards' })).toBeEnabled();
  });

  test('splits a poem by the chosen number of lines', async () => {
    await renderApp({ path: '/import' });
    await pasteNotes(SAMPLE_SONNET);
    await pressControl('Use Verses');
    await waitForPreview();

    await selectRowOption('Size of each part', '2 lines each');
    await waitForPreview();

    expect(screen.getByRole('button', { name: 'Save 7 cards' })).toBeEnabled();
  });
});
