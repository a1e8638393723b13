import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { MetricPanel } from '@/components/ui/content/MetricPanel';
import { Text } from '@/components/ui/content/Text';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { spacing } from '@/constants/theme';
import { useRuntime } from '@/hooks/runtime/use-runtime';

import { SummaryIllustration } from './SummaryIllustration';

type Props = ComponentProps<typeof MetricPanel> & {
  title: string;
  message: string;
  /** Defaults to `true`. Pass `false` after a poor result, which gets no birds and no vibration. */
  isCelebration?: boolean;
  /** Further panels under the metrics. */
  children?: ReactNode;
};

/** The scrolling body of a `Screen` at the end of a session. Its buttons belong in the footer. */
export function SessionSummary({
  title,
  message,
  metrics,
  isCelebration = true,
  children,
}: Props): ReactNode {
  const { haptics } = useRuntime().services;

  useEffect(() => {
    if (isCelebration) haptics.play('success');
    AccessibilityInfo.announceForAccessibility(title);
  }, [haptics, isCelebration, title]);

  return (
    <ScrollContent contentStyle={styles.content}>
      {isCelebration && <SummaryIllustration />}
      <View style={styles.labels}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text variant="secondary" isCentered>
          {message}
        </Text>
      </View>
      <MetricPanel metrics={metrics} />
      {children}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: spacing.lg },
  labels: { gap: spacing.xs, marginVertical: spacing.sm },
});
