import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useIsScreenFocused } from '@/hooks/navigation/use-is-screen-focused';
import { useTheme } from '@/hooks/ui/use-theme';
import { useViewport } from '@/hooks/ui/use-viewport';

import { OverlayTitle } from './OverlayTitle';
import { SheetHandle } from './SheetHandle';
import { SheetOverlay } from './SheetOverlay';

const LIST_SNAP_POINTS = ['80%'];

type Props = {
  title: string;
  onClose: () => void;
  /** Gives the sheet a fixed height and no scroll view, for `children` that contain a `FlatList`. */
  hasVirtualList?: boolean;
  children: ReactNode;
};

/** A bottom sheet, open while mounted. Text fields belong in a `Dialog` or on a screen. */
export function Sheet({ title, onClose, hasVirtualList = false, children }: Props): ReactNode {
  const { overlay } = useTheme();
  const insets = useSafeAreaInsets();
  const width = Math.min(useViewport().width, sizes.maxSheetWidth);
  const titleWidth = width - 2 * (sizes.screenMargin + spacing.xs);
  const isScreenFocused = useIsScreenFocused();
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    if (!isScreenFocused) closeSheet();
  }, [isScreenFocused]);

  const contentStyle = [styles.content, { paddingBottom: insets.bottom + spacing.lg }];
  const content = (
    <>
      <OverlayTitle lineWidth={titleWidth} numberOfLines={2} style={styles.title}>
        {title}
      </OverlayTitle>
      {children}
    </>
  );

  return (
    <SheetOverlay label={title} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={false}
        enableDynamicSizing={!hasVirtualList}
        snapPoints={hasVirtualList ? LIST_SNAP_POINTS : undefined}
        topInset={insets.top + spacing.xl}
        onClose={onClose}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={[styles.sheet, { backgroundColor: overlay }]}
      >
        {hasVirtualList ? (
          <View style={[styles.listContent, contentStyle]}>{content}</View>
        ) : (
          <BottomSheetScrollView contentContainerStyle={contentStyle}>
            {content}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </SheetOverlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  content: { paddingHorizontal: sizes.screenMargin, gap: spacing.md },
  listContent: { flex: 1 },
  title: { marginHorizontal: spacing.xs },
});
