import { pressControl } from './user-actions';
import { seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

/** Renders the review of a Pro user whose only set has `cards`. */
export function renderReview(cards, options = {}) {
  return renderApp({
    path: '/review',
    isPro: true,
    seed: (transaction) => seedSet(transaction, { cards }),
    ...options,
  });
}

/** Reveals the card on screen and presses the grade button named `gradeLabel`. */
export async function gradeCard(gradeLabel) {
  await pressControl('Reveal');
  await pressControl(new RegExp(`^${gradeLabel},`));
}
