import { BlurView } from 'expo-blur';
import { use, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { ScreenContext } from './screen-context';

const MIN_ANDROID_BLUR_API_LEVEL = 31;

function isBlurSupported(): boolean {
  return Platform.OS !== 'android' || Platform.Version >= MIN_ANDROID_BLUR_API_LEVEL;
}

type Props = ViewProps & { radius?: number; isPadded?: boolean };

/** A frosted glass panel. Where blur is unavailable, a denser tint replaces it. */
export function BlurSurface({
  radius = radii.panel,
  isPadded,
  style,
  children,
  ...viewProps
}: Props): ReactNode {
  const { blurTargetRef } = use(ScreenContext);
  const { tint } = useTheme();
  const hasBlur = isBlurSupported() && blurTargetRef !== null;

  return (
    <View
      style={[styles.surface, { borderRadius: radius }, isPadded && styles.padded, style]}
      {...viewProps}
    >
      {hasBlur && (
        <BlurView
          tint="dark"
          intensity={60}
          blurMethod="dimezisBlurView"
          blurTarget={blurTargetRef}
          style={[styles.layer, { borderRadius: radius }]}
        />
      )}
      <View style={[styles.layer, { backgroundColor: applyOpacity(tint, hasBlur ? 0.3 : 0.78) }]} />
      <View style={[styles.layer, styles.sheen]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  layer: { ...StyleSheet.absoluteFill, zIndex: -1, pointerEvents: 'none' },
  sheen: { backgroundColor: colors.sheen },
});
