import { createInputReader } from './input-reader';
import { enterLetters, INITIAL_RECITATION } from './recitation';
import { buildTextPassage } from '../../../test/builders/memorization-builders';

/** `inputTexts` are the successive texts of the input. */
function reciteInput(back, inputTexts) {
  const passage = buildTextPassage(back);
  const readInput = createInputReader();
  let recitation = INITIAL_RECITATION;
  const pendingTexts = inputTexts.map((text) =>
    readInput(text, (letters) => {
      const result = enterLetters(passage, recitation, letters);
      recitation = result.recitation;
      return result.pendingCount;
    }),
  );
  return { ...recitation, pendingText: pendingTexts.at(-1) };
}

test.each([
  ['pinyin', '床前明月', ['c', 'ch', 'chuang', '床', '床q', '床qian', '床前', '床前m', '床前明']],
  ['a pinyin phrase', '床前明月', ['chuang', "chuang'qian", 'chuang qian ming', '床前明']],
  ['zhuyin', '床前明月', ['ㄔ', 'ㄔㄨㄤˊ', '床', '床ㄑㄇ', '床前明']],
  ['kana converted to kanji', '古池や蛙', ['ふ', 'ふる', 'ふるいけや', '古池や']],
  ['romaji', 'さくらの', ['s', 'さ', 'さｋ', 'さく', 'さくr', 'さくら']],
  ['a voicing mark added to a kana', 'かぜがふく', ['か', 'かせ', 'かぜ', 'かぜか', 'かぜが']],
  ['repeated taps on a kana key', 'うたのこえ', ['あ', 'い', 'う', 'うた', 'うたな', 'うたの']],
  ['hiragana for katakana', 'コーヒーを飲む', ['こ', 'こーひー', 'コーヒー', 'コーヒーを']],
  ['a kana made small', 'きょうは', ['き', 'きよ', 'きょ', 'きょう']],
  ['Hangul initials', '나 보기가 역겨워 가실', ['ㄴ', 'ㄴㅂ', 'ㄴㅂㅇ']],
  ['Hangul syllables', '나 보기가 역겨워 가실', ['ㄴ', '나', '납', '나보', '나봉', '나보여']],
  ['Hangul initials that merge', '가을 산 하늘 아래', ['ㄱ', 'ㄳ', 'ㄳㅎ']],
  ['repeated taps on a Hangul key', '꽃 피는 봄 날', ['ㄱ', 'ㅋ', 'ㄲ', 'ㄲㅂ', 'ㄲㅍ', 'ㄲㅍㅂ']],
  ['Thai with vowel and tone marks', 'น้ำใจดี', ['น', 'น้', 'น้ำ', 'น้ำใ', 'น้ำใจ']],
])('accepts three words typed as %s', (_, back, inputTexts) => {
  expect(reciteInput(back, inputTexts)).toMatchObject({ wordIndex: 3, missedIndexes: [] });
});

test.each([
  ['a committed homophone', '床前', ['chuang', '窗']],
  ['a kana of another key', 'さくら', ['k', 'か']],
  ['a kana left unfinished', 'うた', ['あ', 'あた']],
  ['another Hangul initial', '나 보기가', ['ㅂ']],
])('counts %s as a mistake', (_, back, inputTexts) => {
  expect(reciteInput(back, inputTexts)).toMatchObject({ wordIndex: 0, missedIndexes: [0] });
});

test('returns the text that is still being composed', () => {
  expect(reciteInput('床前', ['床', '床qi']).pendingText).toBe('qi');
});

test('accepts a character after its pinyin was deleted and retyped', () => {
  expect(reciteInput('床前', ['cu', 'c', '', 'chuang', '床']).wordIndex).toBe(1);
});

test('needs all 20 characters of a Chinese poem', () => {
  const poem = '床前明月光，疑是地上霜。\n举头望明月，\n低头思故乡。';

  expect(reciteInput(poem, [poem])).toMatchObject({ wordIndex: 20, missedIndexes: [] });
});
