import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View, type ViewStyle } from 'react-native';

import { applyOpacity, moduleColors } from '@/constants/theme';
import { fonts } from '@/constants/typography';
import type { Fragment } from '@/lib/cards/text-flow';

import type { FlowFont } from './flow-font';
import { FormulaView } from './FormulaView';

export const READING_HEIGHT_EM = 0.5;
export const SPACE_WIDTH_EM = 0.26;
const PILL_PADDING_EM = 0.3;
const PILL_RADIUS_EM = 0.4;
const MIN_BLANK_WIDTH_EM = 2.4;

type ContentProps = { fragment: Fragment; font: FlowFont; isCondensed: boolean };

function FragmentContent({ fragment, font, isCondensed }: ContentProps): ReactNode {
  if (fragment.kind === 'formula') {
    return <FormulaView formula={fragment} font={font} isCondensed={isCondensed} />;
  }
  const readingSize = font.fontSize * READING_HEIGHT_EM;
  return (
    <>
      {fragment.kind === 'furigana' && (
        <NativeText
          allowFontScaling={false}
          style={{
            color: font.color,
            fontFamily: fonts.regular,
            fontSize: readingSize,
            lineHeight: 1.2 * readingSize,
            marginTop: -1.2 * readingSize,
          }}
        >
          {fragment.reading}
        </NativeText>
      )}
      <NativeText allowFontScaling={false} style={[font, styles.text]}>
        {fragment.text}
      </NativeText>
    </>
  );
}

type Props = ContentProps & { hasTrailingSpace: boolean; isRightToLeft: boolean };

/** Returns the padding, corners and trailing space. A space inside a pill is part of its fill. */
function getBoxStyle({ fragment, font, hasTrailingSpace, isRightToLeft }: Props): ViewStyle {
  const { style, isPillStart, isPillEnd } = fragment;
  const [startSide, endSide] = isRightToLeft ? ['Right', 'Left'] : ['Left', 'Right'];
  const spaceProperty = style === 'text' || isPillEnd ? 'margin' : 'padding';
  const getPillEdgeStyle = (side: string): ViewStyle => ({
    [`padding${side}`]: font.fontSize * PILL_PADDING_EM,
    [`borderTop${side}Radius`]: font.fontSize * PILL_RADIUS_EM,
    [`borderBottom${side}Radius`]: font.fontSize * PILL_RADIUS_EM,
  });
  const isWholeBlank = style === 'blank' && isPillStart && isPillEnd;

  return {
    ...(hasTrailingSpace && { [spaceProperty + endSide]: font.fontSize * SPACE_WIDTH_EM }),
    ...(isPillStart && getPillEdgeStyle(startSide)),
    ...(isPillEnd && getPillEdgeStyle(endSide)),
    ...(isWholeBlank && { minWidth: font.fontSize * MIN_BLANK_WIDTH_EM }),
  };
}

/** One word, formula or kanji with its reading, alone or as part of a pill. */
export function FlowFragment(props: Props): ReactNode {
  const { fragment, font, isCondensed } = props;
  const isPill = fragment.style !== 'text';
  return (
    <View style={[styles.fragment, isPill && styles.pill, getBoxStyle(props)]}>
      <FragmentContent
        fragment={fragment}
        font={isPill ? { ...font, color: moduleColors.study } : font}
        isCondensed={isCondensed}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fragment: { flexShrink: 1, alignItems: 'center' },
  pill: { backgroundColor: applyOpacity(moduleColors.study, 0.16) },
  text: { maxWidth: '100%' },
});
