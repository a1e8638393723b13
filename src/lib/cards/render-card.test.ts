import { renderCard } from './render-card';
import { buildCardContent } from '../../../test/builders/card-builders';

const CLOZE_CARD = buildCardContent({
  kind: 'cloze',
  variant: 2,
  front: '{{c1::Paris}} is on the {{c2::Seine::river}}.',
  back: '',
});

test('prompts a reverse card with its back', () => {
  const card = buildCardContent({ kind: 'reverse', front: 'sol', back: 'sun' });

  expect(renderCard(card).prompt.text).toBe('sun');
});

test('does not swap a card with an empty back', () => {
  expect(renderCard(buildCardContent({ front: 'sol', back: '' }), true).prompt.text).toBe('sol');
});

test('hides only the deletion of its variant', () => {
  expect(renderCard(CLOZE_CARD).prompt.text).toBe('Paris is on the [river].');
});

test('expects the hidden words of a cloze card', () => {
  expect(renderCard(CLOZE_CARD).expectedText).toBe('Seine');
});

test('keeps the other boxes covered in the answer of an occlusion card', () => {
  const occlusionBoxes = [1, 2].map((variant) => ({ variant, x: 0, y: 0, width: 1, height: 1 }));

  const { answer } = renderCard(
    buildCardContent({ kind: 'occlusion', variant: 2, occlusionBoxes }),
  );

  expect(answer.masks.map(({ state }) => state)).toEqual(['covered', 'revealed']);
});
