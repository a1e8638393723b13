import { groupItems } from '@/lib/collection/group-items';

import { findBlockEnd, getSourceRange, joinLines, type ReaderContext } from './block';
import { formatKeyedAnswer, removeTestBankFields } from './choice-key';
import { getTextWithMarker, getTextWithoutLabel, type Line } from '../lines/line';
import { isInstruction, startsWithSectionLabel } from '../lines/text-patterns';
import type { Block, OutlineNode } from '../outline/outline-node';
import type { LineRange } from '../types';

/** "Answers", "## Answer key", "**Solutions:**", or the start of "Answers: 1. B 2. A". */
const ANSWER_KEY_HEADING =
  /^[^\p{L}\d]{0,12}(?:(?:correct |quiz )?answers(?: (?:and|&|with) \w+)?|answer (?:key|sheet|section)s?(?: (?:and|&|with) \w+)?|solutions|key)[\s:*=-]{0,12}(?:$|(?=1[.)-] ?[a-h][,;]? +2[.)-]))/iu;
/** Parts of an `ANSWER_KEY_HEADING`. A rare first letter makes the search fast. */
const HEADING_FRAGMENTS = ['WER', 'Key', 'KEY', 'utions', 'UTIONS'];
/** What follows the "wer" of the other headings: the "s" of "Answers", the " k" of "Answer key". */
const ANSWER_SUFFIX = /^(?:s| [KkSs])/;
/** "1. B", "2-c" or "| 3 | D |" among others on a line, capturing the number and the letter. */
const COMPACT_KEY = /(\d{1,4})[\s.):|*–-]{1,8}([A-H])(?![\w'’])\)?/gi;
/** What is left of a line of `COMPACT_KEY`s: ", " or " | ". */
const KEY_DELIMITERS = /^[\s,;.|*]*$/;
/** "Key", which is also an answer or the legend of a map. */
const BARE_KEY_HEADING = /^\W*key\W*$/i;
/** "1. B" */
const FIRST_LETTER_KEY = /^\W*1[.)-] ?[a-h](?:[,;]? +2|\W*$)/i;
/** "True", "F", "False. Viruses have no cells." */
const TRUTH_VALUE = /^(?:true|false)\b|^[TF]$/i;

type Key = { number: number; text: string; explanation: string; lineRange: LineRange };

function mayHaveAnswerKey(text: string): boolean {
  return (
    HEADING_FRAGMENTS.some((fragment) => text.includes(fragment)) ||
    text.split('wer').some((part, index) => index > 0 && ANSWER_SUFFIX.test(part))
  );
}

/** Returns the index of the last heading of an answer section in `sourceLines`, or -1. */
export function findAnswerKeyIndex(text: string, sourceLines: string[]): number {
  if (!mayHaveAnswerKey(text)) return -1;
  return sourceLines.findLastIndex((source, index) => {
    if (!ANSWER_KEY_HEADING.test(source)) return false;
    const nextLines = sourceLines.slice(index + 1, index + 3);
    return !BARE_KEY_HEADING.test(source) || nextLines.some((next) => FIRST_LETTER_KEY.test(next));
  });
}

export function isAnswerKeyHeading({ answerKeyIndex }: ReaderContext, line: Line): boolean {
  return line.startIndex <= answerKeyIndex && ANSWER_KEY_HEADING.test(line.text);
}

function isUnanswered({ line, card, children }: OutlineNode): boolean {
  return line.number !== null && (card ? card.back === '' : children.length === 0);
}

function isQuestion({ line, card }: OutlineNode): boolean {
  return card !== null || line.isQuestion || isInstruction(line.text);
}

/** Lists the questions of `nodes`, and the statements that an exam numbers along with them. */
function listQuestions(nodes: OutlineNode[], firstKey: Line): OutlineNode[] {
  const candidates = nodes.filter(isUnanswered);
  const questionNumbers = new Set(candidates.filter(isQuestion).map(({ line }) => line.number));
  if (questionNumbers.size === 0 && !TRUTH_VALUE.test(firstKey.text)) return [];
  return candidates.filter((node) => isQuestion(node) || !questionNumbers.has(node.line.number));
}

function readCompactKeys(line: Line): Key[] {
  const text = getTextWithMarker(line);
  if (!KEY_DELIMITERS.test(text.replace(COMPACT_KEY, ''))) return [];
  return [...text.matchAll(COMPACT_KEY)].map(([, number, letter = '']) => ({
    number: Number(number),
    text: letter,
    explanation: '',
    lineRange: line,
  }));
}

function readKeys(
  context: ReaderContext,
  startIndex: number,
  maxKeyCount: number,
): { keys: Key[]; endIndex: number } {
  const keys: Key[] = [];
  let endIndex = startIndex;
  while (keys.length < maxKeyCount) {
    const index = context.skipBlank(endIndex);
    const line = context.getLine(index);
    const compactKeys = readCompactKeys(line);
    if (line.number !== null && compactKeys.length < 2) {
      endIndex = findBlockEnd(context, index + 1, ({ number }) => number !== null);
      const explanation = joinLines(context, index + 1, endIndex, '\n');
      const lineRange = getSourceRange(context, index, endIndex);
      keys.push({ number: line.number, text: getTextWithoutLabel(line), explanation, lineRange });
      continue;
    }
    const isSubheading =
      (line.headingLevel !== null || startsWithSectionLabel(line.text)) &&
      context.getLine(context.skipBlank(index + 1)).number !== null;
    if (compactKeys.length === 0 && line.kind !== 'tableRow' && !isSubheading) break;
    keys.push(...compactKeys);
    endIndex = index + 1;
  }
  return { keys, endIndex };
}

function applyKey(node: OutlineNode, key: Key): void {
  const text = removeTestBankFields(key.text);
  const { line, block } = node;
  const answer = block?.options ? formatKeyedAnswer(block.options, text) : text;
  const lineRange = { startIndex: line.startIndex, endIndex: line.endIndex };
  node.card ??= { front: getTextWithoutLabel(line), back: '', lineRange };
  node.card.back = `${answer}\n${removeTestBankFields(key.explanation)}`.trim();
}

/** Reads an answer section, and gives each answer to the unanswered question with its number. */
export function readAnswerKey(context: ReaderContext, line: Line, index: number): Block | null {
  if (!isAnswerKeyHeading(context, line)) return null;
  const questions = listQuestions(
    context.nodes.slice(context.keyedNodeCount),
    context.getLine(context.skipBlank(index + 1)),
  );
  context.keyedNodeCount = context.nodes.length;
  if (questions.length === 0) return null;
  const inlineKeys = readCompactKeys({ ...line, text: line.text.replace(ANSWER_KEY_HEADING, '') });
  const { keys, endIndex } = readKeys(context, index + 1, questions.length - inlineKeys.length);
  keys.unshift(...inlineKeys);
  if (keys.length === 0) return null;

  const questionsByNumber = groupItems(questions, (node) => node.line.number);
  for (const [number, numberKeys] of groupItems(keys, (key) => key.number)) {
    const numberQuestions = questionsByNumber.get(number) ?? [];
    // Where sections restart their numbering, unequal counts leave the pairing unknown.
    if (numberQuestions.length !== numberKeys.length) continue;
    numberQuestions.forEach((node, position) => {
      const key = numberKeys[position];
      if (!key) return;
      applyKey(node, key);
      context.result.markUsed(key.lineRange);
    });
  }
  context.result.markUsed(line);
  return { kind: 'answerKey', cards: [], endIndex };
}
