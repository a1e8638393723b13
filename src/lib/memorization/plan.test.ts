import { buildPlan } from './plan';
import { getRangeName } from './range-name';
import { buildCards } from '../../../test/builders/library-builders';
import { buildCardParts, buildNumberedCards } from '../../../test/builders/memorization-builders';

function buildCouplets(count) {
  return buildNumberedCards(Array(count).fill('Snow falls,\nWe wait.'));
}

function listStepRanges(cards) {
  const { steps } = buildPlan(buildCardParts(cards), []);
  return steps.map(({ kind, startIndex, endIndex }) =>
    kind === 'part' ? `${endIndex}` : `${startIndex + 1}-${endIndex}`,
  );
}

test('joins each part to the earlier ones', () => {
  expect(listStepRanges(buildCouplets(4)).join(' ')).toBe('1 2 1-2 3 1-3 4 1-4');
});

test('joins a longer text in sections of five parts', () => {
  expect(listStepRanges(buildCouplets(12)).slice(8).join(' ')).toBe(
    '1-5 6 7 6-7 8 6-8 9 6-9 10 6-10 1-10 11 12 11-12 1-12',
  );
});

test('recites more than half of 50 parts only in the last step', () => {
  const { steps } = buildPlan(buildCardParts(buildCouplets(50)), []);

  expect(steps.filter(({ startIndex, endIndex }) => endIndex - startIndex > 25)).toMatchObject([
    { kind: 'whole' },
  ]);
});

test('does not join unrelated cards before the last step', () => {
  expect(listStepRanges(buildCards(3)).join(' ')).toBe('1 2 3 1-3');
});

test('has no steps without parts', () => {
  expect(listStepRanges([])).toEqual([]);
});

test.each([
  ['a poem by its lines', buildCouplets(4), { unit: 'line', first: 3, last: 6 }],
  [
    'prose by its parts',
    buildNumberedCards(['A.', 'B.', 'C.']),
    { unit: 'part', first: 2, last: 3 },
  ],
  ['questions by their cards', buildCards(3), { unit: 'card', first: 2, last: 3 }],
  [
    'verses by their reference',
    [4, 5, 6].map((number) => ({
      front: `Psalm 23:${number}`,
      back: 'A.',
      sequenceNumber: number,
    })),
    { unit: 'label', label: 'Psalm 23:5–6' },
  ],
])('names a range of %s', (_, cards, expectedName) => {
  const plan = buildPlan(buildCardParts(cards), []);

  expect(getRangeName(plan, { startIndex: 1, endIndex: 3 }, 0)).toEqual(expectedName);
});
