import type { Steps } from '@/lib/jobs/steps';

import { hasBackOrMedia, type Draft } from './card-draft';
import { getProseCue, getSubjectCue } from './part-cue';
import { hasFinalBack, splitBack, type BackPart } from './split-back';
import { hasOnlyFiller, hasTooManyGaps, isNonStudyPart } from './weak-backs';
import { attachMedia } from '../blocks/block';
import {
  isSlideLabel,
  isStatementLabel,
  isSubjectlessHeading,
  isSummaryHeading,
} from '../lines/heading-patterns';
import type { Line } from '../lines/line';
import { endsInColon, MAX_TITLE_LENGTH } from '../lines/text-patterns';
import type { OutlineNode } from '../outline/outline-node';
import type { ResultBuilder } from '../result-builder';
import { visitInSteps } from '../steps';

/** With this many parts, a part's number no longer tells a student what it asks for. */
const MIN_CUED_PART_COUNT = 3;
const MAX_LEAD_IN_LENGTH = 100;

function isLeadIn({ kind, text, media }: Line): boolean {
  return (
    endsInColon(text) && text.length <= MAX_LEAD_IN_LENGTH && kind !== 'code' && media.length === 0
  );
}

/** A final "as shown here:" introduces a missing picture or nothing, so it is reported as skipped. */
function removeFinalLeadIns({ points }: Draft): void {
  for (let last = points.at(-1); last && isLeadIn(last); last = points.at(-1)) points.pop();
}

/** Empties a back that teaches nothing, so that its lines are reported as skipped. */
function removeWeakBack(draft: Draft): void {
  const { node, role, card } = draft;
  if (role !== 'parent' && role !== 'pair') return;
  if (!hasTooManyGaps(draft) && !(node.line.headingLevel !== null && hasOnlyFiller(draft))) return;
  draft.points = [];
  card.back = '';
}

/** Returns the words that the front of `part`, one of `partCount` parts, shows of it. */
function getCue(part: BackPart, partCount: number, isLongOutline: boolean): string | null {
  if (isLongOutline) return getSubjectCue(part);
  return partCount >= MIN_CUED_PART_COUNT ? getProseCue(part) : null;
}

/** Returns whether only the back says what `draft` is about, as with "Notes" under "Week 3". */
function hasNoSubject({ card, topicLines }: Draft): boolean {
  return (
    isSubjectlessHeading(card.front) &&
    (topicLines ?? []).every(({ text }) => isSubjectlessHeading(text))
  );
}

/** Returns whether a front, such as "Theorem" or "Item 3" of a "Summary", fits any other back too. */
function hasLabelFront(draft: Draft, isLongOutline: boolean): boolean {
  const { role, card, points, node } = draft;
  if (!isLongOutline || role === 'block' || (card.back === '' && points.length === 0)) return false;
  if (draft.isFrontRepeated) return true;
  if (role === 'item') return node.parent !== null && isSummaryHeading(node.parent.line.text);
  return isStatementLabel(card.front) || isSlideLabel(card.front);
}

function addSplitCards(draft: Draft, isLongOutline: boolean, result: ResultBuilder): void {
  const ownRange = draft.card.lineRange ?? draft.node.line;
  const isSection =
    isLongOutline && draft.role === 'parent' && draft.node.line.headingLevel !== null;
  const allParts = splitBack(draft, isLongOutline);
  const parts = isSection
    ? allParts.filter((part, index) => !isNonStudyPart(part, index))
    : allParts;
  const needsSubject = (isSection && hasNoSubject(draft)) || hasLabelFront(draft, isLongOutline);
  parts.forEach((part, index) => {
    const { back, lines } = part;
    const card = parts.length > 1 ? { ...draft.card } : draft.card;
    if (parts.length > 1) card.front += ` (${index + 1}/${parts.length})`;
    const cue = (index > 0 || needsSubject) && getCue(part, parts.length, isLongOutline);
    if (cue) card.front += `\n${cue} …`;
    if (index > 0) delete card.backMedia;
    card.back = back;
    card.lineRange = {
      startIndex: ((index > 0 && lines[0]) || ownRange).startIndex,
      endIndex: (lines[lines.length - 1] ?? ownRange).endIndex,
    };
    attachMedia(card, 'backMedia', lines);
    result.addCard(card, [ownRange, ...lines]);
  });
}

/** A parent whose children are all cards is only their topic. */
function isCard({ node, role, card }: Draft): boolean {
  if (hasBackOrMedia(card)) return true;
  return role === 'block' || (role === 'question' && node.children.length === 0);
}

/** A long sentence with a heading mark and nothing below it is content, so it is reported. */
function isHeading({ line, children }: OutlineNode): boolean {
  return (
    line.headingLevel !== null && (children.length > 0 || line.text.length <= MAX_TITLE_LENGTH)
  );
}

/** Adds the cards of `drafts` to `result`, and marks headings and the lines of topics as used. */
export function addDraftCards(
  drafts: Draft[],
  isLongOutline: boolean,
  result: ResultBuilder,
): Steps<void> {
  return visitInSteps('cards', drafts, (draft) => {
    const { node, card } = draft;
    const previousCardCount = result.cards.length;
    if (draft.role === 'parent') removeFinalLeadIns(draft);
    if (isLongOutline) removeWeakBack(draft);
    if (!hasFinalBack(draft) || hasLabelFront(draft, isLongOutline))
      addSplitCards(draft, isLongOutline, result);
    else if (isCard(draft)) result.addCard(card, [card.lineRange ?? node.line]);
    else if (isHeading(node)) result.markUsed(node.line);
    if (result.cards.length > previousCardCount) draft.topicLines?.forEach(result.markUsed);
  });
}
