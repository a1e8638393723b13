import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/runtime/use-runtime';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

/** Announces each toast and later dismisses it, however often it moves between screens. */
export function useToastTimeout(): void {
  const { toast, dismissToast } = useStore(useRuntime().toastStore);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.action !== undefined || toast.tone === 'error';
    const timeout = setTimeout(dismissToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);
}
