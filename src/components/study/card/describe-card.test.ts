import { describeCard } from './describe-card';
import { buildCardContent } from '../../../../test/builders/card-builders';

const IMAGE_CARD = { front: '', back: '', frontMedia: ['a.jpg'] };

test.each([
  [{ topic: 'Cells' }, 'Cells, Question, Answer, New'],
  [{ back: '' }, 'Question, New'],
  [{ back: '', backMedia: ['a.jpg'] }, 'Question, Picture, New'],
  [IMAGE_CARD, 'Picture, No answer yet, New'],
  [{ ...IMAGE_CARD, kind: 'occlusion', variant: 2 }, 'Picture, Hidden part 2, New'],
  [{ ...IMAGE_CARD, kind: 'reverse', backMedia: ['a.mp3'] }, 'Sound, Picture, New'],
])('describes %j as "%s"', (card, expectedLabel) => {
  expect(describeCard(buildCardContent(card), 'New')).toBe(expectedLabel);
});
