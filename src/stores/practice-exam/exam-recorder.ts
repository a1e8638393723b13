import type { Transaction } from '@/db/database';
import type { CardScope } from '@/db/library/card-scope';
import { saveExamScore, type SavedScore } from '@/db/practice-exam/exam-scores';
import { recordAnswer, revertAnswer, type AnswerRecord } from '@/db/study/record-answer';
import type { SessionScope } from '@/db/study/session-counts';
import type { ExamItem } from '@/lib/practice-exam/exam-items';
import { getAnswerResult } from '@/lib/questions/grade-response';

import type { CoreRuntime } from '../core-runtime';

/** Keeps each commit short enough not to block the interface. */
const ANSWERS_PER_COMMIT = 2;
const TIME_SLICE_MS = 16;

/** Each function reports whether its writes succeeded. */
type ExamRecorder = {
  /** Records each visited item, then `score`. A retry skips the items already recorded. */
  saveExam: (items: ExamItem[], score: SavedScore) => Promise<boolean>;
  /** Replaces the recorded answer of `item`, and updates `score`. */
  saveOverride: (item: ExamItem, score: SavedScore) => boolean;
};

/** Creates the writer of one exam's results. */
export function createExamRecorder(
  { commit, services }: Pick<CoreRuntime, 'commit' | 'services'>,
  scope: CardScope,
): ExamRecorder {
  const sessionScope: SessionScope = {
    kind: 'study',
    setId: scope.kind === 'set' ? scope.id : null,
  };
  const recordsByCardId = new Map<string, AnswerRecord | null>();

  function recordItem(transaction: Transaction, item: ExamItem): AnswerRecord | null {
    const { card, question, isCorrect, durationMs } = item;
    if (!question) return null;
    const earlierRecord = recordsByCardId.get(card.id);
    if (earlierRecord) revertAnswer(transaction, earlierRecord);
    const result = getAnswerResult(question, isCorrect === true);
    return recordAnswer(transaction, sessionScope, card.id, {
      mode: 'practiceExam',
      result,
      durationMs,
    });
  }

  function commitResults(items: ExamItem[], score?: SavedScore): boolean {
    const outcome = commit((transaction) => {
      if (score) saveExamScore(transaction, score);
      return new Map(items.map((item) => [item.card.id, recordItem(transaction, item)]));
    });
    if (!outcome.isCommitted) return false;
    outcome.value.forEach((record, cardId) => recordsByCardId.set(cardId, record));
    return true;
  }

  return {
    async saveExam(items, score) {
      const pendingItems = items.filter(
        ({ card, isVisited }) => isVisited && !recordsByCardId.has(card.id),
      );
      while (pendingItems.length > ANSWERS_PER_COMMIT) {
        await services.scheduler.yieldToInterface(TIME_SLICE_MS);
        if (!commitResults(pendingItems.splice(0, ANSWERS_PER_COMMIT))) return false;
      }
      return commitResults(pendingItems, score);
    },
    saveOverride: (item, score) => commitResults([item], score),
  };
}
