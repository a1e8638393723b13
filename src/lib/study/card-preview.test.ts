import { buildCardPreview } from './card-preview';
import { buildCardContent } from '../../../test/builders/card-builders';

function listLines(card) {
  const { caption, title, subtitle } = buildCardPreview(buildCardContent(card));
  return [caption, ...[title, subtitle].map((line) => line.map(({ text }) => text).join(''))];
}

test.each([
  ['puts a short topic before the prompt', { topic: 'Cells' }, ['', 'Cells · Question', 'Answer']],
  [
    'puts a long topic in the caption',
    { topic: 'Left-sided heart failure' },
    ['Left-sided heart failure', 'Question', 'Answer'],
  ],
  [
    'puts the topic of a long prompt in the caption',
    { topic: 'Cells', front: 'Which organelle packages proteins for export?' },
    ['Cells', 'Which organelle packages proteins for export?', 'Answer'],
  ],
  [
    'shows the deletion of a cloze card as its answer',
    { kind: 'cloze', variant: 1, front: 'An {{c1::owl}} hoots' },
    ['', 'An … hoots', 'owl'],
  ],
])('%s', (_, card, expectedLines) => {
  expect(listLines(card)).toEqual(expectedLines);
});
