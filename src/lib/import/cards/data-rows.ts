import { hasBackOrMedia } from './card-draft';
import type { Scope } from './scope';
import { isInPageHeader } from './study-material';
import { isWorkedExampleHeading } from '../lines/heading-patterns';
import { splitCells } from '../lines/split-cells';
import type { OutlineNode } from '../outline/outline-node';

/** A table of fewer columns pairs a term with its meaning, also among examples. */
const MIN_DATA_COLUMN_COUNT = 3;

/** "| mean | 152.4 | 17-4=13 |", capturing the first cell. */
const NUMERIC_ROW = /^\|?([^|]{0,40})\|[\d\s|.,%=+*/-]+$/;
/** "P1" or "J2", as exercises name processes and jobs. */
const PLACEHOLDER_NAME = /^\s*[PJX]\d\s*$/;
/** "0", "-1.25", "$3$", "7 / 5 = 1": a cell that names nothing. */
const NUMERIC_CELL = /^[\s$*]*-?\d[\d\s.,=+*/$-]*$/;
/** "| 0.687 | 0.805 | 5 |": a row of a statistical table, which starts with a measurement. */
const DECIMAL_ROW = /^\|? *-?\d+\.\d+ *(?:\|[\d .%-]*){3,}$/;
/** "Results", "Raw data", "Additional problems" */
const DATA_HEADING = /\b(?:results?|data(?:set)?|measurements|readings|problems)(?: table)?$/i;
/** "| ☐ | Glaciers |" */
const CHECKBOX_CELL = /\| *(?:[☐☑☒]|\[[ x]\]) *(?:\||$)/;

/** The "Professor: " of a row that describes the course. */
const COURSE_COLUMN = /^(?:professor|instructor|lecturer): /im;

function isUnderDataHeading({ parent }: OutlineNode): boolean {
  return [parent, parent?.parent].some((node) => node && DATA_HEADING.test(node.line.text));
}

/** Returns whether `node` is a table row of an exercise, measurements, a checklist or course data. */
export function isDataRow(node: OutlineNode, scope: Scope): boolean {
  const { line, parent, card } = node;
  if (line.kind !== 'tableRow') return false;
  if (scope.isInLongOutline && isInPageHeader(line) && COURSE_COLUMN.test(card?.back ?? ''))
    return true;
  if (!parent) return false;
  const firstCell = NUMERIC_ROW.exec(line.text)?.[1];
  const isExampleRow =
    firstCell !== undefined &&
    (PLACEHOLDER_NAME.test(firstCell) || isWorkedExampleHeading(parent.line.text));
  if (isExampleRow || !scope.isInLongOutline) return isExampleRow;
  // A row with one filled cell is a caption, or the label of the rows below it.
  if (card && !hasBackOrMedia(card) && !card.front.endsWith('?')) return true;
  if (scope.isSkipped || CHECKBOX_CELL.test(line.text) || DECIMAL_ROW.test(line.text)) return true;
  if (!scope.isInExercise && !isUnderDataHeading(node)) return false;
  const cells = splitCells(line);
  return cells.length >= MIN_DATA_COLUMN_COUNT && NUMERIC_CELL.test(cells[0] ?? '');
}
