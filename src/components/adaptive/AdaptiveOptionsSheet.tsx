import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSheet } from '@/components/study/LanguageSheet';
import { StudyOptionRow } from '@/components/study/StudyOptionRow';
import { TopSheet } from '@/components/study/TopSheet';
import { Divider } from '@/components/ui/lists/Divider';
import { ListRow } from '@/components/ui/lists/ListRow';
import { SwitchRow } from '@/components/ui/lists/SwitchRow';
import { icons } from '@/constants/icons';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';

type Props = { setId: string; onClose: () => void };

export function AdaptiveOptionsSheet({ setId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const isTypingOn = useSetting('shouldTypeAnswers');
  const updateSettings = useUpdateSettings();
  const [isChoosingLanguages, setIsChoosingLanguages] = useState(false);
  if (isChoosingLanguages) return <LanguageSheet setId={setId} onClose={onClose} />;

  return (
    <TopSheet
      title={t('adaptive.options.title')}
      closeLabel={t('study.options.close')}
      onClose={onClose}
    >
      <SwitchRow
        title={t('adaptive.options.typing.title')}
        subtitle={t('adaptive.options.typing.subtitle')}
        symbol={icons.keyboard}
        isOn={isTypingOn}
        onChange={(shouldTypeAnswers) => updateSettings({ shouldTypeAnswers })}
      />
      <Divider />
      <StudyOptionRow setId={setId} optionKey="shouldSwapSides" />
      <Divider />
      <ListRow
        title={t('study.speech.title')}
        symbol={icons.globe}
        onPress={() => setIsChoosingLanguages(true)}
      />
    </TopSheet>
  );
}
