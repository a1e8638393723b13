import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { shallow } from 'zustand/vanilla/shallow';

import { Button } from '@/components/ui/buttons/Button';
import { NumberStepper } from '@/components/ui/inputs/NumberStepper';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { DiscardDialog } from '@/components/ui/overlays/DiscardDialog';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useLeaveGuard } from '@/hooks/navigation/use-leave-guard';
import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';
import { parseDecimal } from '@/lib/number/parse-decimal';
import { NEW_CARD_LIMIT_RANGE, newCardLimitSchema } from '@/lib/srs/review-preferences';

import { SchedulerSection } from './SchedulerSection';
import { TargetRecallPanel } from './TargetRecallPanel';

/** Saves on request only, because a saved higher limit lets cards enter review at once. */
export function ReviewSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack('/settings');
  const savedPreferences = useSetting('review');
  const updateSettings = useUpdateSettings();
  const [limitText, setLimitText] = useState(String(savedPreferences.newCardLimit));
  const [schedulerId, setSchedulerId] = useState(savedPreferences.schedulerId);
  const [targetRecallPercent, setTargetRecallPercent] = useState(
    savedPreferences.targetRecallPercent,
  );
  const newCardLimit = parseDecimal(limitText) ?? NaN;
  const isLimitValid = v.is(newCardLimitSchema, newCardLimit);
  const preferences = { newCardLimit, schedulerId, targetRecallPercent };
  const leaveGuard = useLeaveGuard(!shallow(preferences, savedPreferences));

  function savePreferences(): void {
    if (!updateSettings({ review: preferences })) return;
    leaveGuard.allowLeave();
    goBack();
  }

  return (
    <Screen
      header={<Header title={t('review.settings.title')} fallbackHref="/settings" />}
      footer={
        <Button label={t('common.save')} isDisabled={!isLimitValid} onPress={savePreferences} />
      }
    >
      <ScrollContent>
        <NumberStepper
          label={t('review.settings.limitLabel')}
          caption={t('review.settings.limitCaption', { count: newCardLimit })}
          text={limitText}
          onChangeText={setLimitText}
          range={NEW_CARD_LIMIT_RANGE}
          error={isLimitValid ? undefined : t('review.settings.limitError', NEW_CARD_LIMIT_RANGE)}
        />
        <SchedulerSection selectedId={schedulerId} onSelect={setSchedulerId} />
        {schedulerId === 'fsrs' && (
          <TargetRecallPanel percent={targetRecallPercent} onChange={setTargetRecallPercent} />
        )}
      </ScrollContent>
      <DiscardDialog guard={leaveGuard} />
    </Screen>
  );
}
