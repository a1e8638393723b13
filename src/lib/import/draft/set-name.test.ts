import { buildPreview } from './preview';
import { makeNameUnique, suggestSetName } from './set-name';

function suggestName(text, fileName = null, format = 'auto') {
  const { title, cards } = buildPreview(text, format);
  return suggestSetName(fileName, title, cards[0]);
}

test.each([
  ['spanish_week-3.csv', 'Spanish week 3'],
  ['chapters-1-4.md', 'Chapters 1-4'],
  ['Anglo-Saxon kings.txt', 'Anglo-Saxon kings'],
])('suggests a name from the file %s', (fileName, expectedName) => {
  expect(suggestName('Title\n\nnido – nest', fileName)).toBe(expectedName);
});

test.each(['Week 3', '\n# Week 3', '**Week 3**'])('suggests a name from the title %j', (title) => {
  expect(suggestName(`${title}\n\nnido – nest`)).toBe('Week 3');
});

test('suggests the chapter of the first verse', () => {
  expect(suggestName('Psalm 23\n1 First verse\n2 Second verse')).toBe('Psalm 23');
});

test('suggests the first line of a poem', () => {
  expect(suggestName('The frost lies thick,\nThe small birds gather', null, 'verse')).toBe(
    'The frost lies thick',
  );
});

test.each([
  ['a sentence', 'Learn these by Friday.\n\nnido – nest'],
  ['a rule', '---\n\nnido – nest'],
  ['a skipped line below a card', 'nido – nest\n\nWeek 3'],
  ['an overlong title', `${'a'.repeat(81)}\n\nnido – nest`],
])('suggests no name from %s', (_, text) => {
  expect(suggestName(text)).toBeUndefined();
});

test('numbers a name that is already in use', () => {
  expect(makeNameUnique('Birds', ['Birds', 'Birds (2)'])).toBe('Birds (3)');
});
