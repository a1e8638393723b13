import { isAnswerKeyHeading } from '../blocks/answer-key-heading';
import { MAX_BLOCK_LINE_COUNT, type ReaderContext } from '../blocks/block';
import { isClozeLine } from '../blocks/read-cloze';
import {
  getTextWithMarker,
  isBlockBoundary,
  isFullyEmphasized,
  isIndentedBelow,
  type Line,
  type Pair,
} from '../lines/line';
import { MAX_LINE_LENGTH } from '../lines/line-stream';
import {
  endsInColon,
  endsSentence,
  isBracketedRemark,
  isTitleText,
  isUpperCaseTitle,
  removeFinalColon,
  startsInLowerCase,
  startsWithInterrogative,
} from '../lines/text-patterns';
import { matchReference } from '../verses/verse-line';

/** A shorter line was ended by its writer, not by the width of a page. */
const MIN_WRAPPED_LINE_LENGTH = 55;
const MIN_WRAPPED_PAIR_LENGTH = 35;
/** A full line and the next word reach at least this share of `wrapWidth`. */
const MIN_FULL_LINE_SHARE = 0.9;
const MAX_WORD_LENGTH = 20;

/** The end of "across a" or "from", after which a sentence must go on. */
const UNFINISHED_END =
  /(?:,| (?:an?|the|of|to|in|on|for|from|by|with|and|or|that|which|is|are|its|their|into|than))$/;
/** The end of "con-" before "centration". */
const BROKEN_WORD = /\p{L}\p{Ll}-$/u;
/** The end of "self-", whose hyphen is part of the word. */
const COMPOUND_START = /(?:\b(?:self|well|non|semi|half|cross|long|short|high|low)|-\p{L}+)-$/iu;

function continuesItem(context: ReaderContext, item: Line, line: Line, index: number): boolean {
  if (context.format === 'list') return !isBlockBoundary(line) && line.kind !== 'numbered';
  if (line.kind !== 'text' || line.headingLevel !== null) return false;
  if (isIndentedBelow(line, item)) return true;
  if (line.pair && !line.pair.isAmbiguous) return false;
  if (startsInLowerCase(line.text)) return true;
  if (
    line.isQuestion ||
    line.label ||
    isUpperCaseTitle(line.text) ||
    matchReference(line)?.text ||
    isAnswerKeyHeading(context, line)
  )
    return false;
  const next = context.getLine(index + 1);
  const startsList = next.kind === 'bullet' || (next.number === 1 && item.number !== 1);
  return !(startsList && (isTitleText(line.text) || endsInColon(line.text)));
}

/** Returns whether the line break between `previous` and `line` is certainly inside a sentence. */
function isWrapped({ wrapWidth }: ReaderContext, previous: Line, line: Line): boolean {
  if (UNFINISHED_END.test(previous.text.slice(-6))) return true;
  if (wrapWidth === Infinity || line.pair?.isAmbiguous === false) return false;
  const [firstWord = ''] = line.text.split(' ', 1);
  const length = previous.indent + `${getTextWithMarker(previous)} ${firstWord}`.length;
  return length >= wrapWidth * MIN_FULL_LINE_SHARE;
}

/** Text from a PDF has hard line breaks, and no Markdown heading. */
function isCopiedFromPage({ wrapWidth, rootNodes }: ReaderContext): boolean {
  return wrapWidth !== Infinity && rootNodes.at(-1)?.line.kind !== 'heading';
}

/** A paragraph that starts with "Term: A sentence." is all about that term. */
function continuesDefinition(first: Line, previous: Line, line: Line): boolean {
  const { kind, pair, isAfterBlank } = first;
  const isDefinition =
    kind === 'text' && isAfterBlank && pair?.isAmbiguous === false && pair.separator !== 'verb';
  if (!isDefinition || line.kind !== 'text' || line.pair || line.label || line.isQuestion)
    return false;
  return line.indent === first.indent && endsSentence(previous.text) && endsSentence(line.text);
}

function continuesSentence(
  context: ReaderContext,
  first: Line,
  previous: Line,
  line: Line,
): boolean {
  if (line.kind !== 'text' || line.headingLevel !== null || line.label) return false;
  const { length } = previous.text;
  const isSeparatePair = line.pair !== null && !line.pair.isAmbiguous;
  if (isSeparatePair && first.pair) return false;
  if (length < MIN_WRAPPED_PAIR_LENGTH || previous.isQuestion) return false;
  if (endsSentence(previous.text) || endsInColon(previous.text)) return false;
  if (first.kind === 'text' && !first.pair && line.indent !== first.indent) return false;
  if (isWrapped(context, previous, line)) return true;
  const isHangingIndent = first.kind === 'bullet' && isIndentedBelow(line, first);
  if (isHangingIndent && isBracketedRemark(line.text)) return true;
  return (
    startsInLowerCase(line.text) &&
    (first.pair !== null || isHangingIndent || length >= MIN_WRAPPED_LINE_LENGTH)
  );
}

function joinText(text: string, separator: string, nextText: string): string {
  const lastWord = text.slice(-MAX_WORD_LENGTH);
  if (!BROKEN_WORD.test(lastWord) || !startsInLowerCase(nextText))
    return `${text}${separator}${nextText}`.trim();
  return (COMPOUND_START.test(lastWord) ? text : text.slice(0, -1)) + nextText;
}

/** Returns whether `item`, such as "1. Progress", is a term that the `line` below it explains. */
function isItemTitle(item: Line, line: Line): boolean {
  const title = removeFinalColon(item.text);
  if (item.pair || !isTitleText(title) || startsInLowerCase(line.text)) return false;
  return (
    isFullyEmphasized(item) ||
    (startsWithInterrogative(title) && line.text.length > title.length) ||
    (title.length < MIN_WRAPPED_PAIR_LENGTH && line.text.length > 2 * title.length)
  );
}

/** "1. What is a clutch" above its answer is a question, although it lacks the mark. */
function getTitleSeparator(item: Line): Pair['separator'] {
  if (startsWithInterrogative(item.text)) return 'questionMark';
  return isFullyEmphasized(item) ? 'bold' : 'block';
}

function appendLine(joined: Line, line: Line, isPageWrapped: boolean): Line {
  const text = getTextWithMarker(line);
  // A numbered item and a paragraph keep the line breaks that their writer typed.
  const isOneLine = isPageWrapped || joined.kind === 'bullet' || joined.kind === 'lettered';
  const separator = isOneLine ? ' ' : '\n';
  const { pair } = joined;
  return {
    ...joined,
    text: joinText(joined.text, separator, text),
    pair: pair && {
      ...pair,
      back: joinText(pair.back, startsInLowerCase(text) || !joined.marker ? ' ' : separator, text),
    },
    media: [...joined.media, ...line.media],
    endIndex: line.endIndex,
  };
}

/** Returns `first`, at `startIndex`, joined with the lines that continue it. */
export function joinWrappedLines(
  context: ReaderContext,
  first: Line,
  startIndex: number,
): { line: Line; endIndex: number } {
  const isItem = first.kind === 'numbered' && first.headingLevel === null;
  const canWrap = first.headingLevel === null && first.kind !== 'code';
  let joined = first;
  let previous = first;
  let endIndex = startIndex + 1;
  for (; canWrap && endIndex < startIndex + MAX_BLOCK_LINE_COUNT; endIndex++) {
    const line = context.getLine(endIndex);
    const isContinuation = isItem
      ? continuesItem(context, first, line, endIndex)
      : continuesSentence(context, first, previous, line) ||
        continuesDefinition(first, previous, line);
    if (!isContinuation || isClozeLine(line) || joined.text.length > MAX_LINE_LENGTH) break;
    if (isItem && joined === first && isItemTitle(first, line)) {
      const front = removeFinalColon(first.text);
      const separator = getTitleSeparator(first);
      joined = { ...first, pair: { front, back: '', separator, isAmbiguous: false } };
    }
    const isPageWrapped = isCopiedFromPage(context) && isWrapped(context, previous, line);
    joined = appendLine(joined, line, isPageWrapped);
    previous = line;
  }
  return { line: joined, endIndex };
}
