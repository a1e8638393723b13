import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from '@/components/ui/overlays/Overlay';
import { colors, spacing } from '@/constants/theme';

type Props = { label: string; onClose: () => void; children: ReactNode };

/** An opaque overlay for work on an image. Open while mounted. */
export function FullScreenOverlay({ label, onClose, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.lg),
  };
  return (
    <Overlay label={label} onClose={onClose}>
      <View style={[styles.content, safeAreaStyle]}>{children}</View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, backgroundColor: colors.background } });
