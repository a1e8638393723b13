import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { icons } from '@/constants/icons';
import { usePreview, useUpdateDraft } from '@/hooks/import/use-import-stores';
import { useOpenNoteEditor } from '@/hooks/import/use-open-note-editor';
import { joinNoteToPrevious, removeCorrection, replaceNote } from '@/lib/import/draft/corrections';
import type { ImportDraft } from '@/lib/import/draft/import-draft';
import {
  canJoinNotes,
  canSwapSides,
  listSplitOffsets,
  splitNote,
  swapSides,
} from '@/lib/import/draft/note-edits';

import { describeFront } from './describe-front';
import { SplitChoices } from './SplitChoices';

type Props = { entryKey: string; onClose: () => void };

/** The corrections that apply to one previewed card. */
export function EntryMenu({ entryKey, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const updateDraft = useUpdateDraft();
  const openNoteEditor = useOpenNoteEditor();
  const { entries } = usePreview();
  const [isSplitting, setIsSplitting] = useState(false);
  const index = entries.findIndex(({ key }) => key === entryKey);
  const entry = entries[index];
  const previousEntry = entries[index - 1];
  if (!entry) return null;
  const { note, group, flag } = entry;

  function applyCorrection(update: (draft: ImportDraft) => ImportDraft): void {
    onClose();
    updateDraft(update);
  }

  if (isSplitting) {
    return (
      <Sheet key="split" title={t('importNotes.entry.splitTitle')} onClose={onClose}>
        <SplitChoices
          back={note.back}
          onSplit={(offset) =>
            applyCorrection((draft) => replaceNote(draft, entry, splitNote(note, offset)))
          }
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={describeFront(note)} onClose={onClose}>
      <ListSection>
        <ListRow
          title={t(`importNotes.entry.${flag === 'noAnswer' ? 'addAnswer' : 'edit'}`)}
          symbol={icons.edit}
          onPress={() => {
            onClose();
            openNoteEditor(entry, note);
          }}
        />
        {canSwapSides(note) && (
          <ListRow
            title={t('importNotes.entry.swap')}
            symbol={icons.swap}
            hasChevron={false}
            onPress={() => applyCorrection((draft) => replaceNote(draft, entry, [swapSides(note)]))}
          />
        )}
        {listSplitOffsets(note.back).length > 0 && (
          <ListRow
            title={t('importNotes.entry.split')}
            symbol={icons.scissors}
            onPress={() => setIsSplitting(true)}
          />
        )}
        {previousEntry && canJoinNotes(previousEntry.note, note) && (
          <ListRow
            title={t('importNotes.entry.join')}
            subtitle={describeFront(previousEntry.note)}
            maxLineCount={2}
            symbol={icons.merge}
            hasChevron={false}
            onPress={() =>
              applyCorrection((draft) => joinNoteToPrevious(draft, previousEntry, entry))
            }
          />
        )}
        {group.isCorrected && (
          <ListRow
            title={t('importNotes.entry.revert')}
            symbol={icons.undo}
            hasChevron={false}
            onPress={() => applyCorrection((draft) => removeCorrection(draft, group.sourceKeys))}
          />
        )}
      </ListSection>
    </Sheet>
  );
}
