import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useRuntime } from '@/hooks/runtime/use-runtime';
import type { CardSide } from '@/lib/cards/render-card';
import { speakSide } from '@/stores/study/speak-side';

type SpeechControls = {
  isSpeaking: boolean;
  startSpeaking: (side: CardSide) => Promise<void>;
  stopSpeaking: () => void;
};

/** Speaks sides of the cards of `setId`. Speech stops when the caller unmounts or loses focus. */
export function useSpeech(setId: string): SpeechControls {
  const runtime = useRuntime();
  const { stopSpeaking } = runtime.services.speech;
  const [isSpeaking, setIsSpeaking] = useState(false);
  useFocusEffect(useCallback(() => stopSpeaking, [stopSpeaking]));

  async function startSpeaking(side: CardSide): Promise<void> {
    setIsSpeaking(true);
    await speakSide(runtime, setId, side);
    setIsSpeaking(false);
  }

  return { isSpeaking, startSpeaking, stopSpeaking };
}
