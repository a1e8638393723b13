import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/lists/SwitchRow';
import { studyOptionIcons } from '@/constants/icons';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';
import type { StudyOptions } from '@/lib/study/study-options';

type Props = { optionKey: keyof StudyOptions };

export function StudyOptionRow({ optionKey }: Props): ReactNode {
  const { t } = useTranslation();
  const options = useSetting('studyOptions');
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      title={t(`study.options.${optionKey}.title`)}
      subtitle={t(`study.options.${optionKey}.subtitle`)}
      symbol={studyOptionIcons[optionKey]}
      isOn={options[optionKey]}
      onChange={(isOn) => updateSettings({ studyOptions: { ...options, [optionKey]: isOn } })}
    />
  );
}
