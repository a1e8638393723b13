import { parseNotes } from '../parse-notes';

const NOTES = '# Owls\n- Barn\n- Tawny\n- Snowy\n- Little\n- Eagle\n\n';

function getLastCard(text) {
  const { front, back } = parseNotes(text, 'auto').cards.at(-1);
  return [front, back];
}

test('extends a front that repeats with the next column', () => {
  expect(getLastCard('| A | B | Out |\n|-|-|-|\n| 1 | 0 | 0 |\n| 1 | 1 | 1 |')).toEqual([
    'A: 1\nB: 1',
    'Out: 1',
  ]);
});

test('names two back columns inside notes', () => {
  expect(getLastCard(`${NOTES}| Part | Barn | Tawny |\n|-|-|-|\n| Face | white | brown |`)).toEqual(
    ['Face', 'Barn: white\nTawny: brown'],
  );
});

test('names both sides of compared statements', () => {
  expect(
    getLastCard(
      `${NOTES}| Hawk | Kite |\n|-|-|\n| Has short and rounded wings | Has long ones |\n| Hunts from a hidden perch | Soars |`,
    ),
  ).toEqual(['Hawk: Hunts from a hidden perch', 'Kite: Soars']);
});

test('makes one card per column where the columns are lists of different lengths', () => {
  const text = '| Night | Day |\n|-|-|\n| Owl | Lark |\n| | Wren |\n| | Jay |';

  expect(parseNotes(text, 'auto').cards).toMatchObject([
    { front: 'Night', back: 'Owl' },
    { front: 'Day', back: '• Lark\n• Wren\n• Jay' },
  ]);
});

test('extends a front that is a category with a long next column', () => {
  const rows =
    '| Owls | The one that nests in old barns | Screech |\n| Owls | The one that nests in tree holes | Hoot |';

  expect(getLastCard(`| Group | Bird | Call |\n|-|-|-|\n${rows}`)).toEqual([
    'Group: Owls\nBird: The one that nests in tree holes',
    'Call: Hoot',
  ]);
});

test('names both columns of numbers inside notes', () => {
  expect(getLastCard(`${NOTES}| Age | Mass |\n|-|-|\n| 3 | 250 |`)).toEqual([
    'Age: 3',
    'Mass: 250',
  ]);
});

test('makes one card per column where the heading contrasts their first words', () => {
  const text = '# Barn vs tawny\n| Barn owls | Tawny owls |\n|-|-|\n| Pale | Brown |';

  expect(getLastCard(text)).toEqual(['Tawny owls', 'Brown']);
});

test('gives a cell that is typed as a point one bullet', () => {
  const text = '| Pros | Cons |\n|-|-|\n| - Silent | - Slow |\n| - Light | - Shy |';

  expect(parseNotes(text, 'auto').cards[0].back).toBe('• Silent\n• Light');
});

test.each([
  ['Raises survival', 'Lowers survival'],
  ['Push factors', 'Pull factors'],
  ['For', 'Against'],
])('gives the opposed columns %j and %j one card each', (firstLabel, secondLabel) => {
  const text = `| ${firstLabel} | ${secondLabel} |\n|-|-|\n| Voles | Frost |\n| Barns | Roads |`;

  expect(parseNotes(text, 'auto').cards).toMatchObject([
    { front: firstLabel, back: '• Voles\n• Barns' },
    { front: secondLabel, back: '• Frost\n• Roads' },
  ]);
});

test('unescapes a pipe in the code of a cell', () => {
  expect(getLastCard('| Term | Meaning |\n|-|-|\n| Union | `a \\| b` |')).toEqual([
    'Union',
    'a | b',
  ]);
});

test('makes one card per column of a single row of statements', () => {
  const table = '| Owl | Lark |\n|-|-|\n| Hunts by ear at night | Sings in flight at dawn |';

  expect(getLastCard(NOTES + table)).toEqual(['Lark', 'Sings in flight at dawn']);
});
