import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/buttons/Chip';
import { ChipGroup } from '@/components/ui/buttons/ChipGroup';
import { Text } from '@/components/ui/content/Text';
import { TextField } from '@/components/ui/inputs/TextField';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { SectionCaption } from '@/components/ui/lists/SectionCaption';
import { DiscardDialog } from '@/components/ui/overlays/DiscardDialog';
import { spacing } from '@/constants/theme';
import type { BrewLogForm } from '@/hooks/brew/use-brew-log-form';
import { useSetting } from '@/hooks/settings/use-settings';
import { getYieldRange } from '@/lib/brew/logged-brew';
import { getLiquidUnit, isEspresso } from '@/lib/brew/recipe';
import { TASTES } from '@/lib/brew/tastes';

import { AdviceNotice } from '../AdviceNotice';
import { AmountStepper } from '../AmountStepper';
import { RatingInput } from './RatingInput';
import { DecimalField } from '../forms/DecimalField';
import { FieldGrid } from '../forms/FieldGrid';
import { SetupFields } from '../forms/SetupFields';

/** Balances five chips over two rows. */
const TASTE_GROUP_WIDTH = 280;

type Props = { form: BrewLogForm };

export function BrewLogFields({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft, editedLog } = form;
  const yieldUnit = getLiquidUnit(editedLog.methodId, useSetting('units'));
  const isShot = isEspresso(editedLog.methodId);

  return (
    <>
      {isShot && (
        <View>
          <SectionCaption title={t('brew.feedback.shotQuestion')} />
          <AmountStepper
            label={t('brew.feedback.shotWeight')}
            quantity="yield"
            unit={yieldUnit}
            metricRange={getYieldRange(editedLog)}
            text={draft.yieldText}
            onChangeText={(yieldText) => updateDraft({ yieldText })}
            isValid={form.yieldError === undefined}
          />
        </View>
      )}
      <BlurSurface isPadded style={styles.tastePanel}>
        <Text role="heading" variant="bodyStrong" isCentered>
          {t('brew.feedback.taste')}
        </Text>
        <RatingInput rating={draft.rating} onChange={(rating) => updateDraft({ rating })} />
        <ChipGroup maxWidth={TASTE_GROUP_WIDTH} label={t('brew.feedback.taste')}>
          {TASTES.map((taste) => (
            <Chip
              key={taste}
              label={t(`brew.feedback.tastes.${taste}`)}
              isSelected={taste === draft.taste}
              onPress={() => updateDraft({ taste: taste === draft.taste ? null : taste })}
            />
          ))}
        </ChipGroup>
      </BlurSurface>
      {draft.taste && (
        <AdviceNotice title={t('brew.advice.nextTime')} log={editedLog} taste={draft.taste} />
      )}
      <SetupFields form={form} />
      <FieldGrid>
        <TextField
          label={t('brew.feedback.duration')}
          placeholder={t('brew.feedback.durationPlaceholder')}
          value={draft.durationText}
          onChangeText={(durationText) => updateDraft({ durationText })}
          error={form.durationError}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          selectTextOnFocus
        />
        {!isShot && (
          <DecimalField
            label={t('brew.feedback.yield', { unit: yieldUnit })}
            value={draft.yieldText}
            onChangeText={(yieldText) => updateDraft({ yieldText })}
            error={form.yieldError}
          />
        )}
      </FieldGrid>
      <TextField
        label={t('brew.feedback.note')}
        placeholder={t('brew.feedback.notePlaceholder')}
        value={draft.note}
        onChangeText={(note) => updateDraft({ note })}
        error={form.noteError}
        multiline
        style={styles.note}
      />
      <DiscardDialog guard={form.guard} />
    </>
  );
}

const styles = StyleSheet.create({
  tastePanel: { gap: spacing.xs, paddingBottom: spacing.md },
  note: { minHeight: 88, maxHeight: 180 },
});
