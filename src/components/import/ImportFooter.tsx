import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { icons } from '@/constants/icons';
import { usePreview, useUpdateDraft } from '@/hooks/import/use-import-stores';

import { SaveButton } from './SaveButton';

type Props = { hasText: boolean; onPaste: () => void; onSaved: (setId: string) => void };

/** The next step: Paste, the format that a text without cards needs, or Save. */
export function ImportFooter({ hasText, onPaste, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const updateDraft = useUpdateDraft();
  const { parsedDraft, entries } = usePreview();

  if (!hasText)
    return <Button label={t('importNotes.paste')} symbol={icons.paste} onPress={onPaste} />;
  if (parsedDraft.status === 'verseSuggested' && entries.length === 0) {
    return (
      <Button
        label={t('importNotes.verseSuggestion.action')}
        onPress={() => updateDraft((draft) => ({ ...draft, format: 'verse' }))}
      />
    );
  }
  return <SaveButton onSaved={onSaved} />;
}
