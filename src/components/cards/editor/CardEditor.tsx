import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { TextField } from '@/components/ui/inputs/TextField';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import { DiscardDialog } from '@/components/ui/overlays/DiscardDialog';
import { spacing } from '@/constants/theme';
import type { CardForm } from '@/hooks/cards/use-card-form';

type Props = {
  setName: string;
  subtitle: string;
  form: CardForm;
  footer: ReactNode;
  headerAction?: ReactNode;
  frontInputRef?: Ref<TextInput>;
};

/** The screen layout that adding and editing a card share. */
export function CardEditor({
  setName,
  subtitle,
  form,
  footer,
  headerAction,
  frontInputRef,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <SessionHeader title={setName} subtitle={subtitle} onClose={form.requestClose}>
          {headerAction}
        </SessionHeader>
      }
      footer={footer}
    >
      <ScrollContent contentStyle={styles.content}>
        <TextField
          ref={frontInputRef}
          label={t('setDetail.editor.front')}
          placeholder={t('setDetail.editor.frontPlaceholder')}
          value={form.draft.front}
          onChangeText={(front) => form.updateDraft({ front })}
          error={form.errors.front}
          autoFocus={form.draft.front === ''}
          multiline
          style={styles.frontInput}
        />
        <TextField
          label={t('setDetail.editor.back')}
          placeholder={t('setDetail.editor.backPlaceholder')}
          value={form.draft.back}
          onChangeText={(back) => form.updateDraft({ back })}
          error={form.errors.back}
          multiline
          style={styles.backInput}
        />
      </ScrollContent>
      <DiscardDialog guard={form.leaveGuard} />
    </Screen>
  );
}

// Past `maxHeight` a field scrolls, which keeps its error in view.
const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  frontInput: { minHeight: 104, maxHeight: 180 },
  backInput: { minHeight: 152, maxHeight: 280 },
});
