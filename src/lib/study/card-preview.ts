import type { CardContent } from '@/lib/cards/card-content';
import { renderCard, type TextSegment } from '@/lib/cards/render-card';

/** A longer topic would push the prompt out of a truncated title. */
const MAX_INLINE_TOPIC_LENGTH = 20;

/** `caption` holds a topic that is too long to precede the prompt in `title`. */
type CardPreview = { caption: string; title: TextSegment[]; subtitle: TextSegment[] };

function buildSegments(text: string): TextSegment[] {
  return text === '' ? [] : [{ kind: 'text', text }];
}

/** Returns the lines of a list row: the topic, the prompt and the answer. */
export function buildCardPreview(card: CardContent): CardPreview {
  const { topic, prompt, answer, expectedText, isAnswerInline } = renderCard(card);
  const subtitle = isAnswerInline ? buildSegments(expectedText || card.back) : answer.segments;
  if (prompt.text === '') return { caption: '', title: buildSegments(topic), subtitle };
  if (topic === '' || topic.length > MAX_INLINE_TOPIC_LENGTH) {
    return { caption: topic, title: prompt.segments, subtitle };
  }
  return { caption: '', title: [...buildSegments(`${topic} · `), ...prompt.segments], subtitle };
}
