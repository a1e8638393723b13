import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { applyOpacity, moduleColors } from '@/constants/theme';
import type { TextSegment } from '@/lib/cards/render-card';

export type CardTextProps = Pick<
  ComponentProps<typeof Text>,
  'variant' | 'color' | 'isCentered' | 'numberOfLines' | 'style'
>;

type Props = CardTextProps & { segments: TextSegment[] };

/** Draws the text of a card in every mode, list and preview. */
export function CardText({ segments, ...textProps }: Props): ReactNode {
  return (
    <Text {...textProps}>
      {segments.map(({ kind, text }, index) =>
        kind === 'text' ? (
          text
        ) : (
          <NativeText key={index} style={styles.blank}>{` ${text} `}</NativeText>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  blank: { color: moduleColors.study, backgroundColor: applyOpacity(moduleColors.study, 0.16) },
});
