import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { icons } from '@/constants/icons';
import { moduleColors, spacing } from '@/constants/theme';
import { updateBook, type Book } from '@/db/pacer/books';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';
import { formatElapsed } from '@/lib/time/format-duration';
import { getMsPerPage, suggestPace, type Pace } from '@/lib/timer/pacer';

type Props = { plannedPace: Pace; actualMsPerPage: number; book?: Book };

/** Compares the measured pace with the plan, and offers it for the next session. */
export function ActualPacePanel({ plannedPace, actualMsPerPage, book }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const preferences = useSetting('pacer');
  const updateSettings = useUpdateSettings();
  const pace = suggestPace(actualMsPerPage, plannedPace.pagesPerCue);
  const isSaved = getMsPerPage(pace) === getMsPerPage(book ?? preferences);

  function savePace(): void {
    if (book) commit((transaction) => updateBook(transaction, book.id, pace));
    else updateSettings({ pacer: { ...preferences, ...pace } });
  }

  return (
    <BlurSurface isPadded>
      <View style={styles.labels}>
        <Text variant="label" color={moduleColors.pacer}>
          {t('pacer.summary.realPace')}
        </Text>
        <Text variant="heading">
          {t('pacer.summary.pace', { count: pace.pagesPerCue, minutes: pace.minutesPerCue })}
        </Text>
        <Text variant="secondary">
          {t('pacer.summary.comparison', {
            actual: formatElapsed(actualMsPerPage),
            planned: formatElapsed(getMsPerPage(plannedPace)),
          })}
        </Text>
      </View>
      <Button
        label={t(isSaved ? 'pacer.summary.paceSaved' : 'pacer.summary.savePace')}
        symbol={isSaved ? icons.check : undefined}
        variant="secondary"
        isDisabled={isSaved}
        onPress={savePace}
      />
    </BlurSurface>
  );
}

const styles = StyleSheet.create({ labels: { gap: spacing.xs } });
