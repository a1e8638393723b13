import { groupItems } from '@/lib/collection/group-items';
import type { Steps } from '@/lib/jobs/steps';

import { isAnswerKeyHeading, removeAnswerKeyHeading } from './answer-key-heading';
import { getOutlineProgress, type ReaderContext } from './block';
import {
  formatKeyedAnswer,
  removeTestBankFields,
  startsWithKeyLetters,
  type Key,
} from './choice-key';
import { readCompactKeys } from './read-compact-keys';
import { readKeys } from './read-keys';
import { getTextWithMarker, getTextWithoutLabel, type Line } from '../lines/line';
import { isInstruction } from '../lines/text-patterns';
import type { Block, OutlineNode } from '../outline/outline-node';
import { isStepEnd } from '../steps';

/** "True", "F", "False. Viruses have no cells." */
const TRUTH_VALUE = /^(?:true|false)\b|^[TF]$/i;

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

function isNumberedChoice({ line, block }: OutlineNode): boolean {
  return line.number !== null && block?.kind === 'choice';
}

/** Returns the questions above an answer section: those without an answer, or else all choices. */
function takeQuestions(context: ReaderContext, firstKey: Line): OutlineNode[] {
  const nodes = context.nodes.slice(context.keyedNodeCount);
  context.keyedNodeCount = context.nodes.length;
  const questions = listQuestions(nodes, firstKey);
  const choices = nodes.filter(isNumberedChoice);
  // A short key is often followed by a second section with the explanations.
  const previousChoices = context.keyedChoices;
  context.keyedChoices = choices;
  if (questions.length > 0) return questions;
  return choices.length > 0 ? choices : previousChoices;
}

/** Returns whether `key` applies. It can extend an answer that `node` has, but not contradict it. */
function applyKey(node: OutlineNode, key: Key): boolean {
  const text = removeTestBankFields(key.text);
  const { line, block } = node;
  // The letter of an option is no answer to a numbered line of the notes around a quiz.
  if (line.pair && !isQuestion(node) && startsWithKeyLetters(text) && !TRUTH_VALUE.test(text))
    return false;
  const answer = block?.options ? formatKeyedAnswer(block.options, text) : text;
  const back = `${answer}\n${removeTestBankFields(key.explanation)}`.trim();
  const lineRange = { startIndex: line.startIndex, endIndex: line.endIndex };
  node.card ??= { front: getTextWithoutLabel(line), back: '', lineRange };
  if (!back.startsWith(node.card.back)) return node.card.back.startsWith(back);
  node.card.back = back;
  return true;
}

/** Returns whether `line` is the heading of an answer section, or a "1. B" directly below a question. */
export function startsAnswerKey(context: ReaderContext, line: Line): boolean {
  if (isAnswerKeyHeading(context, line)) return true;
  if (line.number !== 1 || context.previousBlock?.kind !== 'choice') return false;
  return readCompactKeys(getTextWithMarker(line), line).length > 0;
}

/** Gives `keys` to `candidates`, all of which have one number. */
function applyKeys(context: ReaderContext, keys: Key[], candidates: OutlineNode[]): void {
  // The notes above a quiz can have numbered tasks of their own.
  const questions =
    candidates.length > keys.length ? candidates.filter(isNumberedChoice) : candidates;
  // Where sections restart their numbering, unequal counts leave the pairing unknown.
  if (questions.length !== keys.length) return;
  questions.forEach((node, position) => {
    const key = keys[position];
    if (key && applyKey(node, key)) context.result.markUsed(key.lineRange);
  });
}

/** Reads the answer section at `index`, and gives each answer to the question with its number. */
export function* readAnswerKey(context: ReaderContext, index: number): Steps<Block | null> {
  const line = context.getLine(index);
  const hasHeading = isAnswerKeyHeading(context, line);
  const keyIndex = hasHeading ? index + 1 : index;
  const questions = takeQuestions(context, context.getLine(context.skipBlank(keyIndex)));
  if (questions.length === 0) return null;
  const inlineKeys = hasHeading ? readCompactKeys(removeAnswerKeyHeading(line.text), line) : [];
  const maxKeyCount = questions.length - inlineKeys.length;
  const { keys, endIndex } = yield* readKeys(context, keyIndex, maxKeyCount);
  keys.unshift(...inlineKeys);
  const lastKey = keys.at(-1);
  if (!lastKey) return null;

  const questionsByNumber = groupItems(questions, (node) => node.line.number);
  let numberCount = 0;
  for (const [number, numberKeys] of groupItems(keys, (key) => key.number)) {
    applyKeys(context, numberKeys, questionsByNumber.get(number) ?? []);
    if (isStepEnd(++numberCount)) yield getOutlineProgress(context, lastKey.lineRange);
  }
  if (hasHeading) context.result.markUsed(line);
  return { kind: 'answerKey', cards: [], endIndex };
}
