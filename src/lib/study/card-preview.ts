import type { CardContent } from '@/lib/cards/card-content';
import { renderCard, type TextSegment } from '@/lib/cards/render-card';

type CardPreview = { title: TextSegment[]; subtitle: TextSegment[] };

/** Returns the two lines of a list row: the topic with the prompt, and the answer. */
export function buildCardPreview(card: CardContent): CardPreview {
  const { topic, prompt, answer, expectedText, isAnswerInline } = renderCard(card);
  const topicText = topic !== '' && prompt.text !== '' ? `${topic} · ` : topic;
  const buildSegments = (text: string): TextSegment[] => (text ? [{ kind: 'text', text }] : []);
  return {
    title: [...buildSegments(topicText), ...prompt.segments],
    subtitle: isAnswerInline ? buildSegments(expectedText || card.back) : answer.segments,
  };
}
