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

  expect(cardMatches).toMatchObject([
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

test.each([
  ['education', 'cat'],
  ['education', 'category'],
  ['category', 'Is education for a cat?'],
  ['a cat', 'Cat'],
])('ranks before it cuts 250 cards of "%s" ahead of "%s"', async (commonFront, bestFront) => {
  const fronts = await searchFronts([...Array(250).fill(commonFront), bestFront], 'cat');

  expect(fronts[0]).toBe(bestFront);
});

test('ranks a query with wildcard characters as text', async () => {
  expect(await searchFronts(['b[i]* and more', 'b[i]*'], 'b[i]*')).toEqual([
    'b[i]*',
    'b[i]* and more',
  ]);
});

test('finds a card by its topic', async () => {
  const { cardMatches } = await searchCards(
    [{ topic: 'Digoxin', front: 'Class', back: '' }],
    'digoxin',
  );

  expect(cardMatches).toMatchObject([{ topic: 'Digoxin', title: 'Class' }]);
});

test.each(['食べる', 'たべる'])('finds a word with furigana by %s', async (queryText) => {
  expect(await searchFronts(['食[た]べる'], queryText)).toEqual(['食べる']);
});

test('lists the siblings of a cloze note once, without marks', async () => {
  const card = { kind: 'cloze', noteId: 'note-1', front: '{{c1::SA}} {{c2::node}}', back: '' };

  const { cardMatches } = await searchCards(
    [
      { ...card, variant: 1 },
      { ...card, variant: 2 },
    ],
    'sa node',
  );

  expect(cardMatches).toMatchObject([{ title: 'SA node' }]);
});
