import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionsSheet } from '@/components/study/OptionsSheet';
import { StudyOptionRow } from '@/components/study/StudyOptionRow';
import { Divider } from '@/components/ui/lists/Divider';
import { SwitchRow } from '@/components/ui/lists/SwitchRow';
import { icons } from '@/constants/icons';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';

type Props = { setId: string; onClose: () => void };

export function AdaptiveOptionsSheet({ setId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const isTypingOn = useSetting('shouldTypeAnswers');
  const updateSettings = useUpdateSettings();

  return (
    <OptionsSheet title={t('adaptive.options.title')} setId={setId} onClose={onClose}>
      <SwitchRow
        title={t('adaptive.options.typing.title')}
        subtitle={t('adaptive.options.typing.subtitle')}
        symbol={icons.keyboard}
        isOn={isTypingOn}
        onChange={(shouldTypeAnswers) => updateSettings({ shouldTypeAnswers })}
      />
      <Divider />
      <StudyOptionRow setId={setId} optionKey="shouldSwapSides" />
    </OptionsSheet>
  );
}
