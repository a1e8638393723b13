import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { icons } from '@/constants/icons';
import { useSpeech } from '@/hooks/study/use-speech';
import type { CardSide } from '@/lib/cards/render-card';

type Props = { setId: string; side: CardSide };

export function SpeakerButton({ setId, side }: Props): ReactNode {
  const { t } = useTranslation();
  const { isSpeaking, startSpeaking, stopSpeaking } = useSpeech(setId, side);
  return (
    <IconButton
      variant="muted"
      symbol={isSpeaking ? icons.stop : icons.speaker}
      label={t(isSpeaking ? 'study.speech.stop' : 'study.speech.start')}
      onPress={isSpeaking ? stopSpeaking : startSpeaking}
    />
  );
}
