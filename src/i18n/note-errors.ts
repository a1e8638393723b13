import type { NoteContent } from '@/lib/cards/card-content';
import { decodeCloze } from '@/lib/cards/cloze';
import { MAX_BACK_LENGTH, MAX_FRONT_LENGTH, MAX_TOPIC_LENGTH } from '@/lib/limits';

import { i18n } from './i18n';
import { getLengthError } from './text-errors';

export type NoteErrors = { topic?: string; front?: string; back?: string };

/** `deletionCount` is the number of deletions that were written into `note.front`. */
export function getNoteErrors(note: NoteContent, deletionCount: number): NoteErrors {
  const hasUnreadableDeletion = decodeCloze(note.front).deletions.length < deletionCount;
  return {
    topic: getLengthError(note.topic, MAX_TOPIC_LENGTH),
    front: hasUnreadableDeletion
      ? i18n.t('cards.editor.unreadableBlank')
      : getLengthError(note.front, MAX_FRONT_LENGTH),
    back: getLengthError(note.back, MAX_BACK_LENGTH),
  };
}
