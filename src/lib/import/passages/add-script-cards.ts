import { groupItems } from '@/lib/collection/group-items';
import type { ResultBuilder } from '@/lib/import/result-builder';
import { getProgress } from '@/lib/import/steps';
import type { DetectedScript, ParseOptions } from '@/lib/import/types';
import type { Steps } from '@/lib/jobs/steps';
import { formatSpeechCue } from '@/lib/memorization/cue';
import { extractEndExcerpt } from '@/lib/memorization/previous-excerpt';
import { removeStageDirections } from '@/lib/memorization/tokenize-lines';

import { readSpeeches, type Speech } from './read-speeches';
import type { ScriptLayout } from './script-layout';
import { cleanScriptLine, isSceneHeading, isUnmarkedDirection } from './speaker-label';
import { splitIntoParts } from './split-into-parts';

const OPENING_FRONT = 'You open the scene';
const FINAL_DIRECTION = /\[[^[\]]{1,120}\]$/;

function isHeadingOrDirection(source: string): boolean {
  const line = cleanScriptLine(source);
  return isSceneHeading(line) || isUnmarkedDirection(line) || /^[[(]/.test(line);
}

/** The end of `text`, and any stage direction after it, such as the role's own entrance. */
function buildCue(speaker: string, text: string): string {
  const cueLines = [extractEndExcerpt(text), FINAL_DIRECTION.exec(text)?.[0]];
  return formatSpeechCue(speaker, cueLines.filter(Boolean).join('\n'));
}

/** The other roles' speeches are numbered too, so only a continued speech follows in sequence. */
function* addRoleCards(
  speeches: Speech[],
  { role, partSize = 'auto' }: ParseOptions,
  result: ResultBuilder,
): Steps<void> {
  let sequenceNumber = 0;
  for (const [index, speech] of speeches.entries()) {
    const { speaker, startIndex, endIndex } = speech;
    sequenceNumber += 1;
    if (speaker !== role) continue;

    const previousSpeech = speech.isSceneStart ? undefined : speeches[index - 1];
    let front = previousSpeech
      ? buildCue(previousSpeech.speaker, previousSpeech.text)
      : OPENING_FRONT;
    for (const part of splitIntoParts(speech.text, partSize)) {
      const back = part.trim();
      if (removeStageDirections(back) === '') continue;
      result.addCard({ front, back, sequenceNumber, lineRange: { startIndex, endIndex } }, [
        speech,
      ]);
      front = formatSpeechCue(speaker, extractEndExcerpt(back));
      sequenceNumber += 1;
      yield getProgress('cards', index / speeches.length);
    }
  }
}

/**
 * Adds the speeches of `options.role` as cards, and none if the script lacks that role. Everything
 * from the first heading, direction or speech on is structure.
 */
export function* addScriptCards(
  lines: string[],
  layout: ScriptLayout,
  options: ParseOptions,
  result: ResultBuilder,
): Steps<DetectedScript> {
  const speeches: Speech[] = [];
  for (const speech of readSpeeches(lines, layout)) {
    if (removeStageDirections(speech.text) !== '') speeches.push(speech);
    yield getProgress('outline', speech.endIndex / lines.length);
  }
  const startIndex = lines.findIndex(
    (line, index) => index === speeches[0]?.startIndex || isHeadingOrDirection(line),
  );
  result.markUsed({ startIndex, endIndex: lines.length });
  yield* addRoleCards(speeches, options, result);

  const roles = [...groupItems(speeches, ({ speaker }) => speaker)]
    .map(([name, { length }]) => ({ name, speechCount: length }))
    .sort((first, second) => second.speechCount - first.speechCount);
  return { roles, role: roles.find(({ name }) => name === options.role)?.name ?? null };
}
