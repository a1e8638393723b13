import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ChoiceSheet } from '@/components/ui/overlays/ChoiceSheet';
import type { BrewLog } from '@/db/schema/brew';
import { useRepeatBrew } from '@/hooks/brew/use-repeat-brew';
import { selectBestBrew } from '@/lib/brew/beans/dial-in';
import { BREW_METHODS } from '@/lib/brew/methods';

type Props = { beanId: string; history: BrewLog[] };

/** Repeats the best brew of `history` or else the last one. Without any, it asks for a brewer. */
export function BrewBeanButton({ beanId, history }: Props): ReactNode {
  const { t } = useTranslation();
  const repeatBrew = useRepeatBrew();
  const [isChoosing, setIsChoosing] = useState(false);
  const bestLog = selectBestBrew(history);
  const [lastLog] = history;

  function openCalculator(methodId: string): void {
    setIsChoosing(false);
    router.navigate({ pathname: '/brew/[methodId]', params: { methodId, beanId } });
  }

  if (bestLog)
    return <Button label={t('brew.beans.brewBest')} onPress={() => repeatBrew(bestLog)} />;
  if (lastLog) return <Button label={t('brew.brewAgain')} onPress={() => repeatBrew(lastLog)} />;
  return (
    <>
      <Button label={t('brew.beans.brewFirst')} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <ChoiceSheet
          title={t('brew.home.methods')}
          choices={BREW_METHODS.map(({ id, name }) => ({ id, title: name }))}
          onSelect={openCalculator}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
