import { buildExcerpt } from './build-excerpt';
import { parseSearchQuery } from './search-query';

function formatExcerpt(text, queryText) {
  return buildExcerpt(text, parseSearchQuery(queryText))
    .map((span) => (span.isMatch ? `[${span.text}]` : span.text))
    .join('');
}

test.each([
  ['Un Élève, deux élèves', 'eleve', 'Un [Élève], deux [élève]s'],
  ['cafe\u0301 noir', 'cafe', '[cafe\u0301] noir'],
  ['Große Straße hier', 'strasse', 'Große [Straße] hier'],
  ['Fuß', 's', 'Fu[ß]'],
  ['🐦 bird 🐦', 'bird', '🐦 [bird] 🐦'],
  ['किताब', 'क', '[कि]ताब'],
  ['still\nwaters', 'still waters', '[still waters]'],
  ['No match', 'absent', 'No match'],
])('marks the matches in %j for %j', (text, queryText, expectedExcerpt) => {
  expect(formatExcerpt(text, queryText)).toBe(expectedExcerpt);
});

test('marks each word when the phrase is absent', () => {
  expect(formatExcerpt('Capital of France?', 'france capital')).toBe('[Capital] of [France]?');
});

test('marks only the phrase when it is present', () => {
  expect(formatExcerpt('In the beginning, the end', 'in the')).toBe('[In the] beginning, the end');
});

test('cuts a long text at the words around a deep match', () => {
  const text = `${'Größe '.repeat(500)}target ${'after '.repeat(100)}`;

  expect(formatExcerpt(text, 'target')).toBe(
    `…${'Größe '.repeat(6)}[target]${' after'.repeat(11)}…`,
  );
});

test('cuts around the longest word of the query', () => {
  expect(formatExcerpt(`of ${'word '.repeat(100)}target`, 'of target')).toContain('[target]');
});

test('never cuts inside a surrogate pair', () => {
  const text = `${'🐦'.repeat(200)}.target.${'🐦'.repeat(200)}`;

  expect(formatExcerpt(text, 'target')).toMatch(/^…🐦+\.\[target\]\.🐦+…$/u);
});

test('marks the whole formula that contains a match', () => {
  expect(buildExcerpt('so \\(2\\pi r\\)', parseSearchQuery('pi'))).toEqual([
    { text: 'so ', isMatch: false },
    { text: '\\(2\\pi r\\)', isMatch: true },
  ]);
});
