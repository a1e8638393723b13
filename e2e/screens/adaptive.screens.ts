import { SAMPLE_CARD_MEDIA, SAMPLE_NOTES } from '../../dev/sample-data/insert-sample-cards';
import { KNOWN_CARD, LEARNING_CARD } from '../../test/builders/library-builders';
import { ANIMAL_CARDS, LONG_ANSWER_CARD, QUIZ_CARD } from '../../test/builders/question-builders';
import { buildStudyDevice } from '../../test/builders/study-builders';
import { clickButtons } from '../support/click-buttons';
import { defineScreen } from '../support/define-screen';

const DRUG_CARDS = [
  { topic: 'Furosemide', front: 'Class', back: 'loop diuretic' },
  { topic: 'Digoxin', front: 'Class', back: 'cardiac glycoside', ...KNOWN_CARD },
  { topic: 'Metoprolol', front: 'Class', back: 'beta blocker', ...LEARNING_CARD },
  { topic: 'Lisinopril', front: 'Class', back: 'ACE inhibitor' },
];

const FORMULA_CARDS = [
  SAMPLE_NOTES.formula,
  { front: 'Vertex', back: String.raw`\(x = -\frac{b}{2a}\)` },
  { front: 'Discriminant', back: String.raw`\(b^2 - 4ac\)` },
];

function defineAdaptiveScreen(name, cards, prepare?) {
  const device = { ...buildStudyDevice('/learn/set-1', { cards }), media: SAMPLE_CARD_MEDIA };
  defineScreen(`adaptive-${name}`, device, prepare);
}

function submitText(text) {
  return async (page) => {
    await page.getByLabel('Your answer').fill(text);
    await page.keyboard.press('Enter');
  };
}

defineAdaptiveScreen('choice-formulas', FORMULA_CARDS);
defineAdaptiveScreen('choice-missed', DRUG_CARDS, clickButtons('cardiac glycoside'));
defineAdaptiveScreen('quiz-explained', [QUIZ_CARD], clickButtons('Don’t know'));
defineAdaptiveScreen('typed', [{ ...SAMPLE_NOTES.cloze, kind: 'cloze', variant: 1 }]);
defineAdaptiveScreen('near-match', ANIMAL_CARDS.slice(0, 1), submitText('el murcielago'));
defineAdaptiveScreen(
  'typed-missed',
  [{ ...SAMPLE_NOTES.cloze, kind: 'cloze', variant: 1 }],
  submitText('AV node'),
);
defineAdaptiveScreen(
  'occlusion',
  [{ ...SAMPLE_NOTES.occlusion, kind: 'occlusion', variant: 1 }],
  clickButtons('Reveal'),
);
defineAdaptiveScreen('options', DRUG_CARDS, clickButtons('Learn options'));
defineAdaptiveScreen(
  'summary',
  [LONG_ANSWER_CARD],
  clickButtons('Reveal', 'Missed it', 'Reveal', 'Got it'),
);
