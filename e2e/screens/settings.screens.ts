import { buildCards, seedSet } from '../../test/builders/library-builders';
import { defineScreen } from '../support/define-screen';
import { scrollToText } from '../support/scroll-to-text';

const path = '/settings';
const settings = { reminderTime: '19:30', roastMode: true };

function seedCards(cardCount) {
  return (transaction) => seedSet(transaction, { cards: buildCards(cardCount) });
}

defineScreen('settings-defaults', { path, notificationPermission: 'undetermined' });

defineScreen(
  'settings-notifications-denied',
  { path, settings, notificationPermission: 'denied' },
  (page) => scrollToText(page, 'Reminders'),
);

defineScreen('settings-plain-theme', {
  path,
  settings: { themeId: 'plain', paletteId: 'blueJay' },
});

defineScreen('settings-toast-over-sheet', { path, settings }, async (page) => {
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await page.getByRole('button', { name: /^Remind me at/ }).click();
});

defineScreen('settings-time-picker', { path, settings }, (page) =>
  page.getByRole('button', { name: /^Remind me at/ }).click(),
);

defineScreen(
  'settings-last-module',
  { path, isPro: true, seed: seedCards(212), settings: { enabledModules: ['focus'] } },
  async (page) => {
    await scrollToText(page, 'On your Home screen');
    await page.getByRole('switch', { name: 'Focus' }).click();
  },
);

defineScreen('settings-limit-reached', { path, seed: seedCards(2000) }, (page) =>
  scrollToText(page, 'Your plan'),
);

defineScreen('settings-guide', { path: '/guide' });

defineScreen('settings-about', { path: '/about' });
