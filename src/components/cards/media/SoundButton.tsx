import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/buttons/Chip';
import { icons } from '@/constants/icons';
import { colors, moduleColors } from '@/constants/theme';
import { useMediaUri } from '@/hooks/cards/use-media-uri';
import { useRuntime } from '@/hooks/runtime/use-runtime';

type Props = {
  fileName: string;
  /** Distinguishes the sounds of a side that has several. */
  soundNumber?: number;
};

/** Plays and stops a card's sound. The sound also stops when the button unmounts. */
export function SoundButton({ fileName, soundNumber }: Props): ReactNode {
  const { t } = useTranslation();
  const { services, showToast } = useRuntime();
  const uri = useMediaUri(fileName);
  const [isPlaying, setIsPlaying] = useState(false);
  const stopClipRef = useRef<() => void>(null);

  useEffect(() => () => stopClipRef.current?.(), []);

  function playSound(): void {
    if (!uri) return;
    setIsPlaying(true);
    stopClipRef.current = services.audio.playClip(uri, (result) => {
      setIsPlaying(false);
      if (result.type === 'ended') return;
      services.logError(result.error);
      showToast({ message: t('cards.sound.failed'), tone: 'error' });
    });
  }

  if (uri === null) {
    return (
      <Chip
        label={t('cards.sound.missing')}
        symbol={icons.speakerOff}
        color={colors.textSecondary}
        onPress={() => showToast({ message: t('cards.sound.missingHelp') })}
      />
    );
  }
  const playLabel = soundNumber
    ? t('cards.sound.playNumbered', { soundNumber })
    : t('cards.sound.play');
  return (
    <Chip
      label={isPlaying ? t('cards.sound.stop') : playLabel}
      symbol={isPlaying ? icons.stop : icons.playCircle}
      symbolColor={moduleColors.study}
      onPress={() => (isPlaying ? stopClipRef.current?.() : playSound())}
    />
  );
}
