import { buildResult } from './build-result';
import { normalizeText } from './normalize-text';
import { parseTable } from './table/parse-table';
import { parseText } from './text/parse-text';
import type { NoteFormat, ParseResult } from './types';

/** Converts notes to cards by the rules in docs/import-formats.md. Accepts any string. */
export function parseNotes(text: string, format: NoteFormat): ParseResult {
  const normalizedText = normalizeText(text);
  const lines = normalizedText.split('\n');
  const shouldDetectTable = format === 'auto' || format === 'qa';
  const tableSegments = shouldDetectTable ? parseTable(normalizedText, lines, format) : null;
  return buildResult(lines, tableSegments ?? parseText(lines, format));
}
