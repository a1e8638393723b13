import { renderNoteText } from './render-card';
import { buildStyledRuns } from './styled-runs';
import { buildParagraphs, condenseRuns } from './text-flow';

function buildRuns(text) {
  return buildStyledRuns(renderNoteText(text));
}

function listWords(runs) {
  return buildParagraphs(runs).map(({ words }) =>
    words.map(({ fragments }) => fragments.map(({ text }) => text).join('')),
  );
}

test.each([
  ['keeps punctuation with its pill', 'The {{c1::SA node}}.', [['The', 'SA node.']]],
  ['wraps a long pill', '{{c1::sinoatrial pacemaker}}', [['sinoatrial', 'pacemaker']]],
  ['gives a display formula its own line', 'So \\[x\\] holds', [['So'], ['\\[x\\]'], ['holds']]],
  ['breaks Japanese between characters', '食[た]べる。', [['食', 'べ', 'る。']]],
  ['keeps a Latin phrase together in Hebrew', '{{c1::תא}} red cell', [['תא', 'red cell']]],
  ['leaves a plain line whole', '{{c1::a}}\n  b c', [['a'], ['  b c']]],
])('%s', (_, text, expectedWords) => {
  expect(listWords(buildRuns(text))).toEqual(expectedWords);
});

test('condenses text to one short paragraph', () => {
  const runs = condenseRuns(buildRuns('one\n{{c1::two}} three four'), 13);

  expect(listWords(runs)).toEqual([['one', 'two', 'three']]);
});

test('separates a condensed display formula from the words that touch it', () => {
  const runs = condenseRuns(buildRuns('So:\\[x\\]That holds'), 40);

  expect(listWords(runs)).toEqual([['So:', '\\[x\\]', 'That', 'holds']]);
});
