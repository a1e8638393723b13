import type { MasteryCounts, MasteryLevel } from '@/lib/study/mastery';

import type { Part } from './parts';
import { getPassageKey, type PassageProgress } from './progress';
import type { Stage } from './stages';

/** A section joins up to this many parts, or this many smaller sections. */
const SECTION_SIZE = 5;

/** Part indexes. `endIndex` is exclusive. */
export type PartRange = { startIndex: number; endIndex: number };

export type PlanStep = PartRange & {
  kind: 'part' | 'join' | 'whole';
  masteryLevel: MasteryLevel;
  /** The stage at which the step opens. */
  stage: Stage;
  progress: PassageProgress | undefined;
};

export type Plan = {
  parts: Part[];
  /** Whether the parts form one text, as opposed to being unrelated cards. */
  isSequence: boolean;
  /** In the order of learning. The last one covers every part. */
  steps: PlanStep[];
  /** Every range with progress, including those that are no step, such as a recited chunk. */
  practicedSteps: PlanStep[];
};

/** Lists each section's own steps, followed by its join to the earlier sections of `range`. */
function listJoinedRanges({ startIndex, endIndex }: PartRange): PartRange[] {
  if (endIndex - startIndex === 1) return [{ startIndex, endIndex }];
  let sectionLength = 1;
  while (sectionLength * SECTION_SIZE < endIndex - startIndex) sectionLength *= SECTION_SIZE;

  const ranges: PartRange[] = [];
  for (let sectionStart = startIndex; sectionStart < endIndex; sectionStart += sectionLength) {
    const sectionEnd = Math.min(endIndex, sectionStart + sectionLength);
    ranges.push(...listJoinedRanges({ startIndex: sectionStart, endIndex: sectionEnd }));
    if (sectionStart > startIndex) ranges.push({ startIndex, endIndex: sectionEnd });
  }
  return ranges;
}

function getStepKind({ startIndex, endIndex }: PartRange, partCount: number): PlanStep['kind'] {
  if (endIndex - startIndex === 1) return 'part';
  return endIndex - startIndex === partCount ? 'whole' : 'join';
}

export function createStep(
  range: PartRange,
  partCount: number,
  progress?: PassageProgress,
): PlanStep {
  const kind = getStepKind(range, partCount);
  const practicedLevel = progress?.isPassed ? 'known' : 'learning';
  return {
    ...range,
    kind,
    masteryLevel: progress ? practicedLevel : 'new',
    stage: progress?.stage ?? (kind === 'part' ? 'read' : 'recite'),
    progress,
  };
}

/** Omits progress whose parts have since been reworded, reordered, moved or deleted. */
function listPracticedSteps(parts: Part[], progressRows: PassageProgress[]): PlanStep[] {
  const partIndexes = new Map(parts.map(({ card }, index) => [card.id, index]));
  return progressRows.flatMap((progress) => {
    const startIndex = partIndexes.get(progress.firstCardId);
    const lastIndex = partIndexes.get(progress.lastCardId);
    if (startIndex === undefined || lastIndex === undefined) return [];
    const endIndex = lastIndex + 1;
    if (getPassageKey(parts.slice(startIndex, endIndex)).checksum !== progress.checksum) return [];
    return createStep({ startIndex, endIndex }, parts.length, progress);
  });
}

export function getRangeKey({ startIndex, endIndex }: PartRange): string {
  return `${startIndex}-${endIndex}`;
}

function isTextPart({ card, prompt }: Part): boolean {
  return card.sequenceNumber !== null || (card.kind === 'basic' && prompt === null);
}

/** A join is known without a recitation of its own once a passage that contains it is known. */
function applyCoverage(step: PlanStep, practicedSteps: PlanStep[]): PlanStep {
  const isCovered =
    step.kind === 'join' &&
    practicedSteps.some(
      ({ masteryLevel, startIndex, endIndex }) =>
        masteryLevel === 'known' && startIndex <= step.startIndex && endIndex >= step.endIndex,
    );
  return isCovered ? { ...step, masteryLevel: 'known' } : step;
}

export function buildPlan(parts: Part[], progressRows: PassageProgress[]): Plan {
  const isSequence = parts.filter(isTextPart).length > parts.length / 2;
  const practicedSteps = listPracticedSteps(parts, progressRows);
  const stepsByRange = new Map(practicedSteps.map((step) => [getRangeKey(step), step]));
  const steps = listJoinedRanges({ startIndex: 0, endIndex: parts.length })
    .map((range) => stepsByRange.get(getRangeKey(range)) ?? createStep(range, parts.length))
    .filter(({ kind }) => isSequence || kind !== 'join')
    .map((step) => applyCoverage(step, practicedSteps));
  return { parts, isSequence, steps, practicedSteps };
}

/** Returns one step per part, at the index of that part. */
export function listPartSteps({ steps }: Plan): PlanStep[] {
  return steps.filter(({ kind }) => kind === 'part');
}

export function countWordsByMastery(plan: Plan): MasteryCounts {
  const counts = { new: 0, learning: 0, known: 0 };
  for (const { startIndex, masteryLevel } of listPartSteps(plan)) {
    counts[masteryLevel] += plan.parts[startIndex]?.wordCount ?? 0;
  }
  return counts;
}
