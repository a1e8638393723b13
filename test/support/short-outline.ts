import { parseNotes } from '@/lib/import/parse-notes';

export function listCards(text, options?) {
  const { cards } = parseNotes(text, 'auto', options);
  return cards.map(({ topic = '', front, back }) => [topic, front, back]);
}
