import { parseNotes } from '../parse-notes';

const CSV = 'Bird,Family,Call\nowl,Strigidae,hoot';
const MARKDOWN = '| Bird | Family | Call |\n|-|-|-|\n| owl | Strigidae | hoot |';

test('describes a detected table', () => {
  expect(parseNotes('Topic,Answer,Question\nBirds,Owl,Who hoots?', 'auto').table).toEqual({
    hasHeader: true,
    columnLabels: ['Topic', 'Answer', 'Question'],
    columns: { frontIndex: 2, backIndexes: [1], topicIndex: 0 },
  });
});

test('describes no table if there are two', () => {
  expect(parseNotes(`${MARKDOWN}\n\n${MARKDOWN}`, 'auto').table).toBeNull();
});

test.each([
  ['CSV', CSV],
  ['Markdown', MARKDOWN],
])('uses the chosen columns of a %s table', (_name, text) => {
  const table = { hasHeader: true, columns: { frontIndex: 2, backIndexes: [0], topicIndex: 1 } };

  expect(parseNotes(text, 'auto', { table }).cards).toMatchObject([
    { front: 'hoot', back: 'owl', topic: 'Strigidae' },
  ]);
});

test('makes a card of the first row if hasHeader is false', () => {
  const { cards } = parseNotes('front,back\nup,down', 'auto', { table: { hasHeader: false } });

  expect(cards.map(({ front }) => front)).toEqual(['front', 'up']);
});

test('reads a table with a header in the verse format', () => {
  expect(parseNotes('Front,Back\nowl,bird', 'verse').cards).toMatchObject([
    { front: 'owl', back: 'bird' },
  ]);
});

test('names the columns of a comparison on the back', () => {
  const { cards } = parseNotes('| | Owl | Lark |\n|-|-|-|\n| Active | night | day |', 'auto');

  expect(cards).toMatchObject([{ front: 'Active', back: 'Owl: night\nLark: day' }]);
});

test('reads the cells of our own export verbatim', () => {
  const text = '\uFEFFFront,Back,Topic\r\n{{c1::<b>a</b>}}\u00A0?,"  $x$\n    \\(y\\)",**T**\r\n';

  expect(parseNotes(text, 'auto').cards).toMatchObject([
    { front: '{{c1::<b>a</b>}}\u00A0?', back: '  $x$\n    \\(y\\)', topic: '**T**' },
  ]);
});

test('counts the media that an Anki text export only names', () => {
  const text = '#html:true\nowl[sound:owl.mp3]\tbird<img src=owl.png>';

  expect(parseNotes(text, 'auto').missingMediaCount).toBe(2);
});

test('ignores a remark after a column name', () => {
  const { cards } = parseNotes('Level\tWord (with article)\tMeaning\nA1\tdie Eule\towl', 'auto');

  expect(cards).toMatchObject([{ front: 'die Eule', back: 'owl\nA1' }]);
});

test('makes no card of a table of contents', () => {
  expect(parseNotes('| No. | Page |\n|-|-|\n| 1 | [Owls](#owls) |', 'auto').cards).toEqual([]);
});

test.each([';', ','])('keeps a %s before a space in its cell', (delimiter) => {
  const text = 'owl|a bird\nvole|a rodent| owls eat it\nbarn|a shed'.replaceAll('|', delimiter);

  expect(parseNotes(text, 'auto').cards.map(({ back }) => back)).toEqual([
    'a bird',
    `a rodent${delimiter} owls eat it`,
    'a shed',
  ]);
});
