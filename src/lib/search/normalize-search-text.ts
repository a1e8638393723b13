/** Returns `text` without letter case or accents, for substring comparison. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns the value of the `searchText` column for a card. */
export function buildCardSearchText(card: { front: string; back: string }): string {
  return normalizeSearchText(`${card.front}\n${card.back}`);
}
