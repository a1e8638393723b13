import { getPartLineRange } from './range-name';

test('numbers the lines of a part from the first line of its passage', () => {
  const parts = [{ lines: [[], [], [], []] }, { lines: [[], []] }];

  expect(getPartLineRange(parts, 1, 9)).toEqual({ first: 13, last: 14 });
});
