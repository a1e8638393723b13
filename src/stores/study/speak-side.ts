import { findSet } from '@/db/library/sets';
import { i18n } from '@/i18n/i18n';
import { getLanguageName } from '@/i18n/language-names';
import type { CardSide } from '@/lib/cards/render-card';
import { getSpokenText } from '@/lib/cards/spoken-text';
import { replaceWithReadings } from '@/lib/cards/text-runs';
import type { SpeechResult } from '@/services/speech/speech';

import type { CoreRuntime } from '../core-runtime';

/** Furigana replace their kanji, whose reading a voice would have to guess. */
function buildUtterance({ segments }: CardSide): string {
  const texts = segments.map(({ kind, text }) => (kind === 'blank' ? '…' : text));
  return getSpokenText(replaceWithReadings(texts.join('')));
}

/**
 * Speaks `side` in the language that `setId` gives it, or else in the device's language. A missing
 * voice and a failure show a toast.
 */
export async function speakSide(
  { database, services, showToast }: CoreRuntime,
  setId: string,
  side: CardSide,
): Promise<SpeechResult> {
  const set = findSet(database, setId);
  const sideLanguage = side.source === 'front' ? set?.frontLanguage : set?.backLanguage;
  const languageTag = sideLanguage ?? services.device.getLocale().languageTag;
  const result = await services.speech.speakText(buildUtterance(side), languageTag);
  if (result === 'missingVoice' || result === 'failed') {
    const message = i18n.t(`study.speech.${result}`, { language: getLanguageName(languageTag) });
    showToast({ message, tone: 'error' });
  }
  return result;
}
