import type { CardSide } from '@/lib/cards/render-card';

import type { Part } from './parts';
import { removeStageDirections } from './tokenize-lines';

/** The front of a speech, as `formatSpeechCue` writes it. */
const SPEECH_CUE = /^([^:\n]{1,40}): ([^]+)$/;

/** What is shown before a part: another role's line, the preceding line, or a question. */
export type Cue = { side: CardSide; spokenSide: CardSide } & (
  { kind: 'speech'; speaker: string } | { kind: 'previousLine' | 'prompt' }
);

export function formatSpeechCue(speaker: string, excerpt: string): string {
  return `${speaker}: ${excerpt}`;
}

/** A cue line is in the language of the recited text, which is that of the back. */
function buildLineSide(text: string): CardSide {
  return { source: 'back', segments: [{ kind: 'text', text }], text, media: [], masks: [] };
}

export function getCue({ card, prompt }: Part, previousExcerpt?: string): Cue | null {
  if (previousExcerpt) {
    const side = buildLineSide(previousExcerpt);
    return { kind: 'previousLine', side, spokenSide: side };
  }
  if (!prompt) return null;

  const [, speaker, line] = SPEECH_CUE.exec(prompt.text) ?? [];
  if (card.sequenceNumber === null || !speaker || !line) {
    return { kind: 'prompt', side: prompt, spokenSide: prompt };
  }
  const spokenSide = buildLineSide(removeStageDirections(line));
  return { kind: 'speech', speaker, side: buildLineSide(line), spokenSide };
}
