import { listBacks, listSides } from '../../../../test/support/short-outline';

const OPTIONS = '(1) Lark\n(2) Owl\n(3) Rook\n(4) Wren';

test.each(['Ans: (2)', 'Answer: Owl', 'Correct answer: 2) Owl', 'Show answer\n2. Owl'])(
  'reads the key %j',
  (key) => {
    expect(listSides(`### Q1. Which hoots?\n${OPTIONS}\n${key}`)).toEqual([
      [`Which hoots?\n${OPTIONS}`, '(2) Owl'],
    ]);
  },
);

test.each(['7. ', '### Q7. '])('reads a stem without a question mark after %j', (label) => {
  expect(listSides(`${label}The bird that hoots is the\n${OPTIONS}\nAns: 2`)).toEqual([
    [`The bird that hoots is the\n${OPTIONS}`, '(2) Owl'],
  ]);
});

test('reads two options below a question', () => {
  expect(listBacks('1. Which hoots?\n(1) Lark\n(2) Owl\nAns: (2)')).toEqual(['(2) Owl']);
});

test('does not take question 5 for a fifth option', () => {
  const text = `4. The hooter is the\n${OPTIONS}\nAns: 2\n5. The smallest is the\n${OPTIONS}\nAns: 4`;

  expect(listBacks(text)).toEqual(['(2) Owl', '(4) Wren']);
});

test('does not take the steps of a calculation for options', () => {
  expect(listBacks('### Q1. Halve 3 + 1\n1. Add\n2. Halve\nAnswer: 2')).not.toContain('2. Halve');
});

test.each([
  ['① Lark\n② Owl\n③ Rook\n④ Wren', '정답: ②', '② Owl'],
  ['а) Lark\nб) Owl\nв) Rook\nг) Wren', 'Ответ: б) Owl', 'б) Owl'],
  ['А. Lark\nБ. Owl\nВ. Rook\nГ. Wren', 'Ответ: Б', 'Б. Owl'],
  ['α) Lark\nβ) Owl\nγ) Rook\nδ) Wren', 'Απάντηση: β', 'β) Owl'],
])('reads the options %j', (options, key, expectedBack) => {
  expect(listSides(`1. The hooter is the\n${options}\n${key}`)).toEqual([
    [`The hooter is the\n${options}`, expectedBack],
  ]);
});

test('does not cut a key with two symbols to the first', () => {
  expect(listBacks('Which hoot?\n① Owl\n② Lark\n③ Dove\n정답: ①, ③')[0]).toContain('①, ③');
});

test('takes no number after an unknown label for a key', () => {
  expect(listBacks(`Which birds are there?\n${OPTIONS}\nTotal: 4`)).toEqual([
    `${OPTIONS}\nTotal: 4`,
  ]);
});

describe('options that combine lettered statements', () => {
  const STEM = 'Which are owls?\nA) Tawny\nB) Lark\nC) Barn';
  const COMBINATIONS = '(1) A and B\n(2) A and C';

  test.each(['', 'Choose the correct answer:\n'])('follow the prompt %j', (prompt) => {
    expect(listSides(`1. ${STEM}\n${prompt}${COMBINATIONS}\nAns: (2)`)).toEqual([
      [`${STEM}\n${prompt}${COMBINATIONS}`, '(2) A and C'],
    ]);
  });

  test('can be bullets with escaped numbers', () => {
    expect(listBacks(`### Q1. ${STEM}\n\n- 1\\) A and B\n- 2\\) A and C\n\nAnswer: 2`)).toEqual([
      '2) A and C',
    ]);
  });

  test('end above the next question', () => {
    const text = `2. ${STEM}\n${COMBINATIONS}\nAns: 2\n3. ${STEM}\n${COMBINATIONS}\nAns: 1`;

    expect(listBacks(text)).toEqual(['(2) A and C', '(1) A and B']);
  });
});
