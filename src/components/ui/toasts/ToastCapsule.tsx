import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import type { Toast } from '@/stores/toast-store';

/** A toast takes its height from the content, so its text scales less than other text. */
const MAX_FONT_SCALE = 1.5;

type Props = { toast: Toast; onDismiss: () => void };

export function ToastCapsule({ toast, onDismiss }: Props): ReactNode {
  const { accent, overlay } = useTheme();

  function runAction(): void {
    onDismiss();
    toast.action?.onPress();
  }

  return (
    <View style={[styles.capsule, { backgroundColor: overlay }]}>
      {toast.tone === 'error' && <Icon symbol={icons.error} color={colors.danger} />}
      {toast.tone === 'success' && <Icon symbol={icons.checkCircle} color={colors.success} />}
      <Text
        role="alert"
        variant="secondary"
        color={colors.text}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {toast.message}
      </Text>
      {toast.action && (
        <ScalePressable aria-label={toast.action.label} onPress={runAction} style={styles.action}>
          <Text variant="button" color={accent} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {toast.action.label}
          </Text>
        </ScalePressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.track,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
