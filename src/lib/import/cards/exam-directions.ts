import { groupItems } from '@/lib/collection/group-items';

import type { Draft } from './card-draft';
import type { OutlineNode } from '../outline/outline-node';

const MIN_QUESTION_COUNT = 5;
/** The input lines at the top of an exam that can hold its directions. */
const MAX_PREAMBLE_LINE_COUNT = 40;

/** "20 questions", "2 marks", "Choose one": words that only an exam's directions have. */
const EXAM_PHRASE =
  /\b(?:\d+ (?:[\w-]+ )?(?:questions|marks?|points|pts)|mcqs?|quiz|(?:this|the|mock|practice) exams?|multiple[- ]choice|answer (?:all|types)|negative mark|(?:choose|select|circle|pick) (?:all|one|the)|good luck|(?:pass(?:ing)?|your|target|total) (?:mark|grade|score)|you have \d)/i;
/** "answers", "10 minutes": words that a fact can have too, as in "Scent marking: claims land". */
const EXAM_WORD =
  /\b(?:questions|exams?|mock|answers|instructions|mark(?:s|ing)|scoring)\b|^\W{0,4}\d+ min/i;
/** The "Time allowed" of "Time allowed: 10 minutes". */
const EXAM_FIELD =
  /^\W{0,4}(?:(?:total|suggested|max(?:imum)?|number of|exam) )?(?:time(?: \w+)?|duration|scor(?:e|ing)|weight(?:ing)?|questions|exam(?: \w+)?|answers|instructions|mark(?:s|ing(?: scheme)?))$/i;

function isChoice({ block }: OutlineNode): boolean {
  return block?.kind === 'choice';
}

function isPreamble({ node, role }: Draft): boolean {
  const isQuestion = role === 'question' || (role === 'block' && node.block?.kind !== 'tableRow');
  const isAboveQuestions =
    node.line.startIndex < MAX_PREAMBLE_LINE_COUNT || node.children.some(isChoice);
  return isAboveQuestions && !isQuestion;
}

function mentionsExam({ role, card, points }: Draft): boolean {
  const texts = [card.front, card.back, ...points.map(({ text }) => text)];
  if (EXAM_FIELD.test(card.front) || texts.some((text) => EXAM_PHRASE.test(text))) return true;
  return role === 'parent' && texts.some((text) => EXAM_WORD.test(text));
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
