import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useKeepAwake } from '@/hooks/timers/use-keep-awake';
import { getCurrentCard } from '@/lib/study/study-session';
import { SECOND_MS } from '@/lib/time/units';

import type { StudyController } from './use-study-session';

export type Autoplay = {
  /** `null` while autoplay is off. */
  intervalSec: number | null;
  isPaused: boolean;
  selectInterval: (intervalSec: number | null) => void;
  togglePause: () => void;
};

/**
 * Reveals the card after one interval and advances after another. A manual step restarts the
 * interval, and a step that cannot be saved pauses autoplay.
 */
export function useAutoplay(
  { session, revealCard, showNextCard }: StudyController,
  isSuspended: boolean,
): Autoplay {
  const { device } = useRuntime().services;
  const [intervalSec, setIntervalSec] = useState<number | null>(null);
  const [isPaused, setIsPaused] = useState(false);
  const isForeground = useSyncExternalStore(device.subscribeToForeground, device.isForeground);
  const isCardVisible =
    useIsFocused() && isForeground && !isSuspended && getCurrentCard(session) !== undefined;
  const isRunning = intervalSec !== null && !isPaused && isCardVisible;
  useKeepAwake(isRunning);

  const runStep = useEffectEvent(() => {
    const isSaved = session.isRevealed ? showNextCard() : revealCard();
    if (!isSaved) setIsPaused(true);
  });

  useEffect(() => {
    if (!isRunning) return;
    const timeout = setTimeout(runStep, intervalSec * SECOND_MS);
    return () => clearTimeout(timeout);
  }, [isRunning, intervalSec, session]);

  return {
    intervalSec,
    isPaused,
    selectInterval(nextIntervalSec) {
      setIntervalSec(nextIntervalSec);
      setIsPaused(false);
    },
    togglePause: () => setIsPaused(!isPaused),
  };
}
