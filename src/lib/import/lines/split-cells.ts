import { convertCellMarkup } from './classify-line';
import type { Line } from './line';

/** A pipe between cells, as opposed to "\|" or the one in "[[Note|alias]]". */
const CELL_DELIMITER = /\|(?<!\\\|)(?![^[\]|]*\]\])/;

/** Splits a row of a Markdown table. The cells keep their markup. */
export function splitCells({ text }: Line): string[] {
  const hasInnerPipe = text.includes('\\|') || text.includes(']]');
  const cells = text.split(hasInnerPipe ? CELL_DELIMITER : '|');
  if (cells[0] === '') cells.shift();
  if (cells[cells.length - 1] === '') cells.pop();
  return cells;
}

export function readCellTexts(line: Line): string[] {
  return splitCells(line).map((cell) => convertCellMarkup(cell).text);
}
