import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeNextStep } from '@/components/memorization/describe-step';
import { getStepHref, getWholeTextHref } from '@/components/memorization/passage-links';
import { PagePicker } from '@/components/memorization/plan/PagePicker';
import { PlanMenu } from '@/components/memorization/plan/PlanMenu';
import { PlanSummary } from '@/components/memorization/plan/PlanSummary';
import { StepList } from '@/components/memorization/plan/StepList';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { icons } from '@/constants/icons';
import { findSet } from '@/db/library/sets';
import { findPlanPage } from '@/db/memorization/plan-page';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { getRangeKey } from '@/lib/memorization/plan';

export default function MemorizationRoute(): ReactNode {
  const { t } = useTranslation();
  const { setId, resume } = useLocalSearchParams<{ setId: string; resume?: string }>();
  const [pageIndex, setPageIndex] = useState(NaN);
  const set = useQuery(findSet, setId);
  const page = useQuery(findPlanPage, setId, pageIndex, useTodayKey());
  if (!set || !page) return <NotFoundScreen />;

  const { nextStep } = page;
  const hasParts = page.parts.length > 0;
  const nextHref = nextStep
    ? getStepHref(page, nextStep, nextStep.stage)
    : getWholeTextHref(page, 'recite');
  if (resume === 'true' && nextStep) return <Redirect href={nextHref} />;

  return (
    <Screen
      header={
        <Header title={t('memorize.title')} fallbackHref={`/sets/${setId}`}>
          {hasParts && <PlanMenu page={page} />}
        </Header>
      }
      footer={
        hasParts && (
          <Button
            label={nextStep ? describeNextStep(page, nextStep, t) : t('memorize.plan.reciteAgain')}
            onPress={() => router.navigate(nextHref)}
          />
        )
      }
    >
      <StepList
        key={`${page.pageIndex}/${nextStep && getRangeKey(nextStep)}`}
        page={page}
        header={
          <>
            {hasParts && <PlanSummary title={set.name} plan={page} />}
            <PagePicker page={page} onChange={setPageIndex} />
            {nextStep?.isWarmUp && (
              <Notice symbol={icons.history} message={t('memorize.plan.warmUpMessage')} />
            )}
          </>
        }
      />
    </Screen>
  );
}
