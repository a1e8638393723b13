import type { ReactNode } from 'react';

import { useNameLineCount } from '@/hooks/library/use-name-line-count';

import { ListRow, type ListRowProps } from './ListRow';

/** The padding, and an icon on each side of the labels. */
const RESERVED_WIDTH = 102;

/** A row whose `title` is a name that the user chose. A word that is too wide is truncated. */
export function NameRow(rowProps: Omit<ListRowProps, 'maxLineCount'>): ReactNode {
  const lineCount = useNameLineCount(rowProps.title, RESERVED_WIDTH);
  return <ListRow {...rowProps} maxLineCount={lineCount} />;
}
