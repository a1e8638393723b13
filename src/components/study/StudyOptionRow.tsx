import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/lists/SwitchRow';
import { studyOptionIcons } from '@/constants/icons';
import { updateSet } from '@/db/library/sets';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useStudyOptions } from '@/hooks/study/use-study-options';
import type { StudyOptions } from '@/lib/study/study-options';

type Props = { setId: string; optionKey: keyof StudyOptions };

export function StudyOptionRow({ setId, optionKey }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const options = useStudyOptions(setId);
  return (
    <SwitchRow
      title={t(`study.options.${optionKey}.title`)}
      subtitle={t(`study.options.${optionKey}.subtitle`)}
      symbol={studyOptionIcons[optionKey]}
      isOn={options[optionKey]}
      onChange={(isOn) =>
        commit((transaction) => updateSet(transaction, setId, { [optionKey]: isOn }))
      }
    />
  );
}
