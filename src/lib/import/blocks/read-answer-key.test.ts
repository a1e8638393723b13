import { QUESTION } from '../../../../test/support/choice-question';
import { listBacks } from '../../../../test/support/short-outline';
import { parseNotes, parseNotesInSteps } from '../parse-notes';

const QUIZ = `${QUESTION}\n\n2. The smallest is the\nA. Wren\nB. Rook\n\n`;

test.each([
  'Answers\n1. B\n2. A',
  'Answers: 1. B 2. A',
  'Key\n1. B\n2. A',
  'Answer Section\n1. ANS: B PTS: 1\n2. ANS: A PTS: 1',
  '## Answer key\n\n1-b, 2-a',
  'Answer\n1. b\n2. a',
  'Answers\n1 | B\n2 | A',
  'Answers\n| 1. B | 2-A |\n|-|-|',
  'Answers\nA. Birds\n1. B\n2. A',
  '## Round 2 answer key – cover this page\n\nLetters only.\n\n### Part A\n1. B\n2. A',
  '<details><summary>Answers</summary>\n\nQ1: B\nQ2: A\n</details>',
  '## Answers\n### Q1\nAnswer: B\n### Q2\nAnswer: A',
  '## Answers\n1. Which bird hunts at night?\nAnswer: B\n2. The smallest is the\nAnswer: A',
  '## Answers\n**1 (B) - Owl**\n\n**2 (A) - Wren**',
  '## Answer key\n| Q | Topic | Answer |\n|-|-|-|\n| Q1 | Night | **B** |\n| Q2 | Size | **A** |',
  '## Answer key\n| Q | Answer | Q | Answer |\n|-|-|-|-|\n| [Q1](#q1) | b | [Q2](#q2) | a |',
  'ANSWER KEY\n| No. | Key |\n|-|-|\n| 1 | B |\n| 2 | A |',
  '## Answer key\n| Q# | Answer(s) | Explanation |\n|-|-|-|\n| 1 | B | N/A |\n| 2 | A | – |',
  '## Answer key\n| No. | Letter | Topic |\n|-|-|-|\n| 1 | B | Night |\n| 2 | A | Size |',
  '## Answer key\n| 1 | 2 |\n|-|-|\n| B | A |',
  '## Answer key\n| Question | 1 | 2 |\n|-|-|-|\n| Answer | B | A |',
  'Answers\n1–2: B, A',
  'Answers\n1-2 BA',
  '1. B\n2. A',
  '---\n1. b 2. a',
])('gives each question its key: %j', (section) => {
  expect(listBacks(QUIZ + section)).toEqual(['B) Owl', 'A) Wren']);
});

test('gives no key from a range that has too few letters', () => {
  expect(listBacks(`${QUIZ}Answers\n1–3: B, A`).slice(0, 2)).toEqual(['', '']);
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
  expect(listBacks(`# Day\n${QUESTION}\n# Night\n${QUESTION}\n\nAnswers\n1. B`)).toEqual(['', '']);
});

test('reads "Key" as an answer where no keys follow it', () => {
  expect(listBacks('1. What opens a lock?\nKey\n2. What hoots?\nOwl')).toEqual(['Key', 'Owl']);
});

test.each([
  'Answers\n| Q | Answer | Why |\n|-|-|-|\n| 1 | B | It hears. |\n| 2 | A | It is tiny. |',
  'Answers\n**Q1 - B.** It hears.\n**Q2 - A.** It is tiny.',
  'Answers\n\nQ1 Answer\n\nB) Owl\n\nIt hears.\n\nQ2 Answer\n\nA) Wren\n\nIt is tiny.',
  'Answers\n1. B\n2. A\n\n## Solutions\n1. B. It hears.\n2. A. It is tiny.',
])('adds the explanation to each key: %j', (section) => {
  expect(listBacks(QUIZ + section)).toEqual(['B) Owl\nIt hears.', 'A) Wren\nIt is tiny.']);
});

test('reports a key that contradicts the answer below its question', () => {
  expect(parseNotes(`${QUESTION}\nAnswer: B\n\nAnswers\n1. C`, 'auto')).toMatchObject({
    cards: [{ back: 'B) Owl' }],
    skippedLines: [{ text: '1. C' }],
  });
});

test('leaves the notes below the last key out of its explanation', () => {
  expect(listBacks(`${QUIZ}Answers\n1. B\n2. A\n\ntalon - a claw`)).toEqual([
    'B) Owl',
    'A) Wren',
    'a claw',
  ]);
});

test('takes no question below a mention of the answer key for a key', () => {
  const text = `${QUESTION}\n\nHide the answer key\n\n1. The smallest is the\nA. Wren\nB. Rook`;

  expect(listBacks(text)[0]).toBe('');
});

test('reads "Answers" above letters as the key of one question', () => {
  expect(listBacks(`${QUESTION}\nAnswers:\nB, C`)).toEqual(['B) Owl\nC) Nightjar']);
});

test('gives the keys to the quiz, not to numbered tasks above it', () => {
  const text = `# Tasks\n1. Describe an owl.\n\n# Quiz\n${QUESTION}\n\nAnswers\n1. B`;

  expect(listBacks(text).at(-1)).toBe('B) Owl');
});

test('keeps a key whose explanation has a label of its own', () => {
  expect(listBacks(`${QUESTION}\n\nAnswers\n1. B\nCorrect: it hears well.`)).toEqual([
    'B) Owl\nit hears well.',
  ]);
});

test('keeps a question whose explanation is longer than a back can be', () => {
  const explanation = `${'Owls hear well. '.repeat(100)}\n`.repeat(3);

  expect(listBacks(`${QUESTION}\n\nAnswers\n1. B\n${explanation}`)[0]).toMatch(/^B\) Owl\nOwls/);
});

test('reads "The answer sheet" as an answer', () => {
  expect(listBacks('1. What do you fill in?\nThe answer sheet')).toEqual(['The answer sheet']);
});

describe('a section of 1,000 keys', () => {
  const numbers = Array.from({ length: 1000 }, (_, index) => index + 1);
  const questions = numbers
    .map((number) => `${number}. Which hoots?\nA. Lark\nB. Owl\n\n`)
    .join('');
  const text = `${questions}Answers\n${numbers.map((number) => `${number}. B`).join('\n')}`;

  test('answers every question', () => {
    expect(listBacks(text)).toEqual(Array(1000).fill('B) Owl'));
  });

  test('is read in several steps', () => {
    const countSteps = (notes) => [...parseNotesInSteps(notes, 'auto')].length;

    expect(countSteps(text)).toBeGreaterThan(countSteps(questions) + 10);
  });
});

test('gives no letter to a numbered pair', () => {
  const text =
    '1. Which hoots?\nA. Lark\nB. Owl\n\n## Terms\n2. Clutch: eggs\n\n## Answers\n1. B\n2. A';

  expect(listBacks(text)).toEqual(['B) Owl', 'Clutch: eggs']);
});

test('gives its truth value to a statement with a dash', () => {
  const text = '1. Owls are silent - in flight.\n2. Emus fly - at night.\n\nAnswers\n1. T\n2. F';

  expect(listBacks(text)).toEqual(['T', 'F']);
});
