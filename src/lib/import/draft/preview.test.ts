import { buildPreview, findDuplicateKeys, omitExcludedCards } from './preview';

test.each([
  [' \n', 'blank'],
  ['nido – nest', 'ready'],
  ['An unfinished line', 'noCards'],
  ['The frost lies thick\nThe small birds gather', 'verseSuggested'],
  ['The frost lies thick\nThe light is low\nWho hid the seed?\nWho saw it go?', 'verseSuggested'],
])('gives %j the status %s', (text, expectedStatus) => {
  expect(buildPreview(text, 'auto').status).toBe(expectedStatus);
});

test('accepts exactly 50,000 cards', () => {
  expect(buildPreview('a\tb\n'.repeat(50_000), 'auto').cards).toHaveLength(50_000);
});

test('refuses 50,001 cards', () => {
  expect(buildPreview('a\tb\n'.repeat(50_001), 'auto')).toMatchObject({
    status: 'tooManyCards',
    cards: [],
  });
});

test('keeps a card excluded when a line is added above it', () => {
  const excludedKeys = new Set([buildPreview('nido – nest', 'auto').cards[0].key]);

  const { cards } = buildPreview('ala – wing\nnido – nest', 'auto');

  expect(omitExcludedCards(cards, excludedKeys)).toMatchObject([{ front: 'ala' }]);
});

test('excludes only one of two identical cards', () => {
  const { cards } = buildPreview('nido – nest\nnido – nest', 'auto');

  expect(omitExcludedCards(cards, new Set([cards[1].key]))).toHaveLength(1);
});

test('flags a duplicate only when both sides are equal', () => {
  const { cards } = buildPreview('nido – nest\nnido – home', 'auto');

  const duplicateKeys = findDuplicateKeys(cards, [{ front: 'nido', back: 'nest' }]);

  expect(omitExcludedCards(cards, duplicateKeys)).toMatchObject([{ back: 'home' }]);
});
