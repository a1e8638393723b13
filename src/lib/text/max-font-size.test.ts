import { getMaxFontSize } from './max-font-size';

test('is limited by the longest word', () => {
  expect(getMaxFontSize('on pharmacokinetics', 200)).toBeCloseTo(21.6, 1);
});

test('is not limited by a script that wraps between characters', () => {
  expect(getMaxFontSize('細胞を顕微鏡で調べるときの注意', 200)).toBe(200);
});
