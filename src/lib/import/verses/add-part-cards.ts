import type { PartSize } from '@/lib/import/passages/part-sizes';
import { splitIntoParts } from '@/lib/import/passages/split-into-parts';
import type { Steps } from '@/lib/jobs/steps';

import { getTextWithMarker, type Line } from '../lines/line';
import type { LineStream } from '../lines/line-stream';
import { isTitleText } from '../lines/text-patterns';
import type { ResultBuilder } from '../result-builder';
import { getProgress } from '../steps';

/** "II.", "3" or "PART THE SECOND." between stanzas. */
const SECTION_MARK = /^(?:[IVXL]+|\d+|(?:PART|CANTO|BOOK) [A-Z\d ]+)\.?$/;
/** "THE TIGER", or the "HAMLET:" above a monologue. */
const UPPER_CASE_TITLE = /^(\p{Lu}[\p{Lu}\d '’-]{2,60})[.:]?$/u;

function endsBlock({ kind }: Line): boolean {
  return ['blank', 'heading', 'rule', 'link', 'end'].includes(kind);
}

/** Returns the first line if it names the text: in capitals, or alone above a fuller block. */
function findPlainTitle({ getLine, skipBlank }: LineStream): string | null {
  const firstText = getTextWithMarker(getLine(0));
  const nextText = getLine(skipBlank(1)).text;
  if (endsBlock(getLine(0)) || nextText === '' || SECTION_MARK.test(firstText)) return null;
  const [, upperCaseTitle] = UPPER_CASE_TITLE.exec(firstText) ?? [];
  if (upperCaseTitle && nextText !== nextText.toUpperCase()) return upperCaseTitle;

  const isAboveFullerBlock = !endsBlock(getLine(3)) || !isTitleText(nextText);
  return isTitleText(firstText) && getLine(1).kind === 'blank' && isAboveFullerBlock
    ? firstText
    : null;
}

function countLineBreaks(text: string): number {
  return text.split('\n').length - 1;
}

function* addBlockCards(
  blockLines: Line[],
  partSize: PartSize,
  result: ResultBuilder,
  progress: number,
): Steps<void> {
  const block = blockLines.map(getTextWithMarker).join('\n');
  if (block === '' || SECTION_MARK.test(block)) return blockLines.forEach(result.markUsed);

  // One entry per line of `block`. A code block or a display formula has several.
  const lines = blockLines.flatMap((line) => line.text.split('\n').map(() => line));
  let lineOffset = 0;
  for (const part of splitIntoParts(block, partSize)) {
    const back = part.trim();
    const partLines = lines.slice(lineOffset, lineOffset + countLineBreaks(part.trimEnd()) + 1);
    const startIndex = partLines[0]?.startIndex ?? 0;
    const lineRange = { startIndex, endIndex: partLines.at(-1)?.endIndex ?? startIndex };
    const sequenceNumber = result.cards.length + 1;
    if (back !== '') {
      result.addCard(
        { front: `Part ${sequenceNumber}`, back, sequenceNumber, lineRange },
        partLines,
      );
    }
    lineOffset += countLineBreaks(part);
    yield progress;
  }
}

/** Adds unnumbered text as "Part n" cards that keep their line breaks. Returns any plain title. */
export function* addPartCards(
  stream: LineStream,
  sourceLineCount: number,
  partSize: PartSize,
  result: ResultBuilder,
): Steps<string | null> {
  const title = findPlainTitle(stream);
  if (title !== null) result.markUsed(stream.getLine(0));

  let blockLines: Line[] = [];
  for (let index = title === null ? 0 : 1; ; index++) {
    const line = stream.getLine(index);
    if (!endsBlock(line)) {
      if (getTextWithMarker(line) !== '') blockLines.push(line);
      continue;
    }
    yield* addBlockCards(
      blockLines,
      partSize,
      result,
      getProgress('cards', index / sourceLineCount),
    );
    blockLines = [];
    if (line.kind === 'heading') result.markUsed(line);
    if (line.kind === 'end') return title;
  }
}
