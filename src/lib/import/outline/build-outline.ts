import { MAX_IMPORT_CARD_COUNT } from '@/lib/limits';

import { classifyByNeighbours } from './classify-by-neighbours';
import { findParent } from './find-parent';
import { joinWrappedLines } from './join-wrapped-lines';
import type { Block, OutlineNode } from './outline-node';
import type { BlockReader, ReaderContext } from '../blocks/block';
import { TooManyCardsError } from '../import-limits';
import { removeContinuationMark } from '../lines/heading-patterns';
import type { Line } from '../lines/line';
import { splitSentences } from '../lines/split-sentences';
import { endsInColon } from '../lines/text-patterns';
import { getProgress, isStepEnd } from '../steps';
import type { ParsedCard, Steps } from '../types';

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
  const node: OutlineNode = { line, parent, children: [], card, block };
  parent?.children.push(node);
  context.nodes.push(node);
  context.openNode = node;
}

/** Only the last sentence of "Cells divide. There are two ways:" introduces the lines below it. */
function addLineNodes(context: ReaderContext, line: Line): void {
  const isLeadIn =
    line.kind === 'text' && endsInColon(line.text) && (line.pair?.isAmbiguous ?? true);
  const sentences = isLeadIn && findParent(context.openNode, line) ? splitSentences(line.text) : [];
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
  if (kind === 'blank' || kind === 'rule' || kind === 'link') return false;
  const isEmptyBullet = text === '-';
  return !isEmptyBullet && !(kind === 'text' && indent > 0 && DRAWING_LINE.test(text));
}

/** A rule ends every open list and implied heading, but no Markdown heading. */
function closeSection(context: ReaderContext): void {
  while (context.openNode && context.openNode.line.kind !== 'heading') {
    context.openNode = context.openNode.parent;
  }
}

/** Reads all lines into `context.nodes`. Throws as soon as they are certain to be too many cards. */
export function* buildOutline(
  context: ReaderContext,
  readBlock: BlockReader,
  sourceLineCount: number,
): Steps<void> {
  const readsNotes = context.format === 'auto' || context.format === 'qa';
  let cardCount = 0;
  let readCount = 0;
  let index = 0;
  for (let line = context.getLine(0); line.kind !== 'end'; line = context.getLine(index)) {
    if (line.kind === 'rule') closeSection(context);
    if (line.kind !== 'blank' && isStepEnd(++readCount))
      yield getProgress('outline', line.startIndex / sourceLineCount);
    if (!hasContent(line)) {
      index++;
      continue;
    }

    const block = readBlock(context, line, index);
    if (block) {
      for (const card of block.cards) addNode(context, line, card, block);
      cardCount += block.cards.length;
      index = block.endIndex;
    } else {
      if (readsNotes) classifyByNeighbours(context, line, index);
      const joined = joinWrappedLines(context, line, index);
      if (line.headingLevel === null || !reopenSection(context, line))
        addLineNodes(context, joined.line);
      const isCard =
        readsNotes &&
        line.indent === 0 &&
        (line.kind === 'numbered' || line.pair?.isAmbiguous === false);
      if (isCard && line.headingLevel === null) cardCount++;
      index = joined.endIndex;
    }
    context.previousBlock = block;
    if (cardCount > MAX_IMPORT_CARD_COUNT) throw new TooManyCardsError();
  }
}
