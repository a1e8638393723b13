import type { Draft } from './card-draft';
import { isGenericHeading } from '../lines/heading-patterns';
import type { Line } from '../lines/line';
import { isSameName } from '../lines/text-patterns';
import type { OutlineNode } from '../outline/outline-node';
import { getProgress, isStepEnd } from '../steps';
import type { Steps } from '../types';

const TOPIC_SEPARATOR = ' › ';
const MAX_TOPIC_DEPTH = 4;

/** "Card 1", "Slide 12": a heading that only counts. */
const COUNTER_HEADING = /^(?:(?:flash)?card|question|slide|page) #?\d+$/i;

/** "They include", "Consists of": a clause whose subject stands above it. */
const DEPENDENT_START =
  /^(?:it|they|this|these|there|we|is|are|has|have|can|includes?|consists? of|co(?:mprised|mposed) of|used (?:for|to|in))\b/i;

/** A node that can be a topic. */
type Ancestor = {
  name: string;
  line: Line;
  parent: Ancestor | null;
  /** Whether every topic that has this node also has `parent`. */
  needsParent: boolean;
  /** Whether the node is no heading and no card, so that only a topic can show its text. */
  isOnlyTopic: boolean;
};

type Entry = { draft: Draft; ancestor: Ancestor };

function createAncestor(
  { node, role, card, points }: Draft,
  parent: Ancestor | null,
): Ancestor | null {
  const name = (role === 'item' ? node.line.text : card.front).replaceAll('\n', ' ');
  if (name === '' || COUNTER_HEADING.test(name)) return parent;
  return {
    name,
    line: node.line,
    parent,
    needsParent:
      parent !== null &&
      (parent.isOnlyTopic || isGenericHeading(name) || DEPENDENT_START.test(name)),
    isOnlyTopic:
      node.line.headingLevel === null &&
      card.back === '' &&
      points.length === 0 &&
      node.children.every(({ children }) => children.length > 0),
  };
}

/** Returns at least `minDepth` ancestors, if there are that many, from the outermost down. */
function listTopicAncestors(nearest: Ancestor, minDepth: number): Ancestor[] {
  const ancestors = [nearest];
  let outermost = nearest;
  while (
    outermost.parent &&
    ancestors.length < (outermost.needsParent ? MAX_TOPIC_DEPTH : minDepth)
  ) {
    outermost = outermost.parent;
    ancestors.unshift(outermost);
  }
  return ancestors;
}

function formatTopic(ancestors: Ancestor[]): string {
  return ancestors.map(({ name }) => name).join(TOPIC_SEPARATOR);
}

function setTopic({ draft, ancestor }: Entry, minDepth: number): void {
  const ancestors = listTopicAncestors(ancestor, minDepth);
  draft.card.topic = formatTopic(ancestors);
  draft.topicLines = ancestors.map(({ line }) => line);
}

/** Adds ancestors to the topics of cards with one front and topic, until the topics differ. */
function distinguishTopics(entries: Entry[]): void {
  const ancestors = [...new Set(entries.map(({ ancestor }) => ancestor))];
  const countTopics = (depth: number): number =>
    new Set(ancestors.map((ancestor) => formatTopic(listTopicAncestors(ancestor, depth)))).size;
  const maxTopicCount = countTopics(MAX_TOPIC_DEPTH);
  let depth = 1;
  while (countTopics(depth) < maxTopicCount) depth++;
  if (depth > 1) entries.forEach((entry) => setTopic(entry, depth));
}

function isDescendant(node: OutlineNode | undefined, ancestor: OutlineNode): boolean {
  let parent = node?.parent;
  while (parent && parent !== ancestor) parent = parent.parent;
  return parent === ancestor;
}

/** Sets the topic of each card to its parent in the outline. `drafts` are in the text's order. */
export function* assignTopics(drafts: Draft[]): Steps<void> {
  const ancestorsByNode = new Map<OutlineNode, Ancestor | null>();
  const entriesByKey = new Map<string, Entry[]>();
  let draftCount = 0;
  for (const draft of drafts) {
    const { node, card } = draft;
    let { parent } = node;
    while (parent && !ancestorsByNode.has(parent)) parent = parent.parent;
    let ancestor = (parent && ancestorsByNode.get(parent)) ?? null;
    if (ancestor && isSameName(ancestor.name, card.front)) ancestor = ancestor.parent;

    // The drafts below a node directly follow its own.
    const isTopic = node.children.length > 0 && isDescendant(drafts[draftCount + 1]?.node, node);
    if (isTopic) ancestorsByNode.set(node, createAncestor(draft, ancestor));
    if (ancestor && card.topic === undefined) {
      const entry = { draft, ancestor };
      setTopic(entry, 1);
      const key = `${card.topic}\n${card.front}`;
      const entries = entriesByKey.get(key);
      if (entries) entries.push(entry);
      else entriesByKey.set(key, [entry]);
    }
    if (isStepEnd(++draftCount)) yield getProgress('topics', draftCount / drafts.length);
  }
  entriesByKey.forEach((entries) => {
    if (entries.length > 1) distinguishTopics(entries);
  });
}
