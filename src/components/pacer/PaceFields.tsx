import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ui/lists/ListSection';
import type { PacerForm } from '@/hooks/pacer/use-pacer-form';
import { MINUTES_PER_CUE_RANGE, PAGES_PER_CUE_RANGE } from '@/lib/timer/timer-preferences';

import { NumberRow } from './NumberRow';

type Props = { form: PacerForm };

export function PaceFields({
  form: { texts, values, defaultPage, pageRange, applyEdits },
}: Props): ReactNode {
  const { t } = useTranslation();
  const pagesError = t('pacer.setup.pagesError', PAGES_PER_CUE_RANGE);
  const minutesError = t('pacer.setup.minutesError', MINUTES_PER_CUE_RANGE);

  return (
    <ListSection>
      <NumberRow
        label={t('pacer.setup.pages')}
        caption={t('pacer.setup.pagesCaption')}
        text={texts.pagesPerCue}
        onChangeText={(pagesPerCue) => applyEdits({ pagesPerCue })}
        range={PAGES_PER_CUE_RANGE}
        error={values.pagesPerCue === null ? pagesError : undefined}
      />
      <NumberRow
        label={t('pacer.setup.minutes')}
        caption={t('pacer.setup.minutesCaption')}
        text={texts.minutesPerCue}
        onChangeText={(minutesPerCue) => applyEdits({ minutesPerCue })}
        range={MINUTES_PER_CUE_RANGE}
        error={values.minutesPerCue === null ? minutesError : undefined}
      />
      <NumberRow
        label={t('pacer.setup.startPage')}
        text={texts.startPage}
        onChangeText={(startPage) => applyEdits({ startPage })}
        placeholder={String(defaultPage)}
        range={{ ...pageRange, step: 1 }}
        error={values.startPage === null ? t('pacer.pageError', pageRange) : undefined}
      />
    </ListSection>
  );
}
