import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/buttons/Chip';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { Badge } from '@/components/ui/content/Badge';
import { IconBadge } from '@/components/ui/content/IconBadge';
import { NameRow } from '@/components/ui/lists/NameRow';
import { icons, moduleIcons } from '@/constants/icons';
import { colors, moduleColors, spacing } from '@/constants/theme';
import type { TrashEntry } from '@/db/trash/trash-entries';
import { useNow } from '@/hooks/runtime/use-query';
import { getRemainingDays } from '@/lib/trash/retention';

const EXPIRY_WARNING_DAYS = 3;

const KIND_BADGES = {
  folder: { symbol: icons.folder, color: moduleColors.focus },
  set: { symbol: moduleIcons.study, color: moduleColors.study },
  cards: { symbol: icons.document, color: moduleColors.pacer },
};
const MEDIA_CARD_BADGE = { ...KIND_BADGES.cards, symbol: icons.image };

type Props = { entry: TrashEntry; onRestore: () => void; onDelete: () => void };

export function TrashRow({ entry, onRestore, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const { kind, parentName, cardCount, deletedAt } = entry;
  const title = entry.title || t('trash.untitledCard');
  const remainingDays = getRemainingDays(deletedAt, useNow());
  const hasSeveralCards = kind === 'cards' && cardCount > 1;

  return (
    <>
      <NameRow
        title={hasSeveralCards ? t('trash.moreCards', { title, count: cardCount - 1 }) : title}
        subtitle={t(`trash.summary.${kind}`, {
          parentName: parentName ?? '',
          cards: t('common.cardCount', { count: cardCount }),
        })}
        leading={<IconBadge {...(entry.title ? KIND_BADGES[kind] : MEDIA_CARD_BADGE)} size={40} />}
      />
      <View style={styles.footer}>
        <Badge
          label={t('trash.remainingDays', { count: remainingDays })}
          color={remainingDays <= EXPIRY_WARNING_DAYS ? colors.warning : colors.textSecondary}
        />
        <View style={styles.actions}>
          <Chip
            label={t('trash.restore')}
            aria-label={t('trash.restoreLabel', { title })}
            symbol={icons.undo}
            onPress={onRestore}
          />
          <IconButton
            variant="plain"
            symbol={icons.trash}
            iconSize={20}
            label={t('trash.deleteForever.label', { title })}
            onPress={onDelete}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
