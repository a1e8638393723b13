import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/lib/time/units';

import { enterText, pressControl, suspendApp } from '../actions/user-actions';
import { seedBrewLog } from '../builders/brew-builders';
import { buildCards, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

function seedStudiedCards(transaction) {
  seedSet(transaction, { cards: buildCards(2, { stage: 'studied' }) });
}

function resumeWithOwnership(services, isOwned) {
  services.billing.setOwnership(isOwned);
  return suspendApp(services, MINUTE_MS);
}

describe('a locked action', () => {
  test('opens the Paywall', async () => {
    await renderApp();

    await pressControl(/^Swift Review/);

    expect(screen).toHavePathnameWithParams('/paywall?reason=review');
  });

  test('runs after a purchase', async () => {
    await renderApp({ seed: seedStudiedCards });
    await pressControl(/^Swift Review/);

    await pressControl(/^Buy for/);

    expect(screen.getByText('2 cards left')).toBeOnTheScreen();
  });

  test('leaves no Paywall behind its screen', async () => {
    await renderApp({ seed: seedStudiedCards });
    await pressControl(/^Swift Review/);
    await pressControl(/^Buy for/);

    await pressControl('Close');

    expect(screen).toHavePathname('/');
  });

  test('confirms the purchase in a toast', async () => {
    await renderApp();
    await pressControl(/^Swift Review/);

    await pressControl(/^Buy for/);

    expect(screen.getByText('Pro is unlocked')).toBeOnTheScreen();
  });

  test('is dropped when the Paywall is closed', async () => {
    const { services } = await renderApp();
    await pressControl(/^Swift Review/);

    await pressControl('Close');
    await resumeWithOwnership(services, true);

    expect(screen).toHavePathname('/');
  });
});

describe('a guarded route', () => {
  test('redirects a deep link to the Paywall', async () => {
    await renderApp({ path: '/review/calendar' });

    expect(screen).toHavePathname('/paywall');
  });

  test('opens with its parameters after a purchase', async () => {
    await renderApp({ path: '/review?setId=set-1', seed: seedStudiedCards });

    await pressControl(/^Buy for/);

    expect(screen).toHavePathnameWithParams('/review?setId=set-1');
  });

  test('falls back to Home when the Paywall is closed', async () => {
    await renderApp({ path: '/review' });

    await pressControl('Close');

    expect(screen).toHavePathname('/');
  });

  test('is replaced by the Paywall on a lapse', async () => {
    const { services } = await renderApp({ path: '/review', isPro: true, seed: seedStudiedCards });

    await resumeWithOwnership(services, false);

    expect(screen).toHavePathname('/paywall');
  });

  test('keeps unsaved text on a lapse', async () => {
    const { services } = await renderApp({
      path: '/brew/log/log-1',
      isPro: true,
      seed: seedBrewLog,
    });
    await enterText('Note', 'Blackcurrant');

    await resumeWithOwnership(services, false);

    expect(screen.getByDisplayValue('Blackcurrant')).toBeOnTheScreen();
  });

  test('opens one Paywall for a stack of guarded screens', async () => {
    const { services } = await renderApp({ isPro: true });
    await pressControl(/^Brewed/);
    await pressControl(/^V60/);
    await resumeWithOwnership(services, false);

    await pressControl('Close');

    expect(screen).toHavePathname('/');
  });

  test('leaves a covering screen open on a lapse', async () => {
    const { services } = await renderApp({ path: '/review', isPro: true, seed: seedStudiedCards });
    await pressControl('Edit card');

    await resumeWithOwnership(services, false);

    expect(screen).toHavePathname('/cards/set-1-card-1');
  });

  test('continues to its own path after a lapse while covered', async () => {
    const { services } = await renderApp({
      path: '/review?setId=set-1',
      isPro: true,
      seed: seedStudiedCards,
    });
    await pressControl('Edit card');
    await resumeWithOwnership(services, false);
    await pressControl('Close');

    await pressControl(/^Buy for/);

    expect(screen).toHavePathnameWithParams('/review?setId=set-1');
  });
});

test('returns to Home after a purchase on a linked Paywall', async () => {
  await renderApp({ path: '/paywall?reason=review' });

  await pressControl(/^Buy for/);

  expect(screen).toHavePathname('/');
});
