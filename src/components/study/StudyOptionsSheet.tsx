import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedRows } from '@/components/ui/lists/DividedRows';
import { Divider } from '@/components/ui/lists/Divider';
import { ListRow } from '@/components/ui/lists/ListRow';
import { icons } from '@/constants/icons';

import { LanguageSheet } from './LanguageSheet';
import { StudyOptionRow } from './StudyOptionRow';
import { TopSheet } from './TopSheet';

type Props = {
  setId: string;
  onClose: () => void;
  /** Further rows under the four toggles. */
  children?: ReactNode;
};

/** The toggles of `setId`, open while mounted. */
export function StudyOptionsSheet({ setId, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [isChoosingLanguages, setIsChoosingLanguages] = useState(false);
  if (isChoosingLanguages) return <LanguageSheet setId={setId} onClose={onClose} />;

  return (
    <TopSheet
      title={t('study.options.title')}
      closeLabel={t('study.options.close')}
      onClose={onClose}
    >
      <StudyOptionRow setId={setId} optionKey="shouldHideAnswer" />
      <Divider />
      <StudyOptionRow setId={setId} optionKey="shouldSwapSides" />
      <Divider />
      <StudyOptionRow setId={setId} optionKey="isFlipMode" />
      <Divider />
      <StudyOptionRow setId={setId} optionKey="isFirstLetterMode" />
      <DividedRows>{children}</DividedRows>
      <Divider />
      <ListRow
        title={t('study.speech.title')}
        symbol={icons.globe}
        onPress={() => setIsChoosingLanguages(true)}
      />
    </TopSheet>
  );
}
