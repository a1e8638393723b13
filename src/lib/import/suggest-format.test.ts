import { parseNotes } from './parse-notes';
import { shouldSuggestVerseFormat } from './suggest-format';

const POEM = 'The rain is raining all around,\n\n\nIt falls on field and tree.';

test.each([
  ['a poem in the auto format', true, POEM, 'auto'],
  ['a poem in the list format', false, POEM, 'list'],
  ['a title above a card', false, 'Chemistry\nion - charged atom', 'auto'],
  ['an overlong card', false, `Why?\n${'a'.repeat(4001)}`, 'auto'],
  ['a word list', false, 'owl\nlark\nbarn swallow', 'auto'],
  ['loose bullets', false, '- Owls hunt voles at night.\n- Larks sing at dawn.', 'auto'],
  [
    'a poem of questions',
    true,
    'Who has seen the wind?\nWho has heard the rain?\n\nThe leaves hang low,\nThe trees bow down,\nThe day goes by.',
    'auto',
  ],
  ['empty text', false, '', 'auto'],
])('shouldSuggestVerseFormat for %s is %s', (_name, expected, text, format) => {
  expect(shouldSuggestVerseFormat(text, format, parseNotes(text, format))).toBe(expected);
});
