import { parseNotes } from '../parse-notes';

const FILLER_CARD_COUNT = 60;
/** A section that makes any notes a long outline. */
const FILLER = Array.from(
  { length: FILLER_CARD_COUNT },
  (_, index) => `- Owl ${index}: a night bird`,
);

function parseLongOutline(text) {
  const { cards, skippedLines } = parseNotes(`${text}\n\n# Species\n${FILLER.join('\n')}`, 'auto');
  return {
    cards: cards
      .slice(0, -FILLER_CARD_COUNT)
      .map(({ topic = '', front, back }) => [topic, front, back]),
    skippedTexts: skippedLines.map((line) => line.text),
  };
}

function listCards(text) {
  return parseLongOutline(text).cards;
}

function listFronts(text) {
  return listCards(text).map(([, front]) => front);
}

describe('a weak front', () => {
  test.each([
    ['a statement', '- Owls can hear very well\n  - Even under snow'],
    ['a line that refers back', '- These features\n  - Soft edges'],
    ['a narrated lead-in', '- Dividing by time, we get:\n  - 9 m/s'],
    ['a bare label', '- Output: one pellet'],
    ['a dash inside a sentence', '- The wings are very broad - a help in slow flight'],
    ['a range of ordinals', '- 2nd - 3rd night of a hunt'],
    ['a calculation', '- 3 + 4 = 7 voles'],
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

  test('stays the back of the heading that it defines', () => {
    expect(listCards(`# Clutch\n${DEFINITION}`)).toEqual([['', 'Clutch', DEFINITION]]);
  });
});

test('gives a pair the point below it that refers back', () => {
  expect(listCards('# Owls\n- Pellet: a ball of bones\n- It forms in hours')).toEqual([
    ['Owls', 'Pellet', 'a ball of bones\n• It forms in hours'],
  ]);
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

describe('a line that is no study material', () => {
  test.each([
    ['a course field', 'Lecturer: Dr Lee'],
    ['a named link', '- Calls - https://example.org/calls'],
    ['a link to another page', '← [Back to the index](../index.md)'],
    ['a placeholder', '- Wingspan: TODO'],
    ['a caption', 'Figure 2: A wing'],
    ['a remark about a picture', 'See the diagram below.'],
    ['an entry of a table of contents', 'Wings . . . . . . . . 14'],
  ])('is reported if it is %s', (_name, line) => {
    expect(parseLongOutline(`# Owls\nOwls hunt at night.\n\n${line}`)).toEqual({
      cards: [['', 'Owls', 'Owls hunt at night.']],
      skippedTexts: [line],
    });
  });

  test.each([
    ['an announcement', '# Announcements', 'The room has changed.'],
    ['course administration', '# Owls', 'The midterm is closed book.'],
    ['a list of tasks', '# Owls', '- Describe a wing\n- Explain silent flight'],
    ['a checklist', '# Plan', '- [ ] Buy a field guide\n- [ ] Visit the barn'],
    ['the directions of an exam', '# Instructions', '- Answer all questions\n- Timing: one hour'],
  ])('gives no card if it is %s', (_name, heading, text) => {
    expect(parseLongOutline(`${heading}\n${text}`)).toEqual({
      cards: [],
      skippedTexts: text.split('\n'),
    });
  });

  test('is reported if it is the byline of a title', () => {
    expect(parseLongOutline('# Owls\nAnn Lee\n## Diet\nVoles').skippedTexts).toEqual(['Ann Lee']);
  });

  test('is reported if it is a page number', () => {
    expect(parseLongOutline('# Owls\nOwls hunt.\n\n14\n\nOwls nest.').skippedTexts).toEqual(['14']);
  });

  test('gives no card if it is a whole program', () => {
    expect(listCards(`# Counter\n\`\`\`c\n${'count += 1;\n'.repeat(70)}\`\`\``)).toEqual([]);
  });

  test('is not the author of a work', () => {
    expect(listFronts('# The Birds\n- Author: Aristophanes\n- Date: 414 BC')).toEqual([
      'Author',
      'Date',
    ]);
  });
});

describe('a topic', () => {
  test.each([
    ['the section of a short heading', '# Owls\n## Winter\n- Prey: voles', 'Owls › Winter'],
    ['the section of a point', '# Owls\n- Senses\n  - Sight: keen', 'Owls › Senses'],
    ['a title that contains no section', '# Owls\n# Diet\nVoles', 'Owls'],
    ['no date of the page', '# 3 May 2024\n## Owls\n- Prey: voles', 'Owls'],
  ])('has %s', (_name, text, expectedTopic) => {
    expect(listCards(text)[0][0]).toBe(expectedTopic);
  });
});

describe('a long back', () => {
  const ENDING = `${'on and '.repeat(35)}on.`;

  test('shows the subject of a later part', () => {
    expect(listFronts(`# Calls\nOwls hoot ${ENDING}\n\nYoung larks can sing ${ENDING}`)).toEqual([
      'Calls (1/2)',
      'Calls (2/2)\nYoung larks can …',
    ]);
  });

  test('does not show a formula that starts a later part', () => {
    const text = `# Calls\n${'- $f = 1/T$\n'.repeat(12)}`;

    expect(listFronts(text)).toEqual(['Calls (1/2)', 'Calls (2/2)']);
  });

  test('is split before a point instead of among its nested points', () => {
    const text =
      '# Calls\n- Hoot\n- Hiss\n- Snap\n- Young owls can beg\n  - At dusk\n  - At dawn\n- Bark';

    expect(listCards(text)[1][2]).toBe('• Young owls can beg\n  • At dusk\n  • At dawn\n• Bark');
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
