import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { moduleColors } from '@/constants/theme';
import { useIsPro } from '@/hooks/use-pro';
import { useRuntime } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-settings';
import { resolveCueId } from '@/lib/sound/premium-sounds';
import type { TimerKind } from '@/lib/timer/timer-preferences';

import { AmbiencePickerRow } from './AmbiencePickerRow';
import { CuePickerRow } from './CuePickerRow';
import { timerIcons } from './timer-icons';

type Props = { timerKind: TimerKind; isTimerActive?: boolean; hasCuePreview?: boolean };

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
          symbol={timerIcons.speaker}
          titleColor={moduleColors[timerKind]}
          hasChevron={false}
          onPress={() => audio.playCue(cueId)}
        />
      )}
    </ListSection>
  );
}
