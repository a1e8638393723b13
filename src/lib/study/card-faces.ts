import type { CardContent } from '@/lib/cards/card-content';
import {
  isSideEmpty,
  renderCard,
  type CardSide,
  type RenderedCard,
  type TextSegment,
} from '@/lib/cards/render-card';
import { splitQuizFront } from '@/lib/questions/parse-quiz';

import { extractFirstLetters } from './first-letters';
import type { StudyOptions } from './study-options';

/** What a card shows before or after its reveal. `context` stands above the stronger `main`. */
export type FaceContent = { context: CardSide | null; main: CardSide; isMasked: boolean };

type CardFaces = { front: FaceContent; back: FaceContent; prompt: CardSide };

function replaceSegments(side: CardSide, segments: TextSegment[]): CardSide {
  return { ...side, segments, text: segments.map(({ text }) => text).join('') };
}

function maskSide(side: CardSide): CardSide {
  return replaceSegments(side, [{ kind: 'text', text: extractFirstLetters(side.text) }]);
}

/** Fills each blank of `prompt` with the first letters of the same segment of `answer`. */
function maskBlanks(prompt: CardSide, answer: CardSide): CardSide {
  const segments = prompt.segments.map((segment, index) =>
    segment.kind === 'blank'
      ? { ...segment, text: extractFirstLetters(answer.segments[index]?.text ?? '') }
      : segment,
  );
  return replaceSegments(prompt, segments);
}

function buildFace(main: CardSide, context: CardSide | null = null): FaceContent {
  return { context, main, isMasked: false };
}

/** A quiz card has a blank line above its options and, as in every other mode, ignores Swap. */
function renderStudyCard(card: CardContent, shouldSwapSides: boolean): RenderedCard {
  const { stem, optionsText } = splitQuizFront(card);
  if (optionsText === '') return renderCard(card, shouldSwapSides);
  return renderCard({ ...card, front: `${stem}\n\n${optionsText}`.trim() });
}

/** Applies Swap and first-letter mode. A card with an empty back is masked on its front. */
export function buildCardFaces(
  card: CardContent,
  { shouldSwapSides, isFirstLetterMode }: StudyOptions,
): CardFaces {
  const { prompt, answer, isAnswerInline } = renderStudyCard(card, shouldSwapSides);
  if (isAnswerInline) {
    const front = buildFace(isFirstLetterMode ? maskBlanks(prompt, answer) : prompt);
    return { prompt, front, back: buildFace(answer) };
  }
  if (isFirstLetterMode && isSideEmpty(answer)) {
    const front = { context: null, main: maskSide(prompt), isMasked: true };
    return { prompt, front, back: buildFace(prompt) };
  }
  const front =
    isFirstLetterMode && answer.text !== ''
      ? { context: prompt, main: { ...maskSide(answer), media: [] }, isMasked: true }
      : buildFace(prompt);
  return { prompt, front, back: buildFace(answer, prompt) };
}
