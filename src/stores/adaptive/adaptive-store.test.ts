import { findCard } from '@/db/cards/cards';
import { findSet, updateSet } from '@/db/library/sets';
import { updateNote } from '@/db/notes/update-note';
import { answerLogs } from '@/db/schema/study';
import { moveCardsToTrash } from '@/db/trash/move-to-trash';
import { EMPTY_RESPONSE } from '@/lib/questions/question';

import { createAdaptiveStore } from './adaptive-store';
import { buildCards, KNOWN_CARD, seedSet } from '../../../test/builders/library-builders';
import {
  ANIMAL_CARDS,
  buildCorrectResponse,
  buildTypedResponse,
  LONG_ANSWER_CARD,
  QUIZ_CARD,
} from '../../../test/builders/question-builders';
import { restartRuntime, startTestRuntime } from '../../../test/support/test-runtime';

function openSession(runtime) {
  return createAdaptiveStore(runtime, findSet(runtime.database, 'set-1'), NaN).getState;
}

async function startSession(cards, { settings, ...setOptions } = {}) {
  const runtime = await startTestRuntime({
    settings,
    seed: (transaction) => seedSet(transaction, { cards, ...setOptions }),
  });
  return { runtime, getState: openSession(runtime) };
}

function submitAnswer(getState, response = buildCorrectResponse(getState().question)) {
  getState().setResponse(response);
  getState().submitResponse();
}

/** Answers up to `questionCount` questions correctly, and returns them. */
function answerQuestions(getState, questionCount = 100) {
  const questions = [];
  while (getState().question && questions.length < questionCount) {
    questions.push(getState().question);
    submitAnswer(getState);
    getState().showNextQuestion();
  }
  return questions;
}

function listLoggedResults({ database }) {
  return database
    .select()
    .from(answerLogs)
    .all()
    .map(({ result }) => result);
}

describe('progression', () => {
  test.each([
    [1, ['typed']],
    [2, ['choice', 'choice', 'typed', 'typed']],
    [3, ['choice', 'choice', 'choice', 'typed', 'typed', 'typed']],
  ])('asks a set of %i as %j', async (cardCount, expectedKinds) => {
    const { getState } = await startSession(buildCards(cardCount));

    expect(answerQuestions(getState).map(({ kind }) => kind)).toEqual(expectedKinds);
  });

  test.each([
    ['a generated choice', 'recognized', ANIMAL_CARDS],
    ['a quiz card', 'recalled', [QUIZ_CARD]],
    ['a typed answer', 'recalled', buildCards(1)],
  ])('logs %s as %s', async (_, expectedResult, cards) => {
    const { runtime, getState } = await startSession(cards);

    submitAnswer(getState);

    expect(listLoggedResults(runtime)).toEqual([expectedResult]);
  });

  test('asks a missed card again after three others', async () => {
    const { getState } = await startSession(buildCards(10));
    submitAnswer(getState, EMPTY_RESPONSE);
    getState().showNextQuestion();

    answerQuestions(getState, 3);

    expect(getState().question.prompt.text).toBe('Question 1');
  });

  test.each([
    ['known', KNOWN_CARD],
    ['suspended', { isSuspended: true }],
  ])('skips a %s card', async (_, overrides) => {
    const { getState } = await startSession([...buildCards(1, overrides), ...ANIMAL_CARDS]);

    expect(getState().question.prompt.text).toBe('the bat');
  });

  test('asks another note before a sibling of the answered card', async () => {
    const [firstCard, secondCard] = ANIMAL_CARDS;
    const siblings = ['basic', 'reverse'].map((kind) => ({ ...firstCard, kind, noteId: 'note-1' }));
    const { getState } = await startSession([...siblings, secondCard], {
      resumeMode: 'adaptive',
      resumeCardId: 'set-1-card-2',
    });

    answerQuestions(getState, 1);

    expect(getState().question.prompt.text).toBe('the squirrel');
  });

  test('makes a self-graded card known', async () => {
    const { runtime, getState } = await startSession([LONG_ANSWER_CARD]);
    getState().revealCard();

    getState().markCard(true);

    expect(findCard(runtime.database, 'set-1-card-1').masteryLevel).toBe('known');
  });

  test('self-grades a short answer when typing is off', async () => {
    const { getState } = await startSession(buildCards(1), {
      settings: { shouldTypeAnswers: false },
    });

    expect(getState().question.kind).toBe('selfGraded');
  });

  test('skips a known chunk when it starts the next one', async () => {
    const cards = [...buildCards(5), ...buildCards(5, KNOWN_CARD), ...ANIMAL_CARDS];
    const { getState } = await startSession(cards, { flockSize: 5 });
    answerQuestions(getState);

    getState().startNextChunk();

    expect(getState().chunkIndex).toBe(2);
  });

  test('asks known cards for recall in a repeat round', async () => {
    const { getState } = await startSession(buildCards(2, KNOWN_CARD));

    getState().repeatChunk();

    expect(answerQuestions(getState).map(({ kind }) => kind)).toEqual(['typed', 'typed']);
  });

  test('ignores a second submission', async () => {
    const { runtime, getState } = await startSession(ANIMAL_CARDS);
    submitAnswer(getState, EMPTY_RESPONSE);

    submitAnswer(getState);

    expect(listLoggedResults(runtime)).toEqual(['missed']);
  });
});

describe('typed answers', () => {
  async function startRecall(firstCard, distantCard) {
    const { getState } = await startSession([firstCard, ...buildCards(80), distantCard]);
    getState().repeatChunk();
    return getState;
  }

  test('rejects a near match that spells the answer of a distant card', async () => {
    const getState = await startRecall(
      { front: 'Away', back: 'abduction' },
      { front: 'Toward', back: 'adduction' },
    );

    submitAnswer(getState, buildTypedResponse('Adduction.'));

    expect(getState().answerStatus).toBe('incorrect');
  });

  test('accepts the answer of a distant card with the same prompt', async () => {
    const getState = await startRecall(
      { front: 'to be', back: 'ser' },
      { front: 'to be', back: 'estar' },
    );

    submitAnswer(getState, buildTypedResponse('estar'));

    expect(getState().answerStatus).toBe('correct');
  });

  test.each([
    ['el vampiro', 'recalled'],
    ['el murcielago', 'missed'],
  ])('overriding "%s" leaves one %s row', async (typedText, expectedResult) => {
    const { runtime, getState } = await startSession(ANIMAL_CARDS.slice(0, 1));
    submitAnswer(getState, buildTypedResponse(typedText));

    getState().overrideAnswerStatus();

    expect(listLoggedResults(runtime)).toEqual([expectedResult]);
  });

  test('removes an overridden miss from the session', async () => {
    const { getState } = await startSession(buildCards(1));
    submitAnswer(getState, buildTypedResponse('other'));

    getState().overrideAnswerStatus();

    expect(getState().session).toMatchObject({
      queue: [],
      answerCount: 1,
      missedCardIds: new Set(),
    });
  });
});

describe('changes during a session', () => {
  const editFirstCard = (transaction) =>
    updateNote(transaction, 'set-1-card-1', { front: 'Edited', back: 'other' });

  test('applies Swap to a question that was already prefetched', async () => {
    const { runtime, getState } = await startSession(ANIMAL_CARDS);
    submitAnswer(getState);
    getState().prefetchQuestion();
    runtime.commit((transaction) => updateSet(transaction, 'set-1', { shouldSwapSides: true }));
    getState().refreshCards();

    getState().showNextQuestion();

    expect(getState().question.prompt.text).toBe('la ardilla');
  });

  test.each([
    ['an edit', editFirstCard, 'Edited'],
    [
      'a deletion',
      (transaction) => moveCardsToTrash(transaction, ['set-1-card-1']),
      'the squirrel',
    ],
    [
      'Swap',
      (transaction) => updateSet(transaction, 'set-1', { shouldSwapSides: true }),
      'el murciélago',
    ],
  ])('updates the question after %s', async (_, write, expectedPrompt) => {
    const { runtime, getState } = await startSession(ANIMAL_CARDS);
    runtime.commit(write);

    getState().refreshCards();

    expect(getState().question.prompt.text).toBe(expectedPrompt);
  });

  test('clears the typed text after Swap', async () => {
    const { runtime, getState } = await startSession(buildCards(1));
    getState().setResponse(buildTypedResponse('Answ'));
    runtime.commit((transaction) => updateSet(transaction, 'set-1', { shouldSwapSides: true }));

    getState().refreshCards();

    expect(getState().response.typedText).toBe('');
  });

  test('allows an override after the card is corrected', async () => {
    const { runtime, getState } = await startSession(buildCards(1));
    submitAnswer(getState, buildTypedResponse('other'));
    runtime.commit(editFirstCard);
    getState().refreshCards();

    getState().overrideAnswerStatus();

    expect(listLoggedResults(runtime)).toEqual(['recalled']);
  });
});

describe('restart', () => {
  test('resumes at the next card', async () => {
    const { runtime, getState } = await startSession(ANIMAL_CARDS);
    answerQuestions(getState, 2);

    const { question } = openSession(await restartRuntime(runtime))();

    expect(question.prompt.text).toBe('the fox');
  });

  test('resumes a recognized card at its typed question', async () => {
    const { runtime, getState } = await startSession(buildCards(2));
    answerQuestions(getState, 2);

    const { question } = openSession(await restartRuntime(runtime))();

    expect(question.kind).toBe('typed');
  });
});

describe('failed write', () => {
  test('keeps the typed text', async () => {
    const { runtime, getState } = await startSession(buildCards(1));
    runtime.services.databaseFile.failWrites();

    submitAnswer(getState);

    expect(getState()).toMatchObject({ answerStatus: null, response: { typedText: 'Answer 1' } });
  });

  test('logs one row when an override is retried', async () => {
    const { runtime, getState } = await startSession(buildCards(1));
    submitAnswer(getState, buildTypedResponse('other'));
    runtime.services.databaseFile.failWrites();
    getState().overrideAnswerStatus();
    runtime.services.databaseFile.allowWrites();

    getState().overrideAnswerStatus();

    expect(listLoggedResults(runtime)).toEqual(['recalled']);
  });
});
