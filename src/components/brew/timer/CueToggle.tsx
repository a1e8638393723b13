import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { icons } from '@/constants/icons';
import { useBrewPreferences } from '@/hooks/brew/use-brew-preferences';

export function CueToggle(): ReactNode {
  const { t } = useTranslation();
  const [{ isCueEnabled }, updatePreferences] = useBrewPreferences();
  return (
    <IconButton
      symbol={isCueEnabled ? icons.speaker : icons.speakerOff}
      label={t(isCueEnabled ? 'brew.timer.mute' : 'brew.timer.unmute')}
      onPress={() => updatePreferences({ isCueEnabled: !isCueEnabled })}
    />
  );
}
