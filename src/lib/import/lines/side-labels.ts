/** With fewer, "Front" and "Back" can be the sections of notes on anatomy. */
const MIN_CARD_COUNT = 3;

/** "Front", "## Back" or "**FRONT:**" alone on a line, capturing "Front". */
const SIDE_LABEL = /^[#* ]{0,9}(?:(front)|back)[:* ]{0,5}$/i;

/** Returns whether `sourceLines` are cards whose sides each stand below a line "Front" or "Back". */
export function hasSideLabels(sourceLines: string[]): boolean {
  const labels = sourceLines.flatMap((source) => {
    const match = SIDE_LABEL.exec(source);
    return match ? { isFront: match[1] !== undefined } : [];
  });
  return (
    labels.length >= 2 * MIN_CARD_COUNT &&
    labels.every(({ isFront }, index) => isFront === (index % 2 === 0))
  );
}

/** Rewrites "Front" and "Back" as the heading of a question and the label of its answer. */
export function convertSideLabel(source: string): string {
  const match = SIDE_LABEL.exec(source);
  if (!match) return source;
  return match[1] ? '###### Question:' : 'Answer:';
}
