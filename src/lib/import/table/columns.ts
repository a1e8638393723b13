import { hasText } from './read-row';
import type { DetectedTable, TableColumns, TableOptions } from '../types';

const MAX_COLUMN_COUNT = 50;
/** A larger first number is a year, not a row number. */
const MAX_FIRST_ROW_NUMBER = 999;

/** "Question", "Terms" */
const FRONT_NAME = /^(?:front|question|term|word)s?$/i;
/** "Answer", "Meanings" */
const BACK_NAME = /^(?:back|answer|definition|meaning|translation)s?$/i;
/** "Topic" */
const TOPIC_NAME = /^topics?$/i;
/** "ID", "No.", "#", "Tags" */
const METADATA_NAME = /^(?:id|guid|(?:s[lr]?\.? ?)?no\.?|nr\.?|num(?:ber)?|#|tags?)$/i;
/** "Spanish", "Deutsch" */
const LANGUAGE_NAME =
  /^(?:arabic|bengali|cantonese|chinese|czech|danish|deutsch|dutch|english|español|farsi|finnish|français|french|german|greek|hebrew|hindi|hungarian|indonesian|irish|italiano?|japanese|korean|latin|mandarin|norwegian|persian|pinyin|polish|português|portuguese|romanian|russian|spanish|swahili|swedish|tagalog|tamil|thai|turkish|ukrainian|urdu|vietnamese|welsh|русский|中文|日本語|한국어)$/i;
/** "12", "12." */
const ROW_NUMBER = /^\s*\d{1,6}\.?\s*$/;

/** The "(with article)" of "Word (with article)". */
const FINAL_REMARK = /\([^()]*\)\s*$/;

function getColumnName(cell: string): string {
  return cell.replace(FINAL_REMARK, '').trim();
}

/** Returns whether `cells` hold two column names or two language names. */
export function isHeaderRow(cells: string[]): boolean {
  const names = cells.slice(0, MAX_COLUMN_COUNT).map(getColumnName);
  const countMatches = (pattern: RegExp): number =>
    names.filter((name) => pattern.test(name)).length;
  const sideCount = countMatches(FRONT_NAME) + countMatches(BACK_NAME);
  return sideCount + countMatches(TOPIC_NAME) > 1 || sideCount + countMatches(LANGUAGE_NAME) > 1;
}

function hasRowNumbers(rows: string[][], columnIndex: number): boolean {
  const cells = rows.map((row) => row[columnIndex] ?? '');
  const firstNumber = Number(cells[0]);
  return (
    cells.length > 1 &&
    firstNumber <= MAX_FIRST_ROW_NUMBER &&
    cells.every((cell, index) => ROW_NUMBER.test(cell) && Number(cell) === firstNumber + index)
  );
}

/** Removes row numbers and metadata from `indexes`, unless fewer than two columns would remain. */
function listContentColumns(indexes: number[], names: string[], rows: string[][]): number[] {
  const hasNamedSides = isHeaderRow(names);
  const contentIndexes = indexes.filter((index) => {
    const name = names[index] ?? '';
    const isFirst = index === indexes[0];
    if (name === '') return !(isFirst && hasRowNumbers(rows, index));
    return !(METADATA_NAME.test(name) && (isFirst || hasNamedSides));
  });
  return contentIndexes.length > 1 ? contentIndexes : indexes;
}

function selectColumns(indexes: number[], names: string[]): TableColumns {
  const filterByName = (pattern: RegExp): number[] =>
    indexes.filter((index) => pattern.test(names[index] ?? ''));
  const namedBackIndexes = filterByName(BACK_NAME);
  const [namedFrontIndex] = filterByName(FRONT_NAME);
  const hasTopic = indexes.length > 2 && (namedFrontIndex !== undefined || isHeaderRow(names));
  const topicIndex = hasTopic ? (filterByName(TOPIC_NAME)[0] ?? null) : null;
  const otherIndexes = indexes.filter(
    (index) => index !== topicIndex && !namedBackIndexes.includes(index),
  );
  const frontIndex = namedFrontIndex ?? otherIndexes[0] ?? indexes[0] ?? 0;
  const backIndexes = [...namedBackIndexes, ...otherIndexes].filter(
    (index) => index !== frontIndex,
  );
  return { frontIndex, backIndexes, topicIndex };
}

/** Chooses the columns of a table from its first `rows`, unless `options` set them. */
export function describeTable(
  rows: string[][],
  isHeaderDetected: boolean,
  options: TableOptions = {},
): DetectedTable {
  const hasHeader = options.hasHeader ?? isHeaderDetected;
  const names = hasHeader ? (rows[0] ?? []).map(getColumnName) : [];
  const cellCount = Math.min(MAX_COLUMN_COUNT, Math.max(0, ...rows.map((row) => row.length)));
  const labels = Array.from(
    { length: cellCount },
    (_, index) => rows.find((row) => hasText(row[index] ?? ''))?.[index]?.trim() ?? '',
  );
  const filledIndexes = labels.flatMap((label, index) => (label ? [index] : []));
  const indexes = filledIndexes.length > 1 ? filledIndexes : [0, 1];
  const columnLabels = labels.slice(0, (indexes.at(-1) ?? 0) + 1);
  const contentIndexes = listContentColumns(indexes, names, rows.slice(hasHeader ? 1 : 0));
  const { columns } = options;
  const areColumnsValid = columns !== undefined && columns.frontIndex < columnLabels.length;
  return {
    hasHeader,
    columnLabels,
    columns: areColumnsValid ? columns : selectColumns(contentIndexes, names),
  };
}

/** Returns the back columns of a row, which may have more cells than the table has columns. */
export function listBackIndexes(
  { columns, columnLabels }: DetectedTable,
  cells: string[],
): number[] {
  if (cells.length <= columnLabels.length) return columns.backIndexes;
  return [...columns.backIndexes, ...[...cells.keys()].slice(columnLabels.length)];
}
