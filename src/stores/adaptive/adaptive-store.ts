import { createStore, type StoreApi } from 'zustand/vanilla';

import { readAdaptiveChunk } from '@/db/adaptive/adaptive-chunks';
import { findNextUnknownCardId } from '@/db/adaptive/adaptive-progress';
import { saveAdaptiveAnswer, saveAdaptiveReveal } from '@/db/adaptive/save-adaptive-answer';
import { listActiveCardsByIds } from '@/db/cards/cards';
import { checkResponse } from '@/db/questions/questions';
import type { Card, CardSet } from '@/db/schema/library';
import type { AnswerRecord } from '@/db/study/record-answer';
import {
  applyResult,
  replaceCards,
  startRepeatRound,
  type AdaptiveSession,
} from '@/lib/adaptive/adaptive-session';
import { hasSameContent } from '@/lib/questions/build-question';
import { getAnswerResult } from '@/lib/questions/grade-response';
import { EMPTY_RESPONSE, type GeneratedKind, type Question } from '@/lib/questions/question';

import type { AdaptiveState } from './adaptive-state';
import type { CoreRuntime } from '../core-runtime';
import { createQuestionReader } from '../questions/question-reader';

const UNANSWERED_STATE = { response: EMPTY_RESPONSE, answerStatus: null, isRevealed: false };

type Session = AdaptiveSession<Card>;
type Dependencies = Pick<CoreRuntime, 'database' | 'services' | 'commit' | 'settingsStore'>;

/** Creates an adaptive session on a chunk of `cardSet`. A `chunkIndex` of `NaN` resumes. */
export function createAdaptiveStore(
  { database, services, commit, settingsStore }: Dependencies,
  cardSet: CardSet,
  chunkIndex: number,
): StoreApi<AdaptiveState> {
  const { clock, haptics } = services;
  const questionReader = createQuestionReader(database);
  const seed = clock.now();
  let questionShownAt = clock.now();
  /** The answer to the current question, which an override replaces. */
  let savedAnswer: {
    previousSession: Session;
    durationMs: number;
    record: AnswerRecord | null;
  } | null = null;

  function readCurrentQuestion({ queue: [entry], answerCount }: Session): Question | null {
    if (!entry) return null;
    const kinds: GeneratedKind[] = entry.stage === 'recognition' ? ['choice'] : [];
    if (settingsStore.getState().settings.shouldTypeAnswers) kinds.push('typed');
    return questionReader.readQuestion(entry.card, { kinds, seed: seed + answerCount });
  }

  return createStore<AdaptiveState>((set, get) => {
    function showQuestion(session: Session): void {
      savedAnswer = null;
      questionShownAt = clock.now();
      const question = readCurrentQuestion(session);
      const questionNumber = get().questionNumber + 1;
      set({ session, question, questionNumber, ...UNANSWERED_STATE });
    }

    /** Keeps the response in progress, unless the card is now asked differently. */
    function updateQuestion(session: Session, { kind, prompt }: Question): void {
      const question = readCurrentQuestion(session);
      if (question?.kind === kind && question.prompt.text === prompt.text)
        set({ session, question });
      else showQuestion(session);
    }

    /** Returns the session after the answer, or `null` when the write fails. */
    function commitAnswer(question: Question, isCorrect: boolean): Session | null {
      const { previousSession, durationMs, record } = savedAnswer ?? {
        previousSession: get().session,
        durationMs: clock.now() - questionShownAt,
        record: null,
      };
      const result = getAnswerResult(question, isCorrect);
      const nextSession = applyResult(previousSession, result, durationMs);
      const answer = {
        card: question.card,
        result,
        durationMs,
        nextSession,
        replacedRecord: record,
      };
      const outcome = commit((transaction) => saveAdaptiveAnswer(transaction, answer));
      if (!outcome.isCommitted) return null;
      savedAnswer = { previousSession, durationMs, record: outcome.value };
      haptics.play(isCorrect ? 'selection' : 'impact');
      return nextSession;
    }

    function commitAndAdvance(question: Question, isCorrect: boolean): void {
      const nextSession = commitAnswer(question, isCorrect);
      if (nextSession) showQuestion(nextSession);
    }

    const firstChunk = readAdaptiveChunk(database, cardSet, chunkIndex, seed);
    return {
      ...firstChunk,
      question: readCurrentQuestion(firstChunk.session),
      questionNumber: 1,
      ...UNANSWERED_STATE,
      setResponse(response) {
        if (!get().answerStatus) set({ response });
      },
      submitResponse() {
        const { question, response } = get();
        if (!question || get().answerStatus) return;
        const answerStatus = checkResponse(database, question, response);
        const session = commitAnswer(question, answerStatus !== 'incorrect');
        if (session) set({ session, answerStatus });
      },
      overrideAnswerStatus() {
        const { question, answerStatus } = get();
        if (question && answerStatus) commitAndAdvance(question, answerStatus === 'incorrect');
      },
      prefetchQuestion() {
        if (get().answerStatus) readCurrentQuestion(get().session);
      },
      showNextQuestion() {
        if (get().answerStatus) showQuestion(get().session);
      },
      revealCard() {
        const card = get().question?.card;
        if (!card) return;
        const { isCommitted } = commit((transaction) => saveAdaptiveReveal(transaction, card));
        if (isCommitted) set({ isRevealed: true });
      },
      markCard(isCorrect) {
        const { question, isRevealed } = get();
        if (question && isRevealed) commitAndAdvance(question, isCorrect);
      },
      refreshCards() {
        questionReader.clearCache();
        const { question } = get();
        if (!question) return;
        const cardIds = get().session.cards.map(({ id }) => id);
        const cards = listActiveCardsByIds(database, cardIds).filter(
          ({ setId }) => setId === cardSet.id,
        );
        const session = replaceCards(get().session, cards);
        const card = cards.find(({ id }) => id === question.card.id);
        if (!card) return showQuestion(session);
        if (!savedAnswer) return updateQuestion(session, question);

        savedAnswer.previousSession = replaceCards(savedAnswer.previousSession, cards);
        if (hasSameContent(card, question.card)) return set({ session });
        // A typed answer can still be overridden after an edit, but a choice has lost its options.
        const editedQuestion = readCurrentQuestion(savedAnswer.previousSession);
        const isStillTyped = question.kind === 'typed' && editedQuestion?.kind === 'typed';
        return isStillTyped ? set({ session, question: editedQuestion }) : showQuestion(session);
      },
      repeatChunk: () => showQuestion(startRepeatRound(get().session.cards)),
      startNextChunk() {
        const resumeCardId = findNextUnknownCardId(database, cardSet.id, get().session.cards);
        const chunk = readAdaptiveChunk(database, { ...cardSet, resumeCardId }, NaN, seed);
        set({ chunkIndex: chunk.chunkIndex });
        showQuestion(chunk.session);
      },
    };
  });
}
