import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlainCardText } from '@/components/cards/PlainCardText';
import { MasteryIcon } from '@/components/study/mastery/MasteryIcon';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import { icons } from '@/constants/icons';
import { colors, masteryColors, sizes, spacing } from '@/constants/theme';
import type { PlanPage } from '@/db/memorization/plan-page';
import { useViewport } from '@/hooks/ui/use-viewport';
import { getSpokenText } from '@/lib/cards/spoken-text';
import { getFirstLine } from '@/lib/memorization/parts';
import type { PlanStep } from '@/lib/memorization/plan';

import { StageChips } from './StageChips';
import { describeStep } from '../describe-step';

const ICON_SIZE = 22;
const SYMBOLS = { join: icons.link, whole: icons.flag };

type Props = { page: PlanPage; step: PlanStep; isExpanded: boolean; onPress: () => void };

export function StepRow({ page, step, isExpanded, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useViewport();
  const { kind, masteryLevel, progress } = step;
  const part = kind === 'part' ? page.parts[step.startIndex] : undefined;
  const question = page.isSequence ? undefined : part?.prompt?.text;
  const title = question || describeStep(page, step, t);
  const subtitle = progress?.resumeWordIndex
    ? t('memorize.plan.stoppedAt', { wordNumber: progress.resumeWordIndex + 1 })
    : part && getFirstLine(part);
  const percent = progress?.bestAccuracyPercent ?? null;
  const labels = [
    title,
    subtitle,
    t(`memorize.plan.levels.${masteryLevel}`),
    percent !== null && t('memorize.plan.best', { percent }),
  ];

  return (
    <View style={isExpanded && styles.expanded}>
      <Row
        aria-label={getSpokenText(labels.filter(Boolean).join(', '))}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={[styles.row, isExpanded && styles.rowAboveChips]}
      >
        {kind === 'part' ? (
          <MasteryIcon masteryLevel={masteryLevel} />
        ) : (
          <Icon symbol={SYMBOLS[kind]} size={ICON_SIZE} color={masteryColors[masteryLevel]} />
        )}
        <View style={styles.labels}>
          <PlainCardText text={title} variant="bodyStrong" numberOfLines={2} />
          {subtitle ? <PlainCardText text={subtitle} variant="footnote" numberOfLines={1} /> : null}
        </View>
        {percent !== null && <Text variant="footnote">{t('common.percent', { percent })}</Text>}
      </Row>
      {isExpanded && (
        <View style={[styles.chips, !isCompact && styles.indentedChips]}>
          <StageChips page={page} step={step} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  expanded: { backgroundColor: colors.sheen },
  row: { minHeight: sizes.touchTarget },
  rowAboveChips: { paddingBottom: spacing.xs },
  labels: { flex: 1, gap: spacing.xxs },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingBottom: spacing.sm,
  },
  indentedChips: { marginLeft: ICON_SIZE + spacing.md },
});
