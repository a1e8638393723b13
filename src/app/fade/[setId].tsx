import { router } from 'expo-router';
import { useCallback, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describePart } from '@/components/memorization/describe-step';
import { FadedText } from '@/components/memorization/fade/FadedText';
import { getStageHref } from '@/components/memorization/passage-links';
import { PassageHeader } from '@/components/memorization/PassageHeader';
import { PassageLoader, type PassageScreenProps } from '@/components/memorization/PassageLoader';
import { Button } from '@/components/ui/buttons/Button';
import { Text } from '@/components/ui/content/Text';
import { SegmentedControl } from '@/components/ui/inputs/SegmentedControl';
import { Screen } from '@/components/ui/layout/Screen';
import { getNextHiddenPercent, HIDDEN_PERCENTS } from '@/lib/memorization/fade';

function FadeScreen({ set, params, session }: PassageScreenProps): ReactNode {
  const { t } = useTranslation();
  const { passage, missCounts, hiddenPercent, setHiddenPercent } = session;
  const seenPartCountRef = useRef(1);
  const wordCount = passage.words.length;
  const nextPercent = getNextHiddenPercent(wordCount, hiddenPercent);
  const stage = params.stage && hiddenPercent === 0 ? 'read' : 'fade';
  const readInstruction = missCounts.some(Boolean) ? 'missedInstruction' : 'readInstruction';

  const markPartSeen = useCallback((partIndex: number) => {
    seenPartCountRef.current = Math.max(seenPartCountRef.current, partIndex + 1);
  }, []);

  function showNextLevel(): void {
    if (nextPercent) setHiddenPercent(nextPercent);
    else if (session.finishFade(seenPartCountRef.current)) {
      router.replace(getStageHref(params, 'recite'));
    }
  }

  return (
    <Screen
      header={
        <PassageHeader
          set={set}
          parts={passage.parts}
          subtitle={t('memorize.fade.subtitle', {
            stage: t(`memorize.stages.${stage}`),
            count: wordCount,
          })}
        />
      }
      footer={
        <>
          <Text variant="caption" maxFontSizeMultiplier={1.3} isCentered>
            {t(`memorize.fade.${hiddenPercent === 0 ? readInstruction : 'peekInstruction'}`)}
          </Text>
          <SegmentedControl
            label={t('memorize.fade.levels')}
            options={HIDDEN_PERCENTS.map((value) => ({
              label: value === 0 ? t('memorize.stages.read') : `${value}%`,
              value,
            }))}
            value={hiddenPercent}
            onChange={setHiddenPercent}
          />
          <Button
            label={
              nextPercent
                ? t(`memorize.fade.hide.percent${nextPercent}`)
                : t('memorize.fade.finish')
            }
            onPress={showNextLevel}
          />
        </>
      }
    >
      <FadedText
        blocks={passage.blocks}
        missCounts={missCounts}
        hiddenPercent={hiddenPercent}
        getPartLabel={(part) => describePart(passage, part, params, t)}
        onShowPart={markPartSeen}
      />
    </Screen>
  );
}

export default function FadeRoute(): ReactNode {
  return <PassageLoader PassageScreen={FadeScreen} />;
}
