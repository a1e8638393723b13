import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useRevealProps } from '@/hooks/study/use-reveal-props';

const MAX_TAP_DISTANCE = 10;

type Props = ViewProps & { isLongPress: boolean; onReveal: () => void };

/** Reveals like `RevealButton`, but through gestures, which a swipe or a scroll cancels. */
export function RevealArea({ isLongPress, onReveal, ...viewProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { onPress, onLongPress, accessibilityActions } = useRevealProps(onReveal, isLongPress);
  const gesture = onLongPress
    ? Gesture.LongPress().runOnJS(true).onStart(onLongPress)
    : Gesture.Tap().maxDistance(MAX_TAP_DISTANCE).runOnJS(true).onStart(onPress);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="button"
        accessibilityActions={
          accessibilityActions ?? [{ name: 'activate', label: t('study.reveal') }]
        }
        onAccessibilityAction={() => onReveal()}
        {...viewProps}
      />
    </GestureDetector>
  );
}
