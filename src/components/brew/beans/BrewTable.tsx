import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowSurface } from '@/components/ui/lists/RowSurface';
import { SectionCaption } from '@/components/ui/lists/SectionCaption';
import { VirtualList } from '@/components/ui/lists/VirtualList';
import { spacing } from '@/constants/theme';
import { listBeanBrews } from '@/db/brew/bean-history';
import type { BrewLog } from '@/db/schema/brew';
import { useQuery } from '@/hooks/runtime/use-query';
import { useSetting } from '@/hooks/settings/use-settings';
import { useViewport } from '@/hooks/ui/use-viewport';
import { formatTemperature, getMethodName, joinDetails, MISSING_AMOUNT } from '@/i18n/brew-text';
import { i18n } from '@/i18n/i18n';
import { abbreviateGrindSetting } from '@/lib/brew/beans/grind-setting';
import type { UnitSystem } from '@/lib/brew/units';

import { BrewTableHeader } from './BrewTableHeader';
import { BrewTableRow } from './BrewTableRow';

const PAGE_SIZE = 40;
const MAX_GRIND_CELL_LENGTH = 5;

type Props = {
  beanId: string;
  methodId: string;
  bestLogId: string | undefined;
  /** Scrolls above the table. */
  children: ReactNode;
};

/** Names the variables that have no column. Consecutive brews that share them form one table. */
function formatCaption(log: BrewLog, unitSystem: UnitSystem): string {
  return joinDetails(
    getMethodName(log.methodId),
    log.recipeName,
    i18n.t('brew.dose', { coffeeG: log.coffeeG, ratio: log.ratio }),
    log.tempC === null ? null : formatTemperature(log.tempC, unitSystem),
  );
}

export function BrewTable({ beanId, methodId, bestLogId, children }: Props): ReactNode {
  const unitSystem = useSetting('units');
  const { isLargeText } = useViewport();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const logs = useQuery(listBeanBrews, beanId, methodId, limit);
  const referenceGrind = logs.find((log) => log.grindSetting !== null)?.grindSetting ?? '';
  const formatGrind = ({ grindSetting }: BrewLog): string =>
    abbreviateGrindSetting(grindSetting ?? MISSING_AMOUNT, referenceGrind);
  const hasGrindColumn = logs.every((log) => formatGrind(log).length <= MAX_GRIND_CELL_LENGTH);

  function renderLog(log: BrewLog, index: number): ReactElement {
    const caption = formatCaption(log, unitSystem);
    const isInGroup = (neighbor: BrewLog | undefined): boolean =>
      neighbor !== undefined && formatCaption(neighbor, unitSystem) === caption;
    const isFirst = !isInGroup(logs[index - 1]);
    const isLast = !isInGroup(logs[index + 1]);
    const hasColumnHeader = isFirst && !isLargeText;

    return (
      <View style={isLast && styles.lastOfGroup}>
        {isFirst && <SectionCaption title={caption} />}
        {hasColumnHeader && (
          <RowSurface isFirst isLast={false}>
            <BrewTableHeader hasGrindColumn={hasGrindColumn} />
          </RowSurface>
        )}
        <RowSurface isFirst={isFirst && !hasColumnHeader} isLast={isLast}>
          <BrewTableRow
            log={log}
            isBest={log.id === bestLogId}
            grindText={formatGrind(log)}
            hasGrindColumn={hasGrindColumn}
          />
        </RowSurface>
      </View>
    );
  }

  return (
    <VirtualList
      data={logs}
      onEndReached={() => setLimit(logs.length + PAGE_SIZE)}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      renderItem={({ item, index }) => renderLog(item, index)}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  lastOfGroup: { paddingBottom: spacing.sm },
});
