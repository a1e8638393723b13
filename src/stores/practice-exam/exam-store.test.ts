import { findCard } from '@/db/cards/cards';
import { findCardScope } from '@/db/library/card-scope';
import { updateNote } from '@/db/notes/update-note';
import { practiceExams } from '@/db/schema/practice-exams';
import { answerLogs } from '@/db/schema/study';
import { moveCardsToTrash } from '@/db/trash/move-to-trash';
import { MINUTE_MS } from '@/lib/time/units';

import { createExamStore } from './exam-store';
import { buildCards, KNOWN_CARD, seedSet } from '../../../test/builders/library-builders';
import {
  buildCorrectResponse,
  buildTypedResponse,
  LONG_ANSWER_CARD,
} from '../../../test/builders/question-builders';
import { flushPromises, startTestRuntime } from '../../../test/support/test-runtime';

/** `folder-1` holds `set-1` with `cards` and `set-2` with one card. `set-3` is in another folder. */
async function startExam(cards, { scopeId = 'set-1', ...options } = {}) {
  const runtime = await startTestRuntime({
    seed(transaction) {
      seedSet(transaction, { cards });
      seedSet(transaction, { id: 'set-2', cards: buildCards(1) });
      seedSet(transaction, { id: 'set-3', folderId: 'folder-2', cards: buildCards(1) });
    },
  });
  const scope = findCardScope(runtime.database, scopeId);
  const examOptions = { questionCount: 20, kinds: ['typed'], timeLimitMin: null, ...options };
  return { runtime, getExam: createExamStore(runtime, scope, examOptions).getState };
}

function answerItems(getExam, itemCount = getExam().items.length) {
  for (let index = 0; index < itemCount; index++) {
    getExam().showItem(index);
    getExam().setResponse(index, buildCorrectResponse(getExam().items[index].question));
  }
}

async function submitExam(getExam) {
  getExam().submitExam();
  await flushPromises();
}

function listRows({ database }, table) {
  return database.select().from(table).all();
}

describe('questions', () => {
  test('draws the requested number of cards', async () => {
    const { getExam } = await startExam(buildCards(30), { questionCount: 10 });

    expect(new Set(getExam().items.map(({ card }) => card.id)).size).toBe(10);
  });

  test('draws from every set of a folder', async () => {
    const { getExam } = await startExam(buildCards(1), { scopeId: 'folder-1' });

    expect(
      getExam()
        .items.map(({ card }) => card.setId)
        .sort(),
    ).toEqual(['set-1', 'set-2']);
  });

  test.each([
    ['a suspended card', { isSuspended: true }],
    ['a card without an answer', { back: '' }],
  ])('omits %s', async (_, overrides) => {
    const { getExam } = await startExam(buildCards(1, overrides));

    expect(getExam().items).toEqual([]);
  });

  test('draws one card per note while there are enough notes', async () => {
    const cards = buildCards(5).flatMap((card) =>
      ['basic', 'reverse'].map((kind) => ({ ...card, kind, noteId: card.front })),
    );

    const { getExam } = await startExam(cards, { questionCount: 5 });

    expect(new Set(getExam().items.map(({ card }) => card.noteId)).size).toBe(5);
  });

  test('gives each chosen kind an equal section', async () => {
    const { getExam } = await startExam(buildCards(4), { kinds: ['choice', 'trueFalse'] });

    answerItems(getExam);

    expect(getExam().items.map(({ question }) => question.kind)).toEqual([
      'choice',
      'choice',
      'trueFalse',
      'trueFalse',
    ]);
  });

  test('drops a card that is deleted during the exam', async () => {
    const { runtime, getExam } = await startExam(buildCards(2));
    getExam().showItem(1);
    runtime.commit((transaction) => moveCardsToTrash(transaction, ['set-1-card-1']));

    getExam().refreshCards();

    expect(getExam()).toMatchObject({ itemIndex: 0, items: [{ card: { id: 'set-1-card-2' } }] });
  });

  test('ignores a response to an item that is no longer current', async () => {
    const { getExam } = await startExam(buildCards(2));
    getExam().showItem(1);

    getExam().setResponse(0, buildTypedResponse('Late'));

    expect(getExam().items.map(({ response }) => response.typedText)).toEqual(['', '']);
  });

  test('grades an answer that is changed on a second visit', async () => {
    const { getExam } = await startExam(buildCards(1));
    getExam().setResponse(0, buildTypedResponse('Wrong'));
    getExam().showItem(0);
    getExam().setResponse(0, buildTypedResponse('Answer 1'));

    await submitExam(getExam);

    expect(getExam().items[0].isCorrect).toBe(true);
  });

  test('shows an edit to a card whose question was already prefetched', async () => {
    const { runtime, getExam } = await startExam(buildCards(2));
    getExam().prefetchQuestion();
    runtime.commit((transaction) =>
      updateNote(transaction, getExam().items[1].card.id, { front: 'Edited', back: 'Answer' }),
    );
    getExam().refreshCards();

    getExam().showItem(1);

    expect(getExam().items[1].question.prompt.text).toBe('Edited');
  });

  test('grades against a card that is edited during the exam', async () => {
    const { runtime, getExam } = await startExam(buildCards(1));
    getExam().setResponse(0, buildTypedResponse('Edited'));
    runtime.commit((transaction) =>
      updateNote(transaction, 'set-1-card-1', { front: 'Question', back: 'Edited' }),
    );
    getExam().refreshCards();

    await submitExam(getExam);

    expect(getExam().items[0].isCorrect).toBe(true);
  });
});

describe('results', () => {
  test('records nothing before submission', async () => {
    const { runtime, getExam } = await startExam(buildCards(3));

    answerItems(getExam);

    expect(listRows(runtime, answerLogs)).toEqual([]);
  });

  test('counts unanswered questions against the score', async () => {
    const { runtime, getExam } = await startExam(buildCards(12));
    answerItems(getExam, 9);

    await submitExam(getExam);

    expect(listRows(runtime, practiceExams)).toMatchObject([
      { scopeId: 'set-1', questionCount: 12, correctCount: 9 },
    ]);
  });

  test.each([
    ['choice', 'recognized'],
    ['trueFalse', 'recognized'],
    ['typed', 'recalled'],
  ])('logs the one visited %s question as %s', async (kind, result) => {
    const { runtime, getExam } = await startExam(buildCards(3), { kinds: [kind] });
    answerItems(getExam, 1);

    await submitExam(getExam);

    expect(listRows(runtime, answerLogs)).toMatchObject([{ mode: 'practiceExam', result }]);
  });

  test('keeps a known card known after a correct choice', async () => {
    const { runtime, getExam } = await startExam(buildCards(3, KNOWN_CARD), { kinds: ['choice'] });
    answerItems(getExam);

    await submitExam(getExam);

    expect(findCard(runtime.database, 'set-1-card-1').masteryLevel).toBe('known');
  });

  test('scores a long answer by the mark of the user', async () => {
    const { runtime, getExam } = await startExam([LONG_ANSWER_CARD]);
    getExam().setResponse(0, buildTypedResponse('water follows salt'));
    await submitExam(getExam);

    getExam().markItem(true);

    expect(listRows(runtime, practiceExams)).toMatchObject([{ correctCount: 1 }]);
  });

  test.each([
    ['the log', answerLogs, { result: 'recalled' }],
    ['the score', practiceExams, { correctCount: 1 }],
  ])('corrects %s when an answer is accepted', async (_, table, expectedRow) => {
    const { runtime, getExam } = await startExam(buildCards(1));
    getExam().setResponse(0, buildTypedResponse('other'));
    await submitExam(getExam);

    getExam().acceptAnswer('set-1-card-1');

    expect(listRows(runtime, table)).toMatchObject([expectedRow]);
  });

  test('reports a failed write', async () => {
    const { runtime, getExam } = await startExam(buildCards(1));
    runtime.services.databaseFile.failWrites();

    await submitExam(getExam);

    expect(getExam().saveStatus).toBe('failed');
  });

  test('logs each answer once when a partly failed save is retried', async () => {
    const { runtime, getExam } = await startExam(buildCards(12));
    const { databaseFile } = runtime.services;
    answerItems(getExam);
    const unsubscribe = runtime.revisionStore.subscribe(() => databaseFile.failWrites());
    await submitExam(getExam);
    unsubscribe();
    databaseFile.allowWrites();

    getExam().retrySave();
    await flushPromises();

    expect(listRows(runtime, answerLogs)).toHaveLength(12);
  });
});

test('ends at the time limit without a later answer', async () => {
  const { runtime, getExam } = await startExam(buildCards(1), { timeLimitMin: 5 });
  runtime.services.clock.advance(60 * MINUTE_MS);

  answerItems(getExam);

  expect(listRows(runtime, practiceExams)).toMatchObject([{ correctCount: 0, durationSec: 300 }]);
});
