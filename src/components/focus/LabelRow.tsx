import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { Chip } from '@/components/ui/buttons/Chip';
import { ChipGroup } from '@/components/ui/buttons/ChipGroup';
import { TextField } from '@/components/ui/inputs/TextField';
import { ListRow } from '@/components/ui/lists/ListRow';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { icons } from '@/constants/icons';
import { listRecentLabels } from '@/db/focus/focus-sessions';
import { useQuery } from '@/hooks/runtime/use-query';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';
import { getLengthError } from '@/i18n/text-errors';
import { MAX_FOCUS_LABEL_LENGTH } from '@/lib/timer/timer-preferences';

type FormProps = {
  initialLabel: string;
  recentLabels: string[];
  onSubmit: (label: string | null) => void;
};

function LabelForm({ initialLabel, recentLabels, onSubmit }: FormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialLabel);
  const label = text.trim();
  const error = getLengthError(label, MAX_FOCUS_LABEL_LENGTH);

  function submitText(): void {
    if (!error) onSubmit(label || null);
  }

  return (
    <>
      <TextField
        label={t('focus.label.title')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        placeholder={t('focus.label.placeholder')}
        error={error}
        returnKeyType="done"
        autoFocus={recentLabels.length === 0}
        selectTextOnFocus
      />
      {recentLabels.length > 0 && (
        <ChipGroup label={t('focus.label.recent')}>
          {recentLabels.map((recentLabel) => (
            <Chip
              key={recentLabel}
              label={recentLabel}
              isSelected={recentLabel === label}
              onPress={() => onSubmit(recentLabel)}
            />
          ))}
        </ChipGroup>
      )}
      <ButtonRow>
        <Button label={t('focus.label.clear')} variant="secondary" onPress={() => onSubmit(null)} />
        <Button label={t('common.save')} onPress={submitText} />
      </ButtonRow>
    </>
  );
}

/** Shows and changes the label of the next session. */
export function LabelRow(): ReactNode {
  const { t } = useTranslation();
  const preferences = useSetting('focus');
  const updateSettings = useUpdateSettings();
  const recentLabels = useQuery(listRecentLabels);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function saveLabel(label: string | null): void {
    if (updateSettings({ focus: { ...preferences, label } })) setIsDialogOpen(false);
  }

  return (
    <>
      <ListRow
        title={t('focus.label.title')}
        symbol={icons.tag}
        value={preferences.label ?? t('focus.label.none')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog title={t('focus.label.dialogTitle')} onClose={() => setIsDialogOpen(false)}>
          <LabelForm
            initialLabel={preferences.label ?? ''}
            recentLabels={recentLabels}
            onSubmit={saveLabel}
          />
        </Dialog>
      )}
    </>
  );
}
