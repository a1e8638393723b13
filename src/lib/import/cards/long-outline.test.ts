import { listCards, listFronts } from '../../../../test/support/long-outline';

describe('a weak front', () => {
  test.each([
    ['a statement', '- Owls can hear very well\n  - Even under snow'],
    ['a line that refers back', '- These features\n  - Soft edges'],
    ['a narrated lead-in', '- Dividing by time, we get:\n  - 9 m/s'],
    ['the condition of a step', '- If it rains: stay in the barn'],
    ['a bare label', '- Output: one pellet'],
    ['a dash inside a sentence', '- The wings are very broad - a help in slow flight'],
    ['a range of ordinals', '- 2nd - 3rd night of a hunt'],
    ['a calculation', '- 3 + 4 = 7 voles'],
    ['the left side of an equation in a sentence', '- Each owl in the barn has n = 3 chicks'],
    ['cut inside brackets', '- The gain (in log(x) = 3 units) of an ear'],
    ['a lone connective', 'Equivalently:\n$$v = d/t$$'],
    ['a rhetorical bullet', '- Can you guess why?\n  - Soft feathers'],
    ['a rhetorical question in prose', 'Owls fly silently.\n\nWhy?\nSoft feathers.'],
  ])('joins its parent if it is %s', (_name, text) => {
    expect(listFronts(`# Hunting\n${text}`)).toEqual(['Hunting']);
  });

  test('keeps its children indented below it', () => {
    expect(listCards('# Hunting\n- Owls can hear very well\n  - Even under snow')).toEqual([
      ['', 'Hunting', '• Owls can hear very well\n  • Even under snow'],
    ]);
  });

  test('stays a front in a list of phrases', () => {
    expect(
      listFronts('# Spanish\nIt is late - Es tarde\nWe are here - Estamos aquí\nYes - Sí'),
    ).toEqual(['It is late', 'We are here', 'Yes']);
  });

  test('names a child that is a card of its own, if it is a label', () => {
    const text = '# Hunting\n- Output\n  - Pellets\n  - Calls: hoots';

    expect(listCards(text)[0][2]).toBe('• Output\n  • Pellets\n  • Calls');
  });

  test('joins the card above it if it refers back and has no heading', () => {
    expect(listCards('Owl ears\n- Are uneven\n\nThis means that:\n- Sound has a height')).toEqual([
      ['', 'Owl ears', '• Are uneven\n\nThis means that:\n• Sound has a height'],
    ]);
  });

  test.each(['OR gate', 'A pellet is made of', 'There are two kinds of owl'])(
    'is not %j',
    (front) => {
      expect(listFronts(`# Notes\n- ${front}\n  - One\n  - Two`)).toEqual([front]);
    },
  );
});

describe('a definition in prose', () => {
  const DEFINITION = 'A clutch is the set of eggs that a bird lays at once.';

  test('gives its term the front', () => {
    expect(listCards(`# Nests\n${DEFINITION}`)).toEqual([
      ['Nests', 'A clutch', 'the set of eggs that a bird lays at once.'],
    ]);
  });

  test('has no term that ends in a modal verb', () => {
    expect(listFronts('# Nests\nA clutch can refer to any set of eggs that a bird lays.')).toEqual([
      'Nests',
    ]);
  });

  test('stays the back of the heading that it defines', () => {
    expect(listCards(`# Clutch\n${DEFINITION}`)).toEqual([['', 'Clutch', DEFINITION]]);
  });
});

test('gives a pair the point below it that refers back', () => {
  expect(listCards('# Owls\n- Pellet: a ball of bones\n- It forms in hours')).toEqual([
    ['Owls', 'Pellet', 'a ball of bones\n• It forms in hours'],
  ]);
});

test('names the cards beside the only plain point of a list', () => {
  const text = '# Two stages\n- Egg: a month\n- Chick: two months\n- Both parents feed the young';

  expect(listCards(text)[0][2]).toBe('• Egg\n• Chick\n• Both parents feed the young');
});

test('names no cards below a sentence that describes their parent', () => {
  const description = 'A steep dive that a falcon makes to strike a bird in flight';

  expect(listCards(`# Stoop\n- ${description}\n- Speed: high\n- Risk: low`)[0][2]).toBe(
    description,
  );
});

test.each(['v = 9 m/s', 'Purpose: to eat'])(
  'lists %j in full on the back of its parent',
  (pair) => {
    expect(listCards(`# Stoop\n- Steep\n- ${pair}`)[0][2]).toBe(`• Steep\n• ${pair}`);
  },
);

test.each(['This grows with height.', '(The bar means an average.)'])(
  'gives a lead-in the line %j below its formula',
  (line) => {
    expect(listCards(`# Stoop\nThe speed is:\n$$v = d/t$$\n\n${line}`)).toEqual([
      ['Stoop', 'The speed is', `\\[v = d/t\\]\n\n${line}`],
    ]);
  },
);

test('does not answer a question with the generic headings below it', () => {
  const text = '# Is it wise to stoop?\n## Pros\n- Speed\n## Cons\n- Risk';

  expect(listFronts(text)).toEqual(['Pros', 'Cons']);
});

test('does not split a bold lead-in at its dash', () => {
  expect(listFronts('# Falcons\n- **Stoop - a dive**:\n  - Steep\n  - Fast')).toEqual([
    'Stoop - a dive',
  ]);
});

test.each([
  ['the credit of a picture', 'Image credit: Ann Lee'],
  ['a remark in brackets', '(not doing this one tonight)'],
  ['the bold caption of a missing picture', '**Wings of two owls**\n![](wings.png)'],
])('gives no card to a heading above only %s', (_name, text) => {
  expect(listFronts(`# Wings\n${text}`)).toEqual([]);
});

test('names the explained members of a list on its back', () => {
  expect(listCards('# Prey\n- Voles\n- Shrews: often dropped')).toEqual([
    ['', 'Prey', '• Voles\n• Shrews'],
    ['Prey', 'Shrews', 'often dropped'],
  ]);
});

test('keeps the steps of an exercise on one card', () => {
  expect(listFronts('# Flight example\n- Distance: 18 m\n- Time: 2 s')).toEqual(['Flight example']);
});

test('keeps a word list under the heading of an example', () => {
  const phrases = [...'12345678'].map((digit) => `${digit} búhos - ${digit} owls`);

  expect(listCards(`# Example phrases\n${phrases.join('\n')}`)).toHaveLength(8);
});

test('keeps an objective that has an answer', () => {
  expect(listFronts('# Learning objectives\n- Describe a wing\n  - Broad')).toEqual([
    'Describe a wing',
  ]);
});

test('keeps a question without an answer, for the preview to flag', () => {
  expect(listCards('# Owls\n- Do owls migrate?')).toEqual([['Owls', 'Do owls migrate?', '']]);
});

test('makes a checklist of questions the back of its lead-in', () => {
  expect(listCards('# Owls\nBefore ringing, check:\n- Is it dry?\n- Is it dark?')).toEqual([
    ['Owls', 'Before ringing, check', '• Is it dry?\n• Is it dark?'],
  ]);
});

test('keeps the questions of an exam apart', () => {
  expect(listFronts('# Owls\nExam questions:\n- Is it dry?\n- Is it dark?')).toEqual([
    'Is it dry?',
    'Is it dark?',
  ]);
});

describe('a topic', () => {
  test.each([
    ['the section of a short heading', '# Owls\n## Winter\n- Prey: voles', 'Owls › Winter'],
    ['the section of a point', '# Owls\n- Senses\n  - Sight: keen', 'Owls › Senses'],
    ['a title that contains no section', '# Owls\n# Diet\nVoles', 'Owls'],
    ['no remark above the sections', '(I missed the start)\n## Owls\n- Prey: voles', 'Owls'],
    ['no table of contents', '# Table of contents\n## Owls\n- Prey: voles', 'Owls'],
    ['no title of a table of contents', 'Table of contents\n\n## Owls\n- Prey: voles', 'Owls'],
    ['no date of the page', '# 3 May 2024\n## Owls\n- Prey: voles', 'Owls'],
  ])('has %s', (_name, text, expectedTopic) => {
    expect(listCards(text)[0][0]).toBe(expectedTopic);
  });
});

test('shows the subject of a heading that only counts', () => {
  expect(listFronts('# Week 3\nBarn owls can find a vole by its sound alone.')).toEqual([
    'Week 3\nBarn owls can …',
  ]);
});

describe('a numbered list', () => {
  test.each([
    ['gives items directly under a heading', '1. Listen\n2. Dive', ['Item 1', 'Item 2']],
    ['gives its terms', '1. Perch: wait\n2. Stoop: dive', ['Perch', 'Stoop']],
    [
      'is the back of its lead-in',
      'The stages include:\n1. Listen\n2. Dive',
      ['The stages include'],
    ],
  ])('%s', (_name, text, expectedFronts) => {
    expect(listFronts(`# Hunt\n${text}`)).toEqual(expectedFronts);
  });
});

test('keeps the labelled parts of an answer on its back', () => {
  const text = '# Owls\n- Why hunt at night?\n  - Gains:\n    - Cover\n  - Costs:\n    - Cold';

  expect(listCards(text)).toEqual([
    ['Owls', 'Why hunt at night?', '• Gains:\n  • Cover\n• Costs:\n  • Cold'],
  ]);
});

test('keeps the numbered steps of a proof on one card', () => {
  expect(listFronts('# Owls\n## Proof\n1. Let n be even\n2. Halve it')).toEqual(['Proof']);
});

test('shows the condition of a theorem on its front', () => {
  expect(listFronts('# Graphs\n**Theorem**: If a graph has a walk, then it has a path.')).toEqual([
    'Theorem\nIf a graph has a walk, then …',
  ]);
});

test('shows how an item of a summary starts', () => {
  const text = '# Key takeaways\n1. Barn owls can find a vole by its sound alone\n2. Owls moult';

  expect(listFronts(text)[0]).toBe('Item 1\nBarn owls can …');
});

test('makes no blank of a bold label', () => {
  expect(listFronts('**Ex.** Two owls share one barn.').join()).not.toContain('{{c1');
});

test('reads a term that ends in an abbreviation in brackets as a front', () => {
  expect(listFronts('# Verbs\n- volō, volāre, volāvī (1st conj.) - to fly')).toEqual([
    'volō, volāre, volāvī (1st conj.)',
  ]);
});

test.each(['Reminder', 'In general'])('keeps the remark after "%s:" with its heading', (label) => {
  expect(listFronts(`# Owls\n- Hunt at night\n- ${label}: they hear well`)).toEqual(['Owls']);
});

test('shows how the notes on a slide start', () => {
  expect(
    listFronts('# Owls\n## Slide 12\nYoung owls can climb trees before they learn to fly.'),
  ).toEqual(['Slide 12\nYoung owls can …']);
});

test('takes no topic from the rules around a title', () => {
  expect(listCards('# ═══════\n# Owls\n# ═══════\n- Talon: a claw')).toEqual([
    ['Owls', 'Talon', 'a claw'],
  ]);
});
