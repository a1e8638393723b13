import { buildCards } from '../builders/library-builders';
import { buildStudyDevice } from '../builders/study-builders';
import { renderApp } from '../support/render-app';

/** Renders a study session of `cardCount` cards in chunks of 5. */
export function renderStudy(cardCount, { query = '', ...setOptions } = {}) {
  return renderApp(
    buildStudyDevice(`/study/set-1${query}`, {
      cards: buildCards(cardCount),
      flockSize: 5,
      ...setOptions,
    }),
  );
}
