import { screen } from '@testing-library/react-native';

import { DAY_MS, SECOND_MS } from '@/lib/time/units';
import { unavailableBilling } from '@/services/billing/unavailable-billing';

import {
  advanceTime,
  doublePressControl,
  pressControl,
  runAndSettle,
} from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

const BUY_LABEL = 'Buy for $19.99';

function renderPaywall(options = {}) {
  return renderApp({ path: '/paywall', ...options });
}

function renderWithOutcome(outcome) {
  return renderPaywall({ configure: ({ billing }) => billing.setOutcome(outcome) });
}

async function buyWithOutcome(outcome) {
  const runtime = await renderPaywall();
  runtime.services.billing.setOutcome(outcome);
  await pressControl(BUY_LABEL);
  return runtime;
}

test.each([
  ['cardLimit', 'The free plan holds 2,000 cards. Pro has no limit.'],
  ['review', 'Spaced repetition is part of Pro.'],
  ['brew', 'Brewed is part of Pro.'],
  ['sound', 'That sound is part of Pro.'],
])('explains the reason %s', async (reason, expectedText) => {
  await renderApp({ path: `/paywall?reason=${reason}` });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the usage of the free plan', async () => {
  await renderPaywall({ seed: (transaction) => seedSet(transaction, { cards: buildCards(12) }) });

  expect(screen.getByText('12 of 2,000 free cards used')).toBeOnTheScreen();
});

test('tells a Pro user that they have Pro', async () => {
  await renderPaywall({ isPro: true });

  expect(screen.getByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
});

test('confirms Pro on Retry for an owner who was offline for 31 days', async () => {
  const { services } = await renderPaywall({
    isPro: true,
    configure({ billing, clock }) {
      billing.setOutcome('offline');
      clock.advance(31 * DAY_MS);
    },
  });
  services.billing.setOutcome('succeed');

  await pressControl('Retry');

  expect(screen.getByRole('heading', { name: 'You have Pro' })).toBeOnTheScreen();
});

describe('the price', () => {
  test('shows a spinner while it loads', async () => {
    await renderWithOutcome('timeout');

    expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeBusy();
  });

  test('offers Retry after 15 seconds', async () => {
    const { services } = await renderWithOutcome('timeout');

    await advanceTime(services, 15 * SECOND_MS);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('reports that the device is offline', async () => {
    await renderWithOutcome('offline');

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test('loads on Retry', async () => {
    const { services } = await renderWithOutcome('offline');
    services.billing.setOutcome('succeed');

    await pressControl('Retry');

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  test('is unavailable without a store', async () => {
    await renderPaywall({ configure: (services) => (services.billing = unavailableBilling) });

    expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
  });
});

describe('Buy', () => {
  test('shows the success state', async () => {
    await buyWithOutcome('succeed');

    expect(screen.getByRole('heading', { name: 'Welcome to Pro' })).toBeOnTheScreen();
  });

  test('sends one request on a double tap', async () => {
    const { services } = await renderPaywall();
    const buySpy = jest.spyOn(services.billing, 'buy');

    await doublePressControl(BUY_LABEL);

    expect(buySpy).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['offline', 'You’re offline'],
    ['refused', 'The store declined'],
  ])('explains the outcome %s', async (outcome, expectedText) => {
    await buyWithOutcome(outcome);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows no error after a cancellation', async () => {
    await buyWithOutcome('cancelled');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('still shows a spinner after 14 seconds', async () => {
    const { services } = await buyWithOutcome('timeout');

    await advanceTime(services, 14 * SECOND_MS);

    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
  });

  test('times out after 15 seconds', async () => {
    const { services } = await buyWithOutcome('timeout');

    await advanceTime(services, 15 * SECOND_MS);

    expect(screen.getByText('The store didn’t answer')).toBeOnTheScreen();
  });

  test('can be retried after the timeout', async () => {
    const { services } = await buyWithOutcome('timeout');
    await advanceTime(services, 15 * SECOND_MS);
    services.billing.setOutcome('succeed');

    await pressControl(BUY_LABEL);

    expect(screen.getByRole('heading', { name: 'Welcome to Pro' })).toBeOnTheScreen();
  });

  test('unlocks Pro when it succeeds after the timeout', async () => {
    const { services } = await buyWithOutcome('timeout');
    await advanceTime(services, 15 * SECOND_MS);

    await runAndSettle(services.billing.resolvePendingRequests);

    expect(screen.getByRole('heading', { name: 'Welcome to Pro' })).toBeOnTheScreen();
  });

  test('unlocks Pro when it succeeds after the Paywall has closed', async () => {
    const { services, entitlementStore } = await buyWithOutcome('timeout');
    await pressControl('Close');

    await runAndSettle(services.billing.resolvePendingRequests);

    expect(entitlementStore.getState().isPro).toBe(true);
  });
});

describe('Restore purchases', () => {
  test('unlocks Pro for an account that owns it', async () => {
    const { services } = await renderPaywall();
    services.billing.setOwnership(true);

    await pressControl('Restore purchases');

    expect(screen.getByRole('heading', { name: 'Welcome to Pro' })).toBeOnTheScreen();
  });

  test('reports that there is nothing to restore', async () => {
    await renderPaywall();

    await pressControl('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('reports a failure from Settings in a toast', async () => {
    const { services } = await renderApp({ path: '/settings' });
    services.billing.setOutcome('offline');

    await pressControl('Restore purchases');

    expect(
      screen.getByText('You’re offline. Connect to the internet and try again.'),
    ).toBeOnTheScreen();
  });
});
