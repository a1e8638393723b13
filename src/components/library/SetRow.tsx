import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MasteryRing } from '@/components/study/mastery/MasteryRing';
import { Badge } from '@/components/ui/content/Badge';
import { Text } from '@/components/ui/content/Text';
import { ListRow } from '@/components/ui/lists/ListRow';
import { icons } from '@/constants/icons';
import { moduleColors, sizes } from '@/constants/theme';
import type { SetSummary } from '@/db/library/library-summary';
import { getMasteryCounts } from '@/db/study/card-filters';
import { useNameLineCount } from '@/hooks/library/use-name-line-count';
import { useQuery } from '@/hooks/runtime/use-query';
import { useViewport } from '@/hooks/ui/use-viewport';
import { formatExamCountdown } from '@/i18n/exam-labels';
import { i18n } from '@/i18n/i18n';
import { getDaysUntilExam } from '@/lib/study/exam-plan';
import { getKnownPercent } from '@/lib/study/mastery';

import type { ReorderTarget } from './ReorderSheet';
import { SetMenu } from './SetMenu';

/** The padding and the ring beside the labels. */
const RESERVED_WIDTH = 90;
const BADGE_WIDTH = 96;
/** A longer name needs the whole row, so its due count joins the subtitle. */
const MAX_BADGED_NAME_LENGTH = 30;

/** Returns the card count, followed by any upcoming exam. */
function describeSet(set: SetSummary, todayKey: string): string {
  const cardCountLabel = i18n.t('common.cardCount', { count: set.cardCount });
  if (set.examDate === null || set.examDate < todayKey) return cardCountLabel;
  return `${cardCountLabel} · ${formatExamCountdown(getDaysUntilExam(set.examDate, todayKey))}`;
}

type Props = {
  set: SetSummary;
  dueCount: number;
  todayKey: string;
  /** Omit it for the only set of a folder. */
  onReorder?: (target: ReorderTarget) => void;
};

export const SetRow = memo(function SetRow({
  set,
  dueCount,
  todayKey,
  onReorder,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useViewport();
  const counts = useQuery(getMasteryCounts, set.id);
  const percent = getKnownPercent(counts);
  const isStarted = counts.known + counts.learning > 0;
  const description = describeSet(set, todayKey);
  const dueLabel = dueCount > 0 && t('library.dueCount', { count: dueCount });
  const hasBadgeSpace = !isCompact && !isLargeText && set.name.length <= MAX_BADGED_NAME_LENGTH;
  const badgeLabel = hasBadgeSpace && dueLabel;
  const lineCount = useNameLineCount(set.name, RESERVED_WIDTH + (badgeLabel ? BADGE_WIDTH : 0));
  const knownLabel = isStarted && t('library.progress.known', { percent });

  const ring = (
    <MasteryRing counts={counts} diameter={sizes.touchTarget}>
      <Text variant="button" maxFontSizeMultiplier={1} style={styles.readout}>
        {isStarted ? t('common.percent', { percent }) : t('setDetail.filters.new')}
      </Text>
    </MasteryRing>
  );

  return (
    <SetMenu
      set={set}
      leadingActions={
        onReorder && [
          {
            label: t('library.set.reorder'),
            symbol: icons.reorder,
            onPress: () => onReorder({ kind: 'set', id: set.id }),
          },
        ]
      }
      renderTrigger={(openMenu) => (
        <ListRow
          aria-label={[set.name, description, knownLabel, dueLabel].filter(Boolean).join(', ')}
          leading={ring}
          title={set.name}
          subtitle={[description, !badgeLabel && dueLabel].filter(Boolean).join(' · ')}
          maxLineCount={lineCount}
          trailing={badgeLabel && <Badge label={badgeLabel} color={moduleColors.study} />}
          hasChevron={false}
          onPress={() => router.navigate({ pathname: '/sets/[setId]', params: { setId: set.id } })}
          onLongPress={openMenu}
          accessibilityActions={[{ name: 'longpress', label: t('library.set.options') }]}
          onAccessibilityAction={openMenu}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({ readout: { fontSize: 11, letterSpacing: -0.3 } });
