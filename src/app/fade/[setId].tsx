import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FadedText } from '@/components/memorization/FadedText';
import { PassageLoader, type PassageScreenProps } from '@/components/memorization/PassageLoader';
import { PassagePanel } from '@/components/memorization/PassagePanel';
import { StudyHeader } from '@/components/study/StudyHeader';
import { Button } from '@/components/ui/buttons/Button';
import { Text } from '@/components/ui/content/Text';
import { SegmentedControl } from '@/components/ui/inputs/SegmentedControl';
import { Screen } from '@/components/ui/layout/Screen';
import { useSaveStudiedCards } from '@/hooks/memorization/use-save-studied-cards';
import { HIDDEN_PERCENTS, type HiddenPercent } from '@/lib/memorization/fade';

function FadeScreen({ set, scope, passage }: PassageScreenProps): ReactNode {
  const { t } = useTranslation();
  const saveStudiedCards = useSaveStudiedCards(set.id);
  const [hiddenPercent, setHiddenPercent] = useState<HiddenPercent>(0);
  const options = HIDDEN_PERCENTS.map((value) => ({
    label: value === 0 ? t('memorize.fade.read') : `${value}%`,
    value,
  }));

  function hideWords(percent: HiddenPercent): void {
    if (percent === 0 || saveStudiedCards(passage.cards.map(({ id }) => id)))
      setHiddenPercent(percent);
  }

  function showNextStep(): void {
    const nextPercent = HIDDEN_PERCENTS.find((percent) => percent > hiddenPercent);
    if (nextPercent) hideWords(nextPercent);
    else router.replace({ pathname: '/recite/[setId]', params: { ...scope, setId: set.id } });
  }

  return (
    <Screen
      header={
        <StudyHeader
          set={set}
          subtitle={t('memorize.fade.subtitle', { count: passage.words.length })}
        />
      }
      footer={
        <>
          <Text variant="caption" maxFontSizeMultiplier={1.3} isCentered>
            {t(
              hiddenPercent === 0
                ? 'memorize.fade.readInstruction'
                : 'memorize.fade.peekInstruction',
            )}
          </Text>
          <SegmentedControl
            label={t('memorize.fade.levels')}
            options={options}
            value={hiddenPercent}
            onChange={hideWords}
          />
          <Button label={t(`memorize.fade.advance.from${hiddenPercent}`)} onPress={showNextStep} />
        </>
      }
    >
      <PassagePanel>
        <FadedText blocks={passage.blocks} hiddenPercent={hiddenPercent} />
      </PassagePanel>
    </Screen>
  );
}

export default function FadeRoute(): ReactNode {
  return <PassageLoader PassageScreen={FadeScreen} />;
}
