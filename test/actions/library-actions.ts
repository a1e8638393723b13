import { MINUTE_MS } from '@/lib/time/units';

import { buildCards, seedSet } from '../builders/library-builders';
import { TEST_START_TIME } from '../fakes/clock.fake';
import { renderApp } from '../support/render-app';

function seedLibrary(transaction) {
  seedSet(transaction, { cards: [...buildCards(2, { srs: {} }), ...buildCards(3)] });
  seedSet(transaction, {
    id: 'set-2',
    name: 'Genetics',
    cards: buildCards(1, { srs: { dueAt: TEST_START_TIME + MINUTE_MS } }),
  });
}

/** Renders "Cell structure" (5 cards, 2 due) and "Genetics" (1 card, due in a minute). */
export function renderLibrary(options = {}) {
  return renderApp({ path: '/library', seed: seedLibrary, ...options });
}

/** Renders `set-1`, which has 11 cards in chunks of 5 unless `setOptions` overrides them. */
export function renderSet(setOptions = {}, appOptions = {}) {
  const seed = (transaction) =>
    seedSet(transaction, { cards: buildCards(11), flockSize: 5, ...setOptions });
  return renderApp({ path: '/sets/set-1', seed, ...appOptions });
}
