import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { icons } from '@/constants/icons';
import { colors } from '@/constants/theme';
import type { Transaction } from '@/db/database';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useLocale } from '@/hooks/ui/use-locale';
import type { SessionTimerKind } from '@/lib/timer/timer-preferences';

type Props = {
  timerKind: SessionTimerKind;
  startedAt: number;
  correctionForm: ReactNode;
  deleteSession: (transaction: Transaction) => void;
  onClose: () => void;
};

/** Offers to correct or delete one saved session. Open while mounted. */
export function SessionMenu({
  timerKind,
  startedAt,
  correctionForm,
  deleteSession,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const { formatDate } = useLocale();
  const [action, setAction] = useState<'correct' | 'delete' | null>(null);

  function confirmDeletion(): void {
    commit(deleteSession);
    onClose();
  }

  if (action === 'correct')
    return (
      <Dialog title={t('timers.history.correct')} onClose={onClose}>
        {correctionForm}
      </Dialog>
    );
  if (action === 'delete') {
    return (
      <ConfirmationDialog
        title={t('timers.history.deleteTitle')}
        message={t(`timers.history.deleteMessages.${timerKind}`)}
        confirmLabel={t('timers.history.delete')}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet
      title={`${formatDate(startedAt, 'monthDay')}, ${formatDate(startedAt, 'time')}`}
      onClose={onClose}
    >
      <ListSection>
        <ListRow
          title={t('timers.history.correct')}
          symbol={icons.edit}
          hasChevron={false}
          onPress={() => setAction('correct')}
        />
        <ListRow
          title={t('timers.history.delete')}
          symbol={icons.trash}
          titleColor={colors.dangerText}
          hasChevron={false}
          onPress={() => setAction('delete')}
        />
      </ListSection>
    </Sheet>
  );
}
