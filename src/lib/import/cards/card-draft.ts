import type { NodeRole } from './node-role';
import type { Line } from '../lines/line';
import type { OutlineNode } from '../outline/outline-node';
import type { ParsedCard } from '../types';

/** A card before its `points` join its back, and before a long back is split. */
export type Draft = {
  node: OutlineNode;
  role: NodeRole | 'block';
  card: ParsedCard;
  points: Line[];
  /** The lines that `card.topic` shows. */
  topicLines: Line[] | null;
  /** Whether another draft has the same topic and front, but another back. */
  isFrontRepeated?: boolean;
};

export type OutlineDraft = Draft & { role: NodeRole };

export function hasBackOrMedia({ back, frontMedia, backMedia }: ParsedCard): boolean {
  return back !== '' || frontMedia !== undefined || backMedia !== undefined;
}
