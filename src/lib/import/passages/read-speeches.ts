import type { LineRange } from '@/lib/import/types';

import { calculateShare, fitsLayout, type ScriptLayout } from './script-layout';
import {
  cleanScriptLine,
  isSceneHeading,
  isUnmarkedDirection,
  parseSpeakerLabel,
} from './speaker-label';

/** "(aside)" at the start of a speech or after a sentence. Other parentheses are spoken. */
const PARENTHESIZED_DIRECTION = /(^|[.!?…。！？]\s*)[(（]([^()（）]*)[)）]/g;
const LOWER_CASE_START = /^\p{Ll}/u;

export type Speech = LineRange & {
  speaker: string;
  /** Stage directions are in square brackets. */
  text: string;
  isSceneStart: boolean;
};

/** Keeps the line breaks of verse, and joins the wrapped lines of prose. */
function joinSpeechLines(lines: string[]): string {
  const isProse = calculateShare(lines, (line) => LOWER_CASE_START.test(line)) >= 0.25;
  return lines
    .map((line) => (isUnmarkedDirection(line) ? `[${line}]` : line))
    .join(isProse ? ' ' : '\n')
    .replace(/ {2,}/g, ' ')
    .replace(PARENTHESIZED_DIRECTION, '$1[$2]');
}

/** Yields each speech, which runs from its speaker's label to the next label or scene heading. */
export function* readSpeeches(lines: readonly string[], layout: ScriptLayout): Generator<Speech> {
  let openSpeech: Omit<Speech, 'text' | 'endIndex'> | undefined;
  let speechLines: string[] = [];

  for (let index = 0; index <= lines.length; index++) {
    const line = cleanScriptLine(lines[index] ?? '');
    const label = parseSpeakerLabel(lines, index);
    // The line directly under a name is speech, even if it is a single word such as "NEVER."
    const isUnderName: boolean = openSpeech?.startIndex === index - 1 && speechLines.length === 0;
    const startsSpeech: boolean = label !== null && !isUnderName && fitsLayout(label, layout);
    if (!startsSpeech && !isSceneHeading(line) && index < lines.length) {
      if (line !== '') speechLines.push(line);
      continue;
    }
    if (openSpeech) yield { ...openSpeech, text: joinSpeechLines(speechLines), endIndex: index };
    openSpeech =
      label && startsSpeech
        ? { speaker: label.name, startIndex: index, isSceneStart: !openSpeech }
        : undefined;
    speechLines = [`${label?.direction ?? ''} ${label?.speech ?? ''}`.trim()].filter(Boolean);
  }
}
