import { classifyLine } from './classify-line';
import { detectWrapWidth } from './detect-wrap-width';
import { readFencedBlock, readFrontMatter, type FencedBlock } from './fenced-blocks';
import { BLANK_LINE, createLine, END_LINE, isBlockBoundary, type Line } from './line';
import { getLinePrefix } from './markers';
import { findPageMarginIndexes, isMetadata } from './metadata-lines';
import { mayHaveInlineOptions, splitInlineOptions } from './split-inline-options';
import { isTitleText } from './text-patterns';
import { readUnfencedCode } from './unfenced-code';
import { readWrappedEmphasis } from './wrapped-emphasis';
import type { ResultBuilder } from '../result-builder';
import type { TextFeatures } from '../text-features';

/** Longer than any paragraph or chapter. It bounds the time that one line takes. */
export const MAX_LINE_LENGTH = 20_000;
/** The lines of a question from its heading to its answer, blank ones included. */
export const MAX_QUESTION_LINE_COUNT = 16;
/** The number of lines that are classified beyond the one that is requested. */
const LOOKAHEAD_LINE_COUNT = 100;

/** The start of a fence, a rule, a table row, a tag or a quote: "```", "---", "|", "<", ">". */
const BLOCK_SYNTAX_START = /^(?:[`~|<>%\\═─━]|#\S|# [-=═─━]|\{%|:::|[-*_=—] ?[-*_=—`])/;
/** The first characters of `BLOCK_SYNTAX_START`. */
const BLOCK_SYNTAX_INITIALS = new Set('`~|<>%\\#{:-*_=—═─━');
/** "---", "* * *", the "~~" between the questions of a pool, or the "# ═════" around a title. */
const HORIZONTAL_RULE = /^(?:[-*_=—][-*_=— ]{2,}|#{0,6} ?[-=═─━]{5,}|~~|<hr ?\/?>)$/;
/** The row under a Markdown table's header: "|:--|--:|". */
const ALIGNMENT_ROW = /^[|:\-\s>]+$/;
/** "<details>", "</div>", "<br>", GitBook's "{% endhint %}", a closing ":::" or the line break "\" alone on a line. */
const WRAPPER_LINE =
  /^(?:<\/?(?:aside|br|center|details|div|li|ol|p|summary|table|tbody|thead|tr|ul)\b[^<>]*> *)+$|^\{% (?:end)?(?:hint|tabs?|code)\b.*%\}$|^(?::{3,4}|\\)$/i;

/** "Question", which is a label without a colon or a number only as a heading. */
const QUESTION_HEADING = /^question$/i;
/** "Answer 3:" or "Solution", but not the "Answers" above an answer section. */
const ANSWER_HEADING = /^(?:(?:model |sample )?answer|solution)(?: \d{1,4})?[.:]?$/i;

/** Classifies lines on demand, so that the parser can stop before the end of a long text. */
export type LineStream = {
  /** Runs of blank lines count as one line. Lines that hold no content are left out. */
  getLine: (index: number) => Line;
  /** Returns `index`, or the next index if that line is blank. */
  skipBlank: (index: number) => number;
  /** The length of a full line if the text has hard line breaks, otherwise Infinity. */
  wrapWidth: number;
};

export function isAlignmentRow(source: string): boolean {
  return source.includes('-') && source.includes('|') && ALIGNMENT_ROW.test(source);
}

function mayBeBlockSyntax(content: string, features: TextFeatures): boolean {
  return (
    (features.hasPipe && content.includes('|')) ||
    (features.hasDisplayFormula && content.includes('$$')) ||
    (BLOCK_SYNTAX_INITIALS.has(content.charAt(0)) && BLOCK_SYNTAX_START.test(content))
  );
}

export function createLineStream(
  sourceLines: string[],
  features: TextFeatures,
  result: ResultBuilder,
): LineStream {
  const lines: Line[] = [];
  const pageMarginIndexes = features.hasPageBreak ? findPageMarginIndexes(sourceLines) : null;
  let lastLine = BLANK_LINE;
  let sourceIndex = 0;
  /** The number of `lines` that no later line can change. */
  let finalLineCount = 0;

  function addLine(line: Line): void {
    line.isAfterBlank = lastLine.kind === 'blank';
    lines.push(line);
    lastLine = line;
  }

  function addBlankLine(): void {
    if (lastLine.kind === 'blank') return;
    lastLine = BLANK_LINE;
    lines.push(lastLine);
  }

  function addClassifiedLine(line: Line): void {
    if (line.missingMediaCount > 0) result.addMissingMedia(line.missingMediaCount);
    const isEmpty = line.text === '' && line.media.length === 0;
    if (!isEmpty || (line.marker !== '' && line.kind !== 'bullet')) addLine(line);
    else if (line.missingMediaCount === 0) result.markUsed(line);
    else markLineAboveMissingMedia();
  }

  function markLineAboveMissingMedia(): void {
    const lineAbove = lastLine.kind === 'blank' ? lines.at(-2) : lastLine;
    if (lineAbove) lineAbove.isAboveMissingMedia = true;
  }

  function addFencedBlock({ endIndex, line, isStructure }: FencedBlock, startIndex: number): void {
    if (isStructure) result.markUsed({ startIndex, endIndex });
    if (line) addClassifiedLine(line);
    sourceIndex = endIndex;
  }

  /** A rule of "=" or "-" directly under a title underlines it, which makes it a heading. */
  function addRule(content: string, index: number): void {
    const rule = createLine('rule', '', index);
    result.markUsed(rule);
    const isTitleAbove =
      lastLine.kind === 'text' && lastLine.isAfterBlank && isTitleText(lastLine.text);
    const isCardAbove = lastLine.pair !== null || lines.at(-3)?.isQuestion;
    if (isTitleAbove && (content.startsWith('==') || (content.startsWith('--') && !isCardAbove))) {
      lastLine.kind = 'heading';
      lastLine.headingLevel = content.startsWith('==') ? 1 : 2;
    } else {
      addLine(rule);
    }
  }

  function isTableRow(content: string, index: number): boolean {
    return (
      content.includes('|') &&
      (lastLine.kind === 'tableRow' ||
        (content.startsWith('|') && content.endsWith('|') && content.split('|').length > 3) ||
        isAlignmentRow(sourceLines[index + 1] ?? ''))
    );
  }

  /** Returns whether line `index` is block syntax, as opposed to text. */
  function addBlockSyntax(source: string, index: number): boolean {
    const content = source.slice(getLinePrefix(source).length).trimEnd();
    const block = readFencedBlock(sourceLines, index);
    if (block) addFencedBlock(block, index);
    else if (content === '') addBlankQuoteLine(index);
    else if (HORIZONTAL_RULE.test(content)) addRule(content, index);
    else if (isTableRow(content, index)) addLine(createLine('tableRow', content, index));
    else if (WRAPPER_LINE.test(content) && !isWholeAnswer(index)) markStructure(index);
    else return false;
    return true;
  }

  function markStructure(index: number): void {
    result.markUsed({ startIndex: index, endIndex: index + 1 });
  }

  function addBlankQuoteLine(index: number): void {
    markStructure(index);
    addBlankLine();
  }

  /** The answer to "Which tag breaks a line?" is "<br>", which is markup anywhere else. */
  function isWholeAnswer(index: number): boolean {
    return lastLine.isQuestion && !sourceLines[index + 1]?.trim();
  }

  /** Obsidian's flashcards have a lone "?" or "??" between the front and the back. */
  function isSideSeparator(index: number): boolean {
    const isAfterFront = lastLine.kind === 'text' || lastLine.kind === 'heading';
    const nextSource = sourceLines[index + 1]?.trim() ?? '';
    return isAfterFront && nextSource !== '' && !nextSource.endsWith('?');
  }

  function addSideSeparator(index: number): void {
    markStructure(index);
    lastLine.isQuestion = true;
    lastLine.pair = null;
  }

  function addInlineOptions(parts: string[], index: number): void {
    parts.forEach((part, partIndex) => {
      const line = classifyLine(part, partIndex, parts);
      line.startIndex = index;
      line.endIndex = index + 1;
      addClassifiedLine(line);
    });
  }

  /** A definition list has ": definition" directly below its term, which is read as a bullet. */
  function isDefinition(source: string): boolean {
    return source[0] === ':' && source[1] === ' ' && !isBlockBoundary(lastLine) && !lastLine.pair;
  }

  /** The heading "Answer" labels an answer inside a list item, or shortly below a question's heading. */
  function convertToAnswerLabel(line: Line): void {
    const heading = lines
      .slice(-MAX_QUESTION_LINE_COUNT)
      .findLast(({ kind }) => kind === 'heading');
    if (line.indent === 0 && !heading?.isQuestion && heading?.label?.kind !== 'question') return;
    line.kind = 'text';
    line.headingLevel = null;
    line.label = { kind: 'answer', text: line.text, number: null, isShort: false };
  }

  function classifyNextLine(): void {
    const index = sourceIndex++;
    const source = sourceLines[index] ?? '';
    const content = source.trimStart();
    if (content === '') return addBlankLine();
    if (pageMarginIndexes?.has(index)) return;
    if (source.length > MAX_LINE_LENGTH) {
      result.skipLines({ startIndex: index, endIndex: index + 1 }, 'backTooLong');
      return addLine(createLine('rule', '', index));
    }
    const code = features.hasBraceCode && readUnfencedCode(sourceLines, index);
    if (code) return addFencedBlock(code, index);
    if (mayBeBlockSyntax(content, features) && addBlockSyntax(source, index)) return;
    const emphasis = features.hasBold && readWrappedEmphasis(sourceLines, index);
    if (emphasis) return addFencedBlock(emphasis, index);
    if ((content === '?' || content === '??') && isSideSeparator(index))
      return addSideSeparator(index);
    if (isMetadata(source, index) && !isWholeAnswer(index)) return markStructure(index);

    const line = classifyLine(
      isDefinition(source) ? `-${source.slice(1)}` : source,
      index,
      sourceLines,
    );
    if (line.kind === 'heading' && ANSWER_HEADING.test(line.text)) convertToAnswerLabel(line);
    if (line.kind === 'heading' && QUESTION_HEADING.test(line.text))
      line.label = { kind: 'question', text: line.text, number: null, isShort: false };
    const parts = mayHaveInlineOptions(line) && splitInlineOptions(source);
    if (parts) addInlineOptions(parts, index);
    else addClassifiedLine(line);
  }

  function classifyAhead(index: number): void {
    const lineCount = index + LOOKAHEAD_LINE_COUNT;
    while (lines.length < lineCount && sourceIndex < sourceLines.length) classifyNextLine();
    // An underline, a side separator or a picture changes the line above it, or above a blank line.
    finalLineCount = lines.length - 2;
  }

  function getLine(index: number): Line {
    if (index >= finalLineCount) classifyAhead(index);
    return index < 0 ? END_LINE : (lines[index] ?? END_LINE);
  }

  function skipBlank(index: number): number {
    if (index >= finalLineCount) classifyAhead(index);
    return lines[index]?.kind === 'blank' ? index + 1 : index;
  }

  const frontMatter = readFrontMatter(sourceLines);
  if (frontMatter) addFencedBlock(frontMatter, 0);
  return { getLine, skipBlank, wrapWidth: detectWrapWidth(sourceLines) };
}
