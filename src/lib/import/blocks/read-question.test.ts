import { listSides } from '../../../../test/support/short-outline';
import { parseNotes } from '../parse-notes';

function listFronts(text) {
  return parseNotes(text, 'auto').cards.map(({ front }) => front);
}

describe('a question mark inside quotation marks', () => {
  test.each([
    'Who said "Et tu, Brute?"',
    'Who wrote “Quo Vadis?”',
    "In which play is the line 'Et tu, Brute?'",
    'In Hamlet, who asks "Who’s there?"',
  ])('ends the front %s', (front) => {
    expect(parseNotes(`${front}\nSomeone`, 'auto').cards).toMatchObject([
      { front, back: 'Someone' },
    ]);
  });

  test('ends the answer above it', () => {
    const text = 'Who wrote Emma?\nAusten\nWho asked "What is truth?"\nPilate';

    expect(listFronts(text)).toEqual(['Who wrote Emma?', 'Who asked "What is truth?"']);
  });

  test('precedes an answer on the same line', () => {
    expect(parseNotes('1. Who said "Et tu?" Caesar', 'auto').cards).toMatchObject([
      { front: 'Who said "Et tu?"', back: 'Caesar' },
    ]);
  });

  test.each(['"What is truth?"', 'He asked, "What is truth?"'])('stays in the back %s', (back) => {
    expect(parseNotes(`What did Pilate say?\n${back}`, 'auto').cards).toMatchObject([
      { front: 'What did Pilate say?', back },
    ]);
  });

  test('stays in the back of a pair', () => {
    expect(parseNotes('How are you: "¿Qué tal?"', 'auto').cards).toMatchObject([
      { front: 'How are you', back: '"¿Qué tal?"' },
    ]);
  });
});

describe('"Q:"', () => {
  test.each([
    ['first', 'Q: heat\nW: work\nm: mass', ['Q', 'W', 'm']],
    ['in the middle', '- W: Work\n- Q: Heat\n- m: Mass', ['W', 'Q', 'm']],
    ['last', 'V: volume\nt: time\nQ: flow rate', ['V', 't', 'Q']],
  ])('is a front when it is %s among symbols', (_, text, expectedFronts) => {
    expect(listFronts(text)).toEqual(expectedFronts);
  });

  test.each([
    [
      'above an answer label',
      'F: force\nm: mass\nQ: inertia\nA: resistance',
      ['F', 'm', 'inertia'],
    ],
    [
      'above an unlabelled answer',
      'F: force\nm: mass\nQ: inertia\nresistance',
      ['F', 'm', 'inertia'],
    ],
    ['among French answer labels', 'Q: chat\nR: cat\nQ: chien\nR: dog', ['chat', 'chien']],
    ['before a sentence', 'Q: Name the symbols\nF: force\nm: mass', ['Name the symbols']],
  ])('is a label %s', (_, text, expectedFronts) => {
    expect(listFronts(text)).toEqual(expectedFronts);
  });
});

test('splits a card at a lone question mark', () => {
  expect(parseNotes('Diet of owls\n?\nVoles', 'auto').cards).toMatchObject([
    { front: 'Diet of owls', back: 'Voles' },
  ]);
});

describe('an answer label under a heading', () => {
  test.each([
    ['both are headings', '## Question 1\nWhat do owls eat?\n\n## Answer 1\nVoles'],
    ['the question is the heading', '## What do owls eat?\n### Solution\nVoles'],
    ['the label is bold', '## Question 1\nWhat do owls eat?\n\n**Answer:**\nVoles'],
  ])('starts the back if %s', (_name, text) => {
    expect(listSides(text)).toEqual([['What do owls eat?', 'Voles']]);
  });

  test('answers an instruction', () => {
    expect(listSides('## Question 1\nDescribe a wing.\n\n**Answer:** Broad')).toEqual([
      ['Describe a wing.', 'Broad'],
    ]);
  });

  test('does not move the points above it to the front', () => {
    expect(listFronts('## What is an owl?\n- A bird\n\nDefinition:\nA night hunter')[0]).toBe(
      'What is an owl?',
    );
  });
});

describe('a bulleted question alone in its block', () => {
  test.each([
    ['a paragraph', 'They eat voles.'],
    ['a numbered list', '1. Voles\n2. Mice'],
  ])('is answered by %s', (_name, back) => {
    expect(listSides(`- What do owls eat?\n\n${back}\n\n- Do they hoot?\n\nYes`)).toEqual([
      ['What do owls eat?', back],
      ['Do they hoot?', 'Yes'],
    ]);
  });
});

test('shows the code that a question asks about on its front', () => {
  expect(listSides('What does this code print?\n\n```\nprint(1 + 1)\n```\n\n2')).toEqual([
    ['What does this code print?\nprint(1 + 1)', '2'],
  ]);
});

test('finds the answer to a blank behind a summary', () => {
  const text = 'An owl has ___ toes.\n\n<details>\n<summary>Answer</summary>\n\nEight\n</details>';

  expect(parseNotes(text, 'auto').cards).toMatchObject([
    { front: 'An owl has ___ toes.', back: 'Eight' },
  ]);
});

test('splits a summary from the answer that it hides on the same line', () => {
  const text = '<details><summary>What do owls eat?</summary>Voles</details>';

  expect(parseNotes(text, 'auto').cards).toMatchObject([
    { front: 'What do owls eat?', back: 'Voles' },
  ]);
});

test('keeps a final backslash that is the answer', () => {
  expect(parseNotes('What is the root of drive C?\nC:\\', 'auto').cards).toMatchObject([
    { back: 'C:\\' },
  ]);
});

test('takes no later part of an exercise for the answer to an earlier one', () => {
  const { cards } = parseNotes('a) Why do owls hoot?\n\nb) Describe a talon.', 'auto');

  expect(cards.map(({ back }) => back)).not.toContain('b) Describe a talon.');
});

test.each([
  ['## Front', '## Back'],
  ['**FRONT**', '**BACK**'],
])('reads the sides of cards below %s and %s', (frontLabel, backLabel) => {
  const card = `${frontLabel}\nThe prey of owls\n\n${backLabel}\nVoles\n\n`;

  expect(parseNotes(card.repeat(3), 'auto').cards).toMatchObject(
    Array(3).fill({ front: 'The prey of owls', back: 'Voles' }),
  );
});

test('reads one "Front" and "Back" as sections', () => {
  expect(parseNotes('## Front\n- Beak\n## Back\n- Tail', 'auto').cards).toMatchObject([
    { front: 'Front', back: 'Beak' },
    { front: 'Back', back: 'Tail' },
  ]);
});

test('reads labelled questions inside a fence', () => {
  const text = '## Owls\n```\nQ: What do they eat?\nA: Voles\n```';

  expect(parseNotes(text, 'auto').cards).toMatchObject([
    { front: 'What do they eat?', back: 'Voles' },
  ]);
});

test('reads a quartile with a remark as a term', () => {
  expect(parseNotes('Q2 (median): the middle value', 'auto').cards).toMatchObject([
    { front: 'Q2 (median)', back: 'the middle value' },
  ]);
});

test('reads the two-way separator of an Obsidian flashcard', () => {
  expect(parseNotes('What do owls eat?\n??\nVoles', 'auto').cards).toMatchObject([
    { front: 'What do owls eat?', back: 'Voles' },
  ]);
});

test('reads the key at the end of a true-or-false statement', () => {
  expect(parseNotes('1. Owls fly. (True)\n2. Emus fly. (F)', 'auto').cards).toMatchObject([
    { front: 'Owls fly.', back: 'True' },
    { front: 'Emus fly.', back: 'F' },
  ]);
});

test('removes the fence of code that starts with a brace', () => {
  expect(parseNotes('What is a block?\n```c\n{\n  fly();\n}\n```', 'auto').cards).toMatchObject([
    { back: '{\n  fly();\n}' },
  ]);
});

test('reads the answer below a heading inside a numbered task', () => {
  const text = '1. Explain why owls hoot.\n\n   #### Answer:\n\n   To claim a territory.';

  expect(parseNotes(text, 'auto').cards).toMatchObject([
    { front: 'Explain why owls hoot.', back: 'To claim a territory.' },
  ]);
});

test('reads the sides below the headings "Question" and "Answer"', () => {
  const text = '### Question\n\nDefine a clutch.\n\n### Answer\n\nA set of eggs.';

  expect(parseNotes(text, 'auto').cards).toMatchObject([
    { front: 'Define a clutch.', back: 'A set of eggs.' },
  ]);
});

test('keeps a hint after the question mark on the front', () => {
  expect(listSides('How far does it fly? (Use metres.)\nAbout 900')).toEqual([
    ['How far does it fly? (Use metres.)', 'About 900'],
  ]);
});

test('joins a numbered setup to the question below it', () => {
  expect(listSides('1. An owl flies at night.\n\nWhat guides it?\n> Its hearing')).toEqual([
    ['An owl flies at night. What guides it?', 'Its hearing'],
  ]);
});
