import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { icons } from '@/constants/icons';
import { moduleColors } from '@/constants/theme';
import { useIsPro } from '@/hooks/pro/use-pro';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting } from '@/hooks/settings/use-settings';
import { resolveCueId } from '@/lib/ambience/premium-sounds';
import type { SessionTimerKind } from '@/lib/timer/timer-preferences';

import { AmbiencePickerRow } from './AmbiencePickerRow';
import { CuePickerRow } from './CuePickerRow';

type Props = { timerKind: SessionTimerKind; isTimerActive?: boolean; hasCuePreview?: boolean };

export function TimerSoundSection({
  timerKind,
  isTimerActive = false,
  hasCuePreview = false,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { audio } = useRuntime().services;
  const cueId = resolveCueId(useSetting(timerKind).cueId, useIsPro());

  return (
    <ListSection>
      <CuePickerRow timerKind={timerKind} selectedCueId={cueId} />
      <AmbiencePickerRow timerKind={timerKind} isTimerActive={isTimerActive} />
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
