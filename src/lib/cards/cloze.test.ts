import { decodeCloze, listClozeNumbers, removeClozeMarks } from './cloze';
import { renderCard } from './render-card';
import { buildCardContent } from '../../../test/builders/card-builders';

function listAnswers(source) {
  const { text, deletions } = decodeCloze(source);
  return deletions.map(({ start, end }) => text.slice(start, end));
}

test.each([
  ['{{c1::\\frac{a}{b}}}', ['\\frac{a}{b}']],
  ['{{c1::x^{2^{n}} + 1}}', ['x^{2^{n}} + 1']],
  ['\\frac{{{c1::a}}}{b}', ['a']],
  ['{{c1::an open { brace}} and {{c2::b}}', ['an open { brace', 'b']],
  ['{{c1::outer {{c2::inner}}}}', ['outer inner', 'inner']],
  ['{{c1::std::map::container}}', ['std::map']],
  ['{{c1::unclosed {{c2::b}}', ['b']],
  ['{{c1::}}', []],
])('finds the answers of %s', (source, expectedAnswers) => {
  expect(listAnswers(source)).toEqual(expectedAnswers);
});

test('keeps the braces of a formula around a deletion', () => {
  expect(removeClozeMarks('\\frac{a}{{{c1::b::hint}}}')).toBe('\\frac{a}{b}');
});

test.each([
  [1, '[…]!'],
  [2, 'outer […]!'],
])('hides nested deletion %i', (variant, expectedPrompt) => {
  const card = buildCardContent({ kind: 'cloze', variant, front: '{{c1::outer {{c2::inner}}}}!' });

  expect(renderCard(card).prompt.text).toBe(expectedPrompt);
});

test('finds no deletion in 1 MB of unclosed marks', () => {
  expect(listClozeNumbers('{{c1::a::b'.repeat(100_000))).toEqual([]);
});
