import { router } from 'expo-router';

import type { GuideId } from '@/lib/brew/catalog';

export function getGuideHref(guideId: GuideId): string {
  return `/brew/guides/${guideId}`;
}

export function openBrewLog(logId: string): void {
  router.navigate({ pathname: '/brew/log/[logId]', params: { logId } });
}

/** Opens the form for the bean `beanId`, or for a new one without it. */
export function openBeanEditor(beanId?: string): void {
  router.navigate({ pathname: '/brew/beans/edit', params: { beanId } });
}
