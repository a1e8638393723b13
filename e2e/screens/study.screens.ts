import { buildCards } from '../../test/builders/library-builders';
import { buildLongText, buildStudyDevice } from '../../test/builders/study-builders';
import { defineScreen } from '../support/define-screen';

const QUESTION_SET = {
  name: 'Cell structure',
  cards: buildCards(45, {
    topic: 'Organelles',
    front: 'Where is ATP made?',
    back: 'Mostly in the mitochondria',
  }),
};

/** Declares the state that pressing `buttonNames` in order reaches. */
function defineStudyScreen(name, setOptions, buttonNames = []) {
  defineScreen(name, buildStudyDevice('/study/set-1', setOptions), async (page) => {
    for (const buttonName of buttonNames) {
      await page.getByRole('button', { name: buttonName, exact: true }).click();
    }
  });
}

defineStudyScreen('study-prompt', QUESTION_SET);

defineStudyScreen('study-revealed', QUESTION_SET, ['Next', 'Reveal']);

defineStudyScreen('study-first-letters', { options: { isFirstLetterMode: true } }, ['Next']);

defineStudyScreen('study-flipped', { options: { isFlipMode: true } }, ['Reveal']);

defineStudyScreen('study-options', { options: { isFirstLetterMode: true } }, ['Study options']);

defineStudyScreen(
  'study-long-text',
  { name: buildLongText(80), cards: [{ front: buildLongText(2000), back: buildLongText(4000) }] },
  ['Reveal'],
);

defineStudyScreen('study-summary', { ...QUESTION_SET, flockSize: 5 }, [
  ...Array(4).fill(['Reveal', 'Got it']).flat(),
  'Reveal',
  'Missed it',
]);

defineStudyScreen('study-set-finished', {}, ['Next', 'Next', 'Reveal', 'Got it']);

defineStudyScreen('study-many-misses', { ...QUESTION_SET, flockSize: 5 }, [
  ...Array(3).fill(['Reveal', 'Missed it']).flat(),
  'Next',
  'Next',
]);

defineStudyScreen('study-blanks', {
  options: { isFirstLetterMode: true },
  cards: [
    {
      kind: 'cloze',
      variant: 1,
      topic: 'Circulation',
      front: String.raw`In \(CO = HR \times SV\), SV is the {{c1::stroke volume}}.`,
      back: '',
    },
  ],
});

defineStudyScreen('study-suspended', { cards: buildCards(2, { isSuspended: true }) });

defineStudyScreen('study-empty', { cards: [] });

defineScreen(
  'study-autoplay',
  buildStudyDevice('/study/set-1', { options: { shouldHideAnswer: true } }),
  async (page) => {
    await page.getByRole('button', { name: 'Study options' }).click();
    await page.getByRole('radio', { name: '30 s' }).click();
    await page.getByRole('button', { name: 'Close options' }).click();
  },
);
