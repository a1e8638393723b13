import { SECOND_MS } from '@/lib/time/units';

import { insertSampleData } from '../../dev/sample-data/insert-sample-data';
import { defineScreen } from '../support/define-screen';
import { runDeveloperAction } from '../support/open-app';

const options = { path: '/paywall', seed: insertSampleData };

async function buyPro(page, billingOutcome) {
  await runDeveloperAction(page, billingOutcome);
  await page.getByRole('button', { name: /^Buy for/ }).click();
}

async function openFromHome(page, billingOutcome) {
  await runDeveloperAction(page, billingOutcome);
  await page.getByRole('button', { name: /^Swift Review/ }).click();
}

defineScreen('paywall-offer', { ...options, path: '/paywall?reason=brew' });

defineScreen('paywall-loading-price', {}, (page) => openFromHome(page, 'timeout'));

defineScreen('paywall-offline', {}, (page) => openFromHome(page, 'offline'));

defineScreen('paywall-unavailable', {}, (page) => openFromHome(page, 'unavailable'));

defineScreen('paywall-buying', options, (page) => buyPro(page, 'timeout'));

defineScreen('paywall-timeout', { ...options, now: Date.now() }, async (page) => {
  await buyPro(page, 'timeout');
  await page.clock.fastForward(15 * SECOND_MS);
});

defineScreen('paywall-refused', options, (page) => buyPro(page, 'refused'));

defineScreen('paywall-nothing-to-restore', options, (page) =>
  page.getByRole('button', { name: 'Restore purchases' }).click(),
);

defineScreen('paywall-success', options, (page) => buyPro(page, 'succeed'));

defineScreen('paywall-already-pro', { ...options, isPro: true });
