import fc from 'fast-check';

import { createStructureSharer } from './share-structure';

function shareStructure(previousValue, nextValue) {
  const shareValue = createStructureSharer();
  shareValue(previousValue);
  return shareValue(nextValue);
}

test('returns the previous value when the next one is equal', () => {
  const previousValue = { rows: [{ id: 1 }] };

  expect(shareStructure(previousValue, { rows: [{ id: 1 }] })).toBe(previousValue);
});

test('reuses the unchanged row of a changed list', () => {
  const previousRows = [{ id: 1 }, { id: 2 }];

  expect(shareStructure(previousRows, [{ id: 1 }, { id: 3 }])[0]).toBe(previousRows[0]);
});

test.each([
  ['a shorter array', [1, 2], [1]],
  ['a removed key', { id: 1, name: 'A' }, { id: 1 }],
  ['a replaced key without a value', { id: 1 }, { name: undefined }],
  ['a changed map', new Map([['a', 1]]), new Map([['a', 2]])],
])('returns the next value for %s', (_description, previousValue, nextValue) => {
  expect(shareStructure(previousValue, nextValue)).toStrictEqual(nextValue);
});

test('returns a value equal to the next one for any JSON values', () => {
  fc.assert(
    fc.property(fc.json(), fc.json(), (previousJson, nextJson) => {
      const sharedValue = shareStructure(JSON.parse(previousJson), JSON.parse(nextJson));

      expect(JSON.stringify(sharedValue)).toBe(nextJson);
    }),
  );
});
