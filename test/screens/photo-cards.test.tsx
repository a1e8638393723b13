import { countAllCards } from '@/db/cards/cards';

import { pressButtons } from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { buildPickedImage } from '../fakes/image-picker.fake';
import { renderApp } from '../support/render-app';

async function pickTwoPhotos(otherCardCount) {
  const runtime = await renderApp({
    path: '/sets/set-1',
    seed(transaction) {
      seedSet(transaction);
      seedSet(transaction, { id: 'set-2', cards: buildCards(otherCardCount) });
    },
  });
  runtime.services.imagePicker.pickImages.mockResolvedValue([
    buildPickedImage(),
    buildPickedImage(),
  ]);
  await pressButtons(['Add from photos', /^Choose from your photos/]);
  return runtime;
}

test('creates one card for each photo', async () => {
  const { database } = await pickTwoPhotos(0);

  expect(countAllCards(database)).toBe(2);
});

test('saves the cards over the free limit after a purchase', async () => {
  const { database } = await pickTwoPhotos(1999);

  await pressButtons(['See Pro', /^Buy/]);

  expect(countAllCards(database)).toBe(2001);
});
