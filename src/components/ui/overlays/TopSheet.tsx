import BottomSheet from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pressable } from '@/components/ui/buttons/Pressable';
import { Text } from '@/components/ui/content/Text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { useViewport } from '@/hooks/ui/use-viewport';

import { SheetHandle } from './SheetHandle';
import { SheetOverlay } from './SheetOverlay';

const SNAP_POINTS = ['100%'];
const CLOSE_DRAG_DISTANCE = 24;

type Props = { title: string; closeLabel: string; onClose: () => void; children: ReactNode };

/**
 * A sheet at the top of the screen, open while mounted. It fills a detached container, which
 * `bottomInset` shortens to the height of the content.
 */
export function TopSheet({ title, closeLabel, onClose, children }: Props): ReactNode {
  const { overlay } = useTheme();
  const viewport = useViewport();
  const insets = useSafeAreaInsets();
  const [contentHeight, setContentHeight] = useState(0);
  const freeHeight = viewport.height - insets.top - contentHeight - sizes.touchTarget;
  const closeGesture = Gesture.Pan()
    .activeOffsetY(-CLOSE_DRAG_DISTANCE)
    .runOnJS(true)
    .onStart(() => onClose());

  return (
    <SheetOverlay label={title} onClose={onClose}>
      <BottomSheet
        detached
        bottomInset={Math.max(freeHeight, insets.bottom + spacing.md)}
        snapPoints={SNAP_POINTS}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
      >
        <View style={[styles.sheet, { backgroundColor: overlay, paddingTop: insets.top }]}>
          <ScrollView
            indicatorStyle="white"
            alwaysBounceVertical={false}
            onContentSizeChange={(_, height) => setContentHeight(Math.ceil(height))}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            {children}
          </ScrollView>
          <GestureDetector gesture={closeGesture}>
            <Pressable
              role="button"
              aria-label={closeLabel}
              onPress={() => onClose()}
              style={styles.handle}
            >
              <SheetHandle />
            </Pressable>
          </GestureDetector>
        </View>
      </BottomSheet>
    </SheetOverlay>
  );
}

const bottomCorners = { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card };

const styles = StyleSheet.create({
  sheet: { flex: 1, ...bottomCorners },
  content: { paddingHorizontal: spacing.sm },
  title: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
  handle: {
    height: sizes.touchTarget,
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.border,
    ...bottomCorners,
  },
});
