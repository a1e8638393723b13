import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/buttons/Chip';
import { ChoiceSheet } from '@/components/ui/overlays/ChoiceSheet';
import { icons } from '@/constants/icons';
import { useUpdateParseOptions } from '@/hooks/memorization/use-update-parse-options';
import type { DetectedScript } from '@/lib/import/types';

type Props = { script: DetectedScript };

/** A chip that shows the chosen role and opens the list of all roles. */
export function RoleOption({ script: { roles, role } }: Props): ReactNode {
  const { t } = useTranslation();
  const updateParseOptions = useUpdateParseOptions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectRole(name: string): void {
    setIsSheetOpen(false);
    updateParseOptions({ role: name });
  }

  return (
    <>
      <Chip
        label={role ?? t('memorize.script.allRoles')}
        symbol={role === null ? undefined : icons.masks}
        trailingSymbol={icons.chevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={t('memorize.script.question')}
          choices={roles.map(({ name, speechCount }) => ({
            id: name,
            title: name,
            subtitle: t('memorize.script.speechCount', { count: speechCount }),
          }))}
          selectedId={role ?? undefined}
          onSelect={selectRole}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
