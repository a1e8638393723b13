import { enterLetters, getAccuracyPercent, INITIAL_RECITATION, revealWord } from './recitation';
import { extractBaseLetters } from './typed-letters';
import { buildTextPassage } from '../../../test/builders/memorization-builders';

function reciteText(back, typedText) {
  const letters = extractBaseLetters(typedText);
  return enterLetters(buildTextPassage(back), INITIAL_RECITATION, letters).recitation;
}

test.each([
  ['letter case', 'Snow falls softly', 'sFS'],
  ['accents in the text', 'Élève à Århus', 'eaa'],
  ['accents in the input', 'every apple orchard', 'éàö'],
  ['letters with strokes or ligatures', 'Łódź øl œuvre', 'loo'],
  ['Cyrillic letter case', 'Москва ёлка Юг', 'мею'],
  ['curly quotes', '“Snow,” ‘she’ said', 'sss'],
  ['apostrophes', '’Tis winter’s end', 'twe'],
  ['a pilcrow', '¶ Snow ¶ falls — softly ¶', 'sfs'],
  ['an ʻokina', 'ka ʻohana nui', 'kon'],
  ['a number', 'Over 15,000 seeds', 'o1s'],
])('counts no mistake for %s', (_, back, typedText) => {
  expect(reciteText(back, typedText)).toMatchObject({ wordIndex: 3, missedIndexes: [] });
});

test('stays on a word after a wrong letter', () => {
  expect(reciteText('Snow falls', 'sx').wordIndex).toBe(1);
});

test('marks a word once for several wrong letters', () => {
  expect(reciteText('Snow falls', 'sxyf').missedIndexes).toEqual([1]);
});

test('ignores letters after the last word', () => {
  expect(reciteText('Snow falls', 'sfxx')).toMatchObject({ wordIndex: 2, missedIndexes: [] });
});

test('passes a word that the keyboard cannot type with a hint', () => {
  expect(revealWord(buildTextPassage('雪 falls'), INITIAL_RECITATION)).toMatchObject({
    wordIndex: 1,
    missedIndexes: [0],
  });
});

test('never rounds the accuracy up to 100', () => {
  expect(getAccuracyPercent(1000, 1)).toBe(99);
});
