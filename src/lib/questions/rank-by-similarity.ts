import type { RenderedCard } from '@/lib/cards/render-card';
import { shuffleItems } from '@/lib/collection/shuffle-items';

import { classifyAnswer } from './answer-traits';

const WORD_SEPARATOR = /[\s.,;:?!()"]+/;
/** Shorter words are mostly articles and prepositions. */
const MIN_KEYWORD_LENGTH = 4;
const MAX_COMPARED_LENGTH = 160;
const ENDING_LENGTH = 2;

/** The score for each trait that two cards have in common. */
const TRAIT_WEIGHTS = [
  ['promptText', 6],
  ['shape', 6],
  ['isCloze', 2],
  ['topic', 2],
  ['promptStart', 1.5],
  ['answerStart', 1.5],
  ['answerEnding', 1],
  ['isCapitalized', 1],
] as const;

const LENGTH_WEIGHT = 4;
const KEYWORD_WEIGHT = 3;
/** Varies the options between attempts without promoting a dissimilar card. */
const JITTER_WEIGHT = 1;

type CardProfile = Record<(typeof TRAIT_WEIGHTS)[number][0], string | boolean> & {
  answerLength: number;
  keywords: Set<string>;
};

function splitWords(text: string): string[] {
  return text.slice(0, MAX_COMPARED_LENGTH).toLowerCase().split(WORD_SEPARATOR);
}

function buildProfile({ topic, prompt, expectedText, isAnswerInline }: RenderedCard): CardProfile {
  const promptWords = splitWords(prompt.text);
  const answerWords = splitWords(expectedText);
  const words = [...promptWords, ...answerWords];
  return {
    promptText: prompt.text,
    shape: classifyAnswer(expectedText),
    isCloze: isAnswerInline,
    topic,
    promptStart: promptWords[0] ?? '',
    answerStart: answerWords[0] ?? '',
    answerEnding: expectedText.slice(-ENDING_LENGTH),
    isCapitalized: expectedText.charAt(0) !== expectedText.charAt(0).toLowerCase(),
    answerLength: expectedText.length,
    keywords: new Set(words.filter((word) => word.length >= MIN_KEYWORD_LENGTH)),
  };
}

function scoreSimilarity(target: CardProfile, candidate: CardProfile): number {
  const traitScore = TRAIT_WEIGHTS.reduce(
    (score, [trait, weight]) => (target[trait] === candidate[trait] ? score + weight : score),
    0,
  );
  const lengths = [target.answerLength, candidate.answerLength];
  const lengthRatio = Math.min(...lengths) / Math.max(...lengths);
  const sharedKeywords = [...target.keywords].filter((word) => candidate.keywords.has(word));
  const keywordRatio = sharedKeywords.length / Math.max(1, target.keywords.size);
  return traitScore + LENGTH_WEIGHT * lengthRatio + KEYWORD_WEIGHT * Math.sqrt(keywordRatio);
}

/** Orders `candidates` by how plausible their answers are for `card`, the most plausible first. */
export function rankBySimilarity(
  card: RenderedCard,
  candidates: readonly RenderedCard[],
  seed: number,
): RenderedCard[] {
  const target = buildProfile(card);
  return shuffleItems(candidates, seed)
    .map((candidate, index) => {
      const jitter = (JITTER_WEIGHT * index) / candidates.length;
      return { candidate, score: scoreSimilarity(target, buildProfile(candidate)) + jitter };
    })
    .sort((first, second) => second.score - first.score)
    .map(({ candidate }) => candidate);
}
