import { i18n } from '@/i18n/i18n';
import type { NoteDraft } from '@/lib/cards/card-content';
import { removeClozeMarks } from '@/lib/cards/cloze';
import { getSpokenText } from '@/lib/cards/spoken-text';

/** Names `note` in a title or a label, without cloze or formula marks. */
export function describeFront({ front }: NoteDraft): string {
  return getSpokenText(removeClozeMarks(front)) || i18n.t('importNotes.entry.picture');
}
