import { format, isDateFormat } from 'numfmt';

import { findDescendants, type XmlElement } from '@/lib/import/office/xml';

const GENERAL_PATTERN = 'General';
/** The digits that Excel keeps of a number. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const DAYS_FROM_1900_TO_1904 = 1462;
/** A code for a day or a year, which a pure time lacks: "d-mmm". */
const CALENDAR_CODE = /[dy]/i;

/** ECMA-376 part 1, 18.8.30. Formats 14 and 22 follow the reader's region, so they use ISO order. */
const BUILT_IN_PATTERNS: Record<number, string> = {
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  5: '$#,##0;($#,##0)',
  6: '$#,##0;($#,##0)',
  7: '$#,##0.00;($#,##0.00)',
  8: '$#,##0.00;($#,##0.00)',
  9: '0%',
  10: '0.00%',
  11: '0.00E+00',
  12: '# ?/?',
  13: '# ??/??',
  14: 'yyyy-mm-dd',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  18: 'h:mm AM/PM',
  19: 'h:mm:ss AM/PM',
  20: 'h:mm',
  21: 'h:mm:ss',
  22: 'yyyy-mm-dd h:mm',
  31: 'yyyy"年"m"月"d"日"',
  37: '#,##0;(#,##0)',
  38: '#,##0;(#,##0)',
  39: '#,##0.00;(#,##0.00)',
  40: '#,##0.00;(#,##0.00)',
  45: 'mm:ss',
  46: '[h]:mm:ss',
  47: 'mm:ss.0',
  48: '##0.0E+0',
  57: 'yyyy"年"m"月"',
  58: 'm"月"d"日"',
};

/** Returns the pattern of each cell style, from the `numFmts` and `cellXfs` `elements`. */
export function listNumberPatterns(elements: XmlElement[]): string[] {
  const listAttributes = (name: string): XmlElement['attributes'][] =>
    elements.flatMap((parent) => findDescendants(parent, name)).map(({ attributes }) => attributes);
  const customPatterns = new Map(
    listAttributes('numFmt').map(({ numFmtId, formatCode }) => [numFmtId, formatCode]),
  );
  return listAttributes('xf').map(
    ({ numFmtId }) =>
      customPatterns.get(numFmtId) ?? BUILT_IN_PATTERNS[Number(numFmtId)] ?? GENERAL_PATTERN,
  );
}

/** Returns `value` as a sufficiently wide cell with the number format `pattern` displays it. */
export function formatNumber(
  value: number,
  pattern: string = GENERAL_PATTERN,
  is1904DateSystem: boolean = false,
): string {
  // General would round a long integer, such as an ISBN, to "9.78031E+12".
  const isExactInteger = Number.isInteger(value) && Math.abs(value) < 10 ** SIGNIFICANT_DIGIT_COUNT;
  if (pattern === GENERAL_PATTERN && isExactInteger) return String(value);

  const isShifted = is1904DateSystem && isDateFormat(pattern) && CALENDAR_CODE.test(pattern);
  const serialValue = isShifted ? value + DAYS_FROM_1900_TO_1904 : value;
  return format(pattern, serialValue, { throws: false, invalid: String(value) });
}
