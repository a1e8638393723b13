import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Star } from '@/components/ui/content/Star';
import { Text } from '@/components/ui/content/Text';
import { ListRow } from '@/components/ui/lists/ListRow';
import { moduleColors, spacing } from '@/constants/theme';
import { findBean } from '@/db/brew/beans';
import type { BrewLog } from '@/db/schema/brew';
import { useQuery } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { useViewport } from '@/hooks/ui/use-viewport';
import { formatDoseAndTime, getMethodName, joinDetails } from '@/i18n/brew-text';

import { openBrewLog } from '../brew-navigation';
import { BrewerDrawing } from '../drawings/BrewerDrawing';

type Props = { log: BrewLog };

export function BrewLogRow({ log }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { isCompact, isLargeText } = useViewport();
  const bean = useQuery(findBean, log.beanId);
  const title = getMethodName(log.methodId);
  const feedback = joinDetails(log.taste && t(`brew.feedback.tastes.${log.taste}`), log.note);
  const lines = [
    joinDetails(log.recipeName, bean?.name),
    joinDetails(formatDoseAndTime(log), log.grindSetting),
    feedback,
  ];
  const time = locale.formatDate(log.brewedAt, 'time');
  const ratingLabel = log.rating !== null && t('brew.feedback.starCount', { count: log.rating });

  return (
    <ListRow
      aria-label={[title, time, ratingLabel, ...lines].filter(Boolean).join(', ')}
      title={title}
      subtitle={lines.filter(Boolean).join('\n')}
      maxLineCount={4}
      leading={!isCompact && !isLargeText && <BrewerDrawing methodId={log.methodId} size={44} />}
      trailing={
        <View style={styles.trailing}>
          <Text variant="footnote" maxFontSizeMultiplier={1.3}>
            {time}
          </Text>
          {log.rating !== null && (
            <View style={styles.rating}>
              <Star isFilled size={14} />
              <Text variant="caption" color={moduleColors.brew}>
                {log.rating}
              </Text>
            </View>
          )}
        </View>
      }
      hasChevron={false}
      onPress={() => openBrewLog(log.id)}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
