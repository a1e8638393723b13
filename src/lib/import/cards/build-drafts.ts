import type { Steps } from '@/lib/jobs/steps';

import { buildClozeCard } from './build-cloze-card';
import type { Draft, OutlineDraft } from './card-draft';
import { isDataRow } from './data-rows';
import { getIncidentalItemRole, getListStyle, isInPlainList } from './incidental-lists';
import { createAnswerPoints, createListPoint } from './listed-children';
import { continuesCard, isQuestionInProse, reviseRole } from './long-outline';
import { getNodeRole, type NodeRole } from './node-role';
import { createPointScope, createRootScope, createScope, type Scope } from './scope';
import { isNonStudyLine } from './study-material';
import { attachMedia } from '../blocks/block';
import { getTextWithoutLabel, isListLine, type Line } from '../lines/line';
import { removeFinalSeparator } from '../lines/split-pair';
import type { Outline, OutlineNode } from '../outline/outline-node';
import { visitInSteps } from '../steps';
import type { NoteFormat, ParsedCard, ParseOptions, ParseResult } from '../types';

type ListFlags = Pick<ParseResult, 'canSplitListItems' | 'canJoinListItems'>;

function buildCard(line: Line, role: NodeRole): ParsedCard {
  const lineRange = { startIndex: line.startIndex, endIndex: line.endIndex };
  if (role === 'item')
    return {
      front: `Item ${line.number}`,
      back: line.text,
      lineRange,
      sequenceNumber: line.number,
    };
  if (role === 'pair' && line.pair)
    return { front: line.pair.front, back: line.pair.back, lineRange };
  const text = role === 'question' ? getTextWithoutLabel(line) : line.text;
  return { front: removeFinalSeparator(text), back: '', lineRange };
}

function createDraft(node: OutlineNode, role: NodeRole): OutlineDraft {
  const { line } = node;
  const card = buildCard(line, role);
  if (line.media.length > 0)
    attachMedia(card, role === 'question' ? 'frontMedia' : 'backMedia', [line]);
  return { node, role, card, points: [], topicLines: null };
}

/** Decides which `nodes` are cards, and gives each plain node to the card above it. */
export function* buildDrafts(
  { nodes, rootNodes, isLong }: Outline,
  format: NoteFormat,
  { shouldSplitListItems, shouldJoinListItems }: ParseOptions,
): Steps<ListFlags & { drafts: Draft[] }> {
  const readsNotes = format === 'auto' || format === 'qa';
  const rootScope = createRootScope(rootNodes, isLong);
  // The descendants of a node directly follow it, so each depth has one open scope.
  const scopesByDepth = [rootScope];
  const drafts: Draft[] = [];
  let canSplitListItems = false;
  let canJoinListItems = false;

  function applyListOptions(node: OutlineNode, scope: Scope): NodeRole {
    const canJoin = readsNotes && scope.draft !== null;
    const isInOutline = canJoin && isLong;
    if (isInOutline && !isInPlainList(node, scope)) return getIncidentalItemRole(node, scope);
    const outlineRole =
      isInOutline && shouldJoinListItems ? getIncidentalItemRole(node, scope) : 'point';
    const canSplit = outlineRole === 'point' && node.line.pair?.isAmbiguous === false;
    canSplitListItems ||= canSplit;
    if (canSplit && shouldSplitListItems) return 'pair';
    canJoinListItems ||= canJoin;
    return canJoin && shouldJoinListItems ? outlineRole : 'item';
  }

  /** A numbered list that is joined into one back must have no gap. */
  function isJoinedItem({ node, role }: Draft, scope: Scope): boolean {
    if (!isLong || role === 'item' || node.line.kind !== 'numbered') return false;
    return (
      getListStyle(node, scope) !== 'terms' &&
      (shouldJoinListItems === true || scope.isNumberedOutline || !isInPlainList(node, scope))
    );
  }

  /** An answer and a counted list are incomplete without the children that are cards too. */
  function repeatInParent(draft: Draft, scope: Scope): void {
    const { node, role } = draft;
    if (scope.parentRole === 'question' && node.children.length > 0) {
      scope.draft?.points.push(...createAnswerPoints(draft));
    } else if ((scope.mustListEveryChild && role !== 'item') || isJoinedItem(draft, scope)) {
      scope.draft?.points.push(createListPoint(draft));
    }
  }

  function addLooseNode(node: OutlineNode): boolean {
    const { line } = node;
    // A picture between two cards illustrates the one above it.
    const illustratedDraft = line.text === '' && line.media.length > 0 && drafts.at(-1);
    if (illustratedDraft) {
      illustratedDraft.points.push(line);
      return true;
    }
    const card = buildClozeCard(line);
    if (!card) return false;
    card.lineRange = { startIndex: line.startIndex, endIndex: line.endIndex };
    attachMedia(card, 'backMedia', [line]);
    drafts.push({ node, role: 'block', card, points: [], topicLines: null });
    return true;
  }

  function isSkippable(line: Line): boolean {
    return isListLine(line) || (isLong && line.headingLevel === null);
  }

  function addBlockNode(node: OutlineNode, card: ParsedCard): void {
    const scope = scopesByDepth[node.depth] ?? rootScope;
    if (isDataRow(node, scope)) return;
    if (isLong && scope.hasPoint && isQuestionInProse(node, card)) {
      scope.draft?.points.push({
        ...node.line,
        ...card.lineRange,
        text: `${card.front}\n${card.back}`.trim(),
        media: [...(card.frontMedia ?? []), ...(card.backMedia ?? [])],
      });
    } else {
      drafts.push({ node, role: 'block', card, points: [], topicLines: null });
    }
  }

  function addOutlineNode(node: OutlineNode): void {
    const scope = scopesByDepth[node.depth] ?? rootScope;
    const childDepth = node.depth + 1;
    if (scope.isSkipped && isSkippable(node.line)) {
      scopesByDepth[childDepth] = scope;
      return;
    }
    if (isLong && node.children.length === 0 && isNonStudyLine(node)) return;
    let role = getNodeRole(node, scope, format);
    if (role === 'item') role = applyListOptions(node, scope);
    if (isLong) role = reviseRole(node, role, scope);
    const isLoose =
      readsNotes &&
      !scope.draft &&
      node.children.length === 0 &&
      (role === 'point' || role === 'pair');
    if (isLoose && addLooseNode(node)) return;

    if (role === 'point') {
      const lastDraft = drafts[drafts.length - 1];
      const isContinuation = isLong && lastDraft !== undefined && continuesCard(node, lastDraft);
      const owner = isContinuation ? lastDraft : scope.draft;
      if (readsNotes || scope.parentRole === 'item') owner?.points.push(node.line);
      if (node.children.length > 0) scopesByDepth[childDepth] = createPointScope(node, scope);
      return;
    }
    const draft = createDraft(node, role);
    drafts.push(draft);
    if (node.children.length > 0) scopesByDepth[childDepth] = createScope(draft, scope);
    if (scope.draft) repeatInParent(draft, scope);
  }

  yield* visitInSteps('drafts', nodes, (node) => {
    if (node.card) addBlockNode(node, node.card);
    else addOutlineNode(node);
  });
  return {
    drafts,
    canSplitListItems,
    canJoinListItems,
  };
}
