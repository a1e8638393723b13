import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { icons, moduleIcons } from '@/constants/icons';
import { applyOpacity, colors, moduleColors, radii, sizes, spacing } from '@/constants/theme';
import { useNavigate } from '@/hooks/navigation/use-navigate';
import { useTheme } from '@/hooks/ui/use-theme';
import type { ModuleId } from '@/lib/settings/settings';

type Props = { moduleId: ModuleId; label: string; hasEnded: boolean; href: Href };

/** Fills with the module's color once the timer has ended. */
export function CountdownChip({ moduleId, label, hasEnded, href }: Props): ReactNode {
  const { translucentFill } = useTheme();
  const navigate = useNavigate();
  const color = moduleColors[moduleId];

  return (
    <ScalePressable aria-label={label} onPress={() => navigate(href)} style={styles.target}>
      <View
        style={[
          styles.capsule,
          {
            backgroundColor: hasEnded ? color : translucentFill,
            borderColor: applyOpacity(color, 0.5),
          },
        ]}
      >
        <Icon
          symbol={hasEnded ? icons.check : moduleIcons[moduleId]}
          size={14}
          color={hasEnded ? colors.onAccent : color}
        />
        <Text
          variant="caption"
          color={hasEnded ? colors.onAccent : colors.text}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { fontVariant: ['tabular-nums'] },
});
