import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { icons } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import type { SetSummary } from '@/db/library-summary';
import type { CardSelection } from '@/hooks/use-card-selection';

type Props = { set: SetSummary; selection: CardSelection };

export function CardListHeading({ set, selection }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="bodyStrong" style={styles.title}>
        {t('common.cardCount', { count: set.cardCount })}
      </Text>
      {selection.selectedIds === null && (
        <>
          <Chip label={t('setDetail.select')} onPress={selection.selectNone} />
          <Chip
            label={t('setDetail.add')}
            aria-label={t('setDetail.addCard')}
            symbol={icons.add}
            onPress={() => router.navigate({ pathname: '/cards/new', params: { setId: set.id } })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flexGrow: 1, marginLeft: spacing.xs },
});
