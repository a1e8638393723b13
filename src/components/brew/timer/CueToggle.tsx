import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useBrewPreferences } from '@/hooks/use-brew-preferences';

import { brewIcons } from '../brew-icons';

export function CueToggle(): ReactNode {
  const { t } = useTranslation();
  const [{ isCueEnabled }, updatePreferences] = useBrewPreferences();
  return (
    <IconButton
      symbol={isCueEnabled ? brewIcons.cueOn : brewIcons.cueOff}
      label={t(isCueEnabled ? 'brew.timer.mute' : 'brew.timer.unmute')}
      onPress={() => updatePreferences({ isCueEnabled: !isCueEnabled })}
    />
  );
}
