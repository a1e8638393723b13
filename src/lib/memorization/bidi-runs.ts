import { getTextDirection } from '@/lib/text/unicode-scripts';

import type { PassageCell } from './passage';

const NUMBER = /^\p{Nd}/u;
const RIGHT_TO_LEFT_MARK = '\u200F';

/** Consecutive cells that are laid out in one direction. */
export type BidiRun = {
  isRightToLeft: boolean;
  cells: PassageCell[];
  /** For a run against the direction of its line: the punctuation and space on either side. */
  outerCells?: { before: PassageCell; after: PassageCell };
};

/** Returns `undefined` for a cell without a letter, which has no direction of its own. */
function isCellRightToLeft({ kind, text }: PassageCell): boolean | undefined {
  const direction = kind === 'formula' ? null : getTextDirection(text);
  return direction === null ? undefined : direction === 'rtl';
}

/** The "3" of "3:16", which reads from left to right in any script. */
function startsCompoundNumber(cell: PassageCell, nextCell: PassageCell | undefined): boolean {
  return !cell.hasSpaceAfter && NUMBER.test(cell.text) && NUMBER.test(nextCell?.text ?? '');
}

function groupByDirection(cells: PassageCell[], isLineRightToLeft: boolean): BidiRun[] {
  const runs: BidiRun[] = [];
  cells.forEach((cell, index) => {
    const run = runs.at(-1);
    const isRightToLeft = startsCompoundNumber(cell, cells[index + 1])
      ? false
      : (isCellRightToLeft(cell) ?? run?.isRightToLeft ?? isLineRightToLeft);
    if (run?.isRightToLeft === isRightToLeft) run.cells.push(cell);
    else runs.push({ isRightToLeft, cells: [cell] });
  });
  return runs;
}

/** The punctuation and the space around an embedded run follow the direction of the line. */
function detachOuterPunctuation(run: BidiRun): BidiRun {
  const [firstCell] = run.cells;
  const lastCell = run.cells.at(-1);
  if (!firstCell || !lastCell) return run;
  return {
    ...run,
    cells: run.cells.map((cell) => ({
      ...cell,
      ...(cell === firstCell && { prefix: '' }),
      ...(cell === lastCell && { suffix: '', hasSpaceAfter: false }),
    })),
    outerCells: {
      before: { ...firstCell, kind: 'punctuation', text: '', suffix: '', hasSpaceAfter: false },
      after: { ...lastCell, kind: 'punctuation', text: '', prefix: '' },
    },
  };
}

/**
 * Orders a line whose cells are separate views, to which the platform cannot apply the Unicode
 * bidirectional algorithm. The line takes the direction of its first letter.
 */
export function splitBidiRuns(cells: PassageCell[]): { isRightToLeft: boolean; runs: BidiRun[] } {
  const isRightToLeft = cells.map(isCellRightToLeft).find((value) => value !== undefined) ?? false;
  const runs = groupByDirection(cells, isRightToLeft).map((run) =>
    run.isRightToLeft === isRightToLeft ? run : detachOuterPunctuation(run),
  );
  return { isRightToLeft, runs };
}

/** Punctuation alone is drawn left to right. The marks make the platform mirror its brackets. */
export function applyDirection(punctuation: string, isRightToLeft: boolean): string {
  return isRightToLeft ? RIGHT_TO_LEFT_MARK + punctuation + RIGHT_TO_LEFT_MARK : punctuation;
}
