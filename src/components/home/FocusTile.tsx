import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFocusMinutesToday } from '@/hooks/focus/use-focus-minutes-today';

import { ModuleTile, type TileLayoutProps } from './ModuleTile';

export function FocusTile({ isWide }: TileLayoutProps): ReactNode {
  const { t } = useTranslation();
  const minutes = useFocusMinutesToday();
  return (
    <ModuleTile
      moduleId="focus"
      caption={minutes > 0 ? t('focus.tile.today', { minutes }) : t('focus.tile.firstUse')}
      isWide={isWide}
      onPress={() => router.navigate('/focus')}
    />
  );
}
