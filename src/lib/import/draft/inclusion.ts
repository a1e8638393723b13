import type { ImportDraft } from './import-draft';
import type { Entry } from './preview';

/** Returns a test for the entries to save. The user's own choice overrides an entry's flag. */
export function createInclusionPredicate({
  inclusions,
  shouldExcludeExisting,
}: Pick<ImportDraft, 'inclusions' | 'shouldExcludeExisting'>): (entry: Entry) => boolean {
  const choices = new Map(inclusions);
  return ({ key, flag }) =>
    choices.get(key) ?? (flag === null || (flag === 'existing' && !shouldExcludeExisting));
}

export function setInclusion(draft: ImportDraft, key: string, isIncluded: boolean): ImportDraft {
  return { ...draft, inclusions: [...new Map(draft.inclusions).set(key, isIncluded)] };
}

/** Excludes `existingEntries` for as long as the destination stays the same. */
export function excludeExisting(draft: ImportDraft, existingEntries: Entry[]): ImportDraft {
  const keys = new Set(existingEntries.map(({ key }) => key));
  const inclusions = draft.inclusions.filter(([key]) => !keys.has(key));
  return { ...draft, inclusions, shouldExcludeExisting: true };
}

export function countCards(entries: Entry[]): number {
  return entries.reduce((total, { cardCount }) => total + cardCount, 0);
}
