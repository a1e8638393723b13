import { getSpokenText } from './spoken-text';
import { findFormulas, hasFormula, removeFurigana, replaceWithReadings } from './text-runs';

test.each(['$5 and $6', 'C:\\(old', '\\(a\\]'])('finds no formula in %s', (text) => {
  expect(hasFormula(text)).toBe(false);
});

test('reads a spaced line break as part of its formula', () => {
  expect(findFormulas('\\[a \\\\[2pt] b\\]')).toMatchObject([
    { tex: 'a \\\\[2pt] b', isDisplay: true },
  ]);
});

test.each([
  ['食[た]べる', '食べる'],
  ['お 茶[ちゃ]を 飲[の]む', 'お茶を飲む'],
  ['to eat: 食べる[たべる]', 'to eat: 食べる'],
  ['items[0] and 犬[noun]', 'items[0] and 犬[noun]'],
])('removes the furigana of %s', (text, expectedText) => {
  expect(removeFurigana(text)).toBe(expectedText);
});

test('replaces only the annotated word with its reading', () => {
  expect(replaceWithReadings('今日は食[た]べる')).toBe('今日はたべる');
});

test.each([
  ['So \\(E = mc^2\\).', 'So E equals mc squared.'],
  ['\\[\\frac{a + 1}{\\sqrt{b}}\\]', 'a plus 1 over root of b'],
  ['\\(10^{-23}\\,\\text{J}\\)', '10 to the power of minus 23 J'],
  ['\\(\\ce{C + O -> CO}\\)', 'C plus O yields CO'],
  ['\\(V_mI\\)', 'V sub m I'],
  ['\\(\\int_0^1 x\\)', 'integral from 0 to 1 x'],
  ['食[た]べる', '食べる'],
])('speaks %s', (text, expectedText) => {
  expect(getSpokenText(text)).toBe(expectedText);
});
