import type { ComponentProps, ReactNode } from 'react';

import { Chip } from '@/components/ui/buttons/Chip';
import { useViewport } from '@/hooks/ui/use-viewport';

/** Omits `symbol` on a small phone and under large text, so that three tools fit one row. */
export function ToolChip({ symbol, ...chipProps }: ComponentProps<typeof Chip>): ReactNode {
  const { isCompact, isLargeText } = useViewport();
  return <Chip {...chipProps} symbol={isCompact || isLargeText ? undefined : symbol} />;
}
