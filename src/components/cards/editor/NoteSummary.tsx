import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { moduleIcons } from '@/constants/icons';
import { colors, spacing } from '@/constants/theme';
import type { CardSet } from '@/db/schema/library';
import type { NoteContent } from '@/lib/cards/card-content';
import { listCardVariants } from '@/lib/cards/card-variants';

type Props = { note: NoteContent; set?: CardSet };

/** Says how many cards `note` makes, unless it is one plain card, and names their set. */
export function NoteSummary({ note, set }: Props): ReactNode {
  const { t } = useTranslation();
  const variants = listCardVariants(note, set?.hasReverseCards);
  const kind = variants.at(-1)?.kind ?? 'basic';

  return (
    <View style={styles.summary}>
      {kind !== 'basic' && (
        <Text variant="footnote" aria-live="polite" isCentered>
          {t(`cards.editor.cardCount.${kind}`, { count: variants.length })}
        </Text>
      )}
      {set && (
        <View style={styles.set}>
          <Icon symbol={moduleIcons.study} size={14} color={colors.textSecondary} />
          <Text variant="footnote" numberOfLines={1} style={styles.setName}>
            {set.name}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  set: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  setName: { flexShrink: 1 },
});
