import type { Draft } from './card-draft';
import { hasFinalBack, splitBack, type BackPart } from './split-back';
import { attachMedia } from '../blocks/block';
import type { Line } from '../lines/line';
import { endsInColon, MAX_TITLE_LENGTH } from '../lines/text-patterns';
import type { OutlineNode } from '../outline/outline-node';
import type { ResultBuilder } from '../result-builder';
import { visitInSteps } from '../steps';
import type { ParsedCard, Steps } from '../types';

/** With this many parts, a part's number no longer tells a student what it asks for. */
const MIN_CUED_PART_COUNT = 3;
const MAX_LEAD_IN_LENGTH = 100;

/** The first three to six words of a long sentence, up to any formula, after any list marker. */
const OPENING_WORDS = /^(?:[•-] )?((?:[^\s\\]+ ){3,6})(?=.{50})/;

/** Returns the opening words of a part that is prose or one long point, or null. */
function getCue({ back, lines }: BackPart): string | null {
  const kind = lines[0]?.kind ?? 'text';
  const isProse = kind === 'text' || (kind !== 'code' && lines.length === 1);
  return isProse ? (OPENING_WORDS.exec(back)?.[1]?.trimEnd() ?? null) : null;
}

function isLeadIn({ kind, text, media }: Line): boolean {
  return (
    endsInColon(text) && text.length <= MAX_LEAD_IN_LENGTH && kind !== 'code' && media.length === 0
  );
}

/** A final "as shown here:" introduces a missing picture or nothing, so it is reported as skipped. */
function removeFinalLeadIns({ points }: Draft): void {
  for (let last = points.at(-1); last && isLeadIn(last); last = points.at(-1)) points.pop();
}

/** Returns a copy of `card` whose front names `part`, which is at `index` of `partCount` parts. */
function createPartCard(
  card: ParsedCard,
  part: BackPart,
  index: number,
  partCount: number,
): ParsedCard {
  const partCard = { ...card, front: `${card.front} (${index + 1}/${partCount})` };
  const cue = index > 0 && partCount >= MIN_CUED_PART_COUNT && getCue(part);
  if (cue) partCard.front += `\n${cue} …`;
  if (index > 0) delete partCard.backMedia;
  return partCard;
}

function addSplitCards(draft: Draft, result: ResultBuilder): void {
  const ownRange = draft.card.lineRange ?? draft.node.line;
  const parts = splitBack(draft);
  parts.forEach((part, index) => {
    const { back, lines } = part;
    const card =
      parts.length > 1 ? createPartCard(draft.card, part, index, parts.length) : draft.card;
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
  if (card.back !== '' || card.backMedia || card.frontMedia) return true;
  return role === 'block' || (role === 'question' && node.children.length === 0);
}

/** A long sentence with a heading mark and nothing below it is content, so it is reported. */
function isHeading({ line, children }: OutlineNode): boolean {
  return (
    line.headingLevel !== null && (children.length > 0 || line.text.length <= MAX_TITLE_LENGTH)
  );
}

/** Adds the cards of `drafts` to `result`, and marks headings and the lines of topics as used. */
export function addDraftCards(drafts: Draft[], result: ResultBuilder): Steps<void> {
  return visitInSteps('cards', drafts, (draft) => {
    const { node, card } = draft;
    const previousCardCount = result.cards.length;
    if (draft.role === 'parent') removeFinalLeadIns(draft);
    if (!hasFinalBack(draft)) addSplitCards(draft, result);
    else if (isCard(draft)) result.addCard(card, [card.lineRange ?? node.line]);
    else if (isHeading(node)) result.markUsed(node.line);
    if (result.cards.length > previousCardCount) draft.topicLines?.forEach(result.markUsed);
  });
}
