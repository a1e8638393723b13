import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';
import { splitBidiRuns, type BidiRun } from '@/lib/memorization/bidi-runs';
import type { PassageBlock, PassageCell } from '@/lib/memorization/passage';

import { WordCell, type WordStatus } from './WordCell';

const HANGING_INDENT = spacing.lg;

type Props = {
  block: PassageBlock;
  getStatus: (wordIndex: number) => WordStatus;
  /** Omits everything after this word. */
  lastWordIndex?: number;
  /** Makes each hidden word a button, and each row as tall as a touch target. */
  onPressGap?: (word: PassageCell) => void;
};

/** One line of a passage. A line of verse that wraps has a hanging indent. */
export function WordBlock({
  block,
  getStatus,
  lastWordIndex = Infinity,
  onPressGap,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const variant = useViewport().isCompact ? 'body' : 'lead';
  const { isRightToLeft, runs } = splitBidiRuns(block.cells);
  const gapLabel = t('memorize.hiddenWord');
  const indent = block.part.lines.length > 1 ? HANGING_INDENT : 0;

  function renderCells(cells: PassageCell[], areCellsRightToLeft: boolean): ReactNode {
    return cells
      .filter(({ index }) => index <= lastWordIndex)
      .map((cell, cellIndex) => (
        <WordCell
          key={cellIndex}
          cell={cell}
          status={cell.kind === 'word' ? getStatus(cell.index) : 'untested'}
          variant={variant}
          fontScale={fontScale}
          isRightToLeft={areCellsRightToLeft}
          gapLabel={gapLabel}
          onPressGap={onPressGap}
        />
      ));
  }

  function renderRun(run: BidiRun): ReactNode {
    const cells = renderCells(run.cells, run.isRightToLeft);
    if (!run.outerCells) return cells;
    return (
      <View style={[styles.embeddedRun, isRightToLeft && styles.reversed]}>
        {renderCells([run.outerCells.before], isRightToLeft)}
        <View style={[styles.row, styles.shrinking, run.isRightToLeft && styles.reversed]}>
          {cells}
        </View>
        {renderCells([run.outerCells.after], isRightToLeft)}
      </View>
    );
  }

  return (
    <View
      style={[
        styles.row,
        isRightToLeft ? [styles.reversed, { paddingRight: indent }] : { paddingLeft: indent },
        !onPressGap && styles.spacedRow,
      ]}
    >
      <View style={isRightToLeft ? { marginRight: -indent } : { marginLeft: -indent }} />
      {runs.map((run, runIndex) => (
        <Fragment key={runIndex}>{renderRun(run)}</Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  embeddedRun: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%' },
  shrinking: { flexShrink: 1 },
  spacedRow: { paddingBottom: spacing.sm },
  reversed: { flexDirection: 'row-reverse' },
});
