import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SetMenu } from '@/components/library/SetMenu';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { Header } from '@/components/ui/layout/Header';
import type { MenuAction } from '@/components/ui/overlays/ActionSheet';
import { icons } from '@/constants/icons';
import type { SetSummary } from '@/db/library/library-summary';
import { useGoBack } from '@/hooks/navigation/use-go-back';

export type SetSheet = 'examDate' | 'languages' | 'photos';

type Props = { set: SetSummary; onOpenSheet: (sheet: SetSheet) => void };

export function SetHeader({ set, onOpenSheet }: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack('/library');

  const actions: MenuAction[] = [
    {
      label: t('setDetail.exam.title'),
      symbol: icons.calendar,
      onPress: () => onOpenSheet('examDate'),
    },
    {
      label: t('study.speech.title'),
      subtitle: t('setDetail.menu.languagesHint'),
      symbol: icons.globe,
      onPress: () => onOpenSheet('languages'),
    },
    {
      label: t('setDetail.menu.importMore'),
      symbol: icons.paste,
      onPress: () => router.navigate({ pathname: '/import', params: { setId: set.id } }),
    },
    { label: t('setDetail.addPhotos'), symbol: icons.images, onPress: () => onOpenSheet('photos') },
  ];

  return (
    <Header title={set.name} fallbackHref="/library">
      <SetMenu
        set={set}
        leadingActions={set.cardCount > 0 ? actions : []}
        onDeleted={goBack}
        renderTrigger={(openMenu) => (
          <IconButton symbol={icons.more} label={t('library.set.options')} onPress={openMenu} />
        )}
      />
    </Header>
  );
}
