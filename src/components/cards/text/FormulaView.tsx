import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { colors, spacing } from '@/constants/theme';
import { fonts } from '@/constants/typography';
import {
  isFormulaCached,
  typesetFormula,
  type Formula,
  type TypesetFormula,
} from '@/lib/cards/formula/typeset-formula';

import type { FlowFont } from './flow-font';
import { FormulaDrawing } from './FormulaDrawing';

/** Brings the x-height of the TeX font close to that of Inter. */
const FORMULA_SCALE = 1.12;
/** How far the baseline of Inter lies below the middle of its line. */
const BASELINE_OFFSET_EM = 0.364;
/** A formula that would have to shrink further to fit scrolls instead. */
const MIN_FIT_SCALE = 0.7;

type LayoutProps = { typeset: TypesetFormula; font: FlowFont };

/** Returns how far the middle of the drawing must lie below that of the line to share its baseline. */
function getCenterOffset({ typeset, font }: LayoutProps, emSize: number): number {
  return font.fontSize * BASELINE_OFFSET_EM - (typeset.ascentEm - typeset.heightEm / 2) * emSize;
}

/** Shrinks to the height of one line. The row clips a wide one. */
function CondensedFormula({ typeset, font }: LayoutProps): ReactNode {
  const emSize = Math.min(font.fontSize * FORMULA_SCALE, font.lineHeight / typeset.heightEm);
  const freeHeight = font.lineHeight - typeset.heightEm * emSize;
  const top = freeHeight / 2 + getCenterOffset({ typeset, font }, emSize);
  const paddingTop = Math.min(freeHeight, Math.max(0, top));
  return (
    <View style={[styles.frame, styles.clipped, { height: font.lineHeight, paddingTop }]}>
      <FormulaDrawing typeset={typeset} emSize={emSize} color={font.color} />
    </View>
  );
}

function FullFormula({ typeset, font }: LayoutProps): ReactNode {
  const [layout, setLayout] = useState({ naturalWidth: 0, fitScale: 1 });
  const naturalEmSize = font.fontSize * FORMULA_SCALE;
  const naturalWidth = Math.ceil(typeset.widthEm * naturalEmSize);
  const fitScale = layout.naturalWidth === naturalWidth ? layout.fitScale : 1;
  const shouldScroll = fitScale < MIN_FIT_SCALE;
  const emSize = naturalEmSize * (shouldScroll ? 1 : fitScale);
  const offset = getCenterOffset({ typeset, font }, emSize);
  const drawing = <FormulaDrawing typeset={typeset} emSize={emSize} color={font.color} />;

  return (
    <View
      key={naturalWidth}
      onLayout={({ nativeEvent }) =>
        setLayout({ naturalWidth, fitScale: nativeEvent.layout.width / naturalWidth || 1 })
      }
      style={[
        styles.frame,
        { width: naturalWidth },
        offset > 0 ? { marginTop: 2 * offset } : { marginBottom: -2 * offset },
      ]}
    >
      {shouldScroll ? (
        <ScrollView
          horizontal
          tabIndex={0}
          persistentScrollbar
          indicatorStyle="white"
          contentContainerStyle={styles.scrollContent}
        >
          {drawing}
        </ScrollView>
      ) : (
        drawing
      )}
    </View>
  );
}

type Props = { formula: Formula & { text: string }; font: FlowFont; isCondensed: boolean };

/** A typeset formula on the baseline of its line, or its source when it is invalid. */
export function FormulaView({ formula, font, isCondensed }: Props): ReactNode {
  // A deferred render yields between formulas, so that a screen full of them never blocks input.
  const deferredTex = useDeferredValue<string | null>(formula.tex, null);
  if (deferredTex !== formula.tex && !isFormulaCached(formula)) {
    return <View style={{ height: font.lineHeight }} />;
  }

  const typeset = typesetFormula(formula);
  if (!typeset) {
    return (
      <NativeText allowFontScaling={false} style={[font, styles.source]}>
        {formula.text}
      </NativeText>
    );
  }
  const Layout = isCondensed ? CondensedFormula : FullFormula;
  return <Layout typeset={typeset} font={font} />;
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  clipped: { overflow: 'hidden' },
  scrollContent: { paddingVertical: spacing.sm },
  source: { maxWidth: '100%', fontFamily: fonts.regular, color: colors.warning },
});
