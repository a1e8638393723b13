import { listBacks, listSides } from '../../../../test/support/short-outline';

test('reads a line that closes one display formula and opens the next', () => {
  expect(listBacks('## Lift\nWith $$a\n= 1$$ we get $$b\n= 2$$ as the lift.')).toEqual([
    'With \\[a = 1\\] we get \\[b = 2\\] as the lift.',
  ]);
});

test('closes a forgotten display formula at the end of its line', () => {
  expect(listBacks('## Speed\n$$v = d/t')).toEqual(['\\[v = d/t\\]']);
});

test('does not pair a stray mark across a whole formula', () => {
  expect(listBacks('## Speed\n$$a = 1\n$$b = 2$$\n$$c = 3')).toEqual([
    '\\[a = 1\\]\n\\[b = 2\\]\n\\[c = 3\\]',
  ]);
});

test('leaves dollar signs before words as text', () => {
  expect(listBacks('## Budget\n$$ is short')).toEqual(['$$ is short']);
});

test('ends an unclosed code block above the next fence with a language', () => {
  const text = '## Dive\n```js\ndive();\n```js\nclimb();\n```\n## Perch\n```js\nperch();\n```';

  expect(listSides(text)).toEqual([
    ['Dive', 'dive();\nclimb();'],
    ['Perch', 'perch();'],
  ]);
});
