import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { sizes } from '@/constants/theme';

const COMPACT_WIDTH = 360;
const COMPACT_HEIGHT = 700;
const LARGE_FONT_SCALE = 1.3;

export type ViewportSize = { width: number; height: number };

type Viewport = ViewportSize & {
  /** The width between the screen margins. */
  contentWidth: number;
  isTablet: boolean;
  /** A small phone, such as 320×568. */
  isCompact: boolean;
  /** The system text is so large that side-by-side text should stack. */
  isLargeText: boolean;
};

/** The size of the app's root view, or `null` outside `AppearanceProvider`. */
export const ViewportContext = createContext<ViewportSize | null>(null);

export function useViewport(): Viewport {
  const windowDimensions = useWindowDimensions();
  const { width, height } = use(ViewportContext) ?? windowDimensions;
  return {
    width,
    height,
    contentWidth: Math.min(width, sizes.maxContentWidth) - 2 * sizes.screenMargin,
    isTablet: Math.min(width, height) >= sizes.tabletShortEdge,
    isCompact: width < COMPACT_WIDTH || height < COMPACT_HEIGHT,
    isLargeText: windowDimensions.fontScale > LARGE_FONT_SCALE,
  };
}
