import type { CardContent, OcclusionBox } from './card-content';
import { decodeCloze, parseCloze, removeClozeMarks, splitClozeText, type ClozePart } from './cloze';

export const UNHINTED_BLANK_TEXT = '…';

/** The `text` of a `blank` is its hint or an ellipsis. A `highlight` is a revealed blank. */
export type TextSegment = { kind: 'text' | 'blank' | 'highlight'; text: string };

export type OcclusionMask = OcclusionBox & { state: 'covered' | 'asked' | 'revealed' };

export type CardSide = {
  /** The stored side that this one shows, which selects its speech language. */
  source: 'front' | 'back';
  segments: TextSegment[];
  /** `segments` as one string, with each blank in square brackets. */
  text: string;
  media: string[];
  /** Drawn over the first image of `media`. */
  masks: OcclusionMask[];
};

export type RenderedCard = {
  topic: string;
  prompt: CardSide;
  answer: CardSide;
  /** The text that the user must recall. It is empty when the answer is only media. */
  expectedText: string;
  /** `answer` repeats `prompt` with its blanks filled, so a reveal replaces the prompt. */
  isAnswerInline: boolean;
};

function buildSide(
  source: CardSide['source'],
  segments: TextSegment[],
  media: string[],
  masks: OcclusionMask[] = [],
): CardSide {
  const texts = segments.map(({ kind, text }) => (kind === 'blank' ? `[${text}]` : text));
  return { source, segments, text: texts.join(''), media, masks };
}

function buildTextSegments(text: string): TextSegment[] {
  return text === '' ? [] : [{ kind: 'text', text }];
}

export function isSideEmpty({ text, media }: CardSide): boolean {
  return text === '' && media.length === 0;
}

function renderTwoSidedCard(card: CardContent, shouldSwapSides: boolean): RenderedCard {
  const front = buildSide('front', buildTextSegments(card.front), card.frontMedia);
  const back = buildSide('back', buildTextSegments(card.back), card.backMedia);
  const isReversed = (card.kind === 'reverse') !== shouldSwapSides && !isSideEmpty(back);
  const [prompt, answer] = isReversed ? [back, front] : [front, back];
  return { topic: card.topic, prompt, answer, expectedText: answer.text, isAnswerInline: false };
}

function renderClozeCard(card: CardContent): RenderedCard {
  const { text, deletions } = decodeCloze(card.front);
  const askedDeletions = deletions.filter(({ clozeNumber }) => clozeNumber === card.variant);
  const parts = splitClozeText({ text, deletions: askedDeletions });
  const isAsked = (part: ClozePart): boolean => part.kind === 'deletion';
  const promptSegments = parts.map((part): TextSegment =>
    part.kind === 'deletion'
      ? { kind: 'blank', text: part.hint || UNHINTED_BLANK_TEXT }
      : { kind: 'text', text: part.text },
  );
  const answerSegments = parts.map((part): TextSegment => ({
    kind: isAsked(part) ? 'highlight' : 'text',
    text: part.text,
  }));
  if (card.back !== '') answerSegments.push({ kind: 'text', text: `\n\n${card.back}` });

  return {
    topic: card.topic,
    prompt: buildSide('front', promptSegments, card.frontMedia),
    answer: buildSide('front', answerSegments, [...card.frontMedia, ...card.backMedia]),
    expectedText: parts
      .filter(isAsked)
      .map((part) => part.text)
      .join(', '),
    isAnswerInline: true,
  };
}

function renderOcclusionCard(card: CardContent): RenderedCard {
  const buildMasks = (askedState: OcclusionMask['state']): OcclusionMask[] =>
    card.occlusionBoxes.map((box) => ({
      ...box,
      state: box.variant === card.variant ? askedState : 'covered',
    }));
  const front = removeClozeMarks(card.front);
  const answerSegments = buildTextSegments([front, card.back].filter(Boolean).join('\n\n'));
  const answerMedia = [...card.frontMedia, ...card.backMedia];

  return {
    topic: card.topic,
    prompt: buildSide('front', buildTextSegments(front), card.frontMedia, buildMasks('asked')),
    answer: buildSide('front', answerSegments, answerMedia, buildMasks('revealed')),
    expectedText: '',
    isAnswerInline: true,
  };
}

/** Returns what every mode shows for `card`. Swap applies only to a card with two plain sides. */
export function renderCard(card: CardContent, shouldSwapSides: boolean = false): RenderedCard {
  switch (card.kind) {
    case 'basic':
    case 'reverse':
      return renderTwoSidedCard(card, shouldSwapSides);
    case 'cloze':
      return renderClozeCard(card);
    case 'occlusion':
      return renderOcclusionCard(card);
  }
}

/** Returns the stored `text` with every deletion highlighted, for editors and previews. */
export function renderNoteText(text: string): TextSegment[] {
  return parseCloze(text).map((part) => ({
    kind: part.kind === 'deletion' ? 'highlight' : 'text',
    text: part.text,
  }));
}
