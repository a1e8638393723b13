import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedRows } from '@/components/ui/lists/DividedRows';
import { Divider } from '@/components/ui/lists/Divider';

import { StudyOptionRow } from './StudyOptionRow';
import { TopSheet } from './TopSheet';

type Props = {
  onClose: () => void;
  /** Further rows under the four toggles. */
  children?: ReactNode;
};

/** The toggles of `StudyCard`, open while mounted. */
export function StudyOptionsSheet({ onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TopSheet
      title={t('study.options.title')}
      closeLabel={t('study.options.close')}
      onClose={onClose}
    >
      <StudyOptionRow optionKey="shouldHideAnswer" />
      <Divider />
      <StudyOptionRow optionKey="shouldSwapSides" />
      <Divider />
      <StudyOptionRow optionKey="isFlipMode" />
      <Divider />
      <StudyOptionRow optionKey="isFirstLetterMode" />
      <DividedRows>{children}</DividedRows>
    </TopSheet>
  );
}
