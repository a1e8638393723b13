import { parseNotes } from '@/lib/import/parse-notes';

const FILLER_CARD_COUNT = 60;
/** A section that makes any notes a long outline. */
const FILLER = Array.from(
  { length: FILLER_CARD_COUNT },
  (_, index) => `- Owl ${index}: a night bird`,
);

export function parseLongOutline(text) {
  const { cards, skippedLines } = parseNotes(`${text}\n\n# Species\n${FILLER.join('\n')}`, 'auto');
  return {
    cards: cards
      .slice(0, -FILLER_CARD_COUNT)
      .map(({ topic = '', front, back }) => [topic, front, back]),
    skippedTexts: skippedLines.map((line) => line.text),
  };
}

export function listCards(text) {
  return parseLongOutline(text).cards;
}

export function listFronts(text) {
  return listCards(text).map(([, front]) => front);
}
