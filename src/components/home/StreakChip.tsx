import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { STREAK_COLOR } from '@/components/stats/streak-color';
import { Chip } from '@/components/ui/buttons/Chip';
import { icons } from '@/constants/icons';
import { getCurrentStreak } from '@/db/stats/stats';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';

function openStats(): void {
  router.navigate('/stats');
}

export function StreakChip(): ReactNode {
  const { t } = useTranslation();
  const dayCount = useQuery(getCurrentStreak, useTodayKey());

  if (dayCount === 0)
    return <Chip symbol={icons.flame} label={t('stats.streak.start')} onPress={openStats} />;
  return (
    <Chip
      symbol={icons.flame}
      symbolColor={STREAK_COLOR}
      label={t('stats.streak.dayCount', { count: dayCount })}
      aria-label={t('stats.streak.title', { dayCount })}
      onPress={openStats}
    />
  );
}
