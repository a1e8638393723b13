import { findCard, listCards } from '@/db/cards/cards';
import { findSet } from '@/db/library/sets';
import { findPlanPage } from '@/db/memorization/plan-page';
import { getDayCounts } from '@/db/stats/day-activities';
import { moveCardsToTrash } from '@/db/trash/move-to-trash';
import { getDayKey } from '@/lib/time/day-key';
import { DAY_MS, SECOND_MS } from '@/lib/time/units';

import { createPassageStore } from './passage-store';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { buildNumberedCards } from '../../../test/builders/memorization-builders';
import { commitSql, exportFile, restoreContent } from '../../../test/support/backup-runtime';
import { restoreFromTrash } from '../../../test/support/stepped-writes';
import { restartRuntime, startTestRuntime } from '../../../test/support/test-runtime';

const CARDS = buildNumberedCards([
  'Ash boughs creak daily.',
  'Each fir grows high.',
  'Ice just keeps light.',
]);
const LETTERS = ['abcd', 'efgh', 'ijkl'];

let runtime;

async function startWithCards(cards) {
  runtime = await startTestRuntime({ seed: (transaction) => seedSet(transaction, { cards }) });
}

beforeEach(() => startWithCards(CARDS));

/** Returns the `getState` of a session over the cards `firstNumber` to `lastNumber`. */
function openPassage(firstNumber, lastNumber = firstNumber) {
  const cardIds = Array.from(
    { length: lastNumber - firstNumber + 1 },
    (_, index) => `set-1-card-${firstNumber + index}`,
  );
  runtime.services.clock.advance(SECOND_MS);
  return createPassageStore(runtime, findSet(runtime.database, 'set-1'), cardIds).getState;
}

function reciteCorrectly(firstNumber, lastNumber = firstNumber) {
  const letters = LETTERS.slice(firstNumber - 1, lastNumber).join('');
  openPassage(firstNumber, lastNumber)().enterLetters([...letters]);
}

function readPlan(pageIndex = NaN) {
  return findPlanPage(
    runtime.database,
    'set-1',
    pageIndex,
    getDayKey(runtime.services.clock.now()),
  );
}

function listStages() {
  return listCards(runtime.database, 'set-1', 3).map(({ stage }) => stage);
}

function editBack(cardNumber, back) {
  commitSql(runtime, `update cards set back = '${back}' where id = 'set-1-card-${cardNumber}'`);
}

describe('answers', () => {
  test.each([
    ['x' + 's'.repeat(20), 'known'],
    ['xsx' + 's'.repeat(19), 'learning'],
  ])('typing %s for 20 words makes the card %s', async (letters, expectedLevel) => {
    await startWithCards(buildNumberedCards(['snow '.repeat(20)]));

    openPassage(1)().enterLetters([...letters]);

    expect(findCard(runtime.database, 'set-1-card-1').masteryLevel).toBe(expectedLevel);
  });

  test('marks only the finished cards as studied', () => {
    openPassage(1, 3)().enterLetters([...'abcdef']);

    expect(listStages()).toEqual(['studied', 'unstudied', 'unstudied']);
  });

  test('marks no card as studied for hiding a quarter', () => {
    openPassage(1, 3)().setHiddenPercent(25);

    expect(listStages()).toEqual(['unstudied', 'unstudied', 'unstudied']);
  });

  test('marks the cards that were seen as studied at the end of Fade out', () => {
    openPassage(1, 3)().finishFade(2);

    expect(listStages()).toEqual(['studied', 'studied', 'unstudied']);
  });

  test('counts a card once over Fade out and two recitations', () => {
    openPassage(1)().finishFade(1);
    reciteCorrectly(1);
    reciteCorrectly(1);

    expect(getDayCounts(runtime.database, '2027-03-01').cardsStudied).toBe(1);
  });

  test('plays a haptic for a wrong letter', () => {
    openPassage(1)().enterLetters(['x']);

    expect(runtime.services.haptics.play).toHaveBeenCalledWith('error');
  });

  test('stays on the word when the disk is full', () => {
    const getState = openPassage(1);
    runtime.services.databaseFile.failWrites();

    getState().enterLetters(['a']);

    expect(getState().recitation.wordIndex).toBe(0);
  });

  test('stays on the level when the disk is full', () => {
    const getState = openPassage(1);
    runtime.services.databaseFile.failWrites();

    getState().setHiddenPercent(25);

    expect(getState().hiddenPercent).toBe(0);
  });
});

describe('saved progress', () => {
  test.each([
    ['Recite', () => openPassage(1, 3)().enterLetters([...'abcde'])],
    ['Fade out', () => openPassage(2)().setHiddenPercent(25)],
    ['a finished recitation', () => reciteCorrectly(1)],
  ])('%s moves the resume point', (_, practice) => {
    practice();

    expect(findSet(runtime.database, 'set-1')).toMatchObject({
      resumeMode: 'memorization',
      resumeCardId: 'set-1-card-2',
    });
  });

  test('resumes an attempt with its mistakes after a restart', async () => {
    openPassage(1, 3)().enterLetters([...'axbcde']);

    runtime = await restartRuntime(runtime);

    expect(openPassage(1, 3)().recitation).toEqual({ wordIndex: 5, missedIndexes: [1] });
  });

  test('resumes Fade out at its level', () => {
    openPassage(1)().setHiddenPercent(75);

    expect(openPassage(1)().hiddenPercent).toBe(75);
  });

  test('counts a join as known after the whole text', () => {
    reciteCorrectly(1, 3);

    expect(readPlan().steps[2]).toMatchObject({ kind: 'join', masteryLevel: 'known' });
  });

  test('keeps the best accuracy', () => {
    openPassage(1)().enterLetters([...'xabcd']);
    openPassage(1)().enterLetters([...'xaxbcd']);

    expect(readPlan().steps[0].progress.bestAccuracyPercent).toBe(75);
  });

  test('counts a word missed in a join against its part', () => {
    openPassage(1, 2)().enterLetters([...'abcdefxgh']);

    expect(openPassage(2)().missCounts).toEqual([0, 0, 1, 0]);
  });

  test('forgets a miss after a correct recitation', () => {
    openPassage(1)().enterLetters([...'xabcd']);
    reciteCorrectly(1);

    expect(openPassage(1)().missCounts).toEqual([0, 0, 0, 0]);
  });

  test('survives a backup', async () => {
    openPassage(1, 3)().enterLetters([...'axbcde']);
    const { bytes } = await exportFile(runtime);
    await startWithCards([]);

    await restoreContent(runtime, bytes);

    expect(openPassage(1, 3)().recitation).toEqual({ wordIndex: 5, missedIndexes: [1] });
  });
});

describe('changed parts', () => {
  test.each([
    ['Ash bows creak, daily!', 'known'],
    ['Oak boughs creak daily.', 'new'],
  ])('a known part edited to "%s" is %s', (back, expectedLevel) => {
    reciteCorrectly(1);

    editBack(1, back);

    expect(readPlan().steps[0].masteryLevel).toBe(expectedLevel);
  });

  test('rewinds an open recitation to the start of a reworded part', () => {
    const getState = openPassage(1, 3);
    getState().enterLetters([...'abcdef']);
    editBack(2, 'No fir grows.');

    getState().refreshPassage();

    expect(getState().recitation.wordIndex).toBe(4);
  });

  test('asks for the whole text again after its parts are reordered', () => {
    reciteCorrectly(1, 3);

    commitSql(runtime, `update cards set position = 9 where id = 'set-1-card-2'`);

    expect(readPlan().nextStep.kind).toBe('whole');
  });

  test('keeps the other parts known after a deletion', () => {
    reciteCorrectly(1, 3);

    runtime.commit((transaction) => moveCardsToTrash(transaction, ['set-1-card-2']));

    expect(readPlan().steps.map(({ masteryLevel }) => masteryLevel)).toEqual([
      'known',
      'known',
      'new',
    ]);
  });

  test('regains its progress when a part is restored from the trash', () => {
    reciteCorrectly(1, 3);

    runtime.commit((transaction) => {
      restoreFromTrash(transaction, moveCardsToTrash(transaction, ['set-1-card-2']).id);
    });

    expect(readPlan().steps.at(-1).masteryLevel).toBe('known');
  });
});

describe('next step', () => {
  test('starts by reading the first part', () => {
    expect(readPlan().nextStep).toMatchObject({ startIndex: 0, endIndex: 1, stage: 'read' });
  });

  test('leads through each part and join to the whole text', () => {
    const ranges = [];

    for (let step = readPlan().nextStep; step; step = readPlan().nextStep) {
      ranges.push(`${step.startIndex + 1}-${step.endIndex}`);
      reciteCorrectly(step.startIndex + 1, step.endIndex);
    }

    expect(ranges).toEqual(['1-1', '2-2', '1-2', '3-3', '1-3']);
  });

  test('stays on a part below 95 percent', () => {
    openPassage(1)().enterLetters([...'xabcd']);

    expect(readPlan().nextStep).toMatchObject({ startIndex: 0, endIndex: 1, stage: 'recite' });
  });

  test('returns to the part that failed a join', () => {
    reciteCorrectly(1);
    reciteCorrectly(2);

    openPassage(1, 2)().enterLetters([...'abcdxefgh']);

    expect(readPlan().nextStep).toMatchObject({ startIndex: 1, endIndex: 2 });
  });

  test('returns to an interrupted passage that is no step of the plan', () => {
    openPassage(2, 3)().enterLetters([...'efghi']);

    expect(readPlan().nextStep).toMatchObject({ startIndex: 1, endIndex: 3, stage: 'recite' });
  });

  test('starts a new day with the known parts', async () => {
    reciteCorrectly(1, 2);
    openPassage(3)().setHiddenPercent(50);

    runtime = await restartRuntime(runtime, DAY_MS);

    expect(readPlan().nextStep).toMatchObject({ startIndex: 0, endIndex: 2, isWarmUp: true });
  });

  test('continues where the user stopped after the warm-up', () => {
    reciteCorrectly(1, 2);
    openPassage(3)().setHiddenPercent(50);
    runtime.services.clock.advance(DAY_MS);

    reciteCorrectly(1, 2);

    expect(readPlan().nextStep).toMatchObject({ startIndex: 2, stage: 'fade', isWarmUp: false });
  });

  test('opens the page of a large set on which the user stopped', async () => {
    await startWithCards(buildCards(250));

    openPassage(230)().enterLetters(['a']);

    expect(readPlan()).toMatchObject({ cardOffset: 200, nextStep: { startIndex: 29 } });
  });
});
