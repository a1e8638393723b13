import fc from 'fast-check';

import { decodeCloze } from '@/lib/cards/cloze';

import { findClozeWords } from './cloze-words';
import { editClozeText } from './edit-cloze-text';
import { encodeCloze } from './encode-cloze';
import { toggleDeletion } from './toggle-deletion';

function toggleWords(source, words) {
  const savedText = decodeCloze(source);
  let clozeText = savedText;
  for (const word of words) {
    const start = clozeText.text.indexOf(word);
    clozeText = toggleDeletion(clozeText, { start, end: start + word.length }, savedText);
  }
  return encodeCloze(clozeText);
}

test.each([
  ['It’s (about) 60–100, or 3.5%.', ['It’s', 'about', '60–100', 'or', '3.5%']],
  ['So \\(a + b\\).', ['So', '\\(a + b\\)']],
  ['DNAを食[た]べる。', ['DNA', 'を', '食[た]', 'べ', 'る']],
])('finds the words of %s', (text, expectedWords) => {
  expect(findClozeWords(text).map(({ start, end }) => text.slice(start, end))).toEqual(
    expectedWords,
  );
});

test.each([
  ['numbers separate words apart', 'a b c', ['a', 'c'], '{{c1::a}} b {{c2::c}}'],
  ['joins adjacent words', 'a b c', ['b', 'a'], '{{c1::a b}} c'],
  ['joins adjacent characters', '東京です', ['東', '京'], '{{c1::東京}}です'],
  ['keeps words apart across a comma', 'a, b', ['a', 'b'], '{{c1::a}}, {{c2::b}}'],
  ['shrinks a deletion', '{{c1::a b::hint}}', ['a'], 'a {{c1::b::hint}}'],
  ['splits a deletion', '{{c1::a b c}}', ['b'], '{{c1::a}} b {{c2::c}}'],
  ['gives a word its saved number back', '{{c4::a}} b', ['a', 'a'], '{{c4::a}} b'],
  ['gives another word a new number', '{{c1::a}} b c', ['a', 'c'], 'a b {{c2::c}}'],
])('toggling %s', (_, source, words, expectedSource) => {
  expect(toggleWords(source, words)).toBe(expectedSource);
});

test.each([
  ['shifts a deletion', 'a {{c1::cat}}', 'just a cat', 'just a {{c1::cat}}'],
  ['keeps a repeated first letter outside', 'a {{c1::cat}}', 'a ccat', 'a c{{c1::cat}}'],
  ['corrects an answer', 'a {{c1::cta}}.', 'a cat.', 'a {{c1::cat}}.'],
  ['replaces an answer', 'a {{c1::cat}}.', 'a dog.', 'a {{c1::dog}}.'],
  ['continues the last word', '{{c1::cat}}', 'cats sleep', '{{c1::cats}} sleep'],
  ['drops a deletion with its text', 'a {{c1::cat}} sat', 'a sat', 'a sat'],
  [
    'keeps the deletions between two changes',
    'a {{c1::cat}} sat',
    'the cat sits',
    'the {{c1::cat}} sits',
  ],
])('typing %s', (_, source, newText, expectedSource) => {
  expect(encodeCloze(editClozeText(decodeCloze(source), newText))).toBe(expectedSource);
});

test('hides the marks of pasted text', () => {
  expect(editClozeText(decodeCloze(''), 'a {{c1::cat}}').text).toBe('a cat');
});

test.each(['{{c1::outer {{c2::inner::hint}}}}', '{{c1::std::map::}}'])(
  'encodes %s unchanged',
  (source) => {
    expect(encodeCloze(decodeCloze(source))).toBe(source);
  },
);

test('keeps the answer under any hint', () => {
  const hints = fc.string({ unit: fc.constantFrom('{', '}', ':', 'c1', ' ') });

  fc.assert(
    fc.property(hints, (hint) => {
      const source = encodeCloze({
        text: 'cat',
        deletions: [{ start: 0, end: 3, clozeNumber: 1, hint }],
      });
      expect(decodeCloze(source).text).toBe('cat');
    }),
    { seed: 1 },
  );
});
