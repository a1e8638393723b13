import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/feedback/Notice';
import { icons } from '@/constants/icons';
import { countPendingCards, findWaitReason } from '@/db/review/new-card-queue';
import { useQuery } from '@/hooks/runtime/use-query';
import { useSetting } from '@/hooks/settings/use-settings';

type Props = { setId: string | undefined; onAddCards: () => void };

/** Says how many cards wait to enter review and why. Renders nothing while none do. */
export function PendingCardsNotice({ setId, onAddCards }: Props): ReactNode {
  const { t } = useTranslation();
  const { newCardLimit } = useSetting('review');
  const pendingCount = useQuery(countPendingCards, setId);
  const waitReason = useQuery(findWaitReason, setId);
  if (!waitReason) return null;

  return (
    <Notice
      symbol={icons.clock}
      title={t('review.waiting.title', { count: pendingCount })}
      message={t(`review.waiting.${waitReason}`, { limit: newCardLimit })}
      action={{ label: t('review.waiting.add'), onPress: onAddCards }}
    />
  );
}
