import { parseNotes } from '../parse-notes';

const QUESTION = '1. Which bird hunts at night?\nA. Lark\nB. Owl\nC. Nightjar';
const FRONT = 'Which bird hunts at night?\nA) Lark\nB) Owl\nC) Nightjar';

function listBacks(text) {
  return parseNotes(text, 'auto').cards.map(({ back }) => back);
}

test.each([
  ['**Answer: B) Owl**', 'B) Owl'],
  ['Ans. (b)', 'B) Owl'],
  ['The correct answer is B.', 'B) Owl'],
  ['Answer: owl', 'B) Owl'],
  ['ANS: B PTS: 1\nDIF: Easy REF: p. 4', 'B) Owl'],
  ['Correct Answer: BC', 'B) Owl\nC) Nightjar'],
  ['Answer: b and c', 'B) Owl\nC) Nightjar'],
  ['Answer: B - it sees well', 'B) Owl\nit sees well'],
  ['Answer: B\n\nExplanation: it sees well', 'B) Owl\nExplanation: it sees well'],
  ['Answer: B\n\nExplanation: <https://example.org>', 'B) Owl'],
  ['Answer: A barn owl', 'A barn owl'],
  ['', ''],
])('reads the key %j', (key, back) => {
  expect(parseNotes(`${QUESTION}\n\n${key}`, 'auto').cards).toMatchObject([{ front: FRONT, back }]);
});

test.each(['B. Owl ✓', '*B. Owl', '**B. Owl**', 'B. Owl (correct)'])(
  'reads the tick of %s',
  (option) => {
    const { cards } = parseNotes(QUESTION.replace('B. Owl', option), 'auto');

    expect(cards).toMatchObject([{ front: FRONT, back: 'B) Owl' }]);
  },
);

test.each([
  ['on one line', 'Which bird hunts at night?\n(a) Lark (b) Owl (c) Nightjar'],
  ["on the question's line", '1. Which bird hunts at night? A) Lark B) Owl C) Nightjar'],
  ['without spaces', '1.Which bird hunts at night?\nA.Lark\nB.Owl\nC.Nightjar'],
  ['after a blank for the answer', '____ 1. Which bird hunts at night?\na)Lark\nb)Owl\nc)Nightjar'],
  ['with colons', 'Which bird hunts at night?\nA: Lark\nB: Owl\nC: Nightjar'],
  [
    'between blank lines',
    '### Question 1\n\nWhich bird hunts at night?\n\na) Lark\n\nb) Owl\n\nc) Nightjar',
  ],
])('reads options %s', (_name, text) => {
  expect(parseNotes(`${text}\nAnswer: B`, 'auto').cards).toMatchObject([
    { front: FRONT, back: 'B) Owl' },
  ]);
});

describe('answer section', () => {
  const QUIZ = `${QUESTION}\n\n2. The smallest is the\nA. Wren\nB. Rook\n\n`;

  test.each([
    'Answers\n1. B\n2. A',
    'Answers: 1. B 2. A',
    'Key\n1. B\n2. A',
    'Answer Section\n1. ANS: B PTS: 1\n2. ANS: A PTS: 1',
    '## Answer key\n\n1-b, 2-a',
    'ANSWER KEY\n| No. | Key |\n|-|-|\n| 1 | B |\n| 2 | A |',
  ])('gives each question its key: %j', (section) => {
    expect(listBacks(QUIZ + section)).toEqual(['B) Owl', 'A) Wren']);
  });

  test('answers statements among the questions', () => {
    expect(listBacks(`${QUIZ}3. Emus fly.\n\nAnswers\n1. B\n2. A\n3. False`)).toEqual([
      'B) Owl',
      'A) Wren',
      'False',
    ]);
  });

  test('answers an exam of only statements', () => {
    expect(listBacks('1. Owls fly.\n2. Emus fly.\n\nAnswers\n1. True\n2. False')).toEqual([
      'True',
      'False',
    ]);
  });

  test('gives no key to a number that two sections share', () => {
    expect(listBacks(`# Day\n${QUESTION}\n# Night\n${QUESTION}\n\nAnswers\n1. B`)).toEqual([
      '',
      '',
    ]);
  });
});

test('keeps lettered statements above checkboxes in the stem', () => {
  const text = '## Q1. Which fly?\n\nA. Owl\nB. Emu\n\n- [x] Only A\n- [ ] Both';

  expect(parseNotes(text, 'auto').cards).toMatchObject([
    { front: 'Which fly?\nA. Owl\nB. Emu\nA) Only A\nB) Both', back: 'A) Only A' },
  ]);
});

test('reads on after an option of several lines', () => {
  expect(listBacks('Which adds 1?\n- [ ] x = 1\n      y = 2\n- [x] x++')).toEqual(['B) x++']);
});

test('reads a statement in a heading as a stem', () => {
  expect(listBacks('### Owls hunt at night.\n\n- [x] Yes\n- [ ] No')).toEqual(['A) Yes']);
});

test('keeps the boxes of a to-do list', () => {
  expect(listBacks('## Tasks\n- [x] Read\n- [ ] Revise')).toEqual(['[x] Read\n[ ] Revise']);
});

test.each([' ', '\t'])('reads options in two columns that %j separates', (gap) => {
  const options = 'a.|Lark|c.|Owl\nb.|Wren|d.|Rook'.replaceAll('|', gap);

  expect(parseNotes(`1. Which hoots?\n${options}\nANS: C`, 'auto').cards).toMatchObject([
    { front: 'Which hoots?\nA) Lark\nB) Wren\nC) Owl\nD) Rook', back: 'C) Owl' },
  ]);
});

test('reads numbered options', () => {
  expect(parseNotes('1. Which hoots?\n(1) Lark\n(2) Owl\nAns: (2)', 'auto').cards).toMatchObject([
    { front: 'Which hoots?\n(1) Lark\n(2) Owl', back: '(2) Owl' },
  ]);
});

test('reads "Key" as an answer where no keys follow it', () => {
  expect(listBacks('1. What opens a lock?\nKey\n2. What hoots?\nOwl')).toEqual(['Key', 'Owl']);
});

test.each(['Click to reveal answer', 'View answer', 'Show answer and explanation'])(
  'finds the key behind the summary %j',
  (summary) => {
    const text = `1. Which one hoots?\nA) Crow\nB) Owl\n\n<details><summary>${summary}</summary>\n\n**Answer: B**\n\n</details>`;

    expect(listBacks(text)).toEqual(['B) Owl']);
  },
);
