import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RunningRow } from '@/components/timers/RunningRow';

export function CompletedFocusRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <RunningRow
      moduleId="focus"
      title={t('focus.completion.title')}
      status={t('focus.row.completed')}
      isPaused={false}
      onOpen={() => router.navigate('/focus')}
    />
  );
}
