import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/content/Badge';
import { ListRow } from '@/components/ui/lists/ListRow';
import { moduleColors } from '@/constants/theme';
import type { SetSummary } from '@/db/library/library-summary';
import { useViewport } from '@/hooks/ui/use-viewport';
import { formatExamCountdown } from '@/i18n/exam-labels';
import { i18n } from '@/i18n/i18n';
import { getDaysUntilExam } from '@/lib/study/exam-plan';

import { SetMenu } from './SetMenu';

/** Returns the card count, followed by an upcoming exam or else the chunk in progress. */
function describeSet(set: SetSummary, todayKey: string): string {
  const cardCountLabel = i18n.t('common.cardCount', { count: set.cardCount });
  if (set.examDate !== null && set.examDate >= todayKey) {
    return `${cardCountLabel} · ${formatExamCountdown(getDaysUntilExam(set.examDate, todayKey))}`;
  }
  return cardCountLabel;
}

type Props = { set: SetSummary; dueCount: number; todayKey: string };

export function SetRow({ set, dueCount, todayKey }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useViewport();
  const description = describeSet(set, todayKey);
  const dueLabel = dueCount > 0 ? t('library.dueCount', { count: dueCount }) : undefined;

  return (
    <SetMenu
      set={set}
      renderTrigger={(openMenu) => (
        <ListRow
          aria-label={[set.name, description, dueLabel].filter(Boolean).join(', ')}
          title={set.name}
          subtitle={description}
          maxLineCount={2}
          value={isLargeText ? dueLabel : undefined}
          trailing={
            !isLargeText && dueLabel && <Badge label={dueLabel} color={moduleColors.study} />
          }
          onPress={() => router.navigate({ pathname: '/sets/[setId]', params: { setId: set.id } })}
          onLongPress={openMenu}
          accessibilityActions={[{ name: 'longpress', label: t('library.set.options') }]}
          onAccessibilityAction={openMenu}
        />
      )}
    />
  );
}
