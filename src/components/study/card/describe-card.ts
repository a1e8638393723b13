import { i18n } from '@/i18n/i18n';
import type { CardContent } from '@/lib/cards/card-content';
import { renderCard } from '@/lib/cards/render-card';
import { getSpokenText } from '@/lib/cards/spoken-text';
import { isImageFile } from '@/lib/media/media-file-name';

/** Names a side that has no text after its `media`. */
export function describeMedia(media: string[]): string {
  return i18n.t(media.some(isImageFile) ? 'study.card.image' : 'study.card.audio');
}

/** Names an answer that is not text. Returns an empty string when there is nothing to name. */
export function describeTextlessAnswer(card: CardContent): string {
  if (card.kind === 'occlusion') return i18n.t('study.card.occlusion', { boxNumber: card.variant });
  const { prompt, answer } = renderCard(card);
  if (answer.text !== '') return '';
  if (answer.media.length > 0) return describeMedia(answer.media);
  // Text without a back is learned by heart, so only a media front lacks an answer.
  return prompt.text === '' ? i18n.t('study.card.answerMissing') : '';
}

/** Returns the accessibility label of a list row that shows `card`, followed by `status`. */
export function describeCard(card: CardContent, status: string): string {
  const { topic, prompt, expectedText } = renderCard(card);
  const promptText = prompt.text || describeMedia(prompt.media);
  const answerText = expectedText || describeTextlessAnswer(card);
  return getSpokenText([topic, promptText, answerText, status].filter(Boolean).join(', '));
}
