import { Portal } from '@gorhom/portal';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';

import { OverlayContext } from './OverlayProvider';

const FADE_IN = FadeIn.duration(140);

type Props = { label: string; onClose: () => void; children: ReactNode };

/**
 * A modal layer that is open while mounted. It uses a portal instead of `Modal`, because iOS cannot
 * present a second modal, a share sheet or a document picker while one is closing. A portal updates
 * one render late, so a text field's state belongs in a component inside `children`.
 */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const registerOverlay = use(OverlayContext);
  useAndroidBack(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay?.();
  }, [registerOverlay]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        entering={FADE_IN}
        style={styles.overlay}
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
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
});
