import { FRONT, QUESTION } from '../../../../test/support/choice-question';
import { listBacks } from '../../../../test/support/short-outline';
import { parseNotes } from '../parse-notes';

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

test('keeps sentences about the options in the explanation', () => {
  const text = `${QUESTION}\nAnswer: B\nIt sees well.\n- **A** is a day bird\n- **B** is a hunter`;

  expect(listBacks(text)).toEqual(['B) Owl\nIt sees well.\n- A is a day bird\n- B is a hunter']);
});

test('keeps a review of the options below a labelled question in its explanation', () => {
  const text = `Q${QUESTION}\nAnswer: B\nThe others:\n(A) sings by day\n(B) hears well`;

  expect(listBacks(text)).toEqual(['B) Owl\nThe others:\n(A) sings by day\n(B) hears well']);
});

test('takes no key from the answer that a student gave', () => {
  expect(listBacks(`${QUESTION}\nYour answer: A`)[0]).toBe('');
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

test('reads a key that follows its explanation behind a summary', () => {
  const hiddenText =
    '<summary>Response:</summary>\n\n**Explanation:**\n\nIt calls at night.\n\n**Answer:** B';

  expect(listBacks(`## Question 1\nWhich hoots?\nA. Lark\nB. Owl\n\n${hiddenText}`)).toEqual([
    'B) Owl\nExplanation:\n\nIt calls at night.',
  ]);
});
