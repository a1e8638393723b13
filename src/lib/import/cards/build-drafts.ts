import { buildClozeCard } from './build-cloze-card';
import type { Draft, OutlineDraft } from './card-draft';
import { getIncidentalItemRole, getListStyle, hasIncidentalLists } from './incidental-lists';
import { getNodeRole, isExampleDataRow, type NodeRole } from './node-role';
import { createScope, type Scope } from './scope';
import { attachMedia } from '../blocks/block';
import { getTextWithoutLabel, isListLine, type Line } from '../lines/line';
import { removeFinalColon } from '../lines/text-patterns';
import type { OutlineNode } from '../outline/outline-node';
import { visitInSteps } from '../steps';
import type { NoteFormat, ParsedCard, ParseOptions, ParseResult, Steps } from '../types';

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
  return { front: removeFinalColon(text), back: '', lineRange };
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
  nodes: OutlineNode[],
  rootNodes: OutlineNode[],
  format: NoteFormat,
  { shouldSplitListItems, shouldJoinListItems }: ParseOptions,
): Steps<ListFlags & { drafts: Draft[] }> {
  const readsNotes = format === 'auto' || format === 'qa';
  const rootScope = createScope(null, rootNodes);
  const areListsInOutline =
    shouldJoinListItems === true && format === 'auto' && hasIncidentalLists(nodes);
  // The descendants of a node directly follow it, so each depth has one open scope.
  const scopesByDepth = [rootScope];
  const drafts: Draft[] = [];
  let canSplitListItems = false;
  let canJoinListItems = false;

  function applyListOptions(node: OutlineNode, scope: Scope): NodeRole {
    const canJoin = readsNotes && scope.draft !== null;
    const outlineRole = canJoin && areListsInOutline ? getIncidentalItemRole(node, scope) : 'point';
    const canSplit = outlineRole === 'point' && node.line.pair?.isAmbiguous === false;
    canSplitListItems ||= canSplit;
    if (canSplit && shouldSplitListItems) return 'pair';
    canJoinListItems ||= canJoin;
    return canJoin && shouldJoinListItems ? outlineRole : 'item';
  }

  function mustListEveryChild(node: OutlineNode, scope: Scope): boolean {
    if (scope.isCounted && scope.hasPoint) return true;
    return (
      areListsInOutline && node.line.kind === 'numbered' && getListStyle(node, scope) !== 'terms'
    );
  }

  /** An answer and a counted list are incomplete without the children that are cards too. */
  function repeatInParent({ node, card }: Draft, scope: Scope): void {
    if (scope.parentRole === 'question' && node.children.length > 0) {
      scope.draft?.points.push({ ...node.line, media: [] });
    } else if (mustListEveryChild(node, scope)) {
      scope.draft?.points.push({ ...node.line, text: card.front, media: [] });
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

  function addOutlineNode(node: OutlineNode): void {
    const scope = scopesByDepth[node.depth] ?? rootScope;
    const childDepth = node.depth + 1;
    if (scope.isNavigation && isListLine(node.line)) {
      scopesByDepth[childDepth] = scope;
      return;
    }
    const defaultRole = getNodeRole(node, scope, format);
    const role = defaultRole === 'item' ? applyListOptions(node, scope) : defaultRole;
    const isLoose =
      readsNotes &&
      !scope.draft &&
      node.children.length === 0 &&
      (role === 'point' || role === 'pair');
    if (isLoose && addLooseNode(node)) return;

    if (role === 'point') {
      if (readsNotes || scope.parentRole === 'item') scope.draft?.points.push(node.line);
      if (node.children.length > 0)
        scopesByDepth[childDepth] = {
          ...scope,
          isNumberedOutline: true,
          hasPoint: true,
          listStyle: null,
        };
      return;
    }
    const draft = createDraft(node, role);
    drafts.push(draft);
    if (node.children.length > 0) scopesByDepth[childDepth] = createScope(draft, node.children);
    if (scope.draft) repeatInParent(draft, scope);
  }

  yield* visitInSteps('drafts', nodes, (node) => {
    if (!node.card) addOutlineNode(node);
    else if (!node.parent || !isExampleDataRow(node.line, node.parent))
      drafts.push({ node, role: 'block', card: node.card, points: [], topicLines: null });
  });
  return { drafts, canSplitListItems, canJoinListItems };
}
