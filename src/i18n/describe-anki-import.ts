import { groupItems } from '@/lib/collection/group-items';
import type { AnkiFailure } from '@/lib/import/anki/anki-error';
import {
  MAX_ANKI_CARD_COUNT,
  MAX_ANKI_MEDIA_BYTES,
  MAX_COLLECTION_BYTES,
  MAX_PACKAGE_GIGABYTES,
} from '@/lib/import/anki/anki-limits';
import type { SkippedCards, SkippedMedia } from '@/lib/import/anki/types';
import { BYTES_PER_MEGABYTE, MAX_BACK_LENGTH, MAX_FRONT_LENGTH } from '@/lib/limits';

import { i18n } from './i18n';

/** Everything that was left out for one reason. `examples` are distinct fronts or file names. */
export type SkippedGroup = { title: string; advice: string; examples: string[] };

export function describeAnkiFailure(failure: AnkiFailure): { title: string; message: string } {
  return {
    title: i18n.t(`anki.failures.${failure}.title`),
    message: i18n.t(`anki.failures.${failure}.message`, {
      gigabytes: MAX_PACKAGE_GIGABYTES,
      megabytes: MAX_COLLECTION_BYTES / BYTES_PER_MEGABYTE,
      cardLimit: MAX_ANKI_CARD_COUNT,
    }),
  };
}

export function describeSkippedCards(skippedCards: SkippedCards[]): SkippedGroup[] {
  return [...groupItems(skippedCards, ({ reason }) => reason)].map(([reason, items]) => ({
    title: i18n.t(`anki.skippedCards.${reason}.title`, {
      count: items.reduce((total, { cardCount }) => total + cardCount, 0),
    }),
    advice: i18n.t(`anki.skippedCards.${reason}.advice`, {
      frontLimit: MAX_FRONT_LENGTH,
      backLimit: MAX_BACK_LENGTH,
    }),
    examples: [...new Set(items.map(({ excerpt }) => excerpt))].filter(Boolean),
  }));
}

export function describeSkippedMedia(skippedMedia: SkippedMedia[]): SkippedGroup[] {
  return [...groupItems(skippedMedia, ({ reason }) => reason)].map(([reason, items]) => ({
    title: i18n.t(`anki.skippedMedia.${reason}.title`, { count: items.length }),
    advice: i18n.t(`anki.skippedMedia.${reason}.advice`, {
      megabytes: MAX_ANKI_MEDIA_BYTES / BYTES_PER_MEGABYTE,
    }),
    examples: items.map(({ name }) => name),
  }));
}
