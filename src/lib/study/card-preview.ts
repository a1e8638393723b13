import type { CardContent } from '@/lib/cards/card-content';
import { renderCard, type TextSegment } from '@/lib/cards/render-card';

/** Past either length, a topic would push the prompt out of a truncated title. */
const MAX_INLINE_TOPIC_LENGTH = 20;
const MAX_INLINE_TITLE_LENGTH = 48;

/** `caption` holds a topic that does not fit before the prompt in `title`. */
type CardPreview = {
  caption: string;
  title: TextSegment[];
  subtitle: TextSegment[];
  promptMedia: string[];
};

function buildSegments(text: string): TextSegment[] {
  return text === '' ? [] : [{ kind: 'text', text }];
}

/** Returns the lines of a list row: the topic, the prompt and the answer. */
export function buildCardPreview(card: CardContent): CardPreview {
  const { topic, prompt, answer, expectedText, isAnswerInline } = renderCard(card);
  const subtitle = isAnswerInline ? buildSegments(expectedText || card.back) : answer.segments;
  const preview = { caption: '', subtitle, promptMedia: prompt.media };
  if (prompt.text === '') return { ...preview, title: buildSegments(topic) };

  const fitsInline =
    topic.length <= MAX_INLINE_TOPIC_LENGTH &&
    topic.length + prompt.text.length <= MAX_INLINE_TITLE_LENGTH;
  if (topic === '' || !fitsInline) return { ...preview, caption: topic, title: prompt.segments };
  return { ...preview, title: [...buildSegments(`${topic} · `), ...prompt.segments] };
}
