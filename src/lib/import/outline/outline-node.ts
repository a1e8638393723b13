import type { Line } from '../lines/line';
import type { ParsedCard } from '../types';

/** Lines whose cards do not depend on the outline, such as a verse or a question with its answer. */
export type Block = {
  kind:
    'verse' | 'question' | 'codeQuestion' | 'choice' | 'cloze' | 'term' | 'tableRow' | 'answerKey';
  cards: ParsedCard[];
  /** The index of the classified line after the block. */
  endIndex: number;
  /** The options of a multiple-choice question. */
  options?: string[];
};

export type OutlineNode = {
  /** The node's line, joined with its wrapped lines. For a block, its first line. */
  line: Line;
  parent: OutlineNode | null;
  /** The number of its ancestors. */
  depth: number;
  children: OutlineNode[];
  /** A finished card. Its node is a leaf, and takes only its topic from the outline. */
  card: ParsedCard | null;
  block: Block | null;
};

export type Outline = {
  /** In the order of the text. */
  nodes: OutlineNode[];
  rootNodes: OutlineNode[];
  /** See `isLongOutline`. */
  isLong: boolean;
};
