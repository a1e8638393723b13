import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/content/Badge';
import { IconBadge } from '@/components/ui/content/IconBadge';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import type { IconSymbol } from '@/constants/icons';
import { spacing } from '@/constants/theme';

type Props = {
  title: string;
  tips: readonly string[];
  symbol: IconSymbol;
  color: string;
  isProFeature?: boolean;
};

export function GuideTopic({ title, tips, symbol, color, isProFeature }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <BlurSurface isPadded style={styles.panel}>
      <View style={styles.header}>
        <IconBadge symbol={symbol} color={color} size={36} />
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {isProFeature && <Badge label={t('common.pro')} />}
      </View>
      {tips.map((tip) => (
        <Text key={tip} variant="secondary">
          {tip}
        </Text>
      ))}
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
