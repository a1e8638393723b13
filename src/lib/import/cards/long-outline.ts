import type { Draft } from './card-draft';
import { getOutlineRole, type NodeRole } from './node-role';
import type { Scope } from './scope';
import {
  hasWeakFront,
  isAnswerLabel,
  isInGlossary,
  isRhetoricalQuestion,
  namesNoSubject,
} from './weak-fronts';
import { isDisplayFormula } from '../lines/line';
import { hasDependentStart } from '../lines/sentence-patterns';
import { endsInColon, isBracketedRemark, isTitleText } from '../lines/text-patterns';
import { splitDefinition } from '../outline/classify-by-neighbours';
import type { OutlineNode } from '../outline/outline-node';
import type { ParsedCard } from '../types';

const MIN_TEXT_LENGTH = 1000;
const MIN_NESTED_NODE_COUNT = 6;
const MIN_WORD_LIST_LINE_COUNT = 8;
const MIN_DEFINITION_LENGTH = 30;

/** The "A " of "A clutch". */
const LEADING_ARTICLE = /^(?:an?|the) /i;
/** "In flight", "When x": the start of a clause, not of a term. */
const PREPOSITION_START = /^(?:in|on|at|for|to|with|as|by|from|after|before|while|once|note) /i;
/** "Exam questions:", "Quiz:": the title of questions that still need their answers. */
const QUESTION_LIST_TITLE = /question|quiz|exercise|exam|test|review|answer/i;

/**
 * Returns whether `nodes` are a page of notes. A short paste or a plain list is written to become
 * cards, line by line. A page also has remarks, asides and prose, so its fronts are checked.
 */
export function isLongOutline(nodes: OutlineNode[], textLength: number): boolean {
  if (textLength < MIN_TEXT_LENGTH) return false;
  let nestedNodeCount = 0;
  for (const { parent, line } of nodes) {
    if (parent && line.kind !== 'numbered') nestedNodeCount++;
    if (nestedNodeCount === MIN_NESTED_NODE_COUNT) return true;
  }
  return false;
}

/** Makes "A clutch is a set of eggs" a pair, unless it defines its parent. Returns whether it did. */
function promoteDefinedTerm({ line, parent }: OutlineNode): boolean {
  if (line.text.length < MIN_DEFINITION_LENGTH || (line.kind !== 'text' && line.kind !== 'bullet'))
    return false;
  const definition = splitDefinition(line);
  if (definition?.separator !== 'verb' || definition.isAmbiguous) return false;
  const { front, back } = definition;
  if (back.length < MIN_DEFINITION_LENGTH || namesNoSubject(front) || PREPOSITION_START.test(front))
    return false;
  const term = front.replace(LEADING_ARTICLE, '').toLowerCase();
  if (parent?.line.text.toLowerCase().includes(term)) return false;
  line.pair = definition;
  return true;
}

/** "2. Wing shapes", in bold or above its paragraphs, numbers a section and not a list. */
function isNumberedTitle({ line, parent, children }: OutlineNode): boolean {
  return !parent && (line.headingLevel !== null || (children.length > 0 && isTitleText(line.text)));
}

/** The steps of an exercise mean nothing apart. Its questions and a word list do. */
function isExerciseStep(node: OutlineNode, role: NodeRole, scope: Scope): boolean {
  if (role === 'question' || node.line.pair?.separator === 'questionMark') return false;
  const siblingCount = node.parent?.children.length ?? 0;
  return siblingCount < MIN_WORD_LIST_LINE_COUNT || !isInGlossary(node, scope);
}

/** The questions below "Before a dive, check:" are its answer, and have none of their own. */
function isChecklistQuestion({ parent, children }: OutlineNode): boolean {
  if (!parent || parent.line.headingLevel !== null || children.length > 0) return false;
  return endsInColon(parent.line.text) && !QUESTION_LIST_TITLE.test(parent.line.text);
}

/** Returns the role in a long outline of a node that has `role` in a short paste. */
export function reviseRole(node: OutlineNode, role: NodeRole, scope: Scope): NodeRole {
  if (role === 'item' && scope.isWorkedExample) return 'point';
  if (role === 'item') return isNumberedTitle(node) ? getOutlineRole(node, scope) : role;
  if (node.line.headingLevel !== null) return role;
  if (scope.isInExercise && isExerciseStep(node, role, scope)) return 'point';
  if (role === 'point') {
    const isUnderHeading = node.parent?.line.headingLevel !== null && scope.parentRole === 'parent';
    return isUnderHeading && promoteDefinedTerm(node) ? 'pair' : role;
  }
  if (role === 'parent' && isAnswerLabel(node, scope)) return 'point';
  if (role === 'question' && isChecklistQuestion(node)) return 'point';
  if (!hasWeakFront(node, role, scope)) return role;
  if (role === 'parent' && promoteDefinedTerm(node)) return 'pair';
  return scope.draft ? 'point' : role;
}

/** Returns whether `point`, such as "It is shed yearly", is about the card directly above it. */
export function continuesCard(point: OutlineNode, { node, role, points }: Draft): boolean {
  const isLeadIn =
    role === 'parent' && node.line.kind === 'text' && node.line.headingLevel === null;
  if (role !== 'pair' && !isLeadIn) return false;
  if (node.parent !== point.parent || point.children.length > 0) return false;
  const { line } = point;
  const lastLine = points.at(-1) ?? node.line;
  const isAdjacent = line.startIndex - lastLine.endIndex <= (line.isAfterBlank ? 1 : 0);
  if (!isAdjacent) return false;
  if (isDisplayFormula(line)) return true;
  return (
    line.kind === node.line.kind && (hasDependentStart(line.text) || isBracketedRemark(line.text))
  );
}

/** Returns whether the writer asks the question of `card` only to lead on to the next sentence. */
export function isQuestionInProse({ block, line }: OutlineNode, card: ParsedCard): boolean {
  const isUnlabelled = line.label === null && line.number === null;
  return block?.kind === 'question' && isUnlabelled && isRhetoricalQuestion(card.front);
}
