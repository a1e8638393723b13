import { useDeferredValue, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/content/Icon';
import { icons } from '@/constants/icons';
import { colors, spacing } from '@/constants/theme';
import { fonts, textVariants } from '@/constants/typography';
import {
  isFormulaCached,
  typesetFormula,
  type Formula,
  type TypesetFormula,
} from '@/lib/cards/formula/typeset-formula';
import { clampNumber } from '@/lib/number/clamp-number';

import type { FlowFont } from './flow-font';
import { FormulaDrawing } from './FormulaDrawing';

/** Brings the x-height of the TeX font close to that of Inter. */
const FORMULA_SCALE = 1.12;
/** How far the baseline of Inter lies below the middle of its line. */
const BASELINE_OFFSET_EM = 0.364;
/** To fit its line, a formula shrinks this far, or from large type down to body text. */
const MIN_FIT_SCALE = 0.7;
const MIN_READABLE_EM_SIZE = 8;

type LayoutProps = { typeset: TypesetFormula; font: FlowFont };

/** Returns how far the middle of the drawing must lie below that of the line to share its baseline. */
function getCenterOffset({ typeset, font }: LayoutProps, emSize: number): number {
  return font.fontSize * BASELINE_OFFSET_EM - (typeset.ascentEm - typeset.heightEm / 2) * emSize;
}

type WidthFit = {
  emSize: number;
  isOverflowing: boolean;
  width: number;
  onLayout: ViewProps['onLayout'];
};

/** Shrinks a formula to the width that its frame receives, as far as it stays readable. */
function useWidthFit({ widthEm }: TypesetFormula, naturalEmSize: number): WidthFit {
  const { fontScale } = useWindowDimensions();
  const [frameWidth, setFrameWidth] = useState(0);
  const width = Math.ceil(widthEm * naturalEmSize);
  const fittedEmSize = naturalEmSize * (frameWidth > 0 ? Math.min(1, frameWidth / width) : 1);
  const bodyFontSize = textVariants.secondary.fontSize * fontScale;
  const minEmSize = Math.min(naturalEmSize * MIN_FIT_SCALE, bodyFontSize);
  return {
    emSize: Math.max(fittedEmSize, minEmSize),
    isOverflowing: fittedEmSize < minEmSize,
    width,
    onLayout: ({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width),
  };
}

/** Fits one line of a list row. A formula that is too wide is cut, and a tall one is an icon. */
function CondensedFormula({ typeset, font }: LayoutProps): ReactNode {
  const lineEmSize = Math.min(font.fontSize * FORMULA_SCALE, font.lineHeight / typeset.heightEm);
  const { emSize, isOverflowing, width, onLayout } = useWidthFit(typeset, lineEmSize);
  if (lineEmSize < MIN_READABLE_EM_SIZE) {
    return <Icon symbol={icons.formula} size={font.fontSize} color={colors.textSecondary} />;
  }

  const freeHeight = font.lineHeight - typeset.heightEm * emSize;
  const top = freeHeight / 2 + getCenterOffset({ typeset, font }, emSize);
  return (
    <View
      onLayout={onLayout}
      style={[styles.frame, styles.row, { width, height: font.lineHeight }]}
    >
      <View style={[styles.clipped, { paddingTop: clampNumber(top, 0, freeHeight) }]}>
        <FormulaDrawing typeset={typeset} emSize={emSize} color={font.color} />
      </View>
      {isOverflowing && (
        <NativeText allowFontScaling={false} style={font}>
          …
        </NativeText>
      )}
    </View>
  );
}

function FullFormula({ typeset, font }: LayoutProps): ReactNode {
  const { emSize, isOverflowing, width, onLayout } = useWidthFit(
    typeset,
    font.fontSize * FORMULA_SCALE,
  );
  const offset = getCenterOffset({ typeset, font }, emSize);
  const drawing = <FormulaDrawing typeset={typeset} emSize={emSize} color={font.color} />;

  return (
    <View
      onLayout={onLayout}
      style={[
        styles.frame,
        { width },
        offset > 0 ? { marginTop: 2 * offset } : { marginBottom: -2 * offset },
      ]}
    >
      {isOverflowing ? (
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
  return <Layout key={formula.tex} typeset={typeset} font={font} />;
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  row: { flexDirection: 'row' },
  clipped: { flex: 1, overflow: 'hidden' },
  scrollContent: { paddingVertical: spacing.sm },
  source: { maxWidth: '100%', fontFamily: fonts.regular, color: colors.warning },
});
