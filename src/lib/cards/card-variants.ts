import type { CardVariant, NoteDraft } from './card-content';
import { listClozeNumbers } from './cloze';

/** Returns one variant per card that `note` makes. Only a plain two-sided note has a reverse. */
export function listCardVariants(note: NoteDraft, hasReverse: boolean = false): CardVariant[] {
  const { front, back, backMedia = [], occlusionBoxes = [] } = note;
  if (occlusionBoxes.length > 0) {
    const boxNumbers = new Set(occlusionBoxes.map((box) => box.variant));
    return [...boxNumbers].map((variant) => ({ kind: 'occlusion', variant }));
  }

  const clozeNumbers = listClozeNumbers(front);
  if (clozeNumbers.length > 0) return clozeNumbers.map((variant) => ({ kind: 'cloze', variant }));

  const basicVariant: CardVariant = { kind: 'basic', variant: 0 };
  const hasBack = back !== '' || backMedia.length > 0;
  return hasReverse && hasBack ? [basicVariant, { kind: 'reverse', variant: 0 }] : [basicVariant];
}
