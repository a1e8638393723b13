import { listCards } from '../../../../test/support/short-outline';
import { parseNotes } from '../parse-notes';

describe('a numbered list in a longer outline', () => {
  const GLOSSARY = [...'BCDEFGHIJKLM']
    .map((letter) => `- Owl ${letter}: ${'a bird '.repeat(12)}`)
    .join('\n');
  const buildNotes = (list) => `# Hunt\n${list}\n# Species\n${GLOSSARY}`;
  const listHuntCards = (list, options) => listCards(buildNotes(list), options).slice(0, -12);

  test.each([
    ['is the back of its heading', '1. Listen\n2. Dive', [['', 'Hunt', '1. Listen\n2. Dive']]],
    ['counts up items typed as "1."', '1. Listen\n1. Dive', [['', 'Hunt', '1. Listen\n2. Dive']]],
    [
      'gives its pairs as terms',
      '1. Perch: wait\n2. Stoop: dive',
      [
        ['Hunt', 'Perch', 'wait'],
        ['Hunt', 'Stoop', 'dive'],
      ],
    ],
    [
      'splits at arrows',
      '1. Perch → wait\n2. Stoop → dive',
      [
        ['Hunt', 'Perch', 'wait'],
        ['Hunt', 'Stoop', 'dive'],
      ],
    ],
    [
      'gives a title the text below it',
      '1. Perch\nThe owl waits on a post.',
      [['Hunt', 'Perch', 'The owl waits on a post.']],
    ],
    [
      'keeps a lone pair among its steps',
      '1. Listen\n2. Aim: feet first\n3. Dive',
      [['', 'Hunt', '1. Listen\n2. Aim: feet first\n3. Dive']],
    ],
    [
      'leaves no gap for a step that is a card',
      '1. Listen\n2. Aim\n   - Feet first\n3. Dive',
      [
        ['', 'Hunt', '1. Listen\n2. Aim\n3. Dive'],
        ['Hunt', 'Aim', 'Feet first'],
      ],
    ],
  ])('with shouldJoinListItems %s', (_name, list, expectedCards) => {
    expect(listHuntCards(list, { shouldJoinListItems: true })).toEqual(expectedCards);
  });

  test('is reported as joinable', () => {
    expect(parseNotes(buildNotes('1. Listen\n2. Dive'), 'auto')).toMatchObject({
      canJoinListItems: true,
    });
  });

  test('gives items by default', () => {
    expect(listHuntCards('1. Listen\n2. Dive')).toEqual([
      ['Hunt', 'Item 1', 'Listen'],
      ['Hunt', 'Item 2', 'Dive'],
    ]);
  });
});

describe('an example', () => {
  test.each([
    [
      'takes the heading before it as its topic',
      '## Speed\n## Example\nAn owl flies 9 m in 1 s.',
      [['Speed', 'Example', 'An owl flies 9 m in 1 s.']],
    ],
    [
      'keeps its steps together',
      '# Example 2\nd = 18\nt = 2',
      [['', 'Example 2', 'd = 18\nt = 2']],
    ],
    [
      'joins the definition above it',
      'Raptor: a bird of prey\nExample: the barn owl',
      [['', 'Raptor', 'a bird of prey\nExample: the barn owl']],
    ],
    [
      'stays a point after a bold label',
      '# Raptors\n**Example.** Owls hunt.',
      [['', 'Raptors', 'Example. Owls hunt.']],
    ],
    ['keeps a calculation whole', '# Eggs\n- Left = 7-2=5', [['', 'Eggs', 'Left = 7-2=5']]],
    [
      'gives no card for a row of its data',
      '# Solution\n| Nest | Eggs |\n|-|-|\n| mean | 4.5 |',
      [],
    ],
    [
      'gives no card for the row of a placeholder',
      '# Queue\n| Job | Time |\n|-|-|\n| P1 | 4 |',
      [],
    ],
  ])('%s', (_name, text, expectedCards) => {
    expect(listCards(text)).toEqual(expectedCards);
  });
});

test.each([
  ['a table of contents', '# Table of contents\n- Owls\n  - Diet', ['- Owls', '- Diet']],
  ['a list of sources', '# References\n- Lee (2019): Owls', ['- Lee (2019): Owls']],
  ['a lead-in to nothing', '# Wings\nThey look like this:', ['They look like this:']],
  ['a drawn box', '# Nest\n```\n┌───┐\n```', ['```', '┌───┐', '```']],
  ['a drawn line', '# Nest\n   \\___/', ['\\___/']],
])('skips %s', (_name, text, expectedTexts) => {
  expect(parseNotes(text, 'auto')).toMatchObject({
    cards: [],
    skippedLines: expectedTexts.map((line) => ({ text: line })),
  });
});

test('keeps sources that are a subject', () => {
  expect(listCards('# Iron\n## Sources\n- Lentils')).toEqual([['Iron', 'Sources', 'Lentils']]);
});

describe('a bold term', () => {
  test.each([
    ['after an article', 'A **clutch** is a set of eggs.', ['Nests', 'clutch', 'a set of eggs.']],
    ['before a remark', '**Clutch** (brood) is a set.', ['Nests', 'Clutch (brood)', 'a set.']],
    ['with a period', '**Lining.** Moss is common.', ['Nests', 'Lining', 'Moss is common.']],
  ])('%s is a front', (_name, line, expectedCard) => {
    expect(listCards(`# Nests\n${line}`)).toEqual([expectedCard]);
  });

  test('that repeats its heading gives no second card', () => {
    expect(listCards('# Molt\n**Molt** is a change.\n- Yearly')).toEqual([
      ['', 'Molt', 'Molt is a change.\n• Yearly'],
    ]);
  });
});

test('gives the later parts of long prose their opening words', () => {
  const paragraphs = ['Owls', 'Larks', 'Rooks'].map(
    (bird) => `${bird} call ${'on and '.repeat(50)}on.`,
  );

  expect(listCards(`# Calls\n${paragraphs.join('\n\n')}`).map(([, front]) => front)).toEqual([
    'Calls (1/3)',
    'Calls (2/3)\nLarks call on and on and …',
    'Calls (3/3)\nRooks call on and on and …',
  ]);
});

describe('a Markdown table', () => {
  test.each([
    ['of pros and cons', 'Nest box', 'Pros', 'Cons'],
    ['that its heading contrasts', 'Box vs barn', 'Box', 'Barn'],
  ])('%s gives a card per column', (_name, heading, left, right) => {
    expect(
      listCards(`# ${heading}\n| ${left} | ${right} |\n|-|-|\n| dry | cold |\n| safe | |`),
    ).toEqual([
      [heading, left, '• dry\n• safe'],
      [heading, right, 'cold'],
    ]);
  });

  test('of numbers names its columns', () => {
    expect(listCards('| Week | Mass | Span |\n|-|-|-|\n| 2 | 90 g | 14 cm |')).toEqual([
      ['', 'Week 2', 'Mass: 90 g\nSpan: 14 cm'],
    ]);
  });
});

test.each([
  ['an escaped percent sign', 'Only 30\\% survive', 'Only 30% survive'],
  ['a hard line break', 'They hunt \\', 'They hunt'],
  ['a comment with a percent sign', 'They hunt %% 5% sure %%', 'They hunt'],
  ['a link to a name with spaces', 'They eat [voles](<Field vole>)', 'They eat voles'],
  ['no bold tags', 'They hunt\n- **Tags:** #birds', 'They hunt'],
  ['an unpaired bold mark', 'They eat **Voles', 'They eat Voles'],
  ['a leading line break', '<br>They hunt', 'They hunt'],
  ['no source link', 'They hunt\n- **Source**: [Owls](https://example.org)', 'They hunt'],
  ['a formula in backticks', 'Lift is $`v^2`$', 'Lift is \\(v^2\\)'],
  ['escaped brackets', 'They hunt \\(mostly at dusk\\)', 'They hunt (mostly at dusk)'],
  ['a C++ name', 'Count with std::size', 'Count with std::size'],
])('reads %s in a point', (_name, point, expectedBack) => {
  expect(listCards(`# Owls\n- ${point}`)).toEqual([['', 'Owls', expectedBack]]);
});

test.each(['', '- '])(
  'keeps a formula and its legend with the %j line that introduces it',
  (bullet) => {
    expect(
      listCards(`# Flight\n${bullet}Speed is:\n\n$$d/t$$\n\n${bullet}Where d is distance`),
    ).toEqual([
      ['Flight', 'Speed is', expect.stringMatching(/^\\\[d\/t\\\]\n.*Where d is distance$/s)],
    ]);
  },
);

test('names every child of a line that counts them', () => {
  expect(listCards('Owls use two senses:\n- Sight\n- Hearing: the sharper one')).toEqual([
    ['', 'Owls use two senses', '• Sight\n• Hearing'],
    ['Owls use two senses', 'Hearing', 'the sharper one'],
  ]);
});

test('reads a bold item above its explanation as a term', () => {
  expect(listCards('# Hunt\n1. **Perch**\n   The owl waits.')).toEqual([
    ['Hunt', 'Perch', 'The owl waits.'],
  ]);
});

test.each(['=== Owls ===', 'Owls ========', '##Owls'])('reads %j as a heading', (heading) => {
  expect(listCards(`${heading}\n\nThey hunt.`)).toEqual([['', 'Owls', 'They hunt.']]);
});

test('reports a long heading with nothing below it', () => {
  expect(parseNotes(`# ${'Owls hoot. '.repeat(9)}`, 'auto').skippedLines).toHaveLength(1);
});
