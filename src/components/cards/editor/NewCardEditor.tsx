import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { CardLimitDialog } from '@/components/pro/CardLimitDialog';
import { Button } from '@/components/ui/buttons/Button';
import { spacing } from '@/constants/theme';
import { type CardText } from '@/db/cards/cards';
import { insertCards } from '@/db/cards/insert-cards';
import type { CardSet } from '@/db/schema/library';
import { useCardForm } from '@/hooks/cards/use-card-form';
import { useRequirePro } from '@/hooks/pro/use-pro';
import { useRuntime } from '@/hooks/runtime/use-runtime';

import { CardEditor } from './CardEditor';

const EMPTY_CARD_TEXT: CardText = { front: '', back: '' };

type NextStep = 'close' | 'addAnother';

type Props = { set: CardSet };

export function NewCardEditor({ set }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit, showToast } = useRuntime();
  const requirePro = useRequirePro();
  const form = useCardForm(set.id, EMPTY_CARD_TEXT);
  const frontInputRef = useRef<TextInput>(null);
  const [blockedStep, setBlockedStep] = useState<NextStep | null>(null);

  function saveCard(nextStep: NextStep): void {
    const isSaved = form.submitDraft((cardText) => {
      const result = commit((transaction) => insertCards(transaction, set.id, [cardText]));
      if (!result.isCommitted && result.cause === 'cardLimit') setBlockedStep(nextStep);
      return result.isCommitted;
    });
    if (!isSaved) return;

    showToast({ message: t('setDetail.editor.added'), tone: 'success' });
    if (nextStep === 'close') {
      form.closeForm();
    } else {
      form.resetDraft();
      frontInputRef.current?.focus();
    }
  }

  return (
    <>
      <CardEditor
        subtitle={t('setDetail.editor.new')}
        setName={set.name}
        form={form}
        frontInputRef={frontInputRef}
        footer={
          <View style={styles.buttons}>
            <Button
              label={t('setDetail.editor.saveAndAdd')}
              variant="secondary"
              onPress={() => saveCard('addAnother')}
              style={styles.button}
            />
            <Button
              label={t('common.save')}
              onPress={() => saveCard('close')}
              style={styles.button}
            />
          </View>
        }
      />
      {blockedStep && (
        <CardLimitDialog
          addedCount={1}
          onOpenPaywall={() => requirePro('cardLimit', () => saveCard(blockedStep))}
          onClose={() => setBlockedStep(null)}
        />
      )}
    </>
  );
}

// The buttons size to their labels, since the longer one would wrap at half the width.
const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
