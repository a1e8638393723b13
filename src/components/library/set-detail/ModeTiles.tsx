import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFilteredStudyHref, getPracticeExamHref } from '@/components/study/study-links';
import { IconBadge } from '@/components/ui/content/IconBadge';
import { icons } from '@/constants/icons';
import { masteryColors, moduleColors } from '@/constants/theme';
import type { SetDetails } from '@/db/set-detail/set-details';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import type { ChunkChoice } from '@/hooks/study/use-chunk-choice';

import { ActionTiles } from './ActionTiles';

const BADGE_SIZE = 38;

type Props = { set: SetDetails; choice: ChunkChoice };

export function ModeTiles({ set, choice }: Props): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useRuntime();
  const params = { setId: set.id };

  function studyWeakCards(): void {
    if (set.counts.weak > 0) router.navigate(getFilteredStudyHref(params, 'weak'));
    else showToast({ message: t('setDetail.modes.noWeakCards') });
  }

  const tiles = [
    {
      label: t('setDetail.modes.adaptive'),
      icon: <IconBadge symbol={icons.graduationCap} color={moduleColors.study} size={BADGE_SIZE} />,
      onPress: () => choice.openChunk('/learn/[setId]'),
    },
    {
      label: t('setDetail.modes.practiceExam'),
      icon: <IconBadge symbol={icons.quiz} color={moduleColors.pacer} size={BADGE_SIZE} />,
      onPress: () => router.navigate(getPracticeExamHref(params)),
    },
    {
      label: t('setDetail.modes.memorization'),
      icon: <IconBadge symbol={icons.heart} color={moduleColors.ambience} size={BADGE_SIZE} />,
      onPress: () => router.navigate({ pathname: '/memorization/[setId]', params }),
    },
    {
      label: t('setDetail.modes.weak', { count: set.counts.weak }),
      icon: <IconBadge symbol={icons.target} color={masteryColors.learning} size={BADGE_SIZE} />,
      onPress: studyWeakCards,
    },
  ];
  return <ActionTiles tiles={tiles} />;
}
