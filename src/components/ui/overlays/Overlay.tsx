import { Portal } from '@gorhom/portal';
import { use, useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Pressable } from '@/components/ui/buttons/Pressable';
import { colors } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/navigation/use-android-back';
import { useIsScreenFocused } from '@/hooks/navigation/use-is-screen-focused';
import { useUnsavedWork } from '@/hooks/navigation/use-unsaved-work';

import { RegisterOverlayContext } from './OverlayProvider';

const FADE_DURATION_MS = 140;

type Props = { label: string; onClose: () => void; children: ReactNode };

/**
 * A modal layer that is open while mounted. It uses a portal instead of `Modal`, because iOS cannot
 * present a second modal, a share sheet or a document picker while one is closing. A portal updates
 * one render late, so a text field's state belongs in a component inside `children`.
 *
 * While a notification or a link puts another screen in front, it is hidden and keeps its state.
 */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const registerOverlay = use(RegisterOverlayContext);
  const isVisible = useIsScreenFocused();
  // Without a key, the portal host would give this overlay the state of the one that it replaces.
  const overlayId = useId();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useAndroidBack(onClose);
  useUnsavedWork(true);
  useEffect(() => {
    if (!isVisible) return;
    Keyboard.dismiss();
    opacity.set(withTiming(1, { duration: FADE_DURATION_MS }));
    return registerOverlay?.();
  }, [isVisible, opacity, registerOverlay]);

  return (
    <Portal>
      <Animated.View
        key={overlayId}
        role="dialog"
        aria-modal={isVisible}
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={[styles.overlay, !isVisible && styles.hidden, fadeStyle]}
      >
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onClose}
          style={styles.scrim}
        />
        {children}
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  hidden: { display: 'none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
});
