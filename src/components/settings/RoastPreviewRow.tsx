import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/content/Icon';
import { Logo } from '@/components/ui/content/Logo';
import { ListRow } from '@/components/ui/lists/ListRow';
import { icons } from '@/constants/icons';
import { colors } from '@/constants/theme';
import { getRoastMessage } from '@/lib/reminders/roast-messages';

/** A roast reminder as its notification reads. A tap shows the next message. */
export function RoastPreviewRow(): ReactNode {
  const { t } = useTranslation();
  const [roastIndex, setRoastIndex] = useState(0);

  return (
    <ListRow
      title={t('settings.reminderMessage.roastTitle')}
      subtitle={getRoastMessage(roastIndex)}
      accessibilityHint={t('settings.reminders.roastPreviewHint')}
      leading={<Logo size={36} />}
      trailing={<Icon symbol={icons.repeat} size={18} color={colors.textSecondary} />}
      hasChevron={false}
      onPress={() => setRoastIndex(roastIndex + 1)}
    />
  );
}
