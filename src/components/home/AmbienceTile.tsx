import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigate } from '@/hooks/navigation/use-navigate';
import { useSelectedSounds } from '@/hooks/timers/use-timer-stores';
import { describeSounds } from '@/i18n/describe-sounds';

import { ModuleTile, type TileLayoutProps } from './ModuleTile';

export function AmbienceTile({ isWide }: TileLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const ambienceIds = useSelectedSounds();
  return (
    <ModuleTile
      moduleId="ambience"
      caption={ambienceIds.length > 0 ? describeSounds(ambienceIds) : t('ambience.tile.firstUse')}
      isWide={isWide}
      onPress={() => navigate('/ambience')}
    />
  );
}
