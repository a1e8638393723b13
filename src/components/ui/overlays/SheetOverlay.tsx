import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/constants/theme';

import { Overlay } from './Overlay';

type Props = Pick<ComponentProps<typeof Overlay>, 'label' | 'onClose' | 'children'>;

/** Centers a sheet in a column of limited width. A tap beside the sheet reaches the backdrop. */
export function SheetOverlay({ children, ...overlayProps }: Props): ReactNode {
  return (
    <Overlay {...overlayProps}>
      <View style={styles.column}>{children}</View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxSheetWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
});
