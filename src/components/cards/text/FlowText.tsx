import { useState, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, useWindowDimensions, View } from 'react-native';

import { useViewport } from '@/hooks/ui/use-viewport';
import type { StyledRun } from '@/lib/cards/styled-runs';
import { buildParagraphs, condenseRuns } from '@/lib/cards/text-flow';

import { resolveFlowStyle, type FlowFont, type FlowTextProps } from './flow-font';
import { FlowParagraph, LINE_GAP } from './FlowParagraph';

/** Narrower than the average character, so that a limit derived from it never cuts visible text. */
const MIN_CHARACTER_WIDTH_EM = 0.4;

type LineClampProps = { lineCount: number; font: FlowFont; children: ReactNode };

/** Shows the first `lineCount` lines of `children`, and an ellipsis when there are more. */
function LineClamp({ lineCount, font, children }: LineClampProps): ReactNode {
  const [isTruncated, setIsTruncated] = useState(false);
  const maxHeight = lineCount * (font.lineHeight + LINE_GAP) - LINE_GAP;

  return (
    <View style={styles.clamp}>
      <View style={[styles.clampedLines, { maxHeight }]}>
        <View
          onLayout={({ nativeEvent }) =>
            setIsTruncated(nativeEvent.layout.height > maxHeight + font.lineHeight / 2)
          }
        >
          {children}
        </View>
      </View>
      {isTruncated && (
        <NativeText allowFontScaling={false} style={font}>
          …
        </NativeText>
      )}
    </View>
  );
}

type Props = FlowTextProps & { runs: StyledRun[]; label: string };

/**
 * Lays text out word by word, because native text can neither round a span's background nor align
 * a drawing below the baseline. Screen readers get `label` instead of the words.
 */
export function FlowText({ runs, label, numberOfLines, ...textProps }: Props): ReactNode {
  const { contentWidth } = useViewport();
  const { fontScale } = useWindowDimensions();
  const { font, containerStyle } = resolveFlowStyle(textProps, fontScale);
  const maxLineLength = Math.ceil(contentWidth / (font.fontSize * MIN_CHARACTER_WIDTH_EM));
  const visibleRuns = numberOfLines ? condenseRuns(runs, numberOfLines * maxLineLength) : runs;

  const paragraphs = buildParagraphs(visibleRuns).map((paragraph, index) => (
    <FlowParagraph
      key={index}
      paragraph={paragraph}
      font={font}
      isCondensed={Boolean(numberOfLines)}
    />
  ));

  return (
    <View accessible role="group" aria-label={label} style={[styles.text, containerStyle]}>
      {numberOfLines ? (
        <LineClamp lineCount={numberOfLines} font={font}>
          {paragraphs}
        </LineClamp>
      ) : (
        paragraphs
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%', gap: LINE_GAP },
  clamp: { flexDirection: 'row', alignItems: 'flex-end' },
  clampedLines: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
});
