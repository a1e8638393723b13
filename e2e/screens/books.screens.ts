import { insertSampleTimers } from '../../dev/sample-data/insert-sample-timers';
import { seedBook } from '../../test/builders/timer-builders';
import { recordAudioElements, waitForPlayback } from '../support/audio-elements';
import { clickButtons } from '../support/click-buttons';
import { defineScreen } from '../support/define-screen';

const pacerOptions = {
  path: '/pacer',
  seed: insertSampleTimers,
  settings: { themeId: 'mountains' },
};
const shelfOptions = { path: '/books', seed: insertSampleTimers };
const historyOptions = { path: '/sessions/reading', seed: insertSampleTimers };

async function enterGoal(page) {
  await clickButtons('Goal, None')(page);
  await page.getByRole('textbox', { name: 'Page to reach' }).fill('340');
}

async function openLatestSession(page) {
  await page
    .getByRole('button', { name: /^Middlemarch/ })
    .first()
    .click();
}

defineScreen('books-setup', pacerOptions);

defineScreen('books-goal-dialog', pacerOptions, enterGoal);

defineScreen('books-reading', pacerOptions, async (page) => {
  await enterGoal(page);
  await clickButtons('Save', 'Start on page 312')(page);
});

defineScreen('books-finished', pacerOptions, async (page) => {
  await recordAudioElements(page);
  await clickButtons('Start on page 312')(page);
  // A browser rejects a `play` call that is interrupted before playback starts.
  await waitForPlayback(page, 'silence');
  await clickButtons('Stop')(page);
  await page.getByRole('textbox', { name: 'Page reached' }).fill('880');
  await clickButtons('Save')(page);
});

defineScreen('books-shelf', shelfOptions);

defineScreen('books-shelf-empty', { path: '/books' });

defineScreen('books-detail', {
  path: '/books/long-title',
  seed: (transaction) =>
    seedBook(transaction, {
      id: 'long-title',
      title: 'The Life and Opinions of Tristram Shandy, Gentleman',
      author: 'Laurence Sterne',
    }),
});

defineScreen('books-editor', { path: '/books/edit' }, async (page) => {
  await page.getByRole('textbox', { name: 'Title' }).fill('Jane Eyre');
  await page.getByRole('textbox', { name: 'Number of pages' }).fill('0');
});

defineScreen('books-history', historyOptions, clickButtons('Show calendar'));

defineScreen('books-history-empty', { path: '/sessions/reading' });

defineScreen('books-session-menu', historyOptions, openLatestSession);

defineScreen('books-session-correction', historyOptions, async (page) => {
  await openLatestSession(page);
  await clickButtons('Correct session')(page);
});
