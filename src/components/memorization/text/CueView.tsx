import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardSideView } from '@/components/cards/CardSideView';
import { Text } from '@/components/ui/content/Text';
import { colors, spacing } from '@/constants/theme';
import { useCue } from '@/hooks/memorization/use-cue';
import type { PassagePart } from '@/lib/memorization/passage';

type Props = { part: PassagePart };

export function CueView({ part }: Props): ReactNode {
  const { t } = useTranslation();
  const cue = useCue(part);
  if (!cue) return null;
  return (
    <View style={styles.cue}>
      {cue.kind === 'speech' && <Text variant="label">{cue.speaker}</Text>}
      {cue.kind === 'previousLine' && (
        <Text variant="label">{t('study.card.previousExcerpt')}</Text>
      )}
      <CardSideView side={cue.side} variant="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  cue: {
    gap: spacing.xxs,
    marginBottom: spacing.md,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderColor: colors.track,
  },
});
