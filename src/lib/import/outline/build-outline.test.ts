import { listCards } from '../../../../test/support/short-outline';
import { parseNotes } from '../parse-notes';

describe('tree', () => {
  test.each([
    [
      'nests tab-indented lines',
      'Owls\n\tHunt at night\n\tFly silently',
      [['', 'Owls', '• Hunt at night\n• Fly silently']],
    ],
    [
      "nests Word's third bullet under its second",
      '•\tOwls\no\tDiet\n§\tVoles',
      [['Owls', 'Diet', 'Voles']],
    ],
    [
      'reads a bold line as a heading',
      '**Owls**\n\nThey hunt at night.',
      [['', 'Owls', 'They hunt at night.']],
    ],
    [
      'reads an underlined line as a heading',
      'Owls\n====\nThey hunt at night.',
      [['', 'Owls', 'They hunt at night.']],
    ],
    [
      "reads a callout's title as a heading",
      '> [!tip] Owls\n> They hunt at night.',
      [['', 'Owls', 'They hunt at night.']],
    ],
    [
      'reads the title of an admonition as a heading',
      '!!! note "Owls"\n    They hunt at night.',
      [['', 'Owls', 'They hunt at night.']],
    ],
    [
      'leaves out the wrapper of a hint',
      '# Owls\n{% hint style="info" %}\nThey hunt at night.\n{% endhint %}',
      [['', 'Owls', 'They hunt at night.']],
    ],
    [
      'reads a bullet with a heading mark as a heading',
      '- # Owls\n  - Hoot',
      [['', 'Owls', 'Hoot']],
    ],
    ['removes the dash after a front', 'Owls -\n- Hoot', [['', 'Owls', 'Hoot']]],
    ['removes the closing marks of a heading', '## Owls ##\nHoot', [['', 'Owls', 'Hoot']]],
    ['reads a definition list', 'Talon\n: a hooked claw', [['', 'Talon', 'a hooked claw']]],
    [
      'puts loose text under the front matter title',
      '---\ntitle: Owls\n---\nThey hunt at night.',
      [['', 'Owls', 'They hunt at night.']],
    ],
    [
      'joins a wrapped bullet',
      'Owls\n- Their soft wing feathers break up the\n  Airflow',
      [['', 'Owls', 'Their soft wing feathers break up the Airflow']],
    ],
    [
      'gives a definition the code below it',
      'len: counts items\n\n```\nlen(x)\n```',
      [['', 'len', 'counts items\n\nlen(x)']],
    ],
    [
      'leaves out a tag of several lines',
      '# Owls\n<iframe\n  width="5">\nThey hunt.',
      [['', 'Owls', 'They hunt.']],
    ],
    ['leaves out an empty bullet', '# Owls\n- Hunt\n-', [['', 'Owls', 'Hunt']]],
    [
      'keeps lettered points out of quizzes',
      'Owls\na. Barn\nb. Tawny',
      [['', 'Owls', 'a. Barn\nb. Tawny']],
    ],
    [
      'keeps the initial of a species',
      'E. coli - a gut bacterium',
      [['', 'E. coli', 'a gut bacterium']],
    ],
    [
      "takes only a paragraph's last sentence as the front of its list",
      '# Owls\nOwls hunt at night. They eat:\n- voles\n- moths',
      [
        ['', 'Owls', 'Owls hunt at night.'],
        ['Owls', 'They eat', '• voles\n• moths'],
      ],
    ],
    [
      'leaves out tags and a table of contents',
      '# Owls\n- tags: #birds\n- [Diet](#diet)\n\nThey hunt.',
      [['', 'Owls', 'They hunt.']],
    ],
    [
      'leaves out the source of a diagram',
      '# Owls\n```mermaid\nmindmap\n```\nThey hunt.',
      [['', 'Owls', 'They hunt.']],
    ],
  ])('%s', (_name, text, expectedCards) => {
    expect(listCards(text)).toEqual(expectedCards);
  });
});

describe('a point that only resembles a pair', () => {
  test.each([
    'Note: they also fish',
    'They nest in barns (rarely: in caves)',
    'They turn their heads a very long way round in both directions — up to 270°',
    'Egg → chick → adult',
  ])('stays in the back: %s', (point) => {
    expect(listCards(`# Owls\n- ${point}`)).toEqual([['', 'Owls', point]]);
  });
});

test('keeps the pairs under a question in its answer', () => {
  expect(listCards('- How do owls differ?\n  - Barn: pale\n  - Tawny: brown')).toEqual([
    ['', 'How do owls differ?', '• Barn: pale\n• Tawny: brown'],
  ]);
});

test('lets an unanswered question among cards stand alone', () => {
  expect(listCards('# Owl\n- Diet: voles\n- Call?')).toEqual([
    ['Owl', 'Diet', 'voles'],
    ['Owl', 'Call?', ''],
  ]);
});

test('merges siblings with one front', () => {
  expect(listCards('# Nest box\n- Pro: dry\n- Con: small\n- Pro: safe')).toEqual([
    ['Nest box', 'Pro', '• dry\n• safe'],
    ['Nest box', 'Con', 'small'],
  ]);
});

test('leaves out an inline drawing', () => {
  expect(listCards('# Owls\n<svg width="5">\n<path d="M 1 2"/>\n</svg>\nThey hunt.')).toEqual([
    ['', 'Owls', 'They hunt.'],
  ]);
});

describe('a stored picture', () => {
  test.each([
    ['as a bullet', '# Owl\n- ![](media:a.png)', { front: 'Owl', back: '', backMedia: ['a.png'] }],
    ['after a pair', 'Owl - bird ![](media:a.png)', { back: 'bird', backMedia: ['a.png'] }],
    [
      'below a loose pair',
      'Owl - bird\n\n![](media:a.png)',
      { back: 'bird', backMedia: ['a.png'] },
    ],
    ['after a question', 'Who is this? ![](media:a.png)\nAn owl', { frontMedia: ['a.png'] }],
    ['above options', '1. Who?\n![](media:a.png)\nA) Owl\nB) Lark', { frontMedia: ['a.png'] }],
    [
      'as a front cell',
      '|  |  |\n|-|-|\n| ![](media:a.png) | Owl |',
      { front: '', frontMedia: ['a.png'] },
    ],
  ])('%s lands on its card', (_name, text, expectedCard) => {
    expect(parseNotes(text, 'auto').cards).toMatchObject([expectedCard]);
  });
});

test.each(['![](owl.png)', '![[owl.png]]', '![](media:../owl.png)'])(
  'counts %s as missing',
  (embed) => {
    expect(parseNotes(`# Owl\n${embed}\nIt hunts.`, 'auto').missingMediaCount).toBe(1);
  },
);

test('does not split a point that only starts in bold', () => {
  expect(listCards('# Prey\n- **Voles** and **mice**')).toEqual([['', 'Prey', 'Voles and mice']]);
});

test('keeps a bullet beside the checkbox above it', () => {
  expect(listCards('- [ ] Owls:\n  - Hoot\n- Larks\n  - Sing')).toEqual([
    ['', 'Owls', 'Hoot'],
    ['', 'Larks', 'Sing'],
  ]);
});

test('ends the list of a bold title at a paragraph with a bold term', () => {
  expect(listCards('# Owls\n**Prey**\n- Voles\n\n**Wingspan:** 90 cm').at(-1)).toEqual([
    'Owls',
    'Wingspan',
    '90 cm',
  ]);
});

test('keeps a bold aspect below the list of its title', () => {
  expect(listCards('**Nest box**\n- Wooden\n\n**Advantages:** dry').at(-1)[0]).toBe('Nest box');
});

test('does not split a quotation at its question mark', () => {
  expect(listCards('# Lines\n- "Who goes there? Speak!"')).toEqual([
    ['', 'Lines', '"Who goes there? Speak!"'],
  ]);
});

test('joins a pair that repeats its heading to the back of that heading', () => {
  expect(listCards('# Clutch\n- Laid in May\n- Clutch: a set of eggs')).toEqual([
    ['', 'Clutch', '• Laid in May\n• Clutch: a set of eggs'],
  ]);
});

test.each(['&nbsp;', '\\', '> #birds'])('puts the line %j on no card', (line) => {
  expect(parseNotes(`## Owls\n${line}\nHunt at night`, 'auto').cards).toMatchObject([
    { front: 'Owls', back: 'Hunt at night' },
  ]);
});

test('joins a bullet with the indented end of its sentence', () => {
  const text =
    '## Ears\n- Help the owl to find a vole under the\n  snow\n- Are set at heights that differ by one\n  inch';

  expect(parseNotes(text, 'auto').cards).toMatchObject([
    {
      back: '• Help the owl to find a vole under the snow\n• Are set at heights that differ by one inch',
    },
  ]);
});

test('joins a bullet with the remark that is indented below it', () => {
  const text =
    '## Ears\n- Are set at heights that differ a little\n  (by an inch or so)\n- Are large';

  expect(parseNotes(text, 'auto').cards).toMatchObject([
    { back: '• Are set at heights that differ a little (by an inch or so)\n• Are large' },
  ]);
});

test('ends no formula in the next section', () => {
  const { cards } = parseNotes('## Speed\nIt is $$v\n## Lift\n$$\nL\n$$', 'auto');

  expect(cards[1]).toMatchObject({ front: 'Lift', back: '\\[L\\]' });
});
