import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { FONT_SOURCES } from './font-sources';

type Props = { children: ReactNode };

/** Renders `children` once the fonts have loaded, because a phone does not redraw mounted text. */
export function FontLoader({ children }: Props): ReactNode {
  const [hasLoadedFonts, fontError] = useFonts(FONT_SOURCES);
  return hasLoadedFonts || fontError ? children : null;
}
