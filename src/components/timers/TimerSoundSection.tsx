import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { icons } from '@/constants/icons';
import { moduleColors } from '@/constants/theme';
import { useIsPro } from '@/hooks/pro/use-pro';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';
import { resolveCueId } from '@/lib/ambience/premium-sounds';
import type { SessionTimerKind } from '@/lib/timer/timer-preferences';

import { AmbiencePickerRow } from './AmbiencePickerRow';
import { CuePickerRow } from './CuePickerRow';

type Props = { timerKind: SessionTimerKind; hasCuePreview?: boolean };

export function TimerSoundSection({ timerKind, hasCuePreview = false }: Props): ReactNode {
  const { t } = useTranslation();
  const { audio } = useRuntime().services;
  const preferences = useSetting(timerKind);
  const updateSettings = useUpdateSettings();
  const cueId = resolveCueId(preferences.cueId, useIsPro());

  return (
    <ListSection>
      <CuePickerRow
        label={t(`sounds.cueLabels.${timerKind}`)}
        cueId={cueId}
        onChange={(nextCueId) =>
          updateSettings({ [timerKind]: { ...preferences, cueId: nextCueId } })
        }
      />
      <AmbiencePickerRow timerKind={timerKind} />
      {hasCuePreview && (
        <ListRow
          title={t('sounds.previewCue')}
          symbol={icons.speaker}
          titleColor={moduleColors[timerKind]}
          hasChevron={false}
          onPress={() => audio.playCue(cueId)}
        />
      )}
    </ListSection>
  );
}
