import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerRow } from '@/components/ui/lists/PickerRow';
import { icons } from '@/constants/icons';
import type { TeaId } from '@/lib/brew/catalog';
import { TEA_TYPES, type TeaType } from '@/lib/brew/tea';

import { TEAPOT_ARTWORK } from '../drawings/artwork';
import { LineDrawing } from '../drawings/LineDrawing';
import { SummaryPanel } from '../SummaryPanel';

const TEA_OPTIONS = TEA_TYPES.map(({ id, name }) => ({ label: name, value: id }));

type Props = { teaType: TeaType; onSelect: (teaId: TeaId) => void };

export function TeaSummary({ teaType, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SummaryPanel
      renderDrawing={(size) => (
        <LineDrawing artwork={TEAPOT_ARTWORK} size={size} color={teaType.color} />
      )}
      title={teaType.flavor}
      details={[teaType.tip]}
    >
      <PickerRow
        label={t('brew.tea.type')}
        symbol={icons.leaf}
        options={TEA_OPTIONS}
        value={teaType.id}
        onChange={onSelect}
      />
    </SummaryPanel>
  );
}
