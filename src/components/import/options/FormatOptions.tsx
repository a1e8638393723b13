import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PartSizeOption } from '@/components/memorization/import/PartSizeOption';
import { RoleOption } from '@/components/memorization/import/RoleOption';
import { Chip } from '@/components/ui/buttons/Chip';
import { PickerRow } from '@/components/ui/lists/PickerRow';
import { icons } from '@/constants/icons';
import { moduleColors, spacing } from '@/constants/theme';
import { useDraft, usePreview, useUpdateDraft } from '@/hooks/import/use-import-stores';
import { selectSheet } from '@/lib/import/draft/notes';

import { TableOptions } from './TableOptions';

function SheetOption(): ReactNode {
  const { t } = useTranslation();
  const updateDraft = useUpdateDraft();
  const { sheets, sheetIndex } = useDraft(({ notes }) => notes);
  return (
    <PickerRow
      variant="chip"
      label={t('importNotes.options.sheet')}
      options={sheets.map(({ name }, index) => ({
        value: index,
        label: t('importNotes.options.sheetName', {
          name,
          number: index + 1,
          total: sheets.length,
        }),
      }))}
      value={sheetIndex}
      onChange={(index) => updateDraft((draft) => selectSheet(draft, index))}
    />
  );
}

const LIST_OPTION_SYMBOLS = {
  shouldSplitListItems: icons.scissors,
  shouldJoinListItems: icons.merge,
};

type ListOptionProps = { name: keyof typeof LIST_OPTION_SYMBOLS };

function ListOption({ name }: ListOptionProps): ReactNode {
  const { t } = useTranslation();
  const updateDraft = useUpdateDraft();
  const isEnabled = useDraft(({ parseOptions }) => parseOptions[name]);

  function toggleOption(): void {
    updateDraft((draft) => ({
      ...draft,
      parseOptions: { ...draft.parseOptions, [name]: !isEnabled },
    }));
  }

  return (
    <Chip
      label={t(`importNotes.options.${name}.${isEnabled ? 'disable' : 'enable'}`)}
      symbol={isEnabled ? icons.list : LIST_OPTION_SYMBOLS[name]}
      color={isEnabled ? undefined : moduleColors.study}
      onPress={toggleOption}
    />
  );
}

/** The chips that apply only to some notes. Each one edits the draft's `parseOptions` or `notes`. */
export function FormatOptions(): ReactNode {
  const { table, script, hasParts, canSplitListItems, canJoinListItems } = usePreview().parsedDraft;
  const hasSheets = useDraft(({ notes }) => notes.sheets.length > 0);
  const options = [
    hasSheets && <SheetOption key="sheet" />,
    table && <TableOptions key="table" table={table} />,
    canSplitListItems && <ListOption key="split" name="shouldSplitListItems" />,
    canJoinListItems && <ListOption key="join" name="shouldJoinListItems" />,
    script?.role && <RoleOption key="role" script={script} />,
    hasParts && <PartSizeOption key="partSize" isScript={script !== undefined} />,
  ].filter(Boolean);

  return options.length > 0 && <View style={styles.options}>{options}</View>;
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
    paddingBottom: spacing.sm,
  },
});
