import { unavailableBilling } from '@/services/billing/unavailable-billing';

import { requestPurchase } from './request-purchase';
import {
  flushPromises,
  restartRuntime,
  startTestRuntime,
} from '../../../test/support/test-runtime';

/** Leaves the next call of `method` pending. The returned function answers it without Pro. */
function deferFreeAnswer({ billing, clock }, method) {
  let resolveRequest;
  jest
    .spyOn(billing, method)
    .mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)));
  return async () => {
    resolveRequest({ isPro: false, productId: null, verifiedAt: clock.now() });
    await flushPromises();
  };
}

test('keeps a purchase across an offline restart', async () => {
  const runtime = await startTestRuntime();
  await requestPurchase(runtime, 'buy');
  runtime.services.billing.setOutcome('offline');

  const { entitlementStore } = await restartRuntime(runtime);

  expect(entitlementStore.getState().isPro).toBe(true);
});

test('plays the success haptic after a purchase', async () => {
  const runtime = await startTestRuntime();

  await requestPurchase(runtime, 'buy');

  expect(runtime.services.haptics.play).toHaveBeenCalledWith('success');
});

test('unlocks Pro when the cache cannot be written', async () => {
  const runtime = await startTestRuntime();
  jest
    .spyOn(runtime.services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('disk is full'));

  await requestPurchase(runtime, 'buy');

  expect(runtime.entitlementStore.getState().isPro).toBe(true);
});

test.each(['cancelled', 'offline', 'refused'])(
  'grants no Pro when the outcome is %s',
  async (outcome) => {
    const runtime = await startTestRuntime();
    runtime.services.billing.setOutcome(outcome);

    await requestPurchase(runtime, 'buy');

    expect(runtime.entitlementStore.getState().isPro).toBe(false);
  },
);

test('reports an unexpected error as a refusal', async () => {
  const runtime = await startTestRuntime();
  jest
    .spyOn(runtime.services.billing, 'buy')
    .mockRejectedValue(new TypeError('receipt is undefined'));

  expect(await requestPurchase(runtime, 'buy')).toBe('refused');
});

test('keeps a purchase when an earlier restore answers later', async () => {
  const runtime = await startTestRuntime();
  const answerRestore = deferFreeAnswer(runtime.services, 'restore');
  void requestPurchase(runtime, 'restore');
  await requestPurchase(runtime, 'buy');

  await answerRestore();

  expect(runtime.entitlementStore.getState().isPro).toBe(true);
});

test('keeps a purchase when an earlier verification answers later', async () => {
  const runtime = await startTestRuntime();
  const answerVerification = deferFreeAnswer(runtime.services, 'getEntitlement');
  runtime.services.device.setForeground(true);
  await requestPurchase(runtime, 'buy');

  await answerVerification();

  expect(runtime.entitlementStore.getState().isPro).toBe(true);
});

test.each(['buy', 'restore'])('grants no Pro on %s with unavailableBilling', async (method) => {
  const runtime = await startTestRuntime({
    configure: (services) => (services.billing = unavailableBilling),
  });

  await requestPurchase(runtime, method);

  expect(runtime.entitlementStore.getState().isPro).toBe(false);
});

test('reports that purchases are unavailable for a restore without a store', async () => {
  const runtime = await startTestRuntime({
    configure: (services) => (services.billing = unavailableBilling),
  });

  expect(await requestPurchase(runtime, 'restore')).toBe('unavailable');
});
