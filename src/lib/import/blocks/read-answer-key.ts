import { groupItems } from '@/lib/collection/group-items';

import { findBlockEnd, getSourceRange, joinLines, type ReaderContext } from './block';
import { formatKeyedAnswer } from './choice-key';
import { getTextWithMarker, getTextWithoutLabel, type Line } from '../lines/line';
import { isInstruction } from '../lines/text-patterns';
import type { Block, OutlineNode } from '../outline/outline-node';
import type { LineRange } from '../types';

/** "Answers", "## Answer key", "**Solutions:**", "Answers and explanations" */
const ANSWER_KEY_HEADING =
  /^[^\p{L}\d]{0,12}(?:(?:correct |quiz )?answers(?: (?:and|&|with) \w+)?|answer (?:key|sheet)s?(?: (?:and|&|with) \w+)?|solutions)[\s:*=-]{0,12}$/iu;
/** Every `ANSWER_KEY_HEADING` has one of these. A rare first letter makes the search fast. */
const HEADING_FRAGMENTS = ['wers', 'wer K', 'wer k', 'wer S', 'wer s', 'WER', 'utions', 'UTIONS'];
/** "1. B", "2-c" or "| 3 | D |" among others on a line, capturing the number and the letter. */
const COMPACT_KEY = /(\d{1,4})[\s.):|*–-]{1,8}([A-H])(?![\w'’])\)?/gi;
/** What is left of a line of `COMPACT_KEY`s: ", " or " | ". */
const KEY_DELIMITERS = /^[\s,;.|*]*$/;

type Key = { number: number; text: string; explanation: string; lineRange: LineRange };

/** Returns the index of the last heading of an answer section in `sourceLines`, or -1. */
export function findAnswerKeyIndex(text: string, sourceLines: string[]): number {
  if (!HEADING_FRAGMENTS.some((fragment) => text.includes(fragment))) return -1;
  return sourceLines.findLastIndex((source) => ANSWER_KEY_HEADING.test(source));
}

export function isAnswerKeyHeading({ answerKeyIndex }: ReaderContext, line: Line): boolean {
  return line.startIndex <= answerKeyIndex && ANSWER_KEY_HEADING.test(line.text);
}

function isUnansweredQuestion({ line, card, children }: OutlineNode): boolean {
  if (line.number === null) return false;
  return card
    ? card.back === ''
    : children.length === 0 && (line.isQuestion || isInstruction(line.text));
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
      line.headingLevel !== null && context.getLine(context.skipBlank(index + 1)).number !== null;
    if (compactKeys.length === 0 && line.kind !== 'tableRow' && !isSubheading) break;
    keys.push(...compactKeys);
    endIndex = index + 1;
  }
  return { keys, endIndex };
}

function applyKey(node: OutlineNode, { text, explanation }: Key): void {
  const { line, block } = node;
  const answer = block?.options ? formatKeyedAnswer(block.options, text) : text;
  const lineRange = { startIndex: line.startIndex, endIndex: line.endIndex };
  node.card ??= { front: getTextWithoutLabel(line), back: '', lineRange };
  node.card.back = `${answer}\n${explanation}`.trim();
}

/** Reads an answer section, and gives each answer to the unanswered question with its number. */
export function readAnswerKey(context: ReaderContext, line: Line, index: number): Block | null {
  if (!isAnswerKeyHeading(context, line)) return null;
  const questions = context.nodes.slice(context.keyedNodeCount).filter(isUnansweredQuestion);
  context.keyedNodeCount = context.nodes.length;
  const { keys, endIndex } = readKeys(context, index + 1, questions.length);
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
