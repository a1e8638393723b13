import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/feedback/Notice';
import { icons } from '@/constants/icons';
import { useQuery } from '@/hooks/runtime/use-query';
import { useSetting } from '@/hooks/settings/use-settings';
import { useMixerStore } from '@/hooks/timers/use-timer-stores';
import { isChannelAudible } from '@/lib/ambience/channels';
import type { SessionTimerKind } from '@/lib/timer/timer-preferences';
import { listNamedMixes } from '@/stores/ambience/list-named-mixes';

import { AudioFailureNotice } from './AudioFailureNotice';

type Props = { timerKind: SessionTimerKind };

/** Appears when the ambience that a running timer names cannot be heard. */
export function SilentAmbienceNotice({ timerKind }: Props): ReactNode {
  const { t } = useTranslation();
  const { ambienceId, mixId } = useSetting(timerKind);
  const hasMix = useQuery(listNamedMixes).some(({ id }) => id === mixId);
  const channel = useMixerStore((state) => state.channels[timerKind]);
  const playTimerAmbience = useMixerStore((state) => state.playTimerAmbience);

  if ((!ambienceId && !hasMix) || isChannelAudible(channel)) return null;
  if (channel.status === 'failed')
    return <AudioFailureNotice onRetry={() => playTimerAmbience(timerKind)} />;
  return (
    <Notice
      symbol={icons.speakerOff}
      message={t(`sounds.silent.${channel.status}`)}
      action={{ label: t('sounds.silent.action'), onPress: () => playTimerAmbience(timerKind) }}
    />
  );
}
