import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrewLogFields } from '@/components/brew/log/BrewLogFields';
import { BrewLogLoader } from '@/components/brew/log/BrewLogLoader';
import { BrewLogSummary } from '@/components/brew/log/BrewLogSummary';
import { ProGuard } from '@/components/pro/ProGuard';
import { Button } from '@/components/ui/buttons/Button';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import type { BrewLog } from '@/db/schema/brew';
import { useBrewLogForm } from '@/hooks/brew/use-brew-log-form';
import { getMethodName } from '@/i18n/brew-text';

type Props = { log: BrewLog };

function returnToBrewHome(): void {
  router.dismissTo('/brew');
}

function FinishedBrewScreen({ log }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useBrewLogForm(log, returnToBrewHome);

  return (
    <Screen
      header={
        <SessionHeader
          title={t('brew.feedback.logged')}
          subtitle={getMethodName(log.methodId)}
          onClose={returnToBrewHome}
        />
      }
      footer={
        <Button
          label={t(form.isDirty ? 'common.save' : 'common.done')}
          isDisabled={!form.isValid}
          onPress={form.submitForm}
        />
      }
    >
      <ScrollContent>
        <BrewLogSummary log={form.editedLog} />
        <BrewLogFields form={form} />
      </ScrollContent>
    </Screen>
  );
}

export default function FinishedBrewRoute(): ReactNode {
  return (
    <ProGuard reason="brew">
      <BrewLogLoader renderLog={(log) => <FinishedBrewScreen key={log.id} log={log} />} />
    </ProGuard>
  );
}
