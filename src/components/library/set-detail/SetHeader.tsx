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
import type { ChunkChoice } from '@/hooks/study/use-chunk-choice';

type Props = { set: SetSummary; choice: ChunkChoice; onEditExamDate: () => void };

export function SetHeader({ set, choice, onEditExamDate }: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack('/library');
  const chunkNumber = choice.chunkIndex + 1;

  const studyActions: MenuAction[] = [
    {
      label: t('setDetail.menu.recite'),
      subtitle: t('setDetail.menu.reciteHint', { chunkNumber }),
      symbol: icons.keyboard,
      onPress: () => choice.openChunk('/recite/[setId]'),
    },
    {
      label: t('setDetail.menu.fade'),
      subtitle: t('setDetail.menu.fadeHint', { chunkNumber }),
      symbol: icons.fade,
      onPress: () => choice.openChunk('/fade/[setId]'),
    },
    { label: t('setDetail.exam.title'), symbol: icons.calendar, onPress: onEditExamDate },
    {
      label: t('setDetail.menu.importMore'),
      symbol: icons.paste,
      onPress: () => router.navigate({ pathname: '/import', params: { setId: set.id } }),
    },
  ];

  return (
    <Header title={set.name} fallbackHref="/library">
      <SetMenu
        set={set}
        leadingActions={set.cardCount > 0 ? studyActions : []}
        onDeleted={goBack}
        renderTrigger={(openMenu) => (
          <IconButton symbol={icons.more} label={t('library.set.options')} onPress={openMenu} />
        )}
      />
    </Header>
  );
}
