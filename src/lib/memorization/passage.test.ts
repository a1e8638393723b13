import fc from 'fast-check';

import { buildPassage, getWordExcerpt } from './passage';

function buildTextPassage(back) {
  return buildPassage([{ id: 'card-1', front: 'Verse 1', back }]);
}

function listBlockLengths(back) {
  return buildTextPassage(back).blocks.map(({ words }) => words.length);
}

test('numbers words across cards', () => {
  const { cards } = buildPassage([
    { id: 'card-1', front: 'Verse 1', back: 'Snow falls.' },
    { id: 'card-2', front: 'Verse 2', back: 'The wood sleeps.' },
  ]);

  expect(cards).toEqual([
    { id: 'card-1', endIndex: 2 },
    { id: 'card-2', endIndex: 5 },
  ]);
});

test('labels only the first line of a card', () => {
  expect(buildTextPassage('Snow falls.\nWe wait.').blocks.map(({ label }) => label)).toEqual([
    'Verse 1',
    '',
  ]);
});

test('uses the front of a card without a back as unlabelled text', () => {
  const { blocks } = buildPassage([{ id: 'card-1', front: 'Snow falls', back: '' }]);

  expect(blocks).toMatchObject([{ label: '', words: [{ text: 'Snow' }, { text: 'falls' }] }]);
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

test('takes the direction of a line from its first letter', () => {
  expect(buildTextPassage('12 שלג יורד').blocks[0].isRightToLeft).toBe(true);
});

test('excerpts three words on each side, across a line break', () => {
  const passage = buildTextPassage('One two three four.\n“Five,” six seven eight nine.');

  expect(getWordExcerpt(passage, 4)).toEqual({
    textBefore: 'two three four. “',
    text: 'Five',
    textAfter: ',” six seven eight',
  });
});
