import type { CardContent, CardVariant, NoteDraft } from './card-content';
import { listCardVariants } from './card-variants';

type Sibling = CardContent & { id: string };

export type SiblingChanges = {
  /** A card that changes its kind and keeps its schedule. */
  convertedCard: (CardVariant & { id: string }) | null;
  addedVariants: CardVariant[];
  removedIds: string[];
  /** Variants of the new content whose cards the user deleted earlier. They are not made again. */
  deletedVariants: CardVariant[];
};

export function includesVariant(variants: CardVariant[], { kind, variant }: CardVariant): boolean {
  return variants.some((other) => other.kind === kind && other.variant === variant);
}

/** Returns how the cards of one note change when `editedCard`, one of `siblings`, becomes `note`. */
export function planSiblingChanges(
  editedCard: Sibling,
  siblings: Sibling[],
  note: NoteDraft,
  hasReverseCards: boolean,
): SiblingChanges {
  // A pair that was moved to a set without reverse cards stays a pair.
  const hasReverse = hasReverseCards || siblings.some(({ kind }) => kind === 'reverse');
  const oldVariants = listCardVariants(editedCard, hasReverse);
  const variants = listCardVariants(note, hasReverse);
  const obsoleteCards = siblings.filter((sibling) => !includesVariant(variants, sibling));
  const hasRemainingCard = obsoleteCards.length < siblings.length;

  const missingVariants = variants.filter((variant) => !includesVariant(siblings, variant));
  const newVariants = missingVariants.filter(
    (variant) => !hasRemainingCard || !includesVariant(oldVariants, variant),
  );

  const [firstVariant] = newVariants;
  const sourceCard = siblings.find(({ kind }) => kind === 'basic') ?? editedCard;
  const convertedCard =
    !hasRemainingCard && firstVariant && firstVariant.kind !== sourceCard.kind
      ? { id: sourceCard.id, ...firstVariant }
      : null;

  return {
    convertedCard,
    addedVariants: convertedCard ? newVariants.slice(1) : newVariants,
    removedIds: obsoleteCards.map(({ id }) => id).filter((id) => id !== convertedCard?.id),
    deletedVariants: missingVariants.filter((variant) => !newVariants.includes(variant)),
  };
}
