import { listCards } from '../../../../test/support/short-outline';

const DIET = 'Barn owls eat voles, shrews and mice, which they swallow whole.';
const NESTS = 'They nest in hollow trees and in the lofts of old farm buildings.';

describe('text from a word processor', () => {
  test.each([
    [
      'has headings without blank lines',
      `Diet\n${DIET}\nNests\n${NESTS}`,
      [
        ['', 'Diet', DIET],
        ['', 'Nests', NESTS],
      ],
    ],
    [
      'has headings above its pairs',
      'Owls\nBarn: pale\nTawny: brown\nCrows\nRook: black\nJay: pink',
      [
        ['Owls', 'Barn', 'pale'],
        ['Owls', 'Tawny', 'brown'],
        ['Crows', 'Rook', 'black'],
        ['Crows', 'Jay', 'pink'],
      ],
    ],
    [
      "ends a section at a list's title",
      `Diet\n${DIET}\nNests\n${NESTS}\nCalls\n•\tHiss`,
      [
        ['', 'Diet', DIET],
        ['', 'Nests', NESTS],
        ['', 'Calls', 'Hiss'],
      ],
    ],
    ['has no heading in one short line', `Dear Sam\n${DIET}\n${NESTS}`, []],
    [
      "has Apple Notes' dashes",
      'Calls\n\t⁃\thiss\n\t⁃\tshriek',
      [['', 'Calls', '• hiss\n• shriek']],
    ],
    [
      'has arrows between blank lines',
      'owlet -> young owl\n\nroost -> resting site',
      [
        ['', 'owlet', 'young owl'],
        ['', 'roost', 'resting site'],
      ],
    ],
  ])('%s', (_name, text, expectedCards) => {
    expect(listCards(text)).toEqual(expectedCards);
  });
});

describe('a definition from a PDF', () => {
  const START = 'the fur and bones that an owl brings up';

  test.each([
    ['a broken word', 'after di-\ngestion.', 'after digestion.'],
    ['a broken compound', 'when well-\nfed.', 'when well-fed.'],
    ['a page footer', 'after a\nPage 2 of 9\nmeal.', 'after a meal.'],
    ['a ligature', 'in the ﬁeld.', 'in the field.'],
    [
      'a capital after a full line',
      'all over\nEurope.\nRoost: the site where an owl rests during the long\nday.',
      'all over Europe.',
    ],
  ])('reads on through %s', (_name, remainder, expectedEnd) => {
    expect(listCards(`Pellet: ${START} ${remainder}`)[0]).toEqual([
      '',
      'Pellet',
      `${START} ${expectedEnd}`,
    ]);
  });
});

describe('text from slides', () => {
  test.each([
    [
      'has points without bullets',
      'Owls\nHunt at night\nFly silently\n\nLarks\nSing in flight\nNest low',
      [
        ['', 'Owls', 'Hunt at night\nFly silently'],
        ['', 'Larks', 'Sing in flight\nNest low'],
      ],
    ],
    [
      'loses its slide numbers',
      'Slide 1: Owls\n• Hoot\nSlide 2: Larks\n• Sing',
      [
        ['', 'Owls', 'Hoot'],
        ['', 'Larks', 'Sing'],
      ],
    ],
    [
      'continues a slide',
      '## Owls\n- Hoot\n## Owls (cont.)\n- Hunt',
      [['', 'Owls', '• Hoot\n• Hunt']],
    ],
  ])('%s', (_name, text, expectedCards) => {
    expect(listCards(text)).toEqual(expectedCards);
  });
});

describe('alternating lines', () => {
  const LINES = ['owlet', 'a very young owl', 'roost', 'a resting site', 'talon', 'a hooked claw'];

  test.each(['\n', '\n\n'])('are terms and definitions when separated by %j', (separator) => {
    expect(listCards(LINES.join(separator))).toEqual([
      ['', 'owlet', 'a very young owl'],
      ['', 'roost', 'a resting site'],
      ['', 'talon', 'a hooked claw'],
    ]);
  });

  test('give no cards when a definition is missing', () => {
    expect(listCards([...LINES.slice(0, 3), ...LINES.slice(4)].join('\n'))).toEqual([]);
  });
});

test.each(['Name: ______  Date: ______', 'Date: 2026-09-07'])(
  'gives no card for the header %j',
  (header) => {
    expect(listCards(`${header}\nOwlet: a young owl`)).toEqual([['', 'Owlet', 'a young owl']]);
  },
);

test.each(['Eggs:- 5', 'Eggs :- 5', '**Eggs**:- 5', '**Eggs:-** 5', 'Eggs:-\n- 5'])(
  'reads ":-" as a colon in %j',
  (text) => {
    expect(listCards(text)).toEqual([['', 'Eggs', '5']]);
  },
);

test('gives a bullet the text after its line break', () => {
  expect(listCards(`    • Diet:\n${DIET}`)).toEqual([['', 'Diet', DIET]]);
});

test('replaces the bullet of a symbol font', () => {
  expect(listCards('What do owls eat?\n\uF0B7\tVoles')).toEqual([
    ['', 'What do owls eat?', '• Voles'],
  ]);
});

test('reads a numbered question that lacks its mark', () => {
  expect(listCards(`1. What do barn owls eat\n${DIET}`)).toEqual([
    ['', 'What do barn owls eat', DIET],
  ]);
});

test('ends a numbered list at a heading in capitals', () => {
  expect(listCards(`1. Voles\nNESTS OF OWLS\n${NESTS}`)[0]).toEqual(['', 'Item 1', 'Voles']);
});

test('removes the line breaks of a page from a paragraph', () => {
  const text = 'Diet:\nBarn owls eat voles, shrews and mice, which they find in\nrough grass.';

  expect(listCards(text)).toEqual([
    ['', 'Diet', 'Barn owls eat voles, shrews and mice, which they find in rough grass.'],
  ]);
});

test('keeps the options of a question together across a page break', () => {
  const margin = (pageNumber) => `\n\nPage ${pageNumber}\n\n\fOwl quiz\n`;
  const text = `1. Which is an owl?\nA. Rook${margin(1)}B. Tawny\nAnswer: B${'\n'.repeat(9)}${margin(2)}`;

  expect(listCards(text)).toEqual([['', 'Which is an owl?\nA) Rook\nB) Tawny', 'B) Tawny']]);
});

test('reads an answer key that is divided into parts', () => {
  const text = '1. Which is an owl?\nA. Rook\nB. Tawny\n\nAnswer Key\nPart I: Birds:\n1. B';

  expect(listCards(text)[0][2]).toBe('B) Tawny');
});

test('gives "Pros:" the short line above it as its topic', () => {
  expect(listCards('Nest box\nPros:\n- Dry')).toEqual([['Nest box', 'Pros', 'Dry']]);
});

test('splits an export that has several hyphens as its separator', () => {
  expect(listCards('Clutch---a set of eggs\nRoost---a resting site')).toEqual([
    ['', 'Clutch', 'a set of eggs'],
    ['', 'Roost', 'a resting site'],
  ]);
});

test('joins an example with a label in another language to its word', () => {
  expect(listCards('owl — búho\n  Ejemplo: The owl hunts at night.')).toEqual([
    ['', 'owl', 'búho\n• Ejemplo: The owl hunts at night.'],
  ]);
});

test('joins the further sentences of a paragraph to the definition that starts it', () => {
  expect(listCards(`Barn owl: A pale owl of open country.\n${DIET}`)).toEqual([
    ['', 'Barn owl', `A pale owl of open country. ${DIET}`],
  ]);
});
