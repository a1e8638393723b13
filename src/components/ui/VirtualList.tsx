import { use, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { ScreenContext } from './screen-context';

type Props<Item> = FlatListProps<Item> & { ref?: Ref<FlatList<Item>> };

/** The virtualized body of a `Screen`. Wrap rows in `RowSurface` to group them. */
export function VirtualList<Item>({ contentContainerStyle, ...listProps }: Props<Item>): ReactNode {
  const { contentBottomPadding } = use(ScreenContext);
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      initialNumToRender={12}
      windowSize={7}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: contentBottomPadding },
        contentContainerStyle,
      ]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.xs },
});
