import { searchLibrary } from './search-library';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

async function searchCards(cards, queryText) {
  const transaction = await createTestTransaction();
  seedSet(transaction, { name: 'Français', cards });
  return searchLibrary(transaction.database, queryText);
}

async function searchFronts(fronts, queryText) {
  const { cardMatches } = await searchCards(
    fronts.map((front) => ({ front, back: '' })),
    queryText,
  );
  return cardMatches.map(({ title }) => title);
}

test.each([
  ['eleve', 'Élève'],
  ['москва', 'Москва'],
  ['  CAFÉ ', 'cafe'],
  ['%', '100%'],
  ['_', 'snake_case'],
  ["'", 'Lord’s'],
  ['"', 'say "hello"'],
  ['text second', 'Second long text'],
])('finds only the matching card for %j', async (queryText, front) => {
  expect(await searchFronts(['Other text', front], queryText)).toEqual([front]);
});

test('names the set of a card whose back matches', async () => {
  const { cardMatches } = await searchCards([{ front: 'nid', back: 'nest' }], 'nest');

  expect(cardMatches).toEqual([
    { kind: 'card', id: 'set-1-card-1', title: 'nid', body: 'nest', parentName: 'Français' },
  ]);
});

test('finds a set by its name', async () => {
  const { setMatches } = await searchCards([], 'francais');

  expect(setMatches).toMatchObject([{ id: 'set-1', title: 'Français', parentName: 'Biology' }]);
});

test('finds nothing for a blank query', async () => {
  expect(await searchFronts(['one two'], ' ')).toEqual([]);
});

test('ranks an exact front above a phrase above scattered words', async () => {
  const fronts = await searchFronts(['wall of a cell', 'a cell wall', 'Cell wall'], 'cell wall');

  expect(fronts).toEqual(['Cell wall', 'a cell wall', 'wall of a cell']);
});

test('accepts a query of thousands of words', async () => {
  const queryText = Array.from({ length: 3000 }, (_, index) => `word${index}`).join(' ');

  expect(await searchFronts(['word1'], queryText)).toEqual([]);
});

test.each([
  [200, false],
  [201, true],
])('reports %i matching cards with isTruncated %s', async (cardCount, isTruncated) => {
  expect(await searchCards(buildCards(cardCount), 'question')).toMatchObject({ isTruncated });
});
