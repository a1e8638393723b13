import { applyDirection, splitBidiRuns } from './bidi-runs';
import { buildTextPassage } from '../../../test/builders/memorization-builders';

function splitLine(line) {
  return splitBidiRuns(buildTextPassage(line).blocks[0].cells);
}

function listEmbeddedTexts(line) {
  const { isRightToLeft, runs } = splitLine(line);
  return runs
    .filter((run) => run.isRightToLeft !== isRightToLeft)
    .map(({ cells }) => cells.map(({ prefix, text, suffix }) => prefix + text + suffix));
}

test('takes the direction of a line from its first letter', () => {
  expect(splitLine('12 שלג יורד').isRightToLeft).toBe(true);
});

test.each([
  ['a Latin name in Arabic', 'أسكن في New York الآن', [['New', 'York']]],
  ['a Hebrew phrase in English', 'Say שלום עליכם twice', [['שלום', 'עליכם']]],
  ['a name without its outer punctuation', 'בעיר (New York), היום', [['New', 'York']]],
  ['a verse reference in Hebrew', 'תהלים 23:5 אומר', [['23:', '5']]],
  ['nothing for a number in parentheses', 'פרק (2) ראשון', []],
])('embeds %s', (_, line, expectedTexts) => {
  expect(listEmbeddedTexts(line)).toEqual(expectedTexts);
});

test('surrounds a right-to-left bracket with direction marks', () => {
  expect(applyDirection('(', true)).toBe('\u200F(\u200F');
});
