import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import type { PlanPage } from '@/db/memorization/plan-page';
import { useGoBack } from '@/hooks/navigation/use-go-back';

import { describeNextStep } from '../describe-step';
import { getStageHref, getStepHref, type PassageParams } from '../passage-links';

type Props = {
  params: PassageParams;
  /** The plan of which the passage is a step, if any. */
  page: PlanPage | undefined;
  isPassed: boolean;
  onRetry: () => void;
};

export function ReciteSummaryActions({ params, page, isPassed, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack({ pathname: '/sets/[setId]', params: { setId: params.setId } });
  const nextStep = page?.nextStep;

  if (!isPassed) {
    return (
      <ButtonRow>
        <Button
          label={t('memorize.stages.fade')}
          variant="secondary"
          onPress={() => router.replace(getStageHref(params, 'fade'))}
        />
        <Button label={t('memorize.recite.retry')} onPress={onRetry} />
      </ButtonRow>
    );
  }
  return (
    <>
      <ButtonRow>
        <Button label={t('memorize.recite.retry')} variant="secondary" onPress={onRetry} />
        <Button
          label={t('common.done')}
          variant={nextStep ? 'secondary' : 'primary'}
          onPress={goBack}
        />
      </ButtonRow>
      {nextStep && (
        <Button
          label={describeNextStep(page, nextStep, t)}
          onPress={() => router.replace(getStepHref(page, nextStep, nextStep.stage))}
        />
      )}
    </>
  );
}
