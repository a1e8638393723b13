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
  ['**Answer** B', 'B) Owl'],
  ['The answer is (b)', 'B) Owl'],
  ['✅ Answer: B', 'B) Owl'],
  ['-> Answer: B', 'B) Owl'],
  ['#### Answer: B', 'B) Owl'],
  ['Respuesta: b) Owl', 'B) Owl'],
  ['答案：B', 'B) Owl'],
  ['b', 'B) Owl'],
  ['---\nB', 'B) Owl'],
  ['B. Owl', 'B) Owl'],
  ['✅ B) Owl', 'B) Owl'],
  ['<details><summary>Answer</summary>B</details>', 'B) Owl'],
  ['Answer: ✅ (B) Owl', 'B) Owl'],
  ['Answer:\nB is correct.', 'B) Owl'],
  ['Answer: B and C are correct', 'B) Owl\nC) Nightjar'],
  ['<details><summary>Answer · Birds</summary>\n\n**B — owl.**\n\n</details>', 'B) Owl'],
  ['Answer -B', 'B) Owl'],
  ['Option B is correct.', 'B) Owl'],
  ['Answer: B\nDiff: 1 Page Ref: 12\nSkill: Recall', 'B) Owl'],
  ['ANSWER: b\nPOINTS: 1\nDIFFICULTY: Easy', 'B) Owl'],
  ['Answer: ___', ''],
  ['', ''],
])('reads the key %j', (key, back) => {
  expect(parseNotes(`${QUESTION}\n\n${key}`, 'auto').cards).toMatchObject([{ front: FRONT, back }]);
});

test.each([
  'B. Owl ✓',
  '*B. Owl',
  '**B. Owl**',
  'B. Owl (correct)',
  '✅ B. Owl',
  '> B. Owl',
  'B. Owl <-- correct',
])('reads the tick of %s', (option) => {
  const { cards } = parseNotes(QUESTION.replace('B. Owl', option), 'auto');

  expect(cards).toMatchObject([{ front: FRONT, back: 'B) Owl' }]);
});

test.each([
  ['on one line', 'Which bird hunts at night?\n(a) Lark (b) Owl (c) Nightjar'],
  ["on the question's line", '1. Which bird hunts at night? A) Lark B) Owl C) Nightjar'],
  ['without spaces', '1.Which bird hunts at night?\nA.Lark\nB.Owl\nC.Nightjar'],
  ['after a blank for the answer', '____ 1. Which bird hunts at night?\na)Lark\nb)Owl\nc)Nightjar'],
  ['with line breaks of Markdown', 'Which bird hunts at night?\nA. Lark\\\nB. Owl\\\nC. Nightjar'],
  ['in checkboxes', 'Which bird hunts at night?\n- [ ] A) Lark\n- [ ] B) Owl\n- [ ] C) Nightjar'],
  [
    'below labels',
    '## Question 1\n**Question:**\nWhich bird hunts at night?\n\n**Options:**\nA. Lark\nB. Owl\nC. Nightjar',
  ],
  [
    'below a number with a tag',
    'Q1 (easy). Which bird hunts at night?\nA. Lark\nB. Owl\nC. Nightjar',
  ],
  [
    'below a wrapped bold stem',
    '**Q1. Which bird hunts\nat night?**\nA. Lark\nB. Owl\nC. Nightjar',
  ],
  [
    'below the fields of a question bank',
    '## Question 1\n**Difficulty**: Easy\n**Topic**: Owls\n\n**Question**:\nWhich bird hunts at night?\nA. Lark\nB. Owl\nC. Nightjar',
  ],
  [
    'below a number and a kind of question',
    '### Q001 · Single choice\n\nWhich bird hunts at night?\nA. Lark\nB. Owl\nC. Nightjar',
  ],
  ['below their letters', '1)\nWhich bird hunts at night?\n(A)\nLark\n(B)\nOwl\n(C)\nNightjar'],
  ['with hyphens', '1- Which bird hunts at night?\na- Lark\nb- Owl\nc- Nightjar'],
  ['with spaced hyphens', '1 - Which bird hunts at night?\na - Lark\nb - Owl\nc - Nightjar'],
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

test.each(['a.lark\nb.barn owl', '(A)lark\n(B)barn owl'])(
  'reads the unspaced options %j',
  (options) => {
    expect(listBacks(`1. Which hoots?\n${options}\nAnswer: b`)).toEqual(['B) barn owl']);
  },
);

test('reports the fields above a question as skipped', () => {
  const text = `## Question 1\nDifficulty: Easy\nQuestion:\n${QUESTION.slice(3)}`;

  expect(parseNotes(text, 'auto').skippedLines).toMatchObject([{ text: 'Difficulty: Easy' }]);
});

test('keeps a condition that looks like a field in the stem', () => {
  const [card] = parseNotes('Q1. Solve x² = 4.\nDomain: x > 0\nA. 2\nB. −2', 'auto').cards;

  expect(card.front).toBe('Solve x² = 4.\nDomain: x > 0\nA) 2\nB) −2');
});

test('keeps sentences about the options in the explanation', () => {
  const text = `${QUESTION}\nAnswer: B\nIt sees well.\n- **A** is a day bird\n- **B** is a hunter`;

  expect(listBacks(text)).toEqual(['B) Owl\nIt sees well.\n- A is a day bird\n- B is a hunter']);
});

test('keeps a review of the options below a labelled question in its explanation', () => {
  const text = `Q${QUESTION}\nAnswer: B\nThe others:\n(A) sings by day\n(B) hears well`;

  expect(listBacks(text)).toEqual(['B) Owl\nThe others:\n(A) sings by day\n(B) hears well']);
});

test('keeps the lettered parts of a worked solution off the front', () => {
  const text = 'Q1. How far does it fly?\n(a)\n$$d = 2$$\n(b)\n$$d = 3$$';

  expect(parseNotes(text, 'auto').cards[0].front).toBe('How far does it fly?');
});

test('ends an option below its letter at a blank line', () => {
  const text = 'Which hoots?\na.\nLark\nb.\nOwl\n\nWhich is black?\nRook';

  expect(parseNotes(text, 'auto').cards[0].front).toBe('Which hoots?\nA) Lark\nB) Owl');
});

test('removes the crosses of the wrong options', () => {
  const text = '1. Which bird hunts at night?\nA. Lark ❌\nB. Owl ✅\nC. Nightjar ❌';

  expect(parseNotes(text, 'auto').cards[0].front).toBe(FRONT);
});

test.each(['.', '、'])('reads Chinese options after %j', (mark) => {
  expect(listBacks(`1${mark}哪个会叫？\nA${mark}云雀\nB${mark}猫头鹰\n答案：B`)).toEqual([
    'B) 猫头鹰',
  ]);
});

test('takes no key from the answer that a student gave', () => {
  expect(listBacks(`${QUESTION}\nYour answer: A`)[0]).toBe('');
});

test('keeps lettered statements above checkboxes in the stem', () => {
  const text = '## Q1. Which fly?\n\nA. Owl\nB. Emu\n\n- [x] Only A\n- [ ] Both';

  expect(parseNotes(text, 'auto').cards).toMatchObject([
    { front: 'Which fly?\nA. Owl\nB. Emu\nA) Only A\nB) Both', back: 'A) Only A' },
  ]);
});

describe('numbered statements', () => {
  const STATEMENTS = '1. Owls fly\n2. Emus fly';
  const OPTIONS = '(a) 1 only\n(b) Both 1 and 2\nAnswer: a';

  test.each([
    ['5. Consider these:', 'Which is true?', 'Consider these:'],
    ['1. Consider these:\n', '\nWhich is true?\n', 'Consider these:'],
    ['Q5. Which is true?', '\nSelect the answer:', 'Which is true?'],
    ['Which is true?', 'Choose from the codes below', 'Which is true?'],
  ])('stay in the stem between %j and %j', (opening, closing, expectedOpening) => {
    const { cards } = parseNotes([opening, STATEMENTS, closing, OPTIONS].join('\n'), 'auto');

    expect(cards).toMatchObject([
      {
        front: `${expectedOpening}\n${STATEMENTS}\n${closing.trim()}\nA) 1 only\nB) Both 1 and 2`,
        back: 'A) 1 only',
      },
    ]);
  });

  test('are not the questions below a title', () => {
    const text = 'Maths quiz\n1. Define a root.\n2. The roots are\nA. 1 and 2\nB. 3\nAnswer: A';

    expect(parseNotes(text, 'auto').cards.at(-1).front).toBe('The roots are\nA) 1 and 2\nB) 3');
  });

  test('are not the questions above one whose options are numbers', () => {
    const text = 'Fill in:\n1. Owls hunt at ___\n2. The number of wings is\nA. 1\nB. 2\nAnswer: B';

    expect(parseNotes(text, 'auto').cards.at(-1).front).toBe('The number of wings is\nA) 1\nB) 2');
  });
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

test.each([
  'Click to reveal answer',
  'View answer',
  'Show answer and explanation',
  '▶ Answer',
  'Answer (hidden)',
  'Click for the solution',
])('finds the key behind the summary %j', (summary) => {
  const text = `1. Which one hoots?\nA) Crow\nB) Owl\n\n<details><summary>${summary}</summary>\n\n**Answer: B**\n\n</details>`;

  expect(listBacks(text)).toEqual(['B) Owl']);
});

test('keeps a question whose explanation is longer than a back can be', () => {
  const explanation = 'Owls hear well. '.repeat(100).trim().concat('\n').repeat(3);

  expect(listBacks(`${QUESTION}\nAnswer: B\n${explanation}`)[0]).toMatch(/^B\) Owl\nOwls hear/);
});

test('ends a question at an empty answer line', () => {
  const text = `${QUESTION}\nAnswer:\n2. Which is black?\nA. Rook\nB. Swan\nAnswer: A`;

  expect(listBacks(text)).toEqual(['', 'A) Rook']);
});

test.each(['Rationales:\n', ''])('takes no key from a review of every option below %j', (label) => {
  const text = `${QUESTION.replace('Owl', 'Owl ✅')}\n\n${label}A: sings by day\nB: hears well`;

  expect(listBacks(text)[0]).toMatch(/^B\) Owl\n/);
});

test('gives a heading its key and explanation from the headings below it', () => {
  const text = `## Question 1\n${QUESTION.slice(3)}\n### Answer\nB\n### Why the others are wrong\nLarks sleep.`;

  expect(listBacks(text)).toEqual(['B) Owl\nWhy the others are wrong\nLarks sleep.']);
});

test('keeps the steps of an explanation with the question of a heading', () => {
  const text = `### ${QUESTION}\n\nAnswer: B\n\n**Steps:**\n\n1. Listen.\n2. Dive.`;

  expect(listBacks(text)).toEqual(['B) Owl\nSteps:\n1. Listen.\n2. Dive.']);
});

test('starts the next question at a number such as "A2."', () => {
  const text = `${QUESTION}\nAnswer: B\n\nA2. Which is black?\nA. Rook\nB. Swan\nAnswer: A`;

  expect(listBacks(text)).toEqual(['B) Owl', 'A) Rook']);
});

test('keeps a program without a fence on the front, with its indentation', () => {
  const code = 'int main() {\n  int n = *a * *b;\n\n  return n;\n}';
  const text = `1. What is returned?\n\n${code}\n\nA. 0\nB. 1\nAnswer: B`;

  expect(parseNotes(text, 'auto').cards).toMatchObject([
    { front: `What is returned?\n${code}\nA) 0\nB) 1`, back: 'B) 1' },
  ]);
});

test('keeps the table of a question on its front', () => {
  const table = '| Bird | Eggs |\n|-|-|\n| Owl | 5 |';
  const text = `## Question 1\n${table}\n\nHow many eggs are there?\nA. 4\nB. 5\nAnswer: B`;

  expect(parseNotes(text, 'auto').cards).toMatchObject([
    { front: 'Bird | Eggs\nOwl | 5\nHow many eggs are there?\nA) 4\nB) 5', back: 'B) 5' },
  ]);
});

test('keeps a question above more lower-case lines than an option can have', () => {
  const { cards } = parseNotes(`${QUESTION}\n${'at dusk\n'.repeat(1000)}`, 'auto');

  expect(cards[0].front).toMatch(FRONT);
});

test('reads no script into a quiz whose questions address the reader', () => {
  const question =
    'You hear a hoot. What do you see?\n\nA. A lark.\n\nB. An owl.\n\nFeedback\n\nYou see an owl.\n\n';

  expect(parseNotes(question.repeat(4), 'auto').script).toBeUndefined();
});

describe("an exam's directions", () => {
  const DIRECTIONS = 'Answer all 5 questions in 10 minutes.';
  const EXAM = `${QUESTION}\nAnswer: B\n\n`.repeat(5);
  const { cards, skippedLines } = parseNotes(`# Birds\n${DIRECTIONS}\n\n${EXAM}`, 'auto');

  test('give no card', () => {
    expect(cards).toMatchObject(Array(5).fill({ topic: 'Birds', front: FRONT }));
  });

  test('are listed as skipped', () => {
    expect(skippedLines).toMatchObject([{ text: DIRECTIONS }]);
  });

  test('include every field of a list that is mostly about the exam', () => {
    expect(listBacks(`Paper: 2B\nTime: 10 minutes\nMarks: 5\n\n${EXAM}`)).toHaveLength(5);
  });

  test.each(['Apgar score: a check of a newborn', 'A dive: lasts up to 5 minutes'])(
    'do not include the fact %j',
    (fact) => {
      expect(listBacks(`${fact}\n\n${EXAM}`)).toHaveLength(6);
    },
  );
});
