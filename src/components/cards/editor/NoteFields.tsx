import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import type { CardForm } from '@/hooks/cards/use-card-form';
import type { ClozeText } from '@/lib/cards/cloze';
import type { TextRange } from '@/lib/cards/editor/cloze-words';
import { editClozeText } from '@/lib/cards/editor/edit-cloze-text';
import { toggleDeletion } from '@/lib/cards/editor/toggle-deletion';
import { isImageFile } from '@/lib/media/media-file-name';

import { ClozePicker } from './cloze/ClozePicker';
import { FieldPanel } from './FieldPanel';
import { PanelInput } from './PanelInput';
import { AddImageChip, SideMedia } from './SideMedia';
import { SideText } from './SideText';

type ActiveField = 'topic' | 'front' | 'cloze' | 'back' | null;

type Props = { form: CardForm };

export function NoteFields({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const { draft, initialDraft, note, errors, updateDraft } = form;
  const isNewNote = initialDraft.front === '' && initialDraft.frontMedia.length === 0;
  const [activeField, setActiveField] = useState<ActiveField>(isNewNote ? 'front' : null);
  const clozeText = { text: draft.front, deletions: draft.deletions };
  const hasAnswerOnFront = draft.deletions.length > 0 || draft.occlusionBoxes.length > 0;

  function updateFront({ text, deletions }: ClozeText): void {
    updateDraft({ front: text, deletions });
  }

  function toggleRange(range: TextRange): void {
    const savedText = { text: initialDraft.front, deletions: initialDraft.deletions };
    updateFront(toggleDeletion(clozeText, range, savedText));
  }

  function openClozePicker(selection: TextRange): void {
    // A selection can blank what a tap cannot, such as part of a word or of a formula.
    const selectedText = draft.front.slice(selection.start, selection.end);
    if (activeField === 'front' && selectedText.trim() !== '') toggleRange(selection);
    setActiveField('cloze');
  }

  return (
    <>
      <FieldPanel
        caption={t('cards.editor.topic')}
        isActive={activeField === 'topic'}
        error={errors.topic}
        radius={radii.control}
        style={styles.topic}
      >
        <PanelInput
          aria-label={t('cards.editor.topic')}
          placeholder={t('cards.editor.topicPlaceholder')}
          value={draft.topic}
          onChangeText={(topic) => updateDraft({ topic })}
          onFocus={() => setActiveField('topic')}
          returnKeyType="done"
          style={styles.topicInput}
        />
      </FieldPanel>

      <FieldPanel
        caption={t('cards.editor.front.label')}
        isActive={activeField === 'front' || activeField === 'cloze'}
        error={errors.front}
        style={styles.side}
      >
        {activeField === 'cloze' ? (
          <ClozePicker
            clozeText={clozeText}
            onToggleWord={toggleRange}
            onChangeDeletions={(deletions) => updateDraft({ deletions })}
            onClose={() => setActiveField(null)}
          />
        ) : (
          <SideText
            sideName="front"
            text={draft.front}
            storedText={note.front}
            isActive={activeField === 'front'}
            hasImage={draft.frontMedia.some(isImageFile)}
            onActivate={() => setActiveField('front')}
            onChangeText={(text) => updateFront(editClozeText(clozeText, text))}
            onOpenClozePicker={draft.occlusionBoxes.length === 0 ? openClozePicker : undefined}
          >
            <AddImageChip sideName="front" form={form} />
          </SideText>
        )}
        <SideMedia sideName="front" form={form} />
      </FieldPanel>

      <FieldPanel
        caption={t('cards.editor.back.label')}
        isActive={activeField === 'back'}
        error={errors.back}
        style={styles.side}
      >
        <SideText
          sideName="back"
          text={draft.back}
          storedText={note.back}
          isActive={activeField === 'back'}
          hasImage={draft.backMedia.some(isImageFile)}
          placeholder={hasAnswerOnFront ? t('cards.editor.extraPlaceholder') : undefined}
          onActivate={() => setActiveField('back')}
          onChangeText={(back) => updateDraft({ back })}
        >
          <AddImageChip sideName="back" form={form} />
        </SideText>
        <SideMedia sideName="back" form={form} />
      </FieldPanel>
    </>
  );
}

const styles = StyleSheet.create({
  topic: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  topicInput: { flex: 1 },
  side: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
});
