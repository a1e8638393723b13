import { listCorrectIndexes } from '@/lib/questions/question';

export const ANIMAL_CARDS = [
  ['the bat', 'el murciélago'],
  ['the squirrel', 'la ardilla'],
  ['the fox', 'el zorro'],
  ['the butterfly', 'la mariposa'],
  ['the hedgehog', 'el erizo'],
  ['the turtle', 'la tortuga'],
].map(([front, back]) => ({ topic: 'Animals', front, back }));

export const QUIZ_CARD = {
  topic: 'Heart failure',
  front: [
    'A client takes furosemide. Which findings should the nurse report?',
    'A) Muscle weakness with an irregular pulse after a week of treatment',
    'B) More urine in the morning',
    'C) Ringing in the ears',
    'D) Less swelling of the ankles',
  ].join('\n'),
  back: [
    'A) Muscle weakness with an irregular pulse after a week of treatment',
    'C) Ringing in the ears',
    'Loop diuretics lower potassium and can damage hearing. B and D show that the drug works.',
  ].join('\n'),
};

export const LONG_ANSWER_CARD = {
  front: 'Osmosis',
  back: 'Water crossing a membrane toward the side with more solute',
};

export function buildTypedResponse(typedText) {
  return { selectedIndexes: [], typedText };
}

export function buildCorrectResponse(question) {
  const selectedIndexes = listCorrectIndexes(question);
  return { selectedIndexes, typedText: selectedIndexes.length > 0 ? '' : question.expectedText };
}
