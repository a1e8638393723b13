import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardText } from '@/components/cards/CardText';
import { spacing } from '@/constants/theme';
import { renderNoteText } from '@/lib/cards/render-card';

type Props = { caption: string };

/** Unlike `SectionCaption`, it draws the formulas that a topic can contain. */
export function GroupCaption({ caption }: Props): ReactNode {
  return (
    <View accessible role="heading" style={styles.caption}>
      <CardText segments={renderNoteText(caption)} variant="label" numberOfLines={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { marginVertical: spacing.sm, marginHorizontal: spacing.xs },
});
