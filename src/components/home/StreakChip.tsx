import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { STREAK_COLOR } from '@/components/stats/streak-color';
import { Chip } from '@/components/ui/buttons/Chip';
import { icons } from '@/constants/icons';
import { getCurrentStreak } from '@/db/stats/stats';
import { useNavigate } from '@/hooks/navigation/use-navigate';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';

export function StreakChip(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const dayCount = useQuery(getCurrentStreak, useTodayKey());
  const openStats = (): void => navigate('/stats');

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
