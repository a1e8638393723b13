import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { useScrollStyles } from '@/components/ui/layout/use-scroll-styles';

type Props<Item> = Omit<FlatListProps<Item>, 'style' | 'contentContainerStyle'> & {
  ref?: Ref<FlatList<Item>>;
};

/** The virtualized body of a `Screen`. Wrap rows in `RowSurface` to group them. */
export function VirtualList<Item>(listProps: Props<Item>): ReactNode {
  const scrollStyles = useScrollStyles();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={7}
      style={scrollStyles.viewport}
      contentContainerStyle={scrollStyles.content}
      {...listProps}
    />
  );
}
