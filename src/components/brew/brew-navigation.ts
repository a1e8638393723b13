import { router } from 'expo-router';

import type { BrewLog } from '@/db/schema/brew';
import type { GuideId } from '@/lib/brew/catalog';

/** Opens the calculator with the values of `log`. */
export function repeatBrew(log: BrewLog): void {
  router.navigate({
    pathname: '/brew/[methodId]',
    params: { methodId: log.methodId, logId: log.id },
  });
}

export function getGuideHref(guideId: GuideId): string {
  return `/brew/guides/${guideId}`;
}
