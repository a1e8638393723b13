import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/content/Icon';
import { IconBadge } from '@/components/ui/content/IconBadge';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { icons, moduleIcons } from '@/constants/icons';
import { moduleColors } from '@/constants/theme';
import { useSetting } from '@/hooks/settings/use-settings';

import { STREAK_COLOR } from './streak-color';

const STREAK_ACTIONS = [
  { moduleId: 'study', href: '/library' },
  { moduleId: 'pacer', href: '/pacer' },
  { moduleId: 'focus', href: '/focus' },
] as const;

/** Replaces the figures until there is any activity. */
export function FirstDayState(): ReactNode {
  const { t } = useTranslation();
  const enabledModules = useSetting('enabledModules');
  const actions = STREAK_ACTIONS.filter(({ moduleId }) => enabledModules.includes(moduleId));

  return (
    <>
      <EmptyState
        title={t('stats.firstDay.title')}
        message={t('stats.firstDay.message')}
        illustration={<Icon symbol={icons.flame} size={52} color={STREAK_COLOR} />}
      />
      {actions.length > 0 && (
        <ListSection>
          {actions.map(({ moduleId, href }) => (
            <ListRow
              key={moduleId}
              title={t(`stats.firstDay.${moduleId}.title`)}
              subtitle={t(`stats.firstDay.${moduleId}.subtitle`)}
              leading={<IconBadge symbol={moduleIcons[moduleId]} color={moduleColors[moduleId]} />}
              onPress={() => router.navigate(href)}
            />
          ))}
        </ListSection>
      )}
    </>
  );
}
