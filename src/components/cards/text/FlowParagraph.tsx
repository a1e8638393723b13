import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { isDisplayFormula, type Paragraph } from '@/lib/cards/text-flow';

import type { FlowFont } from './flow-font';
import { FlowFragment, READING_HEIGHT_EM, SPACE_WIDTH_EM } from './FlowFragment';

/** Keeps the pills of adjacent lines apart. */
export const LINE_GAP = spacing.xxs;

type Props = { paragraph: Paragraph; font: FlowFont; isCondensed: boolean };

export function FlowParagraph({ paragraph, font, isCondensed }: Props): ReactNode {
  const { words, indentLength, isRightToLeft } = paragraph;
  const hasFurigana = words.some((word) => word.fragments.some(({ kind }) => kind === 'furigana'));
  const readingHeight = hasFurigana ? font.fontSize * READING_HEIGHT_EM : 0;
  const flexDirection = isRightToLeft ? 'row-reverse' : 'row';

  return (
    <View
      style={[
        styles.paragraph,
        font.textAlign === 'center' && styles.centered,
        isDisplayFormula(words[0]?.fragments[0]) && styles.displayFormula,
        {
          flexDirection,
          minHeight: font.lineHeight / 2,
          paddingLeft: indentLength * font.fontSize * SPACE_WIDTH_EM,
          paddingTop: readingHeight,
          rowGap: readingHeight + LINE_GAP,
        },
      ]}
    >
      {words.map(({ fragments, hasTrailingSpace }, wordIndex) => (
        <View key={wordIndex} style={[styles.word, { flexDirection }]}>
          {fragments.map((fragment, index) => (
            <FlowFragment
              key={index}
              fragment={fragment}
              font={font}
              hasTrailingSpace={hasTrailingSpace && index === fragments.length - 1}
              isRightToLeft={isRightToLeft}
              isCondensed={isCondensed}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { flexWrap: 'wrap', alignItems: 'center' },
  centered: { justifyContent: 'center' },
  displayFormula: { justifyContent: 'center', marginVertical: spacing.sm },
  word: { alignItems: 'center', maxWidth: '100%' },
});
