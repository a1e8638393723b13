import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Icon } from '@/components/ui/content/Icon';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { icons } from '@/constants/icons';
import { moduleColors } from '@/constants/theme';
import type { RecipeForm } from '@/hooks/brew/use-recipe-form';
import { formatAmount, formatSeconds, joinDetails } from '@/i18n/brew-text';
import { MAX_STEP_COUNT } from '@/lib/brew/ranges';
import { getCumulativeWaterG } from '@/lib/brew/recipes/recipe-template';
import { evaluateStepDraft } from '@/stores/brew/forms/evaluate-recipe-draft';
import { createStepDraft, moveStep, type StepDraft } from '@/stores/brew/forms/recipe-draft';

import { StepFields } from './StepFields';

type Props = { form: RecipeForm };

/** Lists the steps. The selected step and every invalid one show their fields. */
export function StepListEditor({ form: { draft, template, updateDraft } }: Props): ReactNode {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState<number | null>(null);
  const { steps } = draft;

  function addStep(): void {
    const step = createStepDraft(steps);
    updateDraft({ steps: [...steps, step] });
    setSelectedKey(step.key);
  }

  function replaceStep(editedStep: StepDraft): void {
    updateDraft({ steps: steps.map((step) => (step.key === editedStep.key ? editedStep : step)) });
    setSelectedKey(editedStep.key);
  }

  function renderStep(stepDraft: StepDraft, index: number): ReactNode {
    const { step, isValid } = evaluateStepDraft(stepDraft);
    const isExpanded = stepDraft.key === selectedKey || !isValid;
    const isPour = step.waterG > 0;
    const scaleReading = t('brew.editor.scaleReading', {
      amount: formatAmount(getCumulativeWaterG(template.steps, index), 'g'),
    });
    const addedWater = t('brew.editor.addedWater', { amount: formatAmount(step.waterG, 'g') });

    return (
      <View key={stepDraft.key}>
        <ListRow
          aria-expanded={isExpanded}
          title={step.label}
          subtitle={joinDetails(formatSeconds(step.durationSec), isPour ? scaleReading : null)}
          value={isPour ? addedWater : undefined}
          maxLineCount={2}
          trailing={<Icon symbol={isExpanded ? icons.chevronUp : icons.chevronDown} size={14} />}
          hasChevron={false}
          onPress={() => setSelectedKey(isExpanded ? null : stepDraft.key)}
        />
        {isExpanded && (
          <StepFields step={stepDraft} methodId={template.methodId} onChange={replaceStep}>
            <IconButton
              symbol={icons.arrowUp}
              label={t('brew.editor.moveUp')}
              isDisabled={index === 0}
              onPress={() => updateDraft({ steps: moveStep(steps, stepDraft, index - 1) })}
            />
            <IconButton
              symbol={icons.arrowDown}
              label={t('brew.editor.moveDown')}
              isDisabled={index === steps.length - 1}
              onPress={() => updateDraft({ steps: moveStep(steps, stepDraft, index + 1) })}
            />
            <IconButton
              symbol={icons.trash}
              label={t('brew.editor.removeStep')}
              isDisabled={steps.length === 1}
              onPress={() =>
                updateDraft({ steps: steps.filter(({ key }) => key !== stepDraft.key) })
              }
            />
          </StepFields>
        )}
      </View>
    );
  }

  return (
    <ListSection title={t('brew.calculator.steps')}>
      {steps.map(renderStep)}
      {steps.length < MAX_STEP_COUNT && (
        <ListRow
          title={t('brew.editor.addStep')}
          symbol={icons.add}
          titleColor={moduleColors.brew}
          hasChevron={false}
          onPress={addStep}
        />
      )}
    </ListSection>
  );
}
