import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerRow } from '@/components/ui/lists/PickerRow';
import { useDraft } from '@/hooks/import/use-import-stores';
import { useUpdateParseOptions } from '@/hooks/memorization/use-update-parse-options';
import { PART_SIZES, type PartSize } from '@/lib/import/passages/part-sizes';
import type { ParseOptions } from '@/lib/import/types';

type Props = { isScript: boolean };

export function PartSizeOption({ isScript }: Props): ReactNode {
  const { t } = useTranslation();
  const updateParseOptions = useUpdateParseOptions();
  const parseOptions: ParseOptions = useDraft((draft) => draft.parseOptions);

  function describeSize(size: PartSize): string {
    if (typeof size === 'number') return t('memorize.partSize.lines', { count: size });
    return t(`memorize.partSize.${size === 'stanza' && isScript ? 'speech' : size}`);
  }

  return (
    <PickerRow<PartSize>
      variant="chip"
      label={t('memorize.partSize.label')}
      options={PART_SIZES.map((value) => ({ value, label: describeSize(value) }))}
      value={parseOptions.partSize ?? 'auto'}
      onChange={(partSize) => updateParseOptions({ partSize })}
    />
  );
}
