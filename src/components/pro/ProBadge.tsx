import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/content/Badge';
import { icons } from '@/constants/icons';

/** Marks a locked feature. */
export function ProBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t('common.pro')} symbol={icons.lock} />;
}
