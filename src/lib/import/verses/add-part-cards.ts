import { getTextWithMarker, type Line } from '../lines/line';
import type { LineStream } from '../lines/line-stream';
import type { ResultBuilder } from '../result-builder';
import { getProgress, isStepEnd } from '../steps';
import type { Steps } from '../types';

function endsPart({ kind }: Line): boolean {
  return kind === 'blank' || kind === 'heading' || kind === 'rule' || kind === 'link';
}

/** Adds each block of unnumbered text as a "Part n" card that keeps its line breaks. */
export function* addPartCards(
  { getLine }: LineStream,
  sourceLineCount: number,
  result: ResultBuilder,
): Steps<void> {
  let partLines: Line[] = [];
  let partCount = 0;

  function addPart(): void {
    const startIndex = partLines[0]?.startIndex;
    const endIndex = partLines.at(-1)?.endIndex;
    if (startIndex === undefined || endIndex === undefined) return;
    partCount++;
    const back = partLines.map(getTextWithMarker).join('\n');
    const lineRange = { startIndex, endIndex };
    result.addCard(
      { front: `Part ${partCount}`, back, sequenceNumber: partCount, lineRange },
      partLines,
    );
    partLines = [];
  }

  for (let index = 0; getLine(index).kind !== 'end'; index++) {
    const line = getLine(index);
    if (line.kind === 'heading') result.markUsed(line);
    if (endsPart(line)) addPart();
    else if (getTextWithMarker(line) !== '') partLines.push(line);
    if (isStepEnd(index + 1)) yield getProgress('cards', index / sourceLineCount);
  }
  addPart();
}
