import { Platform } from 'react-native';

import type { Services } from '@/services/services';
import { readCachedEntitlement } from '@/stores/pro/entitlement-store';

import { createFakeBilling, type FakeBilling } from './billing.fake';
import { createPreviewServices } from './preview/preview-services';

type PhoneModule = typeof import('@/services/create-phone-services');

type OffsetClock = Services['clock'] & { advance: (durationMs: number) => void; reset: () => void };

export type DevServices = Services & { billing: FakeBilling; clock: OffsetClock };

/** The system time plus an offset, which lasts until the bundle reloads. */
function createOffsetClock(): OffsetClock {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
    reset() {
      offsetMs = 0;
    },
  };
}

/** On a phone only billing is fake. The browser preview also replaces what a browser lacks. */
export function createDevServices(): DevServices {
  const services =
    Platform.OS === 'web'
      ? createPreviewServices()
      : // eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo's platform shaking drops a `require` with its branch, but not an import.
        (require('@/services/create-phone-services') as PhoneModule).createPhoneServices();
  const clock = createOffsetClock();
  const isOwned = readCachedEntitlement(services).then(
    (entitlement) => entitlement?.isPro ?? false,
  );
  return { ...services, clock, billing: createFakeBilling(clock, isOwned) };
}
