import type { NoteDraft } from '@/lib/cards/card-content';
import type { ParsedCard, ParseResult, SkippedLine } from '@/lib/import/types';
import type { Steps } from '@/lib/jobs/steps';

export const SOURCES_PER_STEP = 200;

/** One output of the parser. `key` depends on its own text, so edits to other lines keep it. */
export type Source = { key: string; lineIndex: number } & (
  { kind: 'card'; note: NoteDraft } | { kind: 'skippedLine'; line: SkippedLine }
);

/** Leaves out the topic, a generated number and the order of columns, which other edits change. */
function getIdentity({ front, back, sequenceNumber }: ParsedCard): string {
  if (typeof sequenceNumber === 'number') return back;
  return `${front}\n${back}`.split('\n').sort().join('\n');
}

/** Merges the cards and the skipped lines of a parse in the order of the text. */
export function* listSources({ cards, skippedLines }: ParseResult): Steps<Source[]> {
  const sources: Source[] = [];
  const occurrenceCounts = new Map<string, number>();

  function createKey(identity: string): string {
    const occurrenceCount = (occurrenceCounts.get(identity) ?? 0) + 1;
    occurrenceCounts.set(identity, occurrenceCount);
    return `${occurrenceCount}:${identity}`;
  }

  const sourceCount = cards.length + skippedLines.length;
  let cardIndex = 0;
  for (let index = 0; index < sourceCount; index++) {
    if (index % SOURCES_PER_STEP === 0) yield index / sourceCount;
    const card = cards[cardIndex];
    const line = skippedLines[index - cardIndex];
    const cardLineIndex = card?.lineRange?.startIndex ?? 0;
    if (card && (!line || cardLineIndex < line.lineNumber)) {
      const key = createKey(getIdentity(card));
      sources.push({ kind: 'card', key, lineIndex: cardLineIndex, note: card });
      cardIndex += 1;
    } else if (line) {
      const key = createKey(line.text);
      sources.push({ kind: 'skippedLine', key, lineIndex: line.lineNumber - 1, line });
    }
  }
  return sources;
}
