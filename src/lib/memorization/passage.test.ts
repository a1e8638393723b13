import fc from 'fast-check';

import { getWordExcerpt } from './passage';
import { buildTextPassage } from '../../../test/builders/memorization-builders';

function listBlockLengths(back) {
  return buildTextPassage(back).blocks.map(({ cells }) => cells.length);
}

test('numbers words across parts', () => {
  expect(buildTextPassage('Snow falls.', 'The wood sleeps.').parts).toMatchObject([
    { startIndex: 0, endIndex: 2 },
    { startIndex: 2, endIndex: 5 },
  ]);
});

test.each([
  ['Chinese by character', '床前，OK了', ['床', '前', 'OK', '了']],
  ['Japanese without its furigana', '人々の 海[うみ]', ['人々', 'の', '海']],
  ['Thai by grapheme cluster', 'น้ำใจดี', ['น้ำ', 'ใ', 'จ', 'ดี']],
  ['no stage direction', '[Aside,\nsoftly.] Go now. [Exit.]', ['Go', 'now']],
  ['no formula', String.raw`Area \(\pi r^2\) here`, ['Area', 'here']],
])('tests %s', (_, back, expectedWords) => {
  expect(buildTextPassage(back).words.map(({ text }) => text)).toEqual(expectedWords);
});

test('keeps a stage direction for display', () => {
  expect(buildTextPassage('[Aside] Go').blocks[0].cells).toMatchObject([
    { kind: 'stageDirection', text: '[Aside]' },
    { kind: 'word', text: 'Go' },
  ]);
});

test('attaches punctuation to the adjacent word', () => {
  expect(buildTextPassage('¶ Say, “well-fed.”').words).toMatchObject([
    { prefix: '¶ ', text: 'Say', suffix: ',', hasSpaceAfter: true },
    { prefix: '“', text: 'well', suffix: '-', hasSpaceAfter: false },
    { prefix: '', text: 'fed', suffix: '.”' },
  ]);
});

test('keeps every visible character of a line that has a word', () => {
  const lines = fc.string({ unit: fc.constantFrom(...'ab1 ’“”.,-¶') });
  fc.assert(
    fc.property(lines, lines, (start, end) => {
      const { words } = buildTextPassage(`${start}x${end}`);
      const text = words.map((word) => word.prefix + word.text + word.suffix).join('');

      expect(text.replaceAll(' ', '')).toBe(`${start}x${end}`.replaceAll(' ', ''));
    }),
    { seed: 1 },
  );
});

test('splits a long line at a sentence end', () => {
  expect(listBlockLengths('Snow falls softly. '.repeat(20))).toEqual([42, 18]);
});

test('splits a line without punctuation every 80 words', () => {
  expect(listBlockLengths('snow '.repeat(170))).toEqual([80, 80, 10]);
});

test('excerpts three words on each side, across a line break', () => {
  const passage = buildTextPassage('One two three four.\n“Five,” six seven eight nine.');

  expect(getWordExcerpt(passage, 4)).toEqual({
    textBefore: 'two three four. “',
    text: 'Five',
    textAfter: ',” six seven eight',
  });
});
