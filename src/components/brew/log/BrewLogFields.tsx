import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/buttons/Chip';
import { ChipGroup } from '@/components/ui/buttons/ChipGroup';
import { Text } from '@/components/ui/content/Text';
import { TextField } from '@/components/ui/inputs/TextField';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { DiscardDialog } from '@/components/ui/overlays/DiscardDialog';
import { spacing } from '@/constants/theme';
import type { BrewLog } from '@/db/schema/brew';
import type { BrewLogForm } from '@/hooks/brew/use-brew-log-form';
import { TASTES } from '@/lib/brew/tastes';

import { AdviceNotice } from '../AdviceNotice';
import { RatingInput } from './RatingInput';

/** Balances five chips over two rows. */
const TASTE_GROUP_WIDTH = 280;

type Props = { log: BrewLog; form: BrewLogForm };

export function BrewLogFields({ log, form }: Props): ReactNode {
  const { t } = useTranslation();
  const { fields, changeFields } = form;

  return (
    <>
      <BlurSurface isPadded style={styles.tastePanel}>
        <Text role="heading" variant="bodyStrong" isCentered>
          {t('brew.feedback.taste')}
        </Text>
        <RatingInput rating={fields.rating} onChange={(rating) => changeFields({ rating })} />
        <ChipGroup maxWidth={TASTE_GROUP_WIDTH} label={t('brew.feedback.taste')}>
          {TASTES.map((taste) => (
            <Chip
              key={taste}
              label={t(`brew.feedback.tastes.${taste}`)}
              isSelected={taste === fields.taste}
              onPress={() => changeFields({ taste: taste === fields.taste ? null : taste })}
            />
          ))}
        </ChipGroup>
      </BlurSurface>
      {fields.taste && (
        <AdviceNotice title={t('brew.advice.nextTime')} log={log} taste={fields.taste} />
      )}
      <TextField
        label={t('brew.feedback.note')}
        placeholder={t('brew.feedback.notePlaceholder')}
        value={fields.note}
        onChangeText={(note) => changeFields({ note })}
        error={form.noteError}
        multiline
        style={styles.note}
      />
      <TextField
        label={t('brew.feedback.yield', { unit: form.yieldUnit })}
        value={fields.yieldText}
        onChangeText={(yieldText) => changeFields({ yieldText })}
        error={form.yieldError}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
      />
      <DiscardDialog guard={form.guard} />
    </>
  );
}

const styles = StyleSheet.create({
  tastePanel: { gap: spacing.xs, paddingBottom: spacing.md },
  note: { minHeight: 88, maxHeight: 180 },
});
