import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { colors, sizes, spacing } from '@/constants/theme';
import { useRuntime } from '@/hooks/runtime/use-runtime';

import { ToastCapsule } from './ToastCapsule';

/** Shows the toast above an open dialog or sheet, on an extension of its scrim. */
export function OverlayToast(): ReactNode {
  const { toast, dismissToast } = useStore(useRuntime().toastStore);
  const insets = useSafeAreaInsets();
  if (!toast) return null;

  return (
    <View style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}>
      <ToastCapsule toast={toast} onDismiss={dismissToast} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: sizes.screenMargin, backgroundColor: colors.scrim },
});
