import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import { useIsScreenFocused } from '@/hooks/navigation/use-is-screen-focused';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useKeepAwake } from '@/hooks/timers/use-keep-awake';
import { getCurrentCard } from '@/lib/study/study-session';
import { SECOND_MS } from '@/lib/time/units';
import { startAutoplayStep } from '@/stores/study/autoplay-step';
import type { StudyState } from '@/stores/study/study-store';

export type Autoplay = {
  /** `null` while autoplay is off. */
  intervalSec: number | null;
  isPaused: boolean;
  shouldSpeak: boolean;
  selectInterval: (intervalSec: number | null) => void;
  setShouldSpeak: (shouldSpeak: boolean) => void;
  togglePause: () => void;
};

/**
 * Reveals the card after one interval and advances after another. A manual step restarts the
 * interval, and a step that cannot be saved pauses autoplay.
 */
export function useAutoplay(
  { session, advanceSession }: StudyState,
  isSuspended: boolean,
): Autoplay {
  const runtime = useRuntime();
  const { device } = runtime.services;
  const [intervalSec, setIntervalSec] = useState<number | null>(null);
  const [isPaused, setIsPaused] = useState(false);
  const [shouldSpeak, setShouldSpeak] = useState(false);
  const isForeground = useSyncExternalStore(device.subscribeToForeground, device.isForeground);
  const card = getCurrentCard(session);
  const { isRevealed } = session;
  const isCardVisible = useIsScreenFocused() && isForeground && !isSuspended && card !== undefined;
  const isRunning = intervalSec !== null && !isPaused && isCardVisible;
  useKeepAwake(isRunning);

  const finishStep = useEffectEvent(() => {
    // The interval can end after a manual step that has not rendered yet.
    const isSaved = advanceSession(session);
    if (!isSaved) setIsPaused(true);
  });

  useEffect(() => {
    if (!isRunning) return;
    return startAutoplayStep(runtime, {
      card,
      isRevealed,
      shouldSpeak,
      intervalMs: intervalSec * SECOND_MS,
      onTimeout: () => finishStep(),
      onSpeechFailure: () => setShouldSpeak(false),
    });
  }, [runtime, isRunning, intervalSec, card, isRevealed, shouldSpeak]);

  return {
    intervalSec,
    isPaused,
    shouldSpeak,
    selectInterval(nextIntervalSec) {
      setIntervalSec(nextIntervalSec);
      setIsPaused(false);
    },
    setShouldSpeak,
    togglePause: () => setIsPaused(!isPaused),
  };
}
