import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFocusMinutesToday } from '@/hooks/focus/use-focus-minutes-today';
import { useNavigate } from '@/hooks/navigation/use-navigate';

import { ModuleTile, type TileLayoutProps } from './ModuleTile';

export function FocusTile({ isWide }: TileLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const minutes = useFocusMinutesToday();
  return (
    <ModuleTile
      moduleId="focus"
      caption={minutes > 0 ? t('focus.tile.today', { minutes }) : t('focus.tile.firstUse')}
      isWide={isWide}
      onPress={() => navigate('/focus')}
    />
  );
}
