import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/content/Text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { useViewport } from '@/hooks/ui/use-viewport';

import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

type Props = { title: string; message?: string; onClose: () => void; children: ReactNode };

/** A centered dialog, open while mounted. `children` are its fields and buttons. */
export function Dialog({ title, message, onClose, children }: Props): ReactNode {
  const { overlay } = useTheme();
  const insets = useSafeAreaInsets();
  const width = Math.min(useViewport().contentWidth, sizes.maxDialogWidth);

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
        <View
          style={[
            styles.dialog,
            {
              backgroundColor: overlay,
              marginTop: insets.top + spacing.md,
              marginBottom: insets.bottom + spacing.md,
            },
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <View style={styles.labels}>
              <OverlayTitle lineWidth={width - 2 * spacing.xl} isCentered>
                {title}
              </OverlayTitle>
              {message && (
                <Text variant="secondary" isCentered>
                  {message}
                </Text>
              )}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  content: { padding: spacing.xl, paddingTop: spacing.xxl, gap: spacing.xl },
  labels: { gap: spacing.sm },
});
