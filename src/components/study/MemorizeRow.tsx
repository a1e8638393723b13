import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/buttons/Chip';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import type { SessionCard } from '@/lib/study/study-session';

type Props = {
  mode: 'recite' | 'fade';
  card: SessionCard;
  chunkIndex?: number;
  onNavigate: () => void;
};

/** Opens `mode` on `card`, or on the whole chunk at `chunkIndex`. */
export function MemorizeRow({ mode, card, chunkIndex, onNavigate }: Props): ReactNode {
  const { t } = useTranslation();
  const { setId } = card;
  const title = t(`memorize.${mode}.title`);

  function renderChip(
    label: string,
    scopeParams: { cardId: string } | { chunkIndex: number },
  ): ReactNode {
    function openMode(): void {
      onNavigate();
      router.navigate({ pathname: `/${mode}/[setId]`, params: { setId, ...scopeParams } });
    }
    return <Chip label={label} aria-label={`${title}: ${label}`} onPress={openMode} />;
  }

  return (
    <View style={styles.row}>
      <Icon symbol={mode === 'recite' ? icons.keyboard : icons.fade} />
      <Text variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
      <View style={styles.chips}>
        {renderChip(t('memorize.cardScope'), { cardId: card.id })}
        {chunkIndex !== undefined && renderChip(t('memorize.chunkScope'), { chunkIndex })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flexGrow: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.sm },
});
