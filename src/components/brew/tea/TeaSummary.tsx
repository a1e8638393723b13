import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerRow } from '@/components/ui/lists/PickerRow';
import { icons } from '@/constants/icons';
import type { TeaSelection } from '@/hooks/brew/use-tea-selection';
import { formatSeconds } from '@/i18n/brew-text';
import { countInfusions, getTeaType, listInfusions, TEA_TYPES } from '@/lib/brew/tea';

import { GAIWAN_ARTWORK, TEAPOT_ARTWORK } from '../drawings/artwork';
import { LineDrawing } from '../drawings/LineDrawing';
import { SummaryPanel } from '../SummaryPanel';

type Props = { selection: TeaSelection };

export function TeaSummary({ selection }: Props): ReactNode {
  const { t } = useTranslation();
  const { profile, customTea, customTeas } = selection;
  const teaType = getTeaType(profile.teaId);

  function selectTea(selectedId: string): void {
    const selectedType = TEA_TYPES.find(({ id }) => id === selectedId);
    if (selectedType) selection.selectType(selectedType.id);
    else selection.selectCustomTea(selectedId);
  }

  function describeSchedule(): string {
    return t('brew.tea.gongfuSchedule', {
      total: countInfusions(profile),
      first: formatSeconds(profile.steepSec),
      last: formatSeconds(listInfusions(profile).at(-1)?.durationSec ?? profile.steepSec),
    });
  }

  return (
    <SummaryPanel
      renderDrawing={(size) => (
        <LineDrawing
          artwork={profile.style === 'gongfu' ? GAIWAN_ARTWORK : TEAPOT_ARTWORK}
          size={size}
          color={teaType.color}
        />
      )}
      title={customTea?.name ?? teaType.flavor}
      details={[profile.style === 'gongfu' ? describeSchedule() : teaType.tip]}
    >
      <PickerRow
        label={t('brew.tea.type')}
        symbol={icons.leaf}
        options={[...customTeas, ...TEA_TYPES].map(({ id, name }) => ({ label: name, value: id }))}
        value={customTea?.id ?? teaType.id}
        onChange={selectTea}
      />
    </SummaryPanel>
  );
}
