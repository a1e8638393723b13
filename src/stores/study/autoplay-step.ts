import { findSet } from '@/db/library/sets';
import { renderCard } from '@/lib/cards/render-card';
import type { SessionCard } from '@/lib/study/study-session';

import { speakSide } from './speak-side';
import type { CoreRuntime } from '../core-runtime';

type AutoplayStep = {
  card: SessionCard;
  isRevealed: boolean;
  shouldSpeak: boolean;
  intervalMs: number;
  onTimeout: () => void;
  onSpeechFailure: () => void;
};

/** Speaks the visible side if `shouldSpeak`, then waits `intervalMs`. Returns the canceller. */
export function startAutoplayStep(runtime: CoreRuntime, step: AutoplayStep): () => void {
  const { card, isRevealed, shouldSpeak, intervalMs, onTimeout, onSpeechFailure } = step;
  const set = findSet(runtime.database, card.setId);
  const { prompt, answer } = renderCard(card, set?.shouldSwapSides);
  const side = isRevealed ? answer : prompt;
  if (!shouldSpeak || side.text === '') {
    const timeout = setTimeout(onTimeout, intervalMs);
    return () => clearTimeout(timeout);
  }

  let timeout: ReturnType<typeof setTimeout> | undefined;
  let isCancelled = false;
  void speakSide(runtime, card.setId, side).then((result) => {
    if (isCancelled) return;
    if (result === 'missingVoice' || result === 'failed') onSpeechFailure();
    else timeout = setTimeout(onTimeout, intervalMs);
  });
  return () => {
    isCancelled = true;
    clearTimeout(timeout);
    runtime.services.speech.stopSpeaking();
  };
}
