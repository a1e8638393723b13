import { FRONT, QUESTION } from '../../../../test/support/choice-question';
import { listBacks } from '../../../../test/support/short-outline';
import { parseNotes } from '../parse-notes';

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

test('reads on after an option of several lines', () => {
  expect(listBacks('Which adds 1?\n- [ ] x = 1\n      y = 2\n- [x] x++')).toEqual(['B) x++']);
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

test.each([
  ['in square brackets', '[A] Lark\n[B] Owl\nAnswer: [B]'],
  ['that differ in punctuation', 'A. Lark\nB: Owl\nAnswer: B'],
  ['that the key repeats in brackets', 'A. Lark\nB. Owl\nCorrect Answer: B [Owl]'],
  ["with a forum's badge", 'A. Lark\nB. Owl Most Voted\nAnswer: B'],
])('reads options %s', (_name, options) => {
  expect(parseNotes(`1. Which hoots?\n${options}`, 'auto').cards).toMatchObject([
    { front: 'Which hoots?\nA) Lark\nB) Owl', back: 'B) Owl' },
  ]);
});

test('takes no concentration for an option', () => {
  expect(parseNotes('What is at equilibrium?\n[A] = 1 M\n[B] = 2 M', 'auto').cards).toMatchObject([
    { back: '[A] = 1 M\n[B] = 2 M' },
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
