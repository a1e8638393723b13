import { advanceCursor, insertTemplate, startFormula } from './formula-input';

/** Reads a field whose cursor is at the "|" of `markedText`. */
function parseField(markedText) {
  const index = markedText.indexOf('|');
  return { text: markedText.replace('|', ''), selection: { start: index, end: index } };
}

test('starts a formula around the selection', () => {
  expect(startFormula({ text: 'so x', selection: { start: 3, end: 4 } })).toEqual(
    parseField('so \\(x|\\)'),
  );
});

test('puts the cursor in the numerator of a new fraction', () => {
  expect(insertTemplate(parseField('\\(|\\)'), '\\frac{|}{}')).toEqual(
    parseField('\\(\\frac{|}{}\\)'),
  );
});

test.each([
  ['\\(\\frac{1|}{}\\)', '\\(\\frac{1}{|}\\)'],
  ['\\(\\frac{1}{2|}\\)', '\\(\\frac{1}{2}|\\)'],
  ['\\(x|\\) {a}', '\\(x\\)| {a}'],
])('advances the cursor of %s', (markedText, expectedText) => {
  expect(advanceCursor(parseField(markedText))).toEqual(parseField(expectedText));
});
