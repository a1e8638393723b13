import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { RowSurface } from '@/components/ui/lists/RowSurface';
import { VirtualList } from '@/components/ui/lists/VirtualList';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import type { PlanPage } from '@/db/memorization/plan-page';
import { getRangeKey } from '@/lib/memorization/plan';

import { StepRow } from './StepRow';
import { NoWordsState } from '../NoWordsState';

/** With more steps than this before the next one, all but `CONTEXT_STEP_COUNT` are collapsed. */
const MAX_EARLIER_STEP_COUNT = 6;
const CONTEXT_STEP_COUNT = 2;

type Props = { page: PlanPage; header: ReactNode };

export function StepList({ page, header }: Props): ReactNode {
  const { t } = useTranslation();
  const nextKey = page.nextStep && getRangeKey(page.nextStep);
  const [expandedKey, setExpandedKey] = useState(nextKey);
  const [isShowingAll, setIsShowingAll] = useState(false);
  const nextIndex = page.steps.findIndex(
    ({ startIndex, endIndex }) =>
      endIndex === page.nextStep?.endIndex && startIndex >= page.nextStep.startIndex,
  );
  const collapsedCount =
    isShowingAll || nextIndex <= MAX_EARLIER_STEP_COUNT ? 0 : nextIndex - CONTEXT_STEP_COUNT;
  const steps = page.steps.slice(collapsedCount);

  return (
    <VirtualList
      data={steps}
      keyExtractor={getRangeKey}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {collapsedCount > 0 && (
            <Button
              label={t('memorize.plan.showEarlier', { count: collapsedCount })}
              symbol={icons.chevronUp}
              variant="secondary"
              onPress={() => setIsShowingAll(true)}
            />
          )}
        </View>
      }
      ListEmptyComponent={<NoWordsState setId={page.setId} />}
      renderItem={({ item: step, index }) => {
        const key = getRangeKey(step);
        return (
          <RowSurface isFirst={index === 0} isLast={index === steps.length - 1}>
            <StepRow
              page={page}
              step={step}
              isExpanded={key === expandedKey}
              onPress={() => setExpandedKey(key === expandedKey ? undefined : key)}
            />
          </RowSurface>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.md } });
