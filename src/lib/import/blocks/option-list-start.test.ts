import { listBacks, listSides } from '../../../../test/support/short-outline';

test.each([
  '- Lark\n- Owl ✅\n- Wren',
  '- Lark\n- **Owl**\n- Wren',
  '- Lark\n- Owl\n- Wren\n\nAnswer: Owl',
])('reads the bullets %j as options', (bullets) => {
  expect(listSides(`1. Which hoots?\n${bullets}`)).toEqual([
    ['Which hoots?\nA) Lark\nB) Owl\nC) Wren', 'B) Owl'],
  ]);
});

test.each([
  ['no mark', '- Voles\n- Mice\n- Shrews'],
  ['a bold summary', '- **Small mammals**\n- Mostly voles\n- Some shrews'],
  ['several bold points', '- Voles\n- **Mice**\n- **Shrews**'],
  ['a bold lead-in', '- Voles\n- **In winter:**\n- Birds'],
])('keeps bullets with %s off the front', (_name, bullets) => {
  expect(listSides(`1. What do owls eat?\n${bullets}`)[0][0]).toBe('What do owls eat?');
});

test('reads "True" above "False" as options', () => {
  expect(listSides('1. Emus fly.\nTrue\nFalse\nAnswer: False')).toEqual([
    ['Emus fly.\nA) True\nB) False', 'B) False'],
  ]);
});

test('reads prefixes with a hyphen as pairs', () => {
  expect(listSides('a- without\nbi- two')).toEqual([
    ['a', 'without'],
    ['bi', 'two'],
  ]);
});

test.each(['Correct answer: 2) Owl', '2. Owl'])(
  'takes numbered bullets for options above the hidden key %j',
  (key) => {
    const hiddenKey = `<details>\n<summary>Show answer</summary>\n\n${key}\n</details>`;

    expect(listSides(`### Q1) The hooter is:\n- 1\\) Lark\n- 2\\) Owl\n\n${hiddenKey}`)).toEqual([
      ['The hooter is:\nA) Lark\nB) Owl', 'B) Owl'],
    ]);
  },
);

test('takes bullets that start with a bracket for options', () => {
  expect(listSides('Which is empty?\n- [1]\n- []\nAnswer: []')).toEqual([
    ['Which is empty?\nA) [1]\nB) []', 'B) []'],
  ]);
});

test('reads several marked bullets below a prompt to choose all', () => {
  const text =
    '### Question 1: Name the owls (choose all that apply):\n* **Tawny**\n* Lark\n* **Barn**';

  expect(listBacks(text)).toEqual(['A) Tawny\nC) Barn']);
});

test('reads a marked first bullet as the key above "None of the above"', () => {
  expect(listBacks('What hoots?\n- **Owl**\n- Lark\n- None of the above')).toEqual(['A) Owl']);
});
