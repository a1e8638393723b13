import { groupItems } from '@/lib/collection/group-items';

import type { SpeakerLabel } from './speaker-label';

/** How most labels of a script are written. A line of a speech can look like another kind. */
export type ScriptLayout = {
  separator: string;
  isUpperCase: boolean;
  isBlankSeparated: boolean;
  isSpeechInline: boolean;
  recurringNames: Set<string>;
};

export function calculateShare<Item>(items: Item[], isMatch: (item: Item) => boolean): number {
  return items.filter(isMatch).length / items.length;
}

export function detectLayout(allLabels: SpeakerLabel[]): ScriptLayout {
  const [labels = []] = [...groupItems(allLabels, ({ separator }) => separator).values()].sort(
    (first, second) => second.length - first.length,
  );
  const recurringNames = [...groupItems(labels, ({ name }) => name)]
    .filter(([, occurrences]) => occurrences.length > 1)
    .map(([name]) => name);
  return {
    separator: labels[0]?.separator ?? ':',
    isUpperCase: calculateShare(labels, (label) => label.isUpperCase) >= 0.5,
    isBlankSeparated: calculateShare(labels, (label) => label.isAfterBlank) >= 0.75,
    isSpeechInline: calculateShare(labels, (label) => label.speech !== '') > 0.5,
    recurringNames: new Set(recurringNames),
  };
}

/** Tells a speaker such as "First Clown" from a line of a speech such as "Farewell." */
export function fitsLayout(label: SpeakerLabel, layout: ScriptLayout): boolean {
  if (label.separator !== layout.separator) return false;
  if (label.isUpperCase) return true;
  if (label.speech !== '' && !layout.isSpeechInline) return false;
  if (layout.isBlankSeparated && !label.isAfterBlank) return false;
  if (layout.recurringNames.has(label.name)) return true;
  return layout.isBlankSeparated || (label.separator === ':' && !layout.isUpperCase);
}
