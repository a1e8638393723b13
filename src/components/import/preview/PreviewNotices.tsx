import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/feedback/Notice';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import {
  useInclusionPredicate,
  usePreview,
  useUpdateDraft,
} from '@/hooks/import/use-import-stores';
import { countCards, excludeExisting } from '@/lib/import/draft/inclusion';

import { StatusNotice } from './StatusNotice';

/** What the user should know about the notes as a whole before saving them. */
export function PreviewNotices(): ReactNode {
  const { t } = useTranslation();
  const updateDraft = useUpdateDraft();
  const isIncluded = useInclusionPredicate();
  const { parsedDraft, entries } = usePreview();
  const { status, missingMediaCount = 0 } = parsedDraft;
  const existingEntries = entries.filter((entry) => entry.flag === 'existing' && isIncluded(entry));
  const existingCount = countCards(existingEntries);
  const hasStatusNotice = status !== 'ready' || entries.length === 0;
  if (!hasStatusNotice && existingCount === 0 && missingMediaCount === 0) return null;

  return (
    <View style={styles.notices}>
      {hasStatusNotice && <StatusNotice parsedDraft={parsedDraft} hasCards={entries.length > 0} />}
      {existingCount > 0 && (
        <Notice
          tone="warning"
          message={t('importNotes.existing.message', { count: existingCount })}
          action={{
            label: t('importNotes.existing.action', { count: existingCount }),
            onPress: () => updateDraft((draft) => excludeExisting(draft, existingEntries)),
          }}
        />
      )}
      {missingMediaCount > 0 && (
        <Notice
          symbol={icons.imageMissing}
          message={t('importNotes.missingMedia', { count: missingMediaCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.md, paddingBottom: spacing.md } });
