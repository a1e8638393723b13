import { buildCardFaces } from './card-faces';
import { buildCardContent } from '../../../test/builders/card-builders';

const CARD = { front: 'Small bird?', back: 'A wren.' };
const ONE_SIDED_CARD = { front: 'Snow falls.', back: '' };
const SWAP = { shouldSwapSides: true };
const FIRST_LETTERS = { isFirstLetterMode: true };

function listFaceTexts(faceName, card, options) {
  const { context, main } = buildCardFaces(buildCardContent(card), options)[faceName];
  return context ? [context.text, main.text] : [main.text];
}

test.each([
  ['prompts with the front by default', CARD, {}, ['Small bird?']],
  ['prompts with the back under Swap', CARD, SWAP, ['A wren.']],
  ['masks the answer', CARD, FIRST_LETTERS, ['Small bird?', 'A w.']],
  ['masks a swapped answer', CARD, { ...SWAP, ...FIRST_LETTERS }, ['A wren.', 'S b?']],
  ['masks the front of a one-sided card', ONE_SIDED_CARD, FIRST_LETTERS, ['S f.']],
  ['does not swap a one-sided card', ONE_SIDED_CARD, SWAP, ['Snow falls.']],
  [
    'sets the options of a quiz card apart, also under Swap',
    { front: 'Small bird?\nA) Wren\nB) Swan', back: 'A) Wren' },
    SWAP,
    ['Small bird?\n\nA) Wren\nB) Swan'],
  ],
  [
    'fills only the asked blank with first letters',
    { kind: 'cloze', variant: 2, front: '{{c1::Owls}} hunt {{c2::at night}}.' },
    FIRST_LETTERS,
    ['Owls hunt a n.'],
  ],
  [
    'leaves a formula intact',
    { front: 'Area?', back: String.raw`Exactly \(\pi r^2\) units` },
    FIRST_LETTERS,
    ['Area?', String.raw`E \(\pi r^2\) u`],
  ],
  [
    'omits furigana from a mask',
    { front: 'eat', back: '食[た]べる' },
    FIRST_LETTERS,
    ['eat', '食'],
  ],
])('%s', (_, card, options, expectedTexts) => {
  expect(listFaceTexts('front', card, options)).toEqual(expectedTexts);
});

test('shows the prompt above the revealed answer', () => {
  expect(listFaceTexts('back', CARD, FIRST_LETTERS)).toEqual(['Small bird?', 'A wren.']);
});

test('hides the media of a masked answer', () => {
  const card = buildCardContent({ backMedia: ['wren.jpg'] });

  expect(buildCardFaces(card, FIRST_LETTERS).front.main.media).toEqual([]);
});
