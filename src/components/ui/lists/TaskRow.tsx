import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/constants/theme';

import { ListRow, type ListRowProps } from './ListRow';

type Props = ListRowProps & { isLoading: boolean };

/** A row whose chevron becomes an activity indicator while its task runs. */
export function TaskRow({ isLoading, ...rowProps }: Props): ReactNode {
  return (
    <ListRow
      {...rowProps}
      aria-busy={isLoading}
      hasChevron={rowProps.onPress !== undefined && !isLoading}
      trailing={isLoading && <ActivityIndicator aria-hidden color={colors.text} />}
    />
  );
}
