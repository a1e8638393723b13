import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { DiscardDialog } from '@/components/ui/overlays/DiscardDialog';
import { spacing } from '@/constants/theme';
import type { CardSet } from '@/db/schema/library';
import type { CardForm } from '@/hooks/cards/use-card-form';

import { NoteFields } from './NoteFields';
import { NoteSummary } from './NoteSummary';

type Props = {
  title: string;
  form: CardForm;
  set?: CardSet;
  headerAction?: ReactNode;
  onSave: () => void;
  onSaveAndAdd?: () => void;
};

/** The screen for a new, saved or previewed card. It does not use the database. */
export function CardEditor({
  title,
  form,
  set,
  headerAction,
  onSave,
  onSaveAndAdd,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <Header title={title} backLabel={t('common.close')} fallbackHref={form.fallbackHref}>
          {headerAction}
        </Header>
      }
      footer={
        <View style={styles.buttons}>
          {onSaveAndAdd && (
            <Button
              label={t('cards.editor.saveAndAdd')}
              variant="secondary"
              onPress={onSaveAndAdd}
              style={styles.button}
            />
          )}
          <Button label={t('common.save')} onPress={onSave} style={styles.button} />
        </View>
      }
    >
      <ScrollContent>
        <NoteFields key={form.resetCount} form={form} />
        <NoteSummary note={form.note} set={set} />
      </ScrollContent>
      <DiscardDialog guard={form.leaveGuard} />
    </Screen>
  );
}

// The buttons size to their labels, since the longer one would wrap at half the width.
const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
