import { GUIDE_IDS } from '@/lib/brew/catalog';
import { HOUR_MS } from '@/lib/time/units';

import {
  ESPRESSO_RECIPE,
  seedBrewLog,
  seedCoffeeTimer,
  seedTeaTimer,
} from '../../test/builders/brew-builders';
import { clickButtons } from '../support/click-buttons';
import { defineScreen } from '../support/define-screen';

const LOGS = [
  { rating: 3, taste: 'sour', note: 'Washed Ethiopian, 22 clicks' },
  { ...ESPRESSO_RECIPE, rating: 4 },
  { methodId: 'french_press', coffeeG: 30, ratio: 16.7, rating: 5, taste: 'balanced' },
  {
    methodId: 'moka_pot',
    coffeeG: 15,
    ratio: 10,
    taste: 'strong',
    note: 'A very long note. '.repeat(25),
  },
  { methodId: 'chemex' },
  { methodId: 'aeropress', rating: 4 },
  { methodId: 'kalita_wave', rating: 2, taste: 'bitter' },
];

function seedLogs(transaction) {
  LOGS.forEach((log, index) => {
    seedBrewLog(transaction, {
      ...log,
      id: `log-${index + 1}`,
      brewedAt: transaction.now - index * 9 * HOUR_MS,
    });
  });
}

function seedTimers(transaction) {
  seedCoffeeTimer(transaction, 47);
  seedTeaTimer(transaction, 30);
}

function seedOvertime(transaction) {
  seedCoffeeTimer(transaction, 185);
  seedTeaTimer(transaction, 121);
}

function defineProScreen(name, options, prepare?) {
  defineScreen(name, { isPro: true, ...options }, prepare);
}

function scrollToText(text) {
  return (page) =>
    page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

defineProScreen('brew-home', { path: '/brew', seed: seedLogs });
defineProScreen('brew-home-running', { path: '/brew', seed: seedTimers });

defineProScreen('brew-calculator', { path: '/brew/v60' });
defineProScreen('brew-calculator-advice', {
  path: '/brew/v60',
  seed: seedLogs,
  settings: { units: 'oz' },
});
defineProScreen('brew-calculator-espresso', { path: '/brew/espresso' }, scrollToText('Pre-infuse'));
defineProScreen('brew-calculator-invalid', { path: '/brew/moka_pot' }, async (page) => {
  await page.getByRole('radio', { name: 'From water' }).click();
  await page.getByRole('textbox', { name: 'Water' }).fill('2000');
});
defineProScreen(
  'brew-calculator-conflict',
  { path: '/brew/chemex', seed: seedTimers },
  clickButtons('Start'),
);

defineProScreen('brew-timer', { path: '/brew/timer', seed: seedTimers });
defineProScreen(
  'brew-timer-paused',
  {
    path: '/brew/timer',
    seed: (transaction) => seedCoffeeTimer(transaction, 125),
    notificationPermission: 'denied',
  },
  clickButtons('Pause'),
);
defineProScreen('brew-timer-overtime', { path: '/brew/timer', seed: seedOvertime });
defineProScreen(
  'brew-timer-leave',
  { path: '/brew/timer', seed: seedTimers },
  clickButtons('Close'),
);
defineProScreen(
  'brew-finished',
  { path: '/brew/timer', seed: seedOvertime },
  clickButtons('Finish'),
);

defineProScreen('brew-log', { path: '/brew/log', seed: seedLogs });
defineProScreen('brew-log-empty', { path: '/brew/log' });
defineProScreen('brew-log-editor', { path: '/brew/log/log-1', seed: seedLogs });
defineProScreen('brew-log-invalid', { path: '/brew/log/log-5', seed: seedLogs }, async (page) => {
  await page.getByRole('textbox', { name: 'Note' }).fill('A very long note. '.repeat(30));
  await page.getByRole('textbox', { name: 'Yield (ml)' }).fill('0');
});
defineProScreen(
  'brew-log-delete',
  { path: '/brew/log/log-1', seed: seedLogs },
  clickButtons('Delete'),
);

defineProScreen('brew-tea', { path: '/brew/tea' });
defineProScreen('brew-tea-list', { path: '/brew/tea' }, scrollToText('100 °C · 5:00'));
defineProScreen('brew-tea-timer', { path: '/brew/tea/timer', seed: seedTimers });
defineProScreen('brew-tea-ready', { path: '/brew/tea/timer', seed: seedOvertime });

defineProScreen('brew-guides', { path: '/brew/guides' });
for (const guideId of GUIDE_IDS) {
  defineProScreen(`brew-guide-${guideId}`, { path: `/brew/guides/${guideId}` });
}
defineProScreen('brew-guide-fixes', { path: '/brew/guides/grind' }, scrollToText('Quick fixes'));
