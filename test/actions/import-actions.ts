import { listCards } from '@/db/cards/cards';
import { listSetChoices } from '@/db/library/set-choices';

import { enterText, pressControl, runAndSettle } from './user-actions';
import { buildCards } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

export const TWO_CARD_NOTES = 'nido – nest\nala – wing';

const PREVIEW_TIMEOUT_MS = 500;

export function waitForPreview() {
  return runAndSettle(() => jest.advanceTimersByTime(PREVIEW_TIMEOUT_MS));
}

/** Returns the cards of `buildCards` as tab-separated notes. */
export function buildNotes(cardCount) {
  return buildCards(cardCount)
    .map(({ front, back }) => `${front}\t${back}`)
    .join('\n');
}

export async function pasteNotes(text) {
  await enterText('Your notes', text);
  await waitForPreview();
}

export function renderImport(options = {}) {
  return renderApp({ path: '/import', ...options });
}

export async function renderWithNotes(text = TWO_CARD_NOTES, options = {}) {
  const runtime = await renderImport(options);
  await pasteNotes(text);
  return runtime;
}

/** Takes the parameters of `setPickedFile` after `services`, and returns the picked file. */
export async function openNotesFile({ files }, ...fileParameters) {
  const file = files.setPickedFile(...fileParameters);
  await pressControl('Open a file');
  await waitForPreview();
  return file;
}

/** Returns every card in library order as `[front, back]`. */
export function readSavedCards(database) {
  return listSetChoices(database)
    .flatMap(({ id }) => listCards(database, id, 10_000))
    .map(({ front, back }) => [front, back]);
}
