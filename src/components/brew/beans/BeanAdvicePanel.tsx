import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/ui/content/IconBadge';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { icons } from '@/constants/icons';
import { applyOpacity, moduleColors, spacing } from '@/constants/theme';
import type { BrewLog } from '@/db/schema/brew';
import { useSetting } from '@/hooks/settings/use-settings';
import { useViewport } from '@/hooks/ui/use-viewport';
import { describeBeanAdvice } from '@/i18n/brew-advice';

type Props = { history: BrewLog[] };

export function BeanAdvicePanel({ history }: Props): ReactNode {
  const { isLargeText } = useViewport();
  const { title, details } = describeBeanAdvice(history, useSetting('units'));
  return (
    <BlurSurface isPadded style={styles.panel}>
      {!isLargeText && <IconBadge symbol={icons.lightbulb} color={moduleColors.brew} size={40} />}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {details.map((detail) => (
          <Text key={detail} variant="footnote">
            {detail}
          </Text>
        ))}
      </View>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    borderColor: applyOpacity(moduleColors.brew, 0.5),
  },
  text: { flex: 1, gap: spacing.xxs },
});
