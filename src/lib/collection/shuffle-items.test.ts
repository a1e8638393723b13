import { shuffleItems } from './shuffle-items';

test('keeps every item', () => {
  expect(shuffleItems([1, 2, 3, 4, 5], 7).sort()).toEqual([1, 2, 3, 4, 5]);
});

test('reaches all 24 orders of four items from consecutive timestamps', () => {
  const orders = Array.from({ length: 300 }, (_, index) =>
    shuffleItems([1, 2, 3, 4], 1_800_000_000_000 + index).join(),
  );

  expect(new Set(orders).size).toBe(24);
});
