import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { ActionSheet } from '@/components/ui/overlays/ActionSheet';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { icons } from '@/constants/icons';
import { deleteProgress } from '@/db/memorization/passage-progress';
import type { PlanPage } from '@/db/memorization/plan-page';
import { useRuntime } from '@/hooks/runtime/use-runtime';

import { getWholeTextHref } from '../passage-links';

type Props = { page: PlanPage };

export function PlanMenu({ page }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const [overlay, setOverlay] = useState<'menu' | 'reset' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function resetProgress(): void {
    commit((transaction) => deleteProgress(transaction, page.parts));
    closeOverlay();
  }

  const actions = [
    {
      label: t('memorize.plan.readAll'),
      symbol: icons.book,
      onPress: () => router.navigate(getWholeTextHref(page, 'read')),
    },
    {
      label: t('memorize.plan.reciteAll'),
      symbol: icons.keyboard,
      onPress: () => router.navigate(getWholeTextHref(page, 'recite')),
    },
    {
      label: t('memorize.plan.reset'),
      symbol: icons.eraser,
      isDestructive: true,
      onPress: () => setOverlay('reset'),
    },
  ];

  return (
    <>
      <IconButton
        symbol={icons.more}
        label={t('memorize.plan.options')}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <ActionSheet title={t('memorize.title')} actions={actions} onClose={closeOverlay} />
      )}
      {overlay === 'reset' && (
        <ConfirmationDialog
          title={t('memorize.plan.resetTitle')}
          message={t('memorize.plan.resetMessage')}
          confirmLabel={t('memorize.plan.reset')}
          isDestructive
          onConfirm={resetProgress}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
