import { createStore, type StoreApi } from 'zustand/vanilla';

import { listActiveCardsByIds } from '@/db/cards/cards';
import { type CardScope } from '@/db/library/card-scope';
import { listSwappedSetIds } from '@/db/library/sets';
import { sampleExamCards } from '@/db/practice-exam/exam-cards';
import type { SavedScore } from '@/db/practice-exam/exam-scores';
import { checkResponse } from '@/db/questions/questions';
import type { Card } from '@/db/schema/library';
import { clampNumber } from '@/lib/number/clamp-number';
import {
  calculateScore,
  clearEditedGrades,
  createExamItem,
  orderKinds,
  replaceItemCards,
  updateItem,
  type ExamItem,
} from '@/lib/practice-exam/exam-items';
import type { ExamOptions } from '@/lib/practice-exam/exam-options';
import { buildQuestion } from '@/lib/questions/build-question';
import { isResponseEmpty, type Question } from '@/lib/questions/question';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/units';

import { createExamRecorder } from './exam-recorder';
import type { ExamState } from './exam-state';
import type { CoreRuntime } from '../core-runtime';
import { createQuestionReader } from '../questions/question-reader';

type Item = ExamItem<Card>;

/** Starts a practice exam on random cards of `scope`. */
export function createExamStore(
  runtime: Pick<CoreRuntime, 'database' | 'services' | 'commit'>,
  scope: CardScope,
  { questionCount, kinds, timeLimitMin }: ExamOptions,
): StoreApi<ExamState> {
  const { database, services } = runtime;
  const recorder = createExamRecorder(runtime, scope);
  const questionReader = createQuestionReader(database);
  const examId = services.generateId();
  const startedAt = services.clock.now();
  const endsAt = startedAt + (timeLimitMin ?? Infinity) * MINUTE_MS;
  const getExamTime = (): number => clampNumber(services.clock.now(), startedAt, endsAt);
  let itemShownAt = startedAt;

  function readItemQuestion({ card }: Item, index: number, itemCount: number): Question {
    const request = { kinds: orderKinds(kinds, index, itemCount), seed: startedAt + index };
    return questionReader.readQuestion(card, request);
  }

  /** Builds the missing question of each item that is visited or graded. */
  function buildQuestions(items: Item[]): Item[] {
    return items.map((item, index) => {
      if (item.question || (!item.isVisited && item.isCorrect === null)) return item;
      return { ...item, question: readItemQuestion(item, index, items.length) };
    });
  }

  function visitItem(items: Item[], itemIndex: number): Item[] {
    return buildQuestions(updateItem(items, itemIndex, { isVisited: true }));
  }

  /** Returns `null` for a response that only the user can grade. */
  function checkItem({ question, response }: Item): boolean | null {
    if (isResponseEmpty(response)) return false;
    if (!question || question.kind === 'selfGraded') return null;
    return checkResponse(database, question, response) !== 'incorrect';
  }

  /** An item that was never shown gets a question without options, for the list of mistakes. */
  function gradeRemainingItems(items: Item[]): Item[] {
    const swappedSetIds = listSwappedSetIds(database);
    return items.map((item) => {
      const shouldSwapSides = swappedSetIds.includes(item.card.setId);
      const question =
        item.question ?? buildQuestion(item.card, [], { kinds: [], seed: 0, shouldSwapSides });
      return { ...item, question, isCorrect: item.isCorrect ?? checkItem(item) };
    });
  }

  return createStore<ExamState>((set, get) => {
    function buildScore(items: Item[]): SavedScore {
      const { durationMs } = get();
      const timing = {
        durationSec: Math.round(durationMs / SECOND_MS),
        finishedAt: startedAt + durationMs,
      };
      return { id: examId, scopeId: scope.id, ...calculateScore(items), ...timing };
    }

    /** Adds the time on screen to the current item and grades it, which spreads that work. */
    function closeCurrentItem(): Item[] {
      const { items, itemIndex } = get();
      const item = items[itemIndex];
      if (!item) return items;
      const durationMs = item.durationMs + Math.max(0, getExamTime() - itemShownAt);
      itemShownAt = getExamTime();
      return updateItem(items, itemIndex, { durationMs, isCorrect: checkItem(item) });
    }

    async function saveResults(): Promise<void> {
      const { items } = get();
      set({ phase: 'finished', saveStatus: 'saving' });
      const isSaved = await recorder.saveExam(items, buildScore(items));
      set({ saveStatus: isSaved ? 'saved' : 'failed' });
    }

    function continueGrading(items: Item[]): void {
      const itemIndex = items.findIndex(({ isCorrect }) => isCorrect === null);
      set({ items, itemIndex, phase: 'selfGrading' });
      if (itemIndex === -1 && items.length > 0) void saveResults();
    }

    return {
      examId,
      phase: 'answering',
      items: visitItem(sampleExamCards(database, scope.id, questionCount).map(createExamItem), 0),
      itemIndex: 0,
      startedAt,
      endsAt,
      durationMs: 0,
      saveStatus: 'unsaved',
      setResponse(itemIndex, response) {
        const { phase, items, submitExam } = get();
        const isCurrent = phase === 'answering' && itemIndex === get().itemIndex;
        if (getExamTime() >= endsAt) submitExam();
        else if (isCurrent) set({ items: updateItem(items, itemIndex, { response }) });
      },
      prefetchQuestion() {
        const { items, itemIndex } = get();
        const nextItem = items[itemIndex + 1];
        if (nextItem && !nextItem.question) readItemQuestion(nextItem, itemIndex + 1, items.length);
      },
      showItem(itemIndex) {
        if (get().phase !== 'answering' || !get().items[itemIndex]) return;
        set({ items: visitItem(closeCurrentItem(), itemIndex), itemIndex });
      },
      submitExam() {
        if (get().phase !== 'answering') return;
        set({ durationMs: getExamTime() - startedAt });
        continueGrading(gradeRemainingItems(closeCurrentItem()));
      },
      markItem(isCorrect) {
        const { phase, items, itemIndex } = get();
        if (phase === 'selfGrading') continueGrading(updateItem(items, itemIndex, { isCorrect }));
      },
      acceptAnswer(cardId) {
        const itemIndex = get().items.findIndex(({ card }) => card.id === cardId);
        const items = updateItem(get().items, itemIndex, { isCorrect: true });
        const item = items[itemIndex];
        if (!item || get().saveStatus !== 'saved') return;
        if (recorder.saveOverride(item, buildScore(items))) set({ items });
      },
      retrySave() {
        if (get().saveStatus === 'failed') void saveResults();
      },
      refreshCards() {
        questionReader.clearCache();
        const { phase, items: previousItems } = get();
        if (phase === 'finished') return;
        const cardIds = previousItems.map(({ card }) => card.id);
        const cards = listActiveCardsByIds(database, cardIds);
        const items = replaceItemCards(previousItems, cards);
        const earlierCards = cards.filter(({ id }) => cardIds.indexOf(id) < get().itemIndex);
        const itemIndex = Math.min(earlierCards.length, items.length - 1);
        if (phase === 'selfGrading') continueGrading(buildQuestions(items));
        else set({ items: visitItem(clearEditedGrades(items), itemIndex), itemIndex });
      },
    };
  });
}
