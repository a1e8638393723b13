import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';

type ScreenContextValue = {
  /** The scene that Android blurs. `null` in an overlay, which has no scene. */
  blurTargetRef: RefObject<View | null> | null;
  /** The bottom padding of scrolling content, which includes the safe area without a footer. */
  contentBottomPadding: number;
};

export const ScreenContext = createContext<ScreenContextValue>({
  blurTargetRef: null,
  contentBottomPadding: 0,
});
