import { GUIDE_IDS } from '@/lib/brew/catalog';
import { HOUR_MS } from '@/lib/time/units';

import { insertSampleBrews } from '../../dev/sample-data/insert-sample-brews';
import {
  ESPRESSO_RECIPE,
  seedBean,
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

const GONGFU_SETTINGS = { brew: { teaId: 'oolong', teaStyle: 'gongfu' } };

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

function defineSampleScreen(name, path, prepare?) {
  defineProScreen(name, { path, seed: insertSampleBrews }, prepare);
}

function clickControl(page, name, role = 'button') {
  return page.getByRole(role, { name }).click();
}

function seedLongBean(transaction) {
  seedBean(transaction, {
    name: 'Finca La Esperanza Pink Bourbon, double anaerobic honey',
    roaster: 'The Very Small Batch Coffee Roasting Company',
    roastDate: null,
    bagWeightG: 30,
  });
  const log = { beanId: 'bean-1', grindSetting: '2 turns, 14 clicks', taste: 'strong', rating: 3 };
  seedBrewLog(transaction, { ...log, ...ESPRESSO_RECIPE, id: 'log-2', brewedAt: 0 });
  seedBrewLog(transaction, { ...log, methodId: 'french_press', durationSec: 645 });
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
  await page.getByRole('textbox', { name: 'Water', exact: true }).fill('2000');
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
defineSampleScreen('brew-log-beans', '/brew/log');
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

defineProScreen('brew-tea-gongfu', { path: '/brew/tea', settings: GONGFU_SETTINGS });
defineProScreen('brew-tea-adjust', { path: '/brew/tea', settings: GONGFU_SETTINGS }, (page) =>
  clickControl(page, /^Adjust,/),
);
defineProScreen(
  'brew-tea-rinsed',
  { path: '/brew/tea', settings: GONGFU_SETTINGS },
  async (page) => {
    await clickButtons('Start')(page);
    await page.getByText('Pour it away').waitFor();
  },
);
defineSampleScreen('brew-tea-custom', '/brew/tea', async (page) => {
  await clickControl(page, /^Da Hong Pao/, 'radio');
  await scrollToText('Rename')(page);
});

defineSampleScreen('brew-recipes', '/brew/v60', (page) => clickControl(page, /^One cup/));
defineProScreen(
  'brew-recipe-iced',
  { path: '/brew/v60', settings: { brew: { recipeIds: { v60: 'v60-iced' } } } },
  scrollToText('Grind setting'),
);
defineProScreen('brew-recipe-editor', { path: '/brew/recipes/v60-four-six' });
defineProScreen('brew-recipe-mismatch', { path: '/brew/recipes/v60-four-six' }, async (page) => {
  await clickControl(page, /^Last pour/);
  await page.getByRole('textbox', { name: 'Pour (g)' }).fill('40');
  await scrollToText('Step name')(page);
});

const SHOT_OPTIONS = {
  path: '/brew/timer',
  seed: (transaction) => seedCoffeeTimer(transaction, 8, ESPRESSO_RECIPE),
};
defineProScreen('brew-shot', SHOT_OPTIONS);
defineProScreen('brew-shot-weight', SHOT_OPTIONS, clickButtons('Stop shot'));

defineSampleScreen('brew-beans', '/brew/beans');
defineProScreen('brew-beans-empty', { path: '/brew/beans' });
defineSampleScreen('brew-bean', '/brew/beans', (page) => clickControl(page, /^Guji/));
defineSampleScreen('brew-bean-espresso', '/brew/beans', (page) => clickControl(page, /^Cerrado/));
defineSampleScreen('brew-bean-calculator', '/brew/v60');
defineSampleScreen('brew-bean-picker', '/brew/v60', (page) => clickControl(page, /^Beans,/));
defineProScreen('brew-bean-new', { path: '/brew/beans/bean-1', seed: seedBean });
defineProScreen('brew-bean-long', { path: '/brew/beans/bean-1', seed: seedLongBean });
defineProScreen('brew-bean-editor', { path: '/brew/beans/edit?beanId=bean-1', seed: seedBean });
defineProScreen('brew-bean-date', { path: '/brew/beans/edit' }, (page) =>
  clickControl(page, /^Roast date/),
);

defineProScreen('brew-guides', { path: '/brew/guides' });
for (const guideId of GUIDE_IDS) {
  defineProScreen(`brew-guide-${guideId}`, { path: `/brew/guides/${guideId}` });
}
defineProScreen('brew-guide-fixes', { path: '/brew/guides/grind' }, scrollToText('Quick fixes'));
