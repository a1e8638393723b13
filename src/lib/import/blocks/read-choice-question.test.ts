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
    '## Answer key\n\n1-b, 2-a',
    'ANSWER KEY\n| No. | Key |\n|-|-|\n| 1 | B |\n| 2 | A |',
  ])('gives each question its key: %j', (section) => {
    expect(listBacks(QUIZ + section)).toEqual(['B) Owl', 'A) Wren']);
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
