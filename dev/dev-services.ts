import { Platform } from 'react-native';

import { createPhoneServices } from '@/services/create-phone-services';
import type { Services } from '@/services/services';
import { readCachedEntitlement } from '@/stores/pro/entitlement-store';

import { createFakeBilling, type FakeBilling } from './billing.fake';
import { createPreviewServices } from './preview/preview-services';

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
  const services = Platform.OS === 'web' ? createPreviewServices() : createPhoneServices();
  const clock = createOffsetClock();
  const isOwned = readCachedEntitlement(services).then(
    (entitlement) => entitlement?.isPro ?? false,
  );
  return { ...services, clock, billing: createFakeBilling(clock, isOwned) };
}
