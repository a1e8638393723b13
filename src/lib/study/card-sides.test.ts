import { getCardSides } from './card-sides';
import { DEFAULT_STUDY_OPTIONS } from './study-options';

const CARD = { front: 'Small bird?', back: 'A wren.' };
const FRONT_ONLY_CARD = { front: 'Snow falls.', back: '' };

test.each([
  ['prompts with the front by default', CARD, {}, ['Small bird?', 'A wren.', '']],
  [
    'prompts with the back under Swap',
    CARD,
    { shouldSwapSides: true },
    ['A wren.', 'Small bird?', ''],
  ],
  [
    'masks the back in first-letter mode',
    CARD,
    { isFirstLetterMode: true },
    ['Small bird?', 'A wren.', 'A w.'],
  ],
  [
    'masks the front under Swap',
    CARD,
    { isFirstLetterMode: true, shouldSwapSides: true },
    ['A wren.', 'Small bird?', 'S b?'],
  ],
  [
    'masks the front of a card without a back',
    FRONT_ONLY_CARD,
    { isFirstLetterMode: true },
    ['', 'Snow falls.', 'S f.'],
  ],
  [
    'does not swap a card without a back',
    FRONT_ONLY_CARD,
    { shouldSwapSides: true },
    ['Snow falls.', '', ''],
  ],
])('%s', (_, card, options, [prompt, answer, firstLetters]) => {
  expect(getCardSides(card, { ...DEFAULT_STUDY_OPTIONS, ...options })).toEqual({
    prompt,
    answer,
    firstLetters,
  });
});
