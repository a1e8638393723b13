import { FRONT, QUESTION } from '../../../../test/support/choice-question';
import { listBacks } from '../../../../test/support/short-outline';
import { parseNotes } from '../parse-notes';

describe("an exam's directions", () => {
  const DIRECTIONS = 'Answer all 5 questions in 10 minutes.';
  const EXAM = `${QUESTION}\nAnswer: B\n\n`.repeat(5);
  const { cards, skippedLines } = parseNotes(`# Birds\n${DIRECTIONS}\n\n${EXAM}`, 'auto');

  test('give no card', () => {
    expect(cards).toMatchObject(Array(5).fill({ topic: 'Birds', front: FRONT }));
  });

  test('are listed as skipped', () => {
    expect(skippedLines).toMatchObject([{ text: DIRECTIONS }]);
  });

  test('include every field of a list that is mostly about the exam', () => {
    expect(listBacks(`Paper: 2B\nTime: 10 minutes\nMarks: 5\n\n${EXAM}`)).toHaveLength(5);
  });

  test.each([
    'Apgar score: a check of a newborn',
    'A dive: lasts up to 5 minutes',
    'Half-life: 20 minutes',
    'Scent marking: claims a territory',
    'CPU: runs instructions',
  ])('do not include the fact %j', (fact) => {
    expect(listBacks(`${fact}\n\n${EXAM}`)).toHaveLength(6);
  });
});
