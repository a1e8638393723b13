import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` on mount and after each change. A new `subjectId` repeats an
 * unchanged `message`, as for two cards with the same prompt.
 */
export function useAnnouncement(message: string | undefined, subjectId?: string): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message, subjectId]);
}
