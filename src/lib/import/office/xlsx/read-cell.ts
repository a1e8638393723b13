import { formatScriptText } from '@/lib/import/html/format-script-text';
import { findChild, parseBoolean, type XmlElement } from '@/lib/import/office/xml';

import { formatNumber } from './number-formats';

/** A character that XML cannot hold, by its hexadecimal code: "_x000D_". */
const ESCAPED_CHARACTER = /_x([\dA-F]{4})_/g;

export type WorkbookContext = {
  sharedStrings: string[];
  /** The number format of each cell style. */
  numberPatterns: string[];
  is1904DateSystem: boolean;
};

function readRun(run: XmlElement): string {
  const text = findChild(run, 't')?.text ?? '';
  const alignment = findChild(run, 'rPr', 'vertAlign')?.attributes.val;
  const isScript = alignment === 'superscript' || alignment === 'subscript';
  return isScript ? formatScriptText(text, alignment) : text;
}

/** Returns the text of a shared or inline string, without its phonetic guide. */
export function readString(element: XmlElement): string {
  const runs = element.children.filter(({ name }) => name === 'r');
  return [element, ...runs]
    .map(readRun)
    .join('')
    .replace(ESCAPED_CHARACTER, (_, hexCode) => String.fromCharCode(Number.parseInt(hexCode, 16)))
    .replaceAll('\r', '');
}

/** Returns the displayed text of `cell`. A formula displays its stored result. */
export function readCell(cell: XmlElement, context: WorkbookContext): string {
  const inlineString = findChild(cell, 'is');
  if (inlineString) return readString(inlineString);

  const { t: type = 'n', s: styleIndex = '0' } = cell.attributes;
  const value = findChild(cell, 'v')?.text ?? '';
  if (value === '') return '';
  if (type === 's') return context.sharedStrings[Number(value)] ?? '';
  if (type === 'b') return parseBoolean(value) ? 'TRUE' : 'FALSE';
  if (type !== 'n' || !Number.isFinite(Number(value))) return value;
  const pattern = context.numberPatterns[Number(styleIndex)];
  return formatNumber(Number(value), pattern, context.is1904DateSystem);
}
