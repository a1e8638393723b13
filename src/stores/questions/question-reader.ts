import type { Database } from '@/db/database';
import { readQuestion } from '@/db/questions/questions';
import type { Card } from '@/db/schema/library';
import type { QuestionRequest } from '@/lib/questions/build-question';
import type { Question } from '@/lib/questions/question';

type QuestionReader = {
  readQuestion: (card: Card, request: QuestionRequest) => Question;
  /** Must be called after a card or an option may have changed. */
  clearCache: () => void;
};

/** Caches the last question, so that a session can read the next one before it is shown. */
export function createQuestionReader(database: Database): QuestionReader {
  let cache: { key: string; question: Question } | null = null;

  return {
    readQuestion(card, request) {
      const key = JSON.stringify([card.id, request]);
      if (cache?.key !== key) cache = { key, question: readQuestion(database, card, request) };
      return cache.question;
    },
    clearCache() {
      cache = null;
    },
  };
}
