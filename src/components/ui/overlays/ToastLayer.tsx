import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useTheme } from '@/hooks/ui/use-theme';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
const FOOTER_CLEARANCE = 84;
const ENTER_ANIMATION = FadeInDown.duration(180);

/** Shows the current toast above the footer and the keyboard. */
export function ToastLayer(): ReactNode {
  const { toast, dismissToast } = useStore(useRuntime().toastStore);
  const { accent, overlay } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.action !== undefined || toast.tone === 'error';
    const timeout = setTimeout(dismissToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);

  function runAction(): void {
    dismissToast();
    toast?.action?.onPress();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      {toast && (
        <Animated.View
          key={toast.message}
          entering={ENTER_ANIMATION}
          style={[
            styles.toast,
            { backgroundColor: overlay, marginBottom: insets.bottom + FOOTER_CLEARANCE },
          ]}
        >
          {toast.tone === 'error' && <Icon symbol={icons.error} color={colors.danger} />}
          {toast.tone === 'success' && <Icon symbol={icons.checkCircle} color={colors.success} />}
          <Text role="alert" variant="secondary" color={colors.text} style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <ScalePressable
              aria-label={toast.action.label}
              onPress={runAction}
              style={styles.action}
            >
              <Text variant="button" color={accent}>
                {toast.action.label}
              </Text>
            </ScalePressable>
          )}
        </Animated.View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: sizes.screenMargin,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.track,
    boxShadow: [{ offsetX: 0, offsetY: 8, blurRadius: 24, color: colors.scrim }],
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingVertical: spacing.md, pointerEvents: 'none' },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
