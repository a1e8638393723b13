import type { FencedBlock } from './fenced-blocks';
import { createLine } from './line';
import { countOccurrences } from './text-patterns';

const MAX_LINE_COUNT = 100;
/** The declarations that can stand above the first brace. */
const MAX_PREAMBLE_LINE_COUNT = 12;

/** "#include <stdio.h>", "// note", "@Override" */
const DIRECTIVE = /^(?:# ?(?:include|define|pragma|ifn?def|endif)\b|\/\/|\/\*|@[A-Z]\w+$)/;
/** The end of "int x = 1;" or "if (x) {", before any comment. */
const STATEMENT_END = /[;{](?: *\/\/.*)?$/;
/** "1. ", "b) ", "- ", "## " or a fence: a line that belongs to the notes, whatever it ends with. */
const MARKER = /^(?:[-*•>]|#+|\(?(?:\d+|[A-Ha-h])[.)]|Q\d*[.:)])\s|^(?:```|~~~)/;

function isStatement(content: string, nextSource = ''): boolean {
  if (MARKER.test(content)) return false;
  return DIRECTIVE.test(content) || STATEMENT_END.test(content) || nextSource.trim() === '{';
}

/**
 * Reads a program in a language with braces that starts on line `startIndex` without a fence, as
 * code does that is copied from a page. It needs a block of several lines, and a semicolon.
 */
export function readUnfencedCode(sourceLines: string[], startIndex: number): FencedBlock | null {
  // The search from the statement above has already failed.
  if (isStatement(sourceLines[startIndex - 1]?.trim() ?? '')) return null;
  let depth = 0;
  let endIndex = -1;
  for (let index = startIndex; index < sourceLines.length; index++) {
    const content = sourceLines[index]?.trim() ?? '';
    const isPreamble = depth === 0 && endIndex === -1;
    if (index - startIndex >= (isPreamble ? MAX_PREAMBLE_LINE_COUNT : MAX_LINE_COUNT)) break;
    if (content === '') continue;
    if (depth === 0 && !isStatement(content, sourceLines[index + 1])) break;
    depth += countOccurrences(content, '{') - countOccurrences(content, '}');
    if (depth < 0) break;
    if (depth === 0 && !isPreamble) endIndex = index + 1;
  }
  if (endIndex === -1) return null;
  const code = sourceLines
    .slice(startIndex, endIndex)
    .map((source) => source.trimEnd())
    .join('\n');
  if (!code.includes(';')) return null;
  const line = { ...createLine('code', code, startIndex), endIndex };
  return { endIndex, line, isStructure: false };
}
