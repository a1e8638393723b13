import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findLastBrewLog } from '@/db/brew/brew-logs';
import { useIsPro, useOpenProRoute } from '@/hooks/pro/use-pro';
import { useQuery } from '@/hooks/runtime/use-query';
import { formatDose, getMethodName } from '@/i18n/brew-text';

import { ModuleTile, type TileLayoutProps } from './ModuleTile';

export function BrewTile({ isWide }: TileLayoutProps): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const openProRoute = useOpenProRoute();
  const lastLog = useQuery(findLastBrewLog);
  const caption =
    isPro && lastLog
      ? t('brew.tile.lastBrew', {
          method: getMethodName(lastLog.methodId),
          dose: formatDose(lastLog),
        })
      : t('brew.tile.caption');

  return (
    <ModuleTile
      moduleId="brew"
      caption={caption}
      isWide={isWide}
      isLocked={!isPro}
      onPress={() => openProRoute('brew', '/brew')}
    />
  );
}
