import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Star } from '@/components/ui/content/Star';
import { Text } from '@/components/ui/content/Text';
import { ListRow } from '@/components/ui/lists/ListRow';
import { moduleColors, spacing } from '@/constants/theme';
import type { BrewLog } from '@/db/schema/brew';
import { useLocale } from '@/hooks/ui/use-locale';
import { useViewport } from '@/hooks/ui/use-viewport';
import { formatDose, getMethodName, joinDetails } from '@/i18n/brew-text';

import { BrewerDrawing } from '../drawings/BrewerDrawing';

type Props = { log: BrewLog };

export function BrewLogRow({ log }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { isLargeText } = useViewport();
  const title = getMethodName(log.methodId);
  const dose = formatDose(log);
  const feedback = joinDetails(log.taste && t(`brew.feedback.tastes.${log.taste}`), log.note);
  const time = formatDate(log.brewedAt, 'time');
  const ratingLabel = log.rating !== null && t('brew.feedback.starCount', { count: log.rating });

  return (
    <ListRow
      aria-label={[title, dose, time, ratingLabel, feedback].filter(Boolean).join(', ')}
      title={title}
      subtitle={feedback ? `${dose}\n${feedback}` : dose}
      maxLineCount={3}
      leading={!isLargeText && <BrewerDrawing methodId={log.methodId} size={44} />}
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
      onPress={() => router.navigate({ pathname: '/brew/log/[logId]', params: { logId: log.id } })}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
