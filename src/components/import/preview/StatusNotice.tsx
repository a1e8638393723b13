import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RoleQuestion } from '@/components/memorization/import/RoleQuestion';
import { Text } from '@/components/ui/content/Text';
import { Notice } from '@/components/ui/feedback/Notice';
import { icons } from '@/constants/icons';
import { colors, spacing } from '@/constants/theme';
import { useUpdateDraft } from '@/hooks/import/use-import-stores';
import { useRouteRuntime } from '@/hooks/runtime/use-route-runtime';
import type { ParsedDraft } from '@/lib/import/draft/parse-draft';
import type { NoteFormat } from '@/lib/import/types';
import { MAX_IMPORT_CARD_COUNT } from '@/lib/limits';

type Props = { parsedDraft: ParsedDraft; hasCards: boolean };

/** Says what to do next when the notes gave no cards, or would suit another format. */
export function StatusNotice({
  parsedDraft: { status, format, script },
  hasCards,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { importPreviewStore } = useRouteRuntime();
  const updateDraft = useUpdateDraft();

  function selectFormat(nextFormat: NoteFormat): void {
    updateDraft((draft) => ({ ...draft, format: nextFormat }));
  }

  const verseAction = {
    label: t('importNotes.verseSuggestion.action'),
    onPress: () => selectFormat('verse'),
  };

  if (script?.role === null) return <RoleQuestion script={script} />;
  switch (status) {
    // The draft has text, so its first parse is still running.
    case 'blank':
      return (
        <View style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.text} />
          <Text variant="secondary">{t('importNotes.parsing')}</Text>
        </View>
      );
    case 'tooManyCards':
      return (
        <Notice
          tone="error"
          title={t('importNotes.tooManyCards.title')}
          message={t('importNotes.tooManyCards.message', { limit: MAX_IMPORT_CARD_COUNT })}
        />
      );
    case 'failed':
      return (
        <Notice
          tone="error"
          title={t('importNotes.parseFailed.title')}
          message={t('importNotes.parseFailed.message')}
          action={{
            label: t('importNotes.parseFailed.action'),
            onPress: () => void importPreviewStore.getState().refreshPreview(),
          }}
        />
      );
    case 'verseSuggested':
      return (
        <Notice
          symbol={icons.lightbulb}
          title={t('importNotes.verseSuggestion.title')}
          message={t('importNotes.verseSuggestion.message')}
          // Without cards, the footer offers this action.
          action={hasCards ? verseAction : undefined}
        />
      );
    case 'ready':
      return format === 'auto' ? (
        <Notice
          title={t('importNotes.noCards.title')}
          message={t('importNotes.noCards.autoMessage')}
        />
      ) : (
        <Notice
          title={t('importNotes.noCards.title')}
          message={t('importNotes.noCards.formatMessage', {
            formatName: t(`importNotes.format.${format}`),
          })}
          action={{ label: t('importNotes.noCards.action'), onPress: () => selectFormat('auto') }}
        />
      );
  }
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
