import { insertCards } from '@/db/cards/insert-cards';

import { shareSetCsv } from './share-set-csv';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { startTestRuntime } from '../../../test/support/test-runtime';

const TEXT_CARD = { front: 'nido', back: 'nest' };
const PICTURE_CARD = { front: '', back: 'heron', frontMedia: ['heron.png'] };

async function shareSet({ cards, hasReverseCards = false }) {
  const runtime = await startTestRuntime({
    seed(transaction) {
      seedSet(transaction, { hasReverseCards });
      insertCards(transaction, 'set-1', cards);
    },
  });
  await shareSetCsv(runtime, { id: 'set-1', name: 'Birds' });
  return {
    lines: runtime.services.files.sharedFiles[0]?.text.trim().split('\r\n'),
    toastMessage: runtime.toastStore.getState().toast?.message,
  };
}

test('adds a Topic column when a card has a topic', async () => {
  const { lines } = await shareSet({
    cards: [TEXT_CARD, { front: 'ala', back: 'wing', topic: 'Body' }],
  });

  expect(lines).toEqual(['Front,Back,Topic', 'nido,nest,', 'ala,wing,Body']);
});

test('writes one record for cloze siblings', async () => {
  const { lines } = await shareSet({ cards: [{ front: '{{c1::a}} and {{c2::b}}', back: '' }] });

  expect(lines).toEqual(['Front,Back', '{{c1::a}} and {{c2::b}},']);
});

test('writes one record for a card with a reverse', async () => {
  const { lines } = await shareSet({ hasReverseCards: true, cards: [TEXT_CARD] });

  expect(lines).toEqual(['Front,Back', 'nido,nest']);
});

test('writes every card of a set of several pages', async () => {
  const { lines } = await shareSet({ cards: buildCards(450) });

  expect(new Set(lines).size).toBe(451);
});

test('omits a card whose front is only an image', async () => {
  const { lines } = await shareSet({ cards: [PICTURE_CARD, TEXT_CARD] });

  expect(lines).toEqual(['Front,Back', 'nido,nest']);
});

test('reports the omitted cards', async () => {
  const { toastMessage } = await shareSet({ cards: [PICTURE_CARD, TEXT_CARD] });

  expect(toastMessage).toBe('A CSV holds only text, so 1 picture or sound card was left out.');
});

test('reports the image that a text card loses', async () => {
  const { toastMessage } = await shareSet({ cards: [{ ...TEXT_CARD, backMedia: ['nest.png'] }] });

  expect(toastMessage).toBe('A CSV holds only text, so pictures and sounds were left out.');
});

test('shares no file when every card is omitted', async () => {
  const { lines } = await shareSet({ cards: [PICTURE_CARD] });

  expect(lines).toBeUndefined();
});
