import { setCardsSuspended } from '@/db/study/card-flags';
import { recordAnswer, revertAnswer } from '@/db/study/record-answer';
import { GRADES } from '@/lib/srs/types';
import { createReviewSession } from '@/stores/review/review-session';

import { createCardAction, selectItem } from './action-support';

function trackAnswer({ model, undoStack }, previousCard, undoAnswer) {
  model.updateCards([previousCard], { answerCount: previousCard.answerCount + 1 });
  model.syncFields([previousCard], ['missBitmask', 'intervalDays']);
  undoStack.push({ previousCard, undoAnswer });
}

export const STUDY_ACTIONS = {
  answerCard: createCardAction((context, card, { option }) => {
    const { commit } = context.runtime;
    const scope = { kind: 'study', setId: card.setId };
    const result = selectItem(['recalled', 'recognized', 'missed'], option);
    const answer = { mode: 'adaptive', result, durationMs: option };

    const { value } = commit((transaction) => recordAnswer(transaction, scope, card.id, answer));

    trackAnswer(context, card, () => commit((transaction) => revertAnswer(transaction, value)));
  }),

  gradeDueCard(context, { option }) {
    const { card, revealCard, gradeCard, undoGrade } = createReviewSession(
      context.runtime,
    ).getState();
    if (!card) return;

    revealCard();
    gradeCard(selectItem(GRADES, option));

    trackAnswer(context, context.model.cardStates[card.id], undoGrade);
  },

  undoAnswer({ model, undoStack }) {
    if (undoStack.length === 0) return;
    const { previousCard, undoAnswer } = undoStack.pop();

    undoAnswer();

    const { id, answerCount, missBitmask, intervalDays } = previousCard;
    const revertedCards = model.listLibraryCards().filter((card) => card.id === id);
    model.updateCards(revertedCards, { answerCount, missBitmask, intervalDays });
    // The answer to a deleted card stays, so the answers before it can no longer be predicted.
    if (revertedCards.length === 0) undoStack.length = 0;
  },

  toggleSuspension: createCardAction(({ runtime, model }, card) => {
    const isSuspended = !card.isSuspended;
    runtime.commit((transaction) => setCardsSuspended(transaction, [card.id], isSuspended));
    model.updateCards([card], { isSuspended });
  }),

  selectScheduler({ runtime }, { option }) {
    const { settings, updateSettings } = runtime.settingsStore.getState();
    const schedulerId = selectItem(['sm2', 'fsrs'], option);
    updateSettings({ review: { ...settings.review, schedulerId } });
  },
};
