import type { ReactNode } from 'react';

import { Grid } from '@/components/ui/layout/Grid';
import { useViewport } from '@/hooks/ui/use-viewport';

type Props = { children: ReactNode };

/** Lays short fields out in pairs, or stacks them under large system text. */
export function FieldGrid({ children }: Props): ReactNode {
  const { isLargeText } = useViewport();
  return <Grid columnCount={isLargeText ? 1 : 2}>{children}</Grid>;
}
