import { groupItems } from '@/lib/collection/group-items';

import type { Draft } from './card-draft';
import type { OutlineNode } from '../outline/outline-node';

const MIN_QUESTION_COUNT = 5;
/** The input lines at the top of an exam that can hold its directions. */
const MAX_PREAMBLE_LINE_COUNT = 40;

/** "20 questions", "2 marks", "Choose one": words about sitting an exam. */
const EXAM_TERM =
  /\b(?:questions|mcqs?|quiz|exams?|mock|multiple[- ]choice|answers|answer (?:all|types)|instructions|mark(?:s|ing)|scoring|\d+ (?:points|pts)|(?:choose|select|circle|pick) (?:all|one|the)|good luck|(?:pass(?:ing)?|your|target|total) (?:mark|grade|score)|you have \d)/i;
/** "Time: 10 minutes" or "10 minutes", but not a fact such as "A dive: lasts 5 minutes". */
const EXAM_FIELD =
  /^\W{0,4}(?:(?:(?:total |suggested )?time(?: \w+)?|duration|score|weight(?:ing)?)$|\d+ min)/i;

function isChoice({ block }: OutlineNode): boolean {
  return block?.kind === 'choice';
}

function isPreamble({ node, role }: Draft): boolean {
  const isQuestion = role === 'question' || (role === 'block' && node.block?.kind !== 'tableRow');
  const isAboveQuestions =
    node.line.startIndex < MAX_PREAMBLE_LINE_COUNT || node.children.some(isChoice);
  return isAboveQuestions && !isQuestion;
}

function mentionsExam({ card, points }: Draft): boolean {
  const texts = [card.front, card.back, ...points.map(({ text }) => text)];
  return texts.some((text) => EXAM_TERM.test(text) || EXAM_FIELD.test(text));
}

/** Where at least half of `siblings` are about the exam, the others are too: "Paper: 2B". */
function listDirections(siblings: Draft[]): Draft[] {
  const directions = siblings.filter(mentionsExam);
  return directions.length > 1 && directions.length >= siblings.length / 2 ? siblings : directions;
}

/**
 * Leaves out what an exam says about itself, if `drafts` are mostly multiple-choice questions. A
 * parent stays without its back, because it is the topic of the questions below it.
 */
export function removeExamDirections(drafts: Draft[]): Draft[] {
  const choiceCount = drafts.filter(({ node }) => isChoice(node)).length;
  const isExam = choiceCount >= MIN_QUESTION_COUNT && choiceCount > drafts.length / 3;
  if (!isExam || choiceCount === drafts.length) return drafts;
  const preamblesByParent = groupItems(drafts.filter(isPreamble), ({ node }) => node.parent);
  const directions = new Set([...preamblesByParent.values()].flatMap(listDirections));
  return drafts.flatMap((draft) => {
    if (!directions.has(draft)) return draft;
    return draft.role === 'parent' ? { ...draft, points: [] } : [];
  });
}
