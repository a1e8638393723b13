import { groupItems } from '@/lib/collection/group-items';
import type { Steps } from '@/lib/jobs/steps';

import type { Draft } from './card-draft';
import { isInPageHeader } from './study-material';
import { isDateHeading, isGenericHeading, isSubjectlessHeading } from '../lines/heading-patterns';
import type { Line } from '../lines/line';
import { hasDependentStart } from '../lines/sentence-patterns';
import { isSameName, isTitleText } from '../lines/text-patterns';
import type { Outline, OutlineNode } from '../outline/outline-node';
import { visitInSteps } from '../steps';

const TOPIC_SEPARATOR = ' › ';
const MAX_TOPIC_DEPTH = 4;
/** In a long outline, a shorter heading such as "Economic" rarely names the subject by itself. */
const MIN_SUBJECT_LENGTH = 20;

/** "Card 1", "Slide 12", "Table of contents": a heading about the page, not its subject. */
const PAGE_HEADING = /^(?:(?:(?:flash)?card|question|slide|page) #?\d+|table of contents)$/i;

/** "Consists of", "There are": a clause whose subject stands above it. */
const PREDICATE_START =
  /^(?:there|is|are|has|have|can|includes?|consists? of|co(?:mprised|mposed) of|used (?:for|to|in))\b/i;

/** A node that can be a topic. */
type Ancestor = {
  name: string;
  line: Line;
  parent: Ancestor | null;
  /** Whether every topic that has this node also has `parent`. */
  needsParent: boolean;
  /** Whether the node is no heading and no card, so that only a topic can show its text. */
  isOnlyTopic: boolean;
  /** The drafts whose topic ends with this node. */
  drafts: Draft[];
};

type Entry = { draft: Draft; ancestor: Ancestor };

/** A point or a short heading in a long outline is understood through the section that has it. */
function needsSection(name: string, line: Line, parent: Ancestor): boolean {
  if (line.kind !== 'heading') return true;
  return name.length < MIN_SUBJECT_LENGTH && !name.includes(parent.name);
}

/** Returns a title that stands above the sections of a long outline without containing them. */
function findTitleAncestor({ rootNodes: [first], isLong }: Outline): Ancestor | null {
  if (!isLong || !first || first.card || first.children.length > 0) return null;
  const { line } = first;
  const isTitle = line.headingLevel !== null || (line.kind === 'text' && !line.pair);
  if (!isTitle || !isTitleText(line.text) || isSubjectlessHeading(line.text)) return null;
  if (PAGE_HEADING.test(line.text)) return null;
  // A remark in brackets and the caption of a picture name no subject.
  if (line.text.startsWith('(') || (line.isAboveMissingMedia && line.headingLevel !== 1))
    return null;
  return {
    name: line.text,
    line,
    parent: null,
    needsParent: false,
    isOnlyTopic: false,
    drafts: [],
  };
}

function createAncestor(
  { node, role, card, points }: Draft,
  parent: Ancestor | null,
  isLongOutline: boolean,
): Ancestor | null {
  const name = (role === 'item' ? node.line.text : card.front).replaceAll('\n', ' ');
  if (name === '' || PAGE_HEADING.test(name)) return parent;
  if (isLongOutline && isInPageHeader(node.line) && isDateHeading(name)) return parent;
  return {
    name,
    line: node.line,
    parent,
    needsParent:
      parent !== null &&
      (parent.isOnlyTopic ||
        (isLongOutline && needsSection(name, node.line, parent)) ||
        isGenericHeading(name) ||
        hasDependentStart(name) ||
        PREDICATE_START.test(name)),
    isOnlyTopic:
      node.line.headingLevel === null &&
      card.back === '' &&
      points.length === 0 &&
      node.children.every(({ children }) => children.length > 0),
    drafts: [],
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

/** Sets the topic of `drafts`, which ends with `ancestor`. */
function setTopic(drafts: Draft[], ancestor: Ancestor, minDepth: number): void {
  const ancestors = listTopicAncestors(ancestor, minDepth);
  const topic = formatTopic(ancestors);
  const topicLines = ancestors.map(({ line }) => line);
  drafts.forEach((draft) => {
    draft.card.topic = topic;
    draft.topicLines = topicLines;
  });
}

/** Adds ancestors to the topics of cards with one front and topic, until the topics differ. */
function distinguishTopics(entries: Entry[]): void {
  const ancestors = [...new Set(entries.map(({ ancestor }) => ancestor))];
  const countTopics = (depth: number): number =>
    new Set(ancestors.map((ancestor) => formatTopic(listTopicAncestors(ancestor, depth)))).size;
  const maxTopicCount = countTopics(MAX_TOPIC_DEPTH);
  let depth = 1;
  while (countTopics(depth) < maxTopicCount) depth++;
  if (depth > 1) entries.forEach(({ draft, ancestor }) => setTopic([draft], ancestor, depth));
}

/** Distinguishes the cards that have one front and one topic, but different `ancestors`. */
function distinguishRepeatedTopics(ancestors: Ancestor[]): void {
  const ancestorsByTopic = groupItems(ancestors, ({ drafts }) => drafts[0]?.card.topic);
  for (const group of ancestorsByTopic.values()) {
    if (group.length === 1) continue;
    const entries = group.flatMap((ancestor) =>
      ancestor.drafts.map((draft) => ({ draft, ancestor })),
    );
    for (const frontEntries of groupItems(entries, ({ draft }) => draft.card.front).values()) {
      if (frontEntries.length > 1) distinguishTopics(frontEntries);
    }
  }
}

function isDescendant(node: OutlineNode | undefined, ancestor: OutlineNode): boolean {
  let parent = node?.parent;
  while (parent && parent !== ancestor) parent = parent.parent;
  return parent === ancestor;
}

/** Sets the topic of each card to its parent in the outline. `drafts` are in the text's order. */
export function* assignTopics(drafts: Draft[], outline: Outline): Steps<void> {
  const titleAncestor = findTitleAncestor(outline);
  // The topics above the current draft, from the outermost down.
  const openTopics: { node: OutlineNode; ancestor: Ancestor | null }[] = [];
  const usedAncestors: Ancestor[] = [];
  let nextIndex = 0;

  function findAncestor({ node, card }: Draft): Ancestor | null {
    let topic = openTopics.at(-1);
    while (topic && !isDescendant(node, topic.node)) {
      openTopics.pop();
      topic = openTopics.at(-1);
    }
    const ancestor = topic?.ancestor ?? titleAncestor;
    return ancestor && isSameName(ancestor.name, card.front) ? ancestor.parent : ancestor;
  }

  yield* visitInSteps('ancestors', drafts, (draft) => {
    const { node, card } = draft;
    const ancestor = findAncestor(draft);
    // The drafts below a node directly follow its own.
    const nextNode = drafts[++nextIndex]?.node;
    if (node.children.length > 0 && isDescendant(nextNode, node))
      openTopics.push({ node, ancestor: createAncestor(draft, ancestor, outline.isLong) });
    if (!ancestor || card.topic !== undefined) return;
    if (ancestor.drafts.length === 0) usedAncestors.push(ancestor);
    ancestor.drafts.push(draft);
  });
  yield* visitInSteps('topics', usedAncestors, (ancestor) =>
    setTopic(ancestor.drafts, ancestor, 1),
  );
  distinguishRepeatedTopics(usedAncestors);
}
