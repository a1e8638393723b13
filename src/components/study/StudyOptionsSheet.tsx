import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedRows } from '@/components/ui/lists/DividedRows';
import { Divider } from '@/components/ui/lists/Divider';

import { OptionsSheet } from './OptionsSheet';
import { StudyOptionRow } from './StudyOptionRow';

type Props = {
  setId: string;
  onClose: () => void;
  /** Further rows under the four toggles. */
  children?: ReactNode;
};

/** The toggles of `setId`, open while mounted. */
export function StudyOptionsSheet({ setId, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <OptionsSheet title={t('study.options.title')} setId={setId} onClose={onClose}>
      <StudyOptionRow setId={setId} optionKey="shouldHideAnswer" />
      <Divider />
      <StudyOptionRow setId={setId} optionKey="shouldSwapSides" />
      <Divider />
      <StudyOptionRow setId={setId} optionKey="isFlipMode" />
      <Divider />
      <StudyOptionRow setId={setId} optionKey="isFirstLetterMode" />
      <DividedRows>{children}</DividedRows>
    </OptionsSheet>
  );
}
