import { removeStageDirections } from '@/lib/memorization/tokenize-lines';

import { readSpeeches, type Speech } from './read-speeches';
import { calculateShare, detectLayout, type ScriptLayout } from './script-layout';
import { parseSpeakerLabel } from './speaker-label';

const SAMPLE_LINE_COUNT = 300;
const MAX_SAMPLE_LINE_LENGTH = 2000;
const MAX_ACRONYM_LENGTH = 4;

/** Labels that recur in notes, phrase lists and lyrics. */
const FIELD_NAME =
  /^(?:question|answer|ans|front|back|term|word|definition|meaning|example|explanation|note|hint|source|translation|english|verse|bridge|refrain|claim|theorem|lemma|proof|solution|conclusion|summary)\b| (?:step|case)$/i;
/** A bullet, a numbered item, a lettered option, a table row or a hidden answer. */
const OUTLINE_LINE = /^\s*(?:(?:[-*+•|]|(?:\d+|[a-eA-E])[.)])\s|<\/?(?:details|summary)>)/;
const SENTENCE_END = /[.!?…—。！？؟-]["'”’」]?$/;
const PERSONAL_PRONOUN = /\b(?:I|[Mm][ey]|[Ww]e|[Oo]ur|[Yy]our?|[Tt]h(?:ou|ee|y))\b/;
const QUESTION_OR_EXCLAMATION = /[?!？！؟]/;

function isOutline(lines: string[]): boolean {
  const nonBlankLines = lines.filter((line) => line.trim() !== '');
  return calculateShare(nonBlankLines, (line) => OUTLINE_LINE.test(line)) >= 0.25;
}

function countSpeakers(speeches: Speech[]): number {
  return new Set(speeches.map(({ speaker }) => speaker)).size;
}

/** In a quiz only one label asks, and the fields of study notes address nobody. */
function isDialogue(speeches: Speech[]): boolean {
  const addressingSpeeches = speeches.filter(
    ({ text }) => PERSONAL_PRONOUN.test(text) || QUESTION_OR_EXCLAMATION.test(text),
  );
  return (
    countSpeakers(addressingSpeeches) >= 2 &&
    addressingSpeeches.length / speeches.length >= 0.4 &&
    calculateShare(speeches, ({ text }) => SENTENCE_END.test(text)) >= 0.6 &&
    calculateShare(speeches, ({ speaker }) => FIELD_NAME.test(speaker)) < 0.2
  );
}

/** A glossary defines each term once. So does a short exchange, whose names are no acronyms. */
function hasSpeakerNames(speeches: Speech[], layout: ScriptLayout): boolean {
  if (calculateShare(speeches, ({ speaker }) => layout.recurringNames.has(speaker)) >= 0.5) {
    return true;
  }
  return (
    layout.isUpperCase &&
    layout.isSpeechInline &&
    speeches.every(
      ({ speaker, text }) => speaker.length > MAX_ACRONYM_LENGTH && PERSONAL_PRONOUN.test(text),
    )
  );
}

/** Returns the layout of `lines` if they are a script, judging by their beginning. */
export function detectScript(lines: readonly string[]): ScriptLayout | null {
  const sample = lines
    .slice(0, SAMPLE_LINE_COUNT)
    .map((line) => line.slice(0, MAX_SAMPLE_LINE_LENGTH));
  const labels = sample.flatMap((_, index) => parseSpeakerLabel(sample, index) ?? []);
  if (labels.length < 2 || isOutline(sample)) return null;

  const layout = detectLayout(labels);
  const speeches = [...readSpeeches(sample, layout)]
    .map((speech) => ({ ...speech, text: removeStageDirections(speech.text) }))
    .filter(({ text }) => text !== '');
  return hasSpeakerNames(speeches, layout) && isDialogue(speeches) ? layout : null;
}
