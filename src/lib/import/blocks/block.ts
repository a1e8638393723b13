import { END_LINE, getTextWithMarker, isBlockBoundary, type Line } from '../lines/line';
import { isAlignmentRow, type LineStream } from '../lines/line-stream';
import type { Block, OutlineNode } from '../outline/outline-node';
import type { ResultBuilder } from '../result-builder';
import { getProgress } from '../steps';
import type { TextFeatures } from '../text-features';
import type { DetectedTable, LineRange, NoteFormat, ParsedCard, TableOptions } from '../types';

/** More lines than a valid card can have. It bounds the time that reading one block takes. */
export const MAX_BLOCK_LINE_COUNT = 2002;

export type MarkdownTable = {
  layout: DetectedTable;
  shouldLabelFront: boolean;
  shouldLabelCells: boolean;
  /** The back columns that move to the front, because the front column alone has repeats. */
  keyIndexes: number[];
};

/** What the block readers know of the text above the current line. */
export type ReaderContext = LineStream & {
  sourceLineCount: number;
  features: TextFeatures;
  format: NoteFormat;
  result: ResultBuilder;
  tableOptions: TableOptions | undefined;
  /** The outline so far, in the order of the text. */
  nodes: OutlineNode[];
  /** The `nodes` without a parent. */
  rootNodes: OutlineNode[];
  /** The node that the next line may nest under, directly or through an ancestor. */
  openNode: OutlineNode | null;
  /** The first non-blank line below the current one. */
  nextLine: Line;
  /** The number of cards that `nodes` are certain to give. */
  minCardCount: number;
  /** Null if an outline line followed it. */
  previousBlock: Block | null;
  markdownTables: MarkdownTable[];
  /** The input indexes of the headings of answer sections. */
  answerKeyIndexes: Set<number>;
  /** The last of `answerKeyIndexes`, or -1. */
  lastAnswerKeyIndex: number;
  /** The number of `nodes` that an earlier answer section has served. */
  keyedNodeCount: number;
  /** The numbered multiple-choice questions of the last answer section. */
  keyedChoices: OutlineNode[];
  /** No line between the current one and this index starts a list of options. */
  optionSearchIndex: number;
};

/** Returns the block that starts with `line`, at `index`, or null if the line starts none. */
export type BlockReader = (context: ReaderContext, line: Line, index: number) => Block | null;

/** Returns the progress of the whole parse when the outline has reached `range`. */
export function getOutlineProgress({ sourceLineCount }: ReaderContext, range: LineRange): number {
  return getProgress('outline', range.startIndex / sourceLineCount);
}

/** Returns the index of the first line from `startIndex` on that is a boundary or matches `isEnd`. */
export function findBlockEnd(
  { getLine }: LineStream,
  startIndex: number,
  isEnd?: (line: Line, index: number) => boolean,
): number {
  let index = startIndex;
  for (; index < startIndex + MAX_BLOCK_LINE_COUNT; index++) {
    const line = getLine(index);
    if (isBlockBoundary(line) || isEnd?.(line, index)) break;
  }
  return index;
}

/** Returns the non-blank line above `line`, which is at `index`. */
export function getPreviousLine({ getLine }: LineStream, line: Line, index: number): Line {
  return index === 0 ? END_LINE : getLine(index - (line.isAfterBlank ? 2 : 1));
}

/** Returns the non-blank lines from `startIndex` up to, but excluding, `endIndex`. */
export function listLines({ getLine }: LineStream, startIndex: number, endIndex: number): Line[] {
  const lines: Line[] = [];
  for (let index = startIndex; index < endIndex; index++) {
    const line = getLine(index);
    if (line.kind !== 'blank') lines.push(line);
  }
  return lines;
}

/** Returns the table rows from `startIndex` on without alignment rows, of at most `maxLineCount` lines. */
export function readTableRows(
  stream: LineStream,
  startIndex: number,
  maxLineCount: number,
): { rows: Line[]; endIndex: number } {
  let endIndex = startIndex;
  while (endIndex < startIndex + maxLineCount && stream.getLine(endIndex).kind === 'tableRow')
    endIndex++;
  const rows = listLines(stream, startIndex, endIndex).filter(({ text }) => !isAlignmentRow(text));
  return { rows, endIndex };
}

export function joinLines(
  stream: LineStream,
  startIndex: number,
  endIndex: number,
  separator: string,
): string {
  return listLines(stream, startIndex, endIndex).map(getTextWithMarker).join(separator);
}

/** Returns the input lines of the classified lines from `startIndex` up to `endIndex`. */
export function getSourceRange(
  { getLine }: LineStream,
  startIndex: number,
  endIndex: number,
): LineRange {
  const lastLine = getLine(endIndex - 1);
  return {
    startIndex: getLine(startIndex).startIndex,
    endIndex: (lastLine.kind === 'blank' ? getLine(endIndex - 2) : lastLine).endIndex,
  };
}

function hasMedia({ media }: Pick<Line, 'media'>): boolean {
  return media.length > 0;
}

/** Appends the stored pictures of `lines` to one side of `card`. */
export function attachMedia(
  card: ParsedCard,
  side: 'frontMedia' | 'backMedia',
  lines: Pick<Line, 'media'>[],
): void {
  if (lines.some(hasMedia))
    card[side] = [...(card[side] ?? []), ...lines.flatMap(({ media }) => media)];
}
