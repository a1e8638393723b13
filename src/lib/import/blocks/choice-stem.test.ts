import { QUESTION } from '../../../../test/support/choice-question';
import { listBacks } from '../../../../test/support/short-outline';
import { parseNotes } from '../parse-notes';

test('reports the fields above a question as skipped', () => {
  const text = `## Question 1\nDifficulty: Easy\nQuestion:\n${QUESTION.slice(3)}`;

  expect(parseNotes(text, 'auto').skippedLines).toMatchObject([{ text: 'Difficulty: Easy' }]);
});

test('keeps a condition that looks like a field in the stem', () => {
  const [card] = parseNotes('Q1. Solve x² = 4.\nDomain: x > 0\nA. 2\nB. −2', 'auto').cards;

  expect(card.front).toBe('Solve x² = 4.\nDomain: x > 0\nA) 2\nB) −2');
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

test('reads a statement in a heading as a stem', () => {
  expect(listBacks('### Owls hunt at night.\n\n- [x] Yes\n- [ ] No')).toEqual(['A) Yes']);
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
