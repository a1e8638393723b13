import { convertCellMarkup } from './classify-line';
import type { Line } from './line';

/** A pipe between cells, as opposed to "\|" or the one in "[[Note|alias]]". */
const CELL_DELIMITER = /\|(?<!\\\|)(?![^[\]|]*\]\])/;
/** "`a \| b`", in which Markdown reads no other escape. */
const CODE_SPAN = /`[^`]+`/g;

function unescapePipesInCode(cell: string): string {
  return cell.replace(CODE_SPAN, (code) => code.replaceAll('\\|', '|'));
}

/** Splits a row of a Markdown table. The cells keep their markup. */
export function splitCells({ text }: Line): string[] {
  const hasInnerPipe = text.includes('\\|') || text.includes(']]');
  const cells = hasInnerPipe
    ? text.split(CELL_DELIMITER).map(unescapePipesInCode)
    : text.split('|');
  if (cells[0] === '') cells.shift();
  if (cells[cells.length - 1] === '') cells.pop();
  return cells;
}

export function readCellTexts(line: Line): string[] {
  return splitCells(line).map((cell) => convertCellMarkup(cell).text);
}
