import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { DayCaption } from '@/components/ui/lists/DayCaption';
import { RowSurface } from '@/components/ui/lists/RowSurface';
import { VirtualList } from '@/components/ui/lists/VirtualList';
import { spacing } from '@/constants/theme';
import { listBrewLogs } from '@/db/brew/brew-logs';
import { useQuery } from '@/hooks/runtime/use-query';

import { BrewLogRow } from './BrewLogRow';
import { BrewerDrawing } from '../drawings/BrewerDrawing';

const PAGE_SIZE = 40;

export function BrewLogList(): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const logs = useQuery(listBrewLogs, limit);

  return (
    <VirtualList
      data={logs}
      onEndReached={() => setLimit(logs.length + PAGE_SIZE)}
      renderItem={({ item: log, index }) => {
        const isFirstOfDay = logs[index - 1]?.dayKey !== log.dayKey;
        const isLastOfDay = logs[index + 1]?.dayKey !== log.dayKey;
        return (
          <View style={isLastOfDay && styles.lastOfDay}>
            {isFirstOfDay && <DayCaption dayKey={log.dayKey} />}
            <RowSurface isFirst={isFirstOfDay} isLast={isLastOfDay}>
              <BrewLogRow log={log} />
            </RowSurface>
          </View>
        );
      }}
      ListEmptyComponent={
        <EmptyState
          title={t('brew.log.empty.title')}
          message={t('brew.log.empty.message')}
          illustration={<BrewerDrawing methodId="chemex" size={64} />}
        >
          <Button label={t('brew.log.empty.action')} onPress={() => router.dismissTo('/brew')} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({ lastOfDay: { paddingBottom: spacing.md } });
