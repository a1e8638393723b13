import { hasText, type TableSource } from './read-row';

/** "#separator:tab", capturing the key and the value. */
const HEADER_LINE = /^\s*"?#([a-z][a-z ]{0,30}): ?(\w+|.?)/i;
const MAX_HEADER_LINE_COUNT = 30;
const METADATA_COLUMN_KEYS = ['guid column', 'notetype column', 'deck column', 'tags column'];
const HEADER_KEYS = ['separator', 'html', 'columns', 'deck', 'notetype', ...METADATA_COLUMN_KEYS];
const DELIMITERS_BY_NAME = new Map(
  Object.entries({ tab: '\t', semicolon: ';', comma: ',', pipe: '|', colon: ':', space: ' ' }),
);

type AnkiTable = TableSource & { metadataIndexes: number[]; isHtml?: boolean };

/** Prefers the declared `separator`, which is outdated if a spreadsheet saved the file again. */
function selectDelimiter(separator: string, bodyLines: string[]): string {
  const declaredDelimiter = DELIMITERS_BY_NAME.get(separator) ?? separator;
  if (
    declaredDelimiter.length === 1 &&
    bodyLines.some((line) => line.includes(declaredDelimiter))
  ) {
    return declaredDelimiter;
  }
  return [...DELIMITERS_BY_NAME.values()].find((value) => bodyLines[0]?.includes(value)) ?? '\t';
}

/** Reads the `#key:value` lines of an Anki plain-text export, or returns null if it has none. */
export function readAnkiHeader(source: TableSource): AnkiTable | null {
  const { sourceLines } = source;
  const values = new Map<string, string>();
  let { startIndex } = source;
  for (const line of sourceLines.slice(startIndex, startIndex + MAX_HEADER_LINE_COUNT)) {
    const [, key, value = ''] = HEADER_LINE.exec(line) ?? [];
    if (key) values.set(key.toLowerCase(), value.toLowerCase());
    else if (hasText(line)) break;
    startIndex++;
  }
  if (!HEADER_KEYS.some((key) => values.has(key))) return null;

  const bodyLines = sourceLines.slice(startIndex, startIndex + MAX_HEADER_LINE_COUNT);
  return {
    ...source,
    startIndex,
    delimiter: selectDelimiter(values.get('separator') ?? '', bodyLines),
    metadataIndexes: METADATA_COLUMN_KEYS.filter((key) => values.has(key)).map(
      (key) => Number(values.get(key)) - 1,
    ),
    isHtml: values.has('html') ? values.get('html') === 'true' : undefined,
  };
}
