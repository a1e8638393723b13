import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/content/Icon';
import { IconBadge } from '@/components/ui/content/IconBadge';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { icons, moduleIcons } from '@/constants/icons';
import { colors, moduleColors } from '@/constants/theme';
import { countAllCards } from '@/db/cards/cards';
import { useIsPro } from '@/hooks/pro/use-pro';
import { useQuery } from '@/hooks/runtime/use-query';
import { useViewport } from '@/hooks/ui/use-viewport';
import { FREE_CARD_LIMIT } from '@/lib/limits';

const COMPACT_BADGE_SIZE = 36;

const BENEFITS = [
  { name: 'cards', symbol: icons.infinity, color: moduleColors.study },
  { name: 'review', symbol: icons.bolt, color: moduleColors.pacer },
  { name: 'brew', symbol: moduleIcons.brew, color: moduleColors.brew },
  { name: 'sound', symbol: moduleIcons.ambience, color: moduleColors.ambience },
] as const;

/** Lists what Pro unlocks, with the user's card usage. */
export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useViewport();
  const isPro = useIsPro();
  const count = useQuery(countAllCards);
  const usage = isPro
    ? t('paywall.benefits.cards.proUsage', { count })
    : t('paywall.benefits.cards.freeUsage', { count, limit: FREE_CARD_LIMIT });

  return (
    <ListSection>
      {BENEFITS.map(({ name, symbol, color }) => (
        <ListRow
          key={name}
          title={t(`paywall.benefits.${name}.title`)}
          subtitle={name === 'cards' ? usage : t(`paywall.benefits.${name}.subtitle`)}
          leading={
            <IconBadge
              symbol={symbol}
              color={color}
              size={isCompact ? COMPACT_BADGE_SIZE : undefined}
            />
          }
          trailing={isPro && <Icon symbol={icons.checkCircle} color={colors.success} />}
        />
      ))}
    </ListSection>
  );
}
