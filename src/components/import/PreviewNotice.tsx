import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/feedback/Notice';
import { icons } from '@/constants/icons';
import type { ImportDraft } from '@/hooks/import/use-import-draft';
import { MAX_IMPORT_CARD_COUNT } from '@/lib/limits';

import { FormatGuide } from './FormatGuide';

type Props = { draft: ImportDraft };

/** Tells the user what to do next for each status of the preview. */
export function PreviewNotice({
  draft: { input, preview, format, selectFormat },
}: Props): ReactNode {
  const { t } = useTranslation();

  switch (preview.status) {
    case 'blank':
      return (
        !input.notes.isSummarized && (
          <FormatGuide onLoadExample={() => input.replaceText(t('importNotes.example'))} />
        )
      );
    case 'tooManyCards':
      return (
        <Notice
          tone="error"
          title={t('importNotes.tooManyCards.title')}
          message={t('importNotes.tooManyCards.message', { limit: MAX_IMPORT_CARD_COUNT })}
        />
      );
    case 'verseSuggested':
      return (
        <Notice
          symbol={icons.lightbulb}
          title={t('importNotes.verseSuggestion.title')}
          message={t('importNotes.verseSuggestion.message')}
          action={{
            label: t('importNotes.verseSuggestion.action'),
            onPress: () => selectFormat('verse'),
          }}
        />
      );
    case 'noCards':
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
    case 'ready': {
      const count = [...preview.duplicateKeys].filter(
        (key) => !preview.excludedKeys.has(key),
      ).length;
      if (count === 0) return null;
      return (
        <Notice
          tone="warning"
          message={t('importNotes.duplicates.message', { count })}
          action={{
            label: t('importNotes.duplicates.action', { count }),
            onPress: preview.excludeDuplicates,
          }}
        />
      );
    }
  }
}
