import { useEffect, useState } from 'react';

import { useIsScreenFocused } from '@/hooks/navigation/use-is-screen-focused';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import type { CardSide } from '@/lib/cards/render-card';
import { speakSide } from '@/stores/study/speak-side';

type SpeechControls = {
  isSpeaking: boolean;
  startSpeaking: () => Promise<void>;
  stopSpeaking: () => void;
};

/** Speaks `side` of a card of `setId`, until its text changes or the caller unmounts or loses focus. */
export function useSpeech(setId: string, side: CardSide): SpeechControls {
  const runtime = useRuntime();
  const { stopSpeaking } = runtime.services.speech;
  const [isSpeaking, setIsSpeaking] = useState(false);
  const isFocused = useIsScreenFocused();
  useEffect(() => (isFocused ? stopSpeaking : undefined), [isFocused, side.text, stopSpeaking]);

  async function startSpeaking(): Promise<void> {
    setIsSpeaking(true);
    await speakSide(runtime, setId, side);
    setIsSpeaking(false);
  }

  return { isSpeaking, startSpeaking, stopSpeaking };
}
