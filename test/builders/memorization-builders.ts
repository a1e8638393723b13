import { buildParts } from '@/lib/memorization/parts';
import { buildPassage } from '@/lib/memorization/passage';

/** Returns cards from "Part 1" upward, as `seedSet` takes them. */
export function buildNumberedCards(backs) {
  return backs.map((back, index) => ({
    front: `Part ${index + 1}`,
    back,
    sequenceNumber: index + 1,
  }));
}

export function buildPartCard(overrides = {}) {
  return {
    id: 'card-1',
    setId: 'set-1',
    noteId: null,
    sequenceNumber: null,
    kind: 'basic',
    variant: 0,
    topic: '',
    front: 'Question',
    back: '',
    frontMedia: [],
    backMedia: [],
    occlusionBoxes: [],
    ...overrides,
  };
}

export function buildCardParts(cards, shouldSwapSides = false) {
  const partCards = cards.map((card, index) => buildPartCard({ id: `card-${index + 1}`, ...card }));
  return buildParts(partCards, shouldSwapSides);
}

export function buildTextPassage(...backs) {
  return buildPassage(buildCardParts(buildNumberedCards(backs)));
}
