import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Star } from '@/components/ui/content/Star';
import { Text } from '@/components/ui/content/Text';
import { ListRow } from '@/components/ui/lists/ListRow';
import { Row } from '@/components/ui/lists/Row';
import { applyOpacity, colors, moduleColors, sizes } from '@/constants/theme';
import { fonts } from '@/constants/typography';
import type { BrewLog } from '@/db/schema/brew';
import { useTodayKey } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { useViewport } from '@/hooks/ui/use-viewport';
import { formatAmount, formatSeconds, joinDetails, MISSING_AMOUNT } from '@/i18n/brew-text';
import { isEspresso } from '@/lib/brew/recipe';
import { parseDayKey } from '@/lib/time/day-key';

import { openBrewLog } from '../brew-navigation';
import { tableStyles } from './table-styles';

type Props = {
  log: BrewLog;
  isBest: boolean;
  grindText: string;
  /** Without a column of its own, the grind setting is shown above the day. */
  hasGrindColumn: boolean;
};

/** One brew in columns, or as a list row at large text sizes. */
export function BrewTableRow({ log, isBest, grindText, hasGrindColumn }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { isCompact, isLargeText } = useViewport();
  const isToday = log.dayKey === useTodayKey();
  const day = isToday ? t('common.today') : locale.formatDate(parseDayKey(log.dayKey), 'monthDay');
  const time = log.durationSec === null ? null : formatSeconds(log.durationSec);
  const shotWeight = isEspresso(log.methodId) ? formatAmount(log.yieldMl, 'g') : null;
  const taste = log.taste && t(`brew.feedback.tastes.${log.taste}`);
  const rating = log.rating === null ? null : t('brew.feedback.starCount', { count: log.rating });
  const summary = joinDetails(
    log.grindSetting,
    time,
    shotWeight,
    taste,
    rating,
    isBest ? t('brew.beans.best') : null,
  );
  if (isLargeText)
    return <ListRow title={day} subtitle={summary} onPress={() => openBrewLog(log.id)} />;

  const cellProps = {
    variant: isCompact ? 'footnote' : 'secondary',
    color: colors.text,
    numberOfLines: 2,
  } as const;
  return (
    <Row
      aria-label={`${day}, ${summary}`}
      onPress={() => openBrewLog(log.id)}
      style={[tableStyles.row, styles.row, isBest && styles.best]}
    >
      {hasGrindColumn ? (
        <>
          <Text {...cellProps} style={tableStyles.day}>
            {day}
          </Text>
          <Text {...cellProps} style={[tableStyles.grind, styles.grind]}>
            {grindText}
          </Text>
        </>
      ) : (
        <View style={tableStyles.grindAndDay}>
          <Text {...cellProps} style={styles.grind}>
            {grindText}
          </Text>
          <Text variant="footnote">{day}</Text>
        </View>
      )}
      <View style={tableStyles.time}>
        <Text {...cellProps}>{time ?? MISSING_AMOUNT}</Text>
        {shotWeight !== null && <Text variant="footnote">{shotWeight}</Text>}
      </View>
      <Text
        {...cellProps}
        color={log.taste === 'balanced' ? colors.success : colors.text}
        style={tableStyles.taste}
      >
        {taste ?? MISSING_AMOUNT}
      </Text>
      <View style={tableStyles.rating}>
        {log.rating !== null && <Star isFilled size={14} />}
        <Text {...cellProps}>{log.rating}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.buttonHeight },
  best: { backgroundColor: applyOpacity(moduleColors.brew, 0.12) },
  grind: { fontFamily: fonts.bold },
});
