import { decode } from 'html-entities';

import { normalizeText } from '../normalize-text';
import type { Segment } from '../types';
import { convertRowsToSegments, hasText, readRows } from './rows';

const HEADER_LINE = /^"?#([a-z][a-z ]{0,30}): ?(\w+|.?)/i;
const METADATA_COLUMN_KEYS = ['guid column', 'notetype column', 'deck column', 'tags column'];
const ANKI_KEYS = [
  'separator',
  'html',
  'columns',
  'deck',
  'notetype',
  'tags',
  ...METADATA_COLUMN_KEYS,
];
const DELIMITERS_BY_NAME = new Map([
  ['tab', '\t'],
  ['semicolon', ';'],
  ['comma', ','],
  ['pipe', '|'],
  ['colon', ':'],
  ['space', ' '],
]);

const LINE_BREAK_TAGS = /<br\b[^<>]*>|(?:<\/?(?:div|p|li|ul|ol|tr|h[1-6])\b[^<>]*>)+/gi;
const HTML_TAG = /<[/!]?[a-z-][^<>]*>/gi;

function convertHtmlToText(html: string): string {
  const text = html.includes('<')
    ? html.replace(LINE_BREAK_TAGS, '\n').replace(HTML_TAG, '')
    : html;
  return text.includes('&') ? normalizeText(decode(text)) : text;
}

/** Prefers the declared `separator`, which is outdated if a spreadsheet saved the file again. */
function selectDelimiter(separator: string, body: string): string {
  const delimiters = [...DELIMITERS_BY_NAME.values()].filter((value) => body.includes(value));
  const declaredDelimiter = DELIMITERS_BY_NAME.get(separator) ?? separator;
  if (delimiters.includes(declaredDelimiter)) return declaredDelimiter;
  const firstLine = body.split('\n').find(hasText) ?? '';
  return delimiters.find((value) => firstLine.includes(value)) ?? '\t';
}

/** Parses an Anki plain-text export, or returns null if `lines` start with no Anki header. */
export function parseAnki(lines: string[]): Segment[] | null {
  const headers = new Map<string, string>();
  let bodyIndex = 0;
  for (const line of lines) {
    const [, key, value = ''] = HEADER_LINE.exec(line.trimStart()) ?? [];
    if (key) headers.set(key.toLowerCase(), value.toLowerCase());
    else if (hasText(line)) break;
    bodyIndex++;
  }
  if (!ANKI_KEYS.some((key) => headers.has(key))) return null;

  const body = lines.slice(bodyIndex).join('\n');
  const delimiter = selectDelimiter(headers.get('separator') ?? '', body);
  const metadataIndexes = METADATA_COLUMN_KEYS.map((key) => Number(headers.get(key)) - 1);
  const isHtml = headers.get('html') === 'true';
  const rows = readRows(body, delimiter, { firstLineIndex: bodyIndex }).map(
    ({ cells, startIndex, endIndex }) => {
      const fields = cells.filter((_cell, index) => !metadataIndexes.includes(index));
      return { cells: isHtml ? fields.map(convertHtmlToText) : fields, startIndex, endIndex };
    },
  );
  const headerSegment: Segment = { startIndex: 0, endIndex: bodyIndex, card: null };
  // A note without text, such as an image, gets no segment and is reported as skipped.
  const textRows = rows.filter(({ cells }) => cells.some(hasText));
  return [headerSegment].concat(convertRowsToSegments(textRows, bodyIndex));
}
