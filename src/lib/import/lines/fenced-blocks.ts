import { classifyLine } from './classify-line';
import { createLine, HEADING_LEVELS, type Line } from './line';
import { getLinePrefix, measureIndent } from './markers';
import { countOccurrences } from './text-patterns';

const MAX_CODE_LINE_COUNT = 2000;
const MAX_FORMULA_LINE_COUNT = 120;
const MAX_FRONT_MATTER_LINE_COUNT = 60;
const MAX_SKIPPED_LINE_COUNT = 400;

/** "```ts" or "> ~~~", capturing the fence and the language. */
const CODE_FENCE = /^[\s>]*(?:[-*] )?(`{3,}|~{3}(?!~)) *([\w+#-]*)(?: [^`]*)?$/;
/** A fence around notes, not code: "markdown", or Obsidian's "ad-note". */
const NOTES_LANGUAGE = /^(?:markdown|md|ad-\w+)$/i;
/** "Q: Why", "Question 1: Why" */
const QUESTION_START = /^(?:Q|Question|Front) ?\d*: \S+ \S/;
/** The source of a diagram or a query: "mermaid". */
const DIAGRAM_LANGUAGE =
  /^(?:mermaid|dataview(?:js)?|plantuml|tikz|desmos-graph|compressed-json|toc|table-of-contents)$/i;
/** The top of a box that is drawn with characters, which a card cannot align: "┌───┐". */
const BOX_DRAWING = /[┌╔][─═]{3}|\+-{3,200}\+/;
/** `<iframe width="560"`, whose attributes go on in the next line. */
const UNFINISHED_TAG = /^<(?:iframe|img|video|div)\b[^<>]*$/i;
/** `<svg width="5">`, an element whose content is no text, capturing its name. */
const NON_TEXT_ELEMENT = /^<(svg|style|script)(?: [^<>]*>?|>$)/;
/** "## Owls" */
const SECTION_HEADING = /^#{1,6} /;
/** "$$x^2$$" alone on a line. */
const WHOLE_FORMULA_LINE = /^\s*\$\$[^$]+\$\$\s*$/;
/** "$$x^2" or "- $$v = d/t" without any closing mark, but not "$$ is short". */
const UNCLOSED_FORMULA = /^(?:[-*] )?\$\$(?=[^$]*$).*[\\=^]/;
/** "tags: [biology]" */
const FRONT_MATTER_PROPERTY = /^[\w -]{1,40}:(?: |$)/;
/** `title: "Cells"`, capturing the value. */
const TITLE_PROPERTY = /^title: *["']?([^"' ].{0,200}?)["']? *$/i;

/** The input lines up to `endIndex`. Without a `line`, they are structure or are skipped. */
export type FencedBlock = { endIndex: number; line: Line | null; isStructure: boolean };

function createFenceMatcher(fence: string): (source: string) => boolean {
  return (source) => source.includes(fence);
}

/** Returns the index after the first line below `startIndex` for which `isClosingLine` holds, or -1. */
function findFenceEnd(
  sourceLines: string[],
  startIndex: number,
  isClosingLine: (source: string) => boolean,
  maxLineCount: number,
): number {
  const limit = Math.min(sourceLines.length, startIndex + maxLineCount);
  for (let index = startIndex + 1; index < limit; index++) {
    if (isClosingLine(sourceLines[index] ?? '')) return index + 1;
  }
  return -1;
}

/** Reads the YAML properties at the start of a note. Their `title` becomes the top heading. */
export function readFrontMatter(sourceLines: string[]): FencedBlock | null {
  if (sourceLines[0]?.trim() !== '---') return null;
  const closingIndex = sourceLines
    .slice(0, MAX_FRONT_MATTER_LINE_COUNT)
    .findIndex((source, index) => index > 0 && source.trim() === '---');
  if (closingIndex === -1) return null;
  const properties = sourceLines.slice(1, closingIndex).filter((source) => source.trim() !== '');
  const hasBody = sourceLines.some((source, index) => index > closingIndex && source.trim() !== '');
  const [firstProperty = ''] = properties;
  if (!hasBody || !FRONT_MATTER_PROPERTY.test(firstProperty)) return null;
  // Chat assistants put rules around "Q: …" and "A: …".
  if (classifyLine(firstProperty).label) return null;

  const title = properties.map((source) => TITLE_PROPERTY.exec(source)?.[1]).find(Boolean);
  const line = title
    ? { ...createLine('heading', title, 0), headingLevel: HEADING_LEVELS.title }
    : null;
  return { endIndex: closingIndex + 1, line, isStructure: true };
}

/** Chat assistants put cards into a fence without a language. */
function hasNotes(language: string, firstSource: string): boolean {
  const isPlain = language === '' || language === 'text' || language === 'txt';
  return NOTES_LANGUAGE.test(language) || (isPlain && QUESTION_START.test(firstSource));
}

/** A fence with a language opens the next block, so the writer forgot to close the one above it. */
function findCodeEnd(sourceLines: string[], startIndex: number, fence: string): number {
  const endIndex = findFenceEnd(
    sourceLines,
    startIndex,
    createFenceMatcher(fence),
    MAX_CODE_LINE_COUNT,
  );
  const language = CODE_FENCE.exec(sourceLines[endIndex - 1]?.trimEnd() ?? '')?.[2];
  return language ? endIndex - 1 : endIndex;
}

function readCodeBlock(sourceLines: string[], startIndex: number): FencedBlock | null {
  const source = sourceLines[startIndex] ?? '';
  const [, fence, language = ''] = CODE_FENCE.exec(source.trimEnd()) ?? [];
  if (!fence) return null;
  const endIndex = findCodeEnd(sourceLines, startIndex, fence);
  if (
    endIndex === -1 ||
    (startIndex === 0 && !DIAGRAM_LANGUAGE.test(language)) ||
    hasNotes(language, sourceLines[startIndex + 1] ?? '')
  ) {
    // Clearing the closing fence keeps it from opening another block.
    if (endIndex !== -1)
      sourceLines[endIndex - 1] = sourceLines[endIndex - 1]?.replace(fence, '') ?? '';
    return { endIndex: startIndex + 1, line: null, isStructure: true };
  }
  if (DIAGRAM_LANGUAGE.test(language)) return { endIndex, line: null, isStructure: false };

  const prefix = getLinePrefix(source);
  const code = sourceLines
    .slice(startIndex + 1, endIndex)
    .map((codeLine) => codeLine.slice(Math.min(prefix.length, getLinePrefix(codeLine).length)))
    .join('\n')
    .replace(fence, '')
    .trimEnd();
  if (BOX_DRAWING.test(code)) return { endIndex, line: null, isStructure: false };
  const line = { ...createLine('code', code, startIndex), endIndex, indent: measureIndent(prefix) };
  return { endIndex, line: code ? line : null, isStructure: code === '' };
}

/** A line with two marks, "x$$ and so $$y", closes one formula and opens the next. */
function hasUnpairedDisplayMark(source: string): boolean {
  return countOccurrences(source, '$$') % 2 === 1;
}

/** A stray "$$" above such a line must not pair with one below it. */
function isOutsideFormula(source: string): boolean {
  return SECTION_HEADING.test(source) || WHOLE_FORMULA_LINE.test(source);
}

/** Joins the lines of a display formula, so that it is classified as one line. */
function readFormulaBlock(
  sourceLines: string[],
  startIndex: number,
  isClosingLine: (source: string) => boolean,
): FencedBlock | null {
  const endIndex = findFenceEnd(sourceLines, startIndex, isClosingLine, MAX_FORMULA_LINE_COUNT);
  if (endIndex === -1) return null;
  const parts = sourceLines.slice(startIndex, endIndex);
  if (parts.slice(1).some(isOutsideFormula)) return null;
  const source = parts
    .map((part, index) => (index === 0 ? part : part.slice(getLinePrefix(part).length)))
    .join(' ');
  return { endIndex, line: { ...classifyLine(source, startIndex), endIndex }, isStructure: false };
}

/** Reads a formula whose closing mark was forgotten as if its line ended with one. */
function readUnclosedFormula(source: string, index: number): FencedBlock | null {
  if (!UNCLOSED_FORMULA.test(source.trim())) return null;
  return { endIndex: index + 1, line: classifyLine(`${source}$$`, index), isStructure: false };
}

function readSkippedBlock(
  sourceLines: string[],
  startIndex: number,
  fence: string,
): FencedBlock | null {
  const endIndex = findFenceEnd(
    sourceLines,
    startIndex,
    createFenceMatcher(fence),
    MAX_SKIPPED_LINE_COUNT,
  );
  return endIndex === -1 ? null : { endIndex, line: null, isStructure: false };
}

/** Reads the code block, display formula or comment that opens on line `startIndex`. */
export function readFencedBlock(sourceLines: string[], startIndex: number): FencedBlock | null {
  const source = sourceLines[startIndex] ?? '';
  const content = source.trim();
  if (content.includes('```') || content.includes('~~~'))
    return readCodeBlock(sourceLines, startIndex);
  if (hasUnpairedDisplayMark(content)) {
    const block = readFormulaBlock(sourceLines, startIndex, hasUnpairedDisplayMark);
    return block ?? readUnclosedFormula(source, startIndex);
  }
  if (content === '\\[')
    return readFormulaBlock(sourceLines, startIndex, createFenceMatcher('\\]'));
  if (content === '%%') return readSkippedBlock(sourceLines, startIndex, '%%');
  if (!content.startsWith('<')) return null;
  const tagName = NON_TEXT_ELEMENT.exec(content)?.[1];
  if (tagName && content.includes(`</${tagName}>`))
    return { endIndex: startIndex + 1, line: null, isStructure: false };
  if (tagName) return readSkippedBlock(sourceLines, startIndex, `</${tagName}>`);
  if (UNFINISHED_TAG.test(content)) return readSkippedBlock(sourceLines, startIndex, '>');
  const opensComment = content.startsWith('<!--') && !content.includes('-->');
  return opensComment ? readSkippedBlock(sourceLines, startIndex, '-->') : null;
}
