import { listSides } from '../../../../test/support/short-outline';

const CARDS = [
  ['el perro', 'the dog'],
  ['el gato', 'the cat'],
];

test.each([
  ['adjacent', '- el perro\nthe dog\n- el gato\nthe cat'],
  ['between blank lines', '- el perro\nthe dog\n\n- el gato\nthe cat'],
  ['below a heading', '# Pets\n• el perro\nthe dog\n• el gato\nthe cat'],
  ['below a lead-in', 'Pets:\n- el perro\nthe dog\n- el gato\nthe cat'],
])('gives each bullet the line below it: %s', (_name, text) => {
  expect(listSides(text)).toEqual(CARDS);
});

test.each([
  ['a finished list', 'el perro\n- the dog\nel gato\n- the cat'],
  ['an unfinished list', 'el perro\n- the dog\nel gato\n- the cat\nel búho'],
])('keeps the titles above the bullets of %s', (_name, text) => {
  expect(listSides(text)).toEqual(CARDS);
});

test.each(['\n', '\n\n'])('pairs all 5,000 bullets that %j separates', (separator) => {
  const cards = Array.from({ length: 5000 }, (_, index) => [`búho ${index}`, `owl ${index}`]);
  const text = cards.map(([front, back]) => `- ${front}\n${back}`).join(separator);

  expect(listSides(text)).toEqual(cards);
});
