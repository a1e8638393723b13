import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';

type ScreenContextValue = {
  /** The scene that Android blurs. `null` in an overlay and under the plain theme. */
  blurTargetRef: RefObject<View | null> | null;
  hasFooter: boolean;
  /** The padding that clears the home indicator. */
  bottomPadding: number;
};

export const ScreenContext = createContext<ScreenContextValue>({
  blurTargetRef: null,
  hasFooter: false,
  bottomPadding: 0,
});
