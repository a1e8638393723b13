import { ENTITLEMENT_CACHE_KEY } from '@/lib/pro/entitlement';
import { DAY_MS } from '@/lib/time/units';
import { unavailableBilling } from '@/services/billing/unavailable-billing';

import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { findSrsState } from '../../../test/support/review-support';
import {
  flushPromises,
  restartRuntime,
  startTestRuntime,
} from '../../../test/support/test-runtime';

function getIsPro({ entitlementStore }) {
  return entitlementStore.getState().isPro;
}

function restartOffline(runtime, downtimeMs) {
  runtime.services.billing.setOutcome('offline');
  return restartRuntime(runtime, downtimeMs);
}

async function resumeAfterLapse({ services }) {
  services.billing.setOwnership(false);
  services.device.setForeground(true);
  await flushPromises();
}

test('trusts the cache offline on day 30', async () => {
  const runtime = await startTestRuntime({ isPro: true });

  expect(getIsPro(await restartOffline(runtime, 30 * DAY_MS))).toBe(true);
});

test('distrusts the cache offline on day 31', async () => {
  const runtime = await startTestRuntime({ isPro: true });

  expect(getIsPro(await restartOffline(runtime, 31 * DAY_MS))).toBe(false);
});

test('expires the cache on resume without a restart', async () => {
  const runtime = await startTestRuntime({ isPro: true });
  runtime.services.billing.setOutcome('offline');

  runtime.services.clock.advance(31 * DAY_MS);
  runtime.services.device.setForeground(true);

  expect(getIsPro(runtime)).toBe(false);
});

test('renews an expired cache when the store answers', async () => {
  const runtime = await startTestRuntime({ isPro: true });

  expect(getIsPro(await restartRuntime(runtime, 31 * DAY_MS))).toBe(true);
});

test('keeps Pro when the clock is set back a day', async () => {
  const runtime = await startTestRuntime({ isPro: true });

  expect(getIsPro(await restartOffline(runtime, -DAY_MS))).toBe(true);
});

test('distrusts the cache when the clock is set back 31 days', async () => {
  const runtime = await startTestRuntime({ isPro: true });

  expect(getIsPro(await restartOffline(runtime, -31 * DAY_MS))).toBe(false);
});

test.each(['{"isPro":tr', '{"isPro":true}', 'null'])(
  'ignores the corrupt cache %s',
  async (json) => {
    const runtime = await startTestRuntime({ isPro: true });
    await runtime.services.keyValueStorage.setItem(ENTITLEMENT_CACHE_KEY, json);

    expect(getIsPro(await restartOffline(runtime, 0))).toBe(false);
  },
);

test('recovers Pro from the store when the cache is unreadable', async () => {
  const runtime = await startTestRuntime({
    isPro: true,
    configure: ({ keyValueStorage }) =>
      jest.spyOn(keyValueStorage, 'getItem').mockRejectedValue(new Error('I/O error')),
  });

  expect(getIsPro(runtime)).toBe(true);
});

test('starts from the cache without waiting for the store', async () => {
  const runtime = await startTestRuntime({
    isPro: true,
    configure: ({ billing }) => billing.setOutcome('timeout'),
  });

  expect(runtime.entitlementStore.getState().entitlement).toMatchObject({
    isPro: true,
    source: 'cache',
  });
});

test('revokes Pro when the store reports a lapse', async () => {
  const runtime = await startTestRuntime({ isPro: true });

  await resumeAfterLapse(runtime);

  expect(getIsPro(runtime)).toBe(false);
});

test('caches a lapse', async () => {
  const runtime = await startTestRuntime({ isPro: true });

  await resumeAfterLapse(runtime);

  expect(getIsPro(await restartOffline(runtime, 0))).toBe(false);
});

test('keeps review states after a lapse', async () => {
  const runtime = await startTestRuntime({
    isPro: true,
    seed: (transaction) => seedSet(transaction, { cards: buildCards(1, { srs: { reps: 3 } }) }),
  });

  await resumeAfterLapse(runtime);

  expect(findSrsState(runtime.database).reps).toBe(3);
});

test('grants no Pro at start-up with unavailableBilling', async () => {
  const runtime = await startTestRuntime({
    configure: (services) => (services.billing = unavailableBilling),
  });

  expect(getIsPro(runtime)).toBe(false);
});
