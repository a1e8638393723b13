import { lazy, useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { colors, spacing } from '@/constants/theme';

import type { DevMenuProps } from './DevMenu';
import { SampleDataHint } from './SampleDataHint';

const DevMenu = lazy(async () => ({ default: (await import('../deferred-roots')).DevMenu }));

const MIN_DESKTOP_WIDTH = 900;

type Props = DevMenuProps & { children: ReactNode };

/** Puts the developer menu beside a phone-sized frame on a desktop, and under the app elsewhere. */
export function DevFrame({ children, ...menuProps }: Props): ReactNode {
  const { width } = useWindowDimensions();
  const runtime = useStore(menuProps.launchStore, (state) => state.runtime);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isDesktop = Platform.OS === 'web' && width >= MIN_DESKTOP_WIDTH;

  return (
    <View style={[styles.page, isDesktop && styles.desktopPage]}>
      <View style={isDesktop ? styles.phoneFrame : styles.fullFrame}>{children}</View>
      <View testID="developer-menu" style={isDesktop ? styles.sidePanel : styles.bottomPanel}>
        <Pressable
          role="button"
          aria-label="Developer menu"
          aria-expanded={isMenuOpen}
          onPress={() => setIsMenuOpen(!isMenuOpen)}
        >
          <Text style={styles.toggleLabel}>
            Developer menu{runtime && !isMenuOpen && <SampleDataHint runtime={runtime} />}
          </Text>
        </Pressable>
        {isMenuOpen && (
          <DeferredContent>
            <DevMenu {...menuProps} />
          </DeferredContent>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.shadow },
  desktopPage: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
  fullFrame: { flex: 1 },
  phoneFrame: {
    flex: 1,
    width: 392,
    maxHeight: 846,
    borderRadius: 36,
    borderWidth: 1,
    borderColor: colors.track,
    overflow: 'hidden',
  },
  sidePanel: { position: 'absolute', top: spacing.lg, right: spacing.lg, width: 224 },
  bottomPanel: { paddingBottom: initialWindowMetrics?.insets.bottom },
  toggleLabel: {
    padding: spacing.xs,
    fontSize: 11,
    textAlign: 'center',
    color: colors.textTertiary,
  },
});
