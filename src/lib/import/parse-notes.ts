import { buildResult } from './build-result';
import { normalizeText } from './normalize-text';
import { parseTable } from './table/parse-table';
import { parseText } from './text/parse-text';
import type { NoteFormat, ParseOptions, ParseResult, Steps } from './types';

/** Converts notes to cards by the rules in docs/import-formats.md. Accepts any string. */
export function* parseNotesInSteps(
  text: string,
  format: NoteFormat,
  _options: ParseOptions = {},
): Steps<ParseResult> {
  const normalizedText = normalizeText(text);
  const lines = normalizedText.split('\n');
  yield 0;
  const shouldDetectTable = format === 'auto' || format === 'qa';
  const tableSegments = shouldDetectTable ? parseTable(normalizedText, lines, format) : null;
  return buildResult(lines, tableSegments ?? parseText(lines, format));
}

/** Runs `parseNotesInSteps` to its end. */
export function parseNotes(text: string, format: NoteFormat, options?: ParseOptions): ParseResult {
  const steps = parseNotesInSteps(text, format, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
