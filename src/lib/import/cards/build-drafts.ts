import {
  getNodeRole,
  isNumberedOutline,
  isPlainPoint,
  type NodeRole,
  type Siblings,
} from './node-role';
import { attachMedia } from '../blocks/block';
import { getTextWithoutLabel, isFullyEmphasized, type Line } from '../lines/line';
import { countWords, endsSentence, removeFinalColon } from '../lines/text-patterns';
import type { OutlineNode } from '../outline/outline-node';
import { getProgress, isStepEnd } from '../steps';
import type { NoteFormat, ParsedCard, ParseOptions, Steps } from '../types';

const MIN_CLOZE_WORD_COUNT = 4;

/** A card before its `points` join its back, and before a long back is split. */
export type Draft = {
  node: OutlineNode;
  role: NodeRole | 'block';
  card: ParsedCard;
  points: Line[];
  /** The lines that `card.topic` shows. */
  topicLines?: Line[];
};

/** The context that the children of one node share. */
type Scope = Siblings & { draft: Draft | null };

/** Turns the emphasized phrases of a loose sentence into deletions, or returns null. */
function buildClozeCard(line: Line): ParsedCard | null {
  const { text, emphasisRanges, pair } = line;
  if (emphasisRanges.length === 0 || isFullyEmphasized(line) || line.isQuestion) return null;
  if (
    pair
      ? !pair.isAmbiguous || !endsSentence(text)
      : countWords(text) < MIN_CLOZE_WORD_COUNT && !endsSentence(text)
  )
    return null;
  let front = '';
  let offset = 0;
  emphasisRanges.forEach(({ start, end }, index) => {
    front += `${text.slice(offset, start)}{{c${index + 1}::${text.slice(start, end)}}}`;
    offset = end;
  });
  return { front: front + text.slice(offset), back: '' };
}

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

function createDraft(node: OutlineNode, role: NodeRole): Draft {
  const { line } = node;
  const card = buildCard(line, role);
  if (line.media.length > 0)
    attachMedia(card, role === 'question' ? 'frontMedia' : 'backMedia', [line]);
  return { node, role, card, points: [] };
}

/** Decides which `nodes` are cards, and gives each plain node to the card above it. */
export function* buildDrafts(
  nodes: OutlineNode[],
  format: NoteFormat,
  { shouldSplitListItems, shouldJoinListItems }: ParseOptions,
): Steps<{ drafts: Draft[]; canSplitListItems: boolean; canJoinListItems: boolean }> {
  const readsNotes = format === 'auto' || format === 'qa';
  const rootNodes = nodes.filter(({ parent }) => parent === null);
  const rootScope: Scope = {
    draft: null,
    parentRole: null,
    hasPoint: false,
    isNumberedOutline: isNumberedOutline(rootNodes, null),
  };
  const scopes = new Map<OutlineNode, Scope>();
  const drafts: Draft[] = [];
  let canSplitListItems = false;
  let canJoinListItems = false;

  function applyListOptions({ line }: OutlineNode, scope: Scope): NodeRole {
    const canSplit = line.pair?.isAmbiguous === false;
    canSplitListItems ||= canSplit;
    if (canSplit && shouldSplitListItems) return 'pair';
    const canJoin = readsNotes && scope.draft !== null;
    canJoinListItems ||= canJoin;
    return canJoin && shouldJoinListItems ? 'point' : 'item';
  }

  function addLooseNode(node: OutlineNode): boolean {
    const { line } = node;
    const previousDraft = drafts[drafts.length - 1];
    // A picture between two cards illustrates the one above it.
    if (line.text === '' && line.media.length > 0 && previousDraft) {
      previousDraft.points.push(line);
      return true;
    }
    const card = buildClozeCard(line);
    if (!card) return false;
    card.lineRange = { startIndex: line.startIndex, endIndex: line.endIndex };
    attachMedia(card, 'backMedia', [line]);
    drafts.push({ node, role: 'block', card, points: [] });
    return true;
  }

  function addOutlineNode(node: OutlineNode): void {
    const scope = (node.parent && scopes.get(node.parent)) ?? rootScope;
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
        scopes.set(node, { ...scope, isNumberedOutline: true, hasPoint: true });
      return;
    }
    const draft = createDraft(node, role);
    drafts.push(draft);
    if (node.children.length === 0) return;
    scopes.set(node, {
      draft,
      parentRole: role,
      hasPoint: node.children.some(isPlainPoint),
      isNumberedOutline: isNumberedOutline(node.children, node),
    });
    // A question's answer is incomplete without the children that are cards of their own.
    if (scope.parentRole === 'question') scope.draft?.points.push({ ...node.line, media: [] });
  }

  let nodeCount = 0;
  for (const node of nodes) {
    if (node.card) drafts.push({ node, role: 'block', card: node.card, points: [] });
    else addOutlineNode(node);
    if (isStepEnd(++nodeCount)) yield getProgress('drafts', nodeCount / nodes.length);
  }
  return { drafts, canSplitListItems, canJoinListItems };
}
