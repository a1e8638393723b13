import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';
import type { StudyOptions } from '@/lib/study/study-options';

import { studyIcons } from './study-icons';

type Props = { optionKey: keyof StudyOptions };

export function StudyOptionRow({ optionKey }: Props): ReactNode {
  const { t } = useTranslation();
  const options = useSetting('studyOptions');
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      title={t(`study.options.${optionKey}.title`)}
      subtitle={t(`study.options.${optionKey}.subtitle`)}
      symbol={studyIcons[optionKey]}
      isOn={options[optionKey]}
      onChange={(isOn) => updateSettings({ studyOptions: { ...options, [optionKey]: isOn } })}
    />
  );
}
