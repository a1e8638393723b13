import type { Steps } from '@/lib/jobs/steps';
import { MAX_IMPORT_CARD_COUNT } from '@/lib/limits';

import { classifyByNeighbours } from './classify-by-neighbours';
import { findParent } from './find-parent';
import { joinWrappedLines } from './join-wrapped-lines';
import type { Block, OutlineNode } from './outline-node';
import { getOutlineProgress, type BlockReader, type ReaderContext } from '../blocks/block';
import { readAnswerKey, startsAnswerKey } from '../blocks/read-answer-key';
import { TooManyCardsError } from '../import-limits';
import { removeContinuationMark } from '../lines/heading-patterns';
import type { Line } from '../lines/line';
import { splitSentences } from '../lines/split-sentences';
import { endsInColon } from '../lines/text-patterns';
import { STEP_ITEM_COUNT } from '../steps';
import type { ParsedCard } from '../types';

/** A line of a diagram that is drawn with characters: "|  \___". */
const DRAWING_LINE = /^[|\\/_^ -]+$/;

/** Markdown lets every item of a list be typed as "1.", and shows them counted up. */
function countUpRepeatedNumber(
  line: Line,
  parent: OutlineNode | null,
  openNode: OutlineNode | null,
): void {
  let sibling = openNode;
  while (sibling && sibling.parent !== parent) sibling = sibling.parent;
  if (
    sibling &&
    sibling.line !== line &&
    sibling.line.marker === '1.' &&
    sibling.line.number !== null
  ) {
    line.number = sibling.line.number + 1;
  }
}

function addNode(
  context: ReaderContext,
  line: Line,
  card: ParsedCard | null,
  block: Block | null,
): void {
  const parent = findParent(context.openNode, line);
  if (line.marker === '1.') countUpRepeatedNumber(line, parent, context.openNode);
  const depth = parent ? parent.depth + 1 : 0;
  const node: OutlineNode = { line, parent, depth, children: [], card, block };
  (parent?.children ?? context.rootNodes).push(node);
  context.nodes.push(node);
  context.openNode = node;
}

/** Only the last sentence of "Cells divide. There are two ways:" introduces the lines below it. */
function addLineNodes(context: ReaderContext, line: Line): void {
  const isLeadIn =
    line.kind === 'text' && (line.pair?.isAmbiguous ?? true) && endsInColon(line.text);
  if (!isLeadIn || !findParent(context.openNode, line)) return addNode(context, line, null, null);
  const sentences = splitSentences(line.text);
  const lastSentence = sentences.pop();
  if (!lastSentence || sentences.length === 0) return addNode(context, line, null, null);
  for (const text of [sentences.join('').trim(), lastSentence]) {
    addNode(
      context,
      {
        ...line,
        text,
        mask: text,
        pair: null,
        emphasisRanges: [],
        media: text === lastSentence ? line.media : [],
      },
      null,
      null,
    );
  }
}

/** Reopens the section that a slide's title continues, and returns whether there is one. */
function reopenSection(context: ReaderContext, line: Line): boolean {
  const title = removeContinuationMark(line.text);
  if (title === line.text) return false;
  let node = context.openNode;
  while (node && (node.card || node.line.text !== title)) node = node.parent;
  if (!node) return false;
  context.openNode = node;
  context.result.markUsed(line);
  return true;
}

function hasContent({ kind, text, indent }: Line): boolean {
  if (kind === 'rule' || kind === 'link') return false;
  const isEmptyBullet = text === '-';
  return !isEmptyBullet && !(kind === 'text' && indent > 0 && DRAWING_LINE.test(text));
}

/** A rule ends every open list and implied heading, but no Markdown heading. */
function closeSection(context: ReaderContext): void {
  while (context.openNode && context.openNode.line.kind !== 'heading') {
    context.openNode = context.openNode.parent;
  }
}

function mayBeWrapped({ nextLine, format }: ReaderContext): boolean {
  return (nextLine.kind === 'text' || format === 'list') && !nextLine.isAfterBlank;
}

/** Adds `line`, which starts no block, and returns the index after its wrapped lines. */
function addOutlineLine(context: ReaderContext, line: Line, index: number): number {
  const readsNotes = context.format === 'auto' || context.format === 'qa';
  if (readsNotes) classifyByNeighbours(context, line, index);
  const joined = mayBeWrapped(context) ? joinWrappedLines(context, line, index) : null;
  if (line.headingLevel === null || !reopenSection(context, line))
    addLineNodes(context, joined?.line ?? line);
  const isCard =
    readsNotes &&
    line.indent === 0 &&
    (line.kind === 'numbered' || line.pair?.isAmbiguous === false);
  if (isCard && line.headingLevel === null) context.minCardCount++;
  return joined?.endIndex ?? index + 1;
}

/** Adds the cards of `block`, which starts with `line`, and returns the index after it. */
function addBlock(context: ReaderContext, line: Line, block: Block): number {
  block.cards.forEach((card) => addNode(context, line, card, block));
  context.minCardCount += block.cards.length;
  return block.endIndex;
}

/**
 * Reads the blocks and lines of one step from `startIndex`, and returns the index of the next. It
 * ends above an answer section, which can take many steps.
 */
function readStep(context: ReaderContext, readBlock: BlockReader, startIndex: number): number {
  const { getLine, skipBlank } = context;
  let index = startIndex;
  for (let remainingCount = STEP_ITEM_COUNT; remainingCount > 0; remainingCount--) {
    const line = getLine(index);
    if (line.kind === 'end' || (index > startIndex && startsAnswerKey(context, line))) break;
    if (line.kind === 'rule') closeSection(context);
    if (!hasContent(line)) {
      index = skipBlank(index + 1);
      continue;
    }

    const lineBelow = getLine(index + 1);
    context.nextLine = lineBelow.kind === 'blank' ? getLine(index + 2) : lineBelow;
    const block = readBlock(context, line, index);
    const endIndex = block ? addBlock(context, line, block) : addOutlineLine(context, line, index);
    index = skipBlank(endIndex);
    context.previousBlock = block;
  }
  return index;
}

/** Reads all lines into `context.nodes`. Throws as soon as they are certain to be too many cards. */
export function* buildOutline(context: ReaderContext, readBlock: BlockReader): Steps<void> {
  let index = 0;
  for (let line = context.getLine(index); line.kind !== 'end'; line = context.getLine(index)) {
    if (index > 0) yield getOutlineProgress(context, line);
    const answerKey = startsAnswerKey(context, line) ? yield* readAnswerKey(context, index) : null;
    if (answerKey) {
      context.previousBlock = answerKey;
      index = context.skipBlank(answerKey.endIndex);
    } else {
      index = readStep(context, readBlock, index);
    }
    if (context.minCardCount > MAX_IMPORT_CARD_COUNT) throw new TooManyCardsError();
  }
}
