import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardLimitDialog } from '@/components/pro/CardLimitDialog';
import { Text } from '@/components/ui/content/Text';
import { RowSurface } from '@/components/ui/lists/RowSurface';
import { VirtualList } from '@/components/ui/lists/VirtualList';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { spacing } from '@/constants/theme';
import type { TrashEntry } from '@/db/trash/trash-entries';
import { useRequirePro } from '@/hooks/pro/use-pro';
import { usePurgeTrash } from '@/hooks/trash/use-purge-trash';
import { useRestoreFromTrash } from '@/hooks/trash/use-restore-from-trash';
import { TRASH_RETENTION_DAYS } from '@/lib/trash/retention';

import { TrashRow } from './TrashRow';

type Props = { entries: TrashEntry[] };

export function TrashList({ entries }: Props): ReactNode {
  const { t } = useTranslation();
  const purgeEntries = usePurgeTrash();
  const requirePro = useRequirePro();
  const [entryToDelete, setEntryToDelete] = useState<TrashEntry | null>(null);
  const [blockedEntry, setBlockedEntry] = useState<TrashEntry | null>(null);
  const restoreEntry = useRestoreFromTrash(setBlockedEntry);

  function deleteEntry(entryId: string): void {
    setEntryToDelete(null);
    purgeEntries([entryId]);
  }

  return (
    <>
      <VirtualList
        data={entries}
        ListHeaderComponent={
          <Text variant="secondary" style={styles.introduction}>
            {t('trash.retention', { days: TRASH_RETENTION_DAYS })}
          </Text>
        }
        renderItem={({ item, index }) => (
          <RowSurface isFirst={index === 0} isLast={index === entries.length - 1}>
            <TrashRow
              entry={item}
              onRestore={() => restoreEntry(item)}
              onDelete={() => setEntryToDelete(item)}
            />
          </RowSurface>
        )}
      />
      {entryToDelete && (
        <ConfirmationDialog
          title={t('trash.deleteForever.title')}
          message={t(`trash.deleteForever.${entryToDelete.kind}`, {
            title: entryToDelete.title,
            parentName: entryToDelete.parentName ?? '',
            count: entryToDelete.cardCount,
          })}
          confirmLabel={t('trash.deleteForever.confirm')}
          isDestructive
          onConfirm={() => deleteEntry(entryToDelete.id)}
          onCancel={() => setEntryToDelete(null)}
        />
      )}
      {blockedEntry && (
        <CardLimitDialog
          addedCount={blockedEntry.cardCount}
          onOpenPaywall={() => requirePro('cardLimit', () => restoreEntry(blockedEntry))}
          onClose={() => setBlockedEntry(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { marginHorizontal: spacing.xs, marginBottom: spacing.lg },
});
