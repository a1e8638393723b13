import { buildCards } from '../../test/builders/library-builders';
import { buildLongText, buildStudyDevice, VERSE_LETTERS } from '../../test/builders/study-builders';
import { defineScreen } from '../support/define-screen';

function defineReciteScreen(name, letters) {
  defineScreen(name, buildStudyDevice('/recite/set-1'), (page) => page.keyboard.type(letters));
}

defineReciteScreen('recite-start', '');

defineReciteScreen('recite-mistake', 'twimxsisnhikmsitx');

defineReciteScreen('recite-summary', VERSE_LETTERS.join('').replaceAll('f', 'xf'));

defineReciteScreen('recite-perfect', VERSE_LETTERS.join(''));

defineScreen(
  'recite-no-words',
  buildStudyDevice('/recite/set-1', { cards: [{ front: 'Therefore', back: '∴' }] }),
);

defineScreen('fade-start', buildStudyDevice('/fade/set-1'));

defineScreen('fade-half', buildStudyDevice('/fade/set-1'), async (page) => {
  await page.getByRole('radio', { name: '50%' }).click();
  await page.getByRole('button', { name: 'Hidden word' }).nth(6).click();
});

defineScreen(
  'fade-long-text',
  buildStudyDevice('/fade/set-1', {
    flockSize: 50,
    cards: [
      { front: 'Hebrew', back: 'הציפור שרה, והיער מקשיב.' },
      { front: 'Long word', back: `See (${'nuthatch'.repeat(6)}).` },
      ...buildCards(48, { back: buildLongText(4000) }),
    ],
  }),
);
