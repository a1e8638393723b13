import Papa from 'papaparse';

import { assertTextLength } from '@/lib/import/office/office-limits';
import type { OfficePackage } from '@/lib/import/office/office-package';
import type { NotesSection } from '@/lib/import/office/read-office-file';
import { parseBoolean, type XmlElement } from '@/lib/import/office/xml';
import { NotesFileError } from '@/lib/import/read-notes-error';

import { listNumberPatterns } from './number-formats';
import { readCell, readString, type WorkbookContext } from './read-cell';

/** The column of a cell reference: "AB" in "AB12". */
const COLUMN_LETTERS = /^[A-Z]{1,3}/;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ROWS_PER_BATCH = 200;

/** The texts of the non-empty cells by 1-based column number. */
type Row = Map<number, string>;

function parseColumnNumber(cellReference: string = ''): number | undefined {
  const letters = COLUMN_LETTERS.exec(cellReference)?.[0].split('');
  return letters?.reduce((sum, letter) => sum * ALPHABET.length + ALPHABET.indexOf(letter) + 1, 0);
}

function readRow(element: XmlElement, context: WorkbookContext): Row {
  const row: Row = new Map();
  let columnNumber = 0;
  for (const cell of element.children) {
    columnNumber = parseColumnNumber(cell.attributes.r) ?? columnNumber + 1;
    const text = readCell(cell, context).trim();
    if (text !== '') row.set(columnNumber, text);
  }
  return row;
}

/** Returns the sheet as tab-separated text, without its empty rows and columns. */
async function readSheet(
  { streamElements, reportCurrentProgress }: OfficePackage,
  sheetPartName: string,
  context: WorkbookContext,
): Promise<string> {
  const rows: Row[] = [];
  const usedColumnNumbers = new Set<number>();
  await streamElements(sheetPartName, ['row'], (element) => {
    const row = readRow(element, context);
    if (row.size > 0) rows.push(row);
    for (const columnNumber of row.keys()) usedColumnNumbers.add(columnNumber);
  });

  const columnNumbers = [...usedColumnNumbers].sort((first, second) => first - second);
  let text = '';
  for (let index = 0; index < rows.length; index += ROWS_PER_BATCH) {
    const batch = rows
      .slice(index, index + ROWS_PER_BATCH)
      .map((row) => columnNumbers.map((columnNumber) => row.get(columnNumber) ?? ''));
    assertTextLength([text, ...batch.flat()]);
    text += `${Papa.unparse(batch, { delimiter: '\t', newline: '\n' })}\n`;
    await reportCurrentProgress();
  }
  return text;
}

/** Converts each visible sheet of a workbook to one section. */
export async function readXlsx(
  officePackage: OfficePackage,
  workbookPartName: string,
): Promise<NotesSection[]> {
  const { readElements, readRelationships, streamElements } = officePackage;
  const { byId, byType } = await readRelationships(workbookPartName);
  const elements = await readElements(workbookPartName, ['workbookPr', 'sheet']);
  const styles = await readElements(byType.get('styles'), ['numFmts', 'cellXfs']);
  const context: WorkbookContext = {
    sharedStrings: [],
    numberPatterns: listNumberPatterns(styles),
    is1904DateSystem: elements.some(({ attributes }) => parseBoolean(attributes.date1904)),
  };
  const stringsPartName = byType.get('sharedStrings');
  if (stringsPartName) {
    await streamElements(stringsPartName, ['si'], (item) =>
      context.sharedStrings.push(readString(item)),
    );
  }

  const sections: NotesSection[] = [];
  for (const { attributes } of elements.filter((element) => element.name === 'sheet')) {
    const { name = '', state = 'visible', 'r:id': relationshipId } = attributes;
    if (state !== 'visible') continue;
    const sheetPartName = byId.get(relationshipId);
    if (!sheetPartName) throw new NotesFileError('damaged', `sheet "${name}" is absent`);
    sections.push({ name, text: await readSheet(officePackage, sheetPartName, context) });
    assertTextLength(sections.map(({ text }) => text));
  }
  return sections;
}
