import type { Draft } from './card-draft';
import type { OutlineNode } from '../outline/outline-node';

const MIN_QUESTION_COUNT = 5;
/** The input lines at the top of an exam that can hold its directions. */
const MAX_PREAMBLE_LINE_COUNT = 40;

/** "20 questions", "2 marks", "Choose one": words about sitting an exam. */
const EXAM_TERM =
  /\b(?:questions|mcqs?|quiz|exams?|mock|multiple[- ]choice|answers|instructions|marks|minutes|scor(?:e|ing)|\d+ (?:points|pts)|(?:choose|select|circle|pick) (?:all|one|the)|good luck|pass(?:ing)? (?:mark|grade)|weight(?:ing)?:)/i;

function isChoice({ block }: OutlineNode): boolean {
  return block?.kind === 'choice';
}

function isDirection({ node, role, card, points }: Draft): boolean {
  const isQuestion = role === 'question' || (role === 'block' && node.block?.kind !== 'tableRow');
  const isAboveQuestions =
    node.line.startIndex < MAX_PREAMBLE_LINE_COUNT || node.children.some(isChoice);
  if (isQuestion || !isAboveQuestions) return false;
  const texts = [card.front, card.back, ...points.map(({ text }) => text)];
  return texts.some((text) => EXAM_TERM.test(text));
}

/**
 * Leaves out what an exam says about itself, if `drafts` are mostly multiple-choice questions. A
 * parent stays without its back, because it is the topic of the questions below it.
 */
export function removeExamDirections(drafts: Draft[]): Draft[] {
  const choiceCount = drafts.filter(({ node }) => isChoice(node)).length;
  const isExam = choiceCount >= MIN_QUESTION_COUNT && choiceCount > drafts.length / 3;
  if (!isExam || choiceCount === drafts.length) return drafts;
  return drafts.flatMap((draft) => {
    if (!isDirection(draft)) return draft;
    return draft.role === 'parent' ? { ...draft, points: [] } : [];
  });
}
