import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { TextField } from '@/components/ui/inputs/TextField';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import { DiscardDialog } from '@/components/ui/overlays/DiscardDialog';
import { deleteBean } from '@/db/brew/beans';
import type { Bean } from '@/db/schema/brew';
import { useBeanForm } from '@/hooks/brew/use-bean-form';
import { useGoBack } from '@/hooks/navigation/use-go-back';

import { RoastDatePicker } from './RoastDatePicker';
import { DecimalField } from '../forms/DecimalField';
import { DeleteButton } from '../forms/DeleteButton';

const BEANS_HREF = '/brew/beans';

type Props = { bean: Bean | undefined };

export function BeanEditor({ bean }: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack(BEANS_HREF);
  const { draft, errors, updateDraft, guard, submitForm } = useBeanForm(bean, (beanId) => {
    if (bean) goBack();
    else router.replace({ pathname: '/brew/beans/[beanId]', params: { beanId } });
  });

  function leaveDeletedBean(): void {
    guard.allowLeave();
    router.dismissTo(BEANS_HREF);
  }

  return (
    <Screen
      header={
        <SessionHeader title={t(bean ? 'brew.beans.edit' : 'brew.beans.add')} onClose={goBack}>
          {bean && (
            <DeleteButton
              section="beans"
              deleteRecord={(transaction) => deleteBean(transaction, bean.id)}
              onDeleted={leaveDeletedBean}
            />
          )}
        </SessionHeader>
      }
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <ScrollContent>
        <TextField
          label={t('brew.beans.name')}
          placeholder={t('brew.beans.namePlaceholder')}
          value={draft.name}
          onChangeText={(name) => updateDraft({ name })}
          error={errors.name}
          autoFocus={!bean}
        />
        <TextField
          label={t('brew.beans.roaster')}
          placeholder={t('brew.optional')}
          value={draft.roaster}
          onChangeText={(roaster) => updateDraft({ roaster })}
          error={errors.roaster}
          autoCapitalize="words"
        />
        <DecimalField
          label={t('brew.beans.bagWeight')}
          placeholder={t('brew.optional')}
          value={draft.bagWeightG}
          onChangeText={(bagWeightG) => updateDraft({ bagWeightG })}
          error={errors.bagWeightG}
        />
        <RoastDatePicker
          roastDate={draft.roastDate}
          onChange={(roastDate) => updateDraft({ roastDate })}
        />
      </ScrollContent>
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
