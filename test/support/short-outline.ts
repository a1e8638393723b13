import { parseNotes } from '@/lib/import/parse-notes';

export function listCards(text, options?) {
  const { cards } = parseNotes(text, 'auto', options);
  return cards.map(({ topic = '', front, back }) => [topic, front, back]);
}

export function listSides(text) {
  return listCards(text).map(([, front, back]) => [front, back]);
}

export function listBacks(text) {
  return listCards(text).map(([, , back]) => back);
}
