import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ScreenFocusContext } from '@/hooks/navigation/use-is-screen-focused';

type Props = { children: ReactNode };

function ScreenFocusProvider({ children }: Props): ReactNode {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

/** The `screenLayout` of every navigator, which calls it as a function and not as a component. */
export function renderScreenLayout({ children }: Props): ReactElement {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}
