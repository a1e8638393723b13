import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { Chip } from '@/components/ui/buttons/Chip';
import { SegmentedControl } from '@/components/ui/inputs/SegmentedControl';
import { ListSection } from '@/components/ui/lists/ListSection';
import { SectionCaption } from '@/components/ui/lists/SectionCaption';
import { SwitchRow } from '@/components/ui/lists/SwitchRow';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { icons } from '@/constants/icons';
import { useUpdateDraft } from '@/hooks/import/use-import-stores';
import {
  assignColumnRole,
  COLUMN_ROLES,
  getColumnRole,
  swapAllSides,
  updateTableOptions,
} from '@/lib/import/draft/table-columns';
import type { DetectedTable, TableOptions as TableChanges } from '@/lib/import/types';

const MAX_LISTED_COLUMN_COUNT = 26;
const MAX_LABEL_LENGTH = 40;

type Props = { table: DetectedTable };

/** Switches the header row, chooses the role of each column, and swaps the sides of all cards. */
export function TableOptions({ table }: Props): ReactNode {
  const { t } = useTranslation();
  const updateDraft = useUpdateDraft();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { hasHeader, columnLabels, columns } = table;
  const labels = columnLabels
    .slice(0, MAX_LISTED_COLUMN_COUNT)
    .map(
      (label, index) =>
        label.slice(0, MAX_LABEL_LENGTH) || t('importNotes.options.column', { number: index + 1 }),
    );
  const roleOptions = COLUMN_ROLES.map((value) => ({
    value,
    label: t(`importNotes.options.roles.${value}`),
  }));

  function updateTable(changes: TableChanges): void {
    updateDraft((draft) => updateTableOptions(draft, changes));
  }

  return (
    <>
      <Chip
        label={t('importNotes.options.columns')}
        symbol={icons.table}
        onPress={() => setIsSheetOpen(true)}
      />
      {columns.backIndexes.length > 0 && (
        <Chip
          label={t('importNotes.options.swapAll')}
          symbol={icons.swap}
          onPress={() => updateDraft((draft) => swapAllSides(draft, columns))}
        />
      )}
      {isSheetOpen && (
        <Sheet title={t('importNotes.options.columns')} onClose={() => setIsSheetOpen(false)}>
          <ListSection>
            <SwitchRow
              title={t('importNotes.options.header')}
              isOn={hasHeader}
              onChange={(isOn) => updateTable({ hasHeader: isOn })}
            />
          </ListSection>
          {labels.map((label, index) => (
            <View key={index}>
              <SectionCaption title={label} />
              <SegmentedControl
                label={label}
                options={roleOptions}
                value={getColumnRole(columns, index)}
                onChange={(role) => updateTable({ columns: assignColumnRole(table, index, role) })}
              />
            </View>
          ))}
          <Button
            label={t('importNotes.options.showCards')}
            onPress={() => setIsSheetOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}
