import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { FieldError } from '@/components/ui/inputs/FieldError';
import { TextField } from '@/components/ui/inputs/TextField';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { colors, sizes, spacing } from '@/constants/theme';
import { fonts } from '@/constants/typography';
import type { PacerForm } from '@/hooks/pacer/use-pacer-form';
import { useViewport } from '@/hooks/ui/use-viewport';
import { MINUTES_PER_CUE_RANGE, PAGES_PER_CUE_RANGE } from '@/lib/timer/timer-preferences';

type FieldProps = ComponentProps<typeof TextField> & {
  caption: string;
  isValid: boolean;
  isWide?: boolean;
};

function CaptionedField({ caption, isValid, isWide, ...fieldProps }: FieldProps): ReactNode {
  const { isLargeText } = useViewport();
  return (
    <View style={[styles.field, !isLargeText && (isWide ? styles.wideColumn : styles.column)]}>
      <TextField
        {...fieldProps}
        isLabelHidden
        returnKeyType="done"
        selectTextOnFocus
        style={[styles.input, !isValid && styles.invalidInput]}
      />
      <Text variant="footnote" isCentered>
        {caption}
      </Text>
    </View>
  );
}

type Props = { form: PacerForm };

/** Reads as one sentence: "1 page every 2 minutes from page 312". */
export function PaceFields({
  form: { texts, values, defaultPage, pageRange, applyEdits },
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useViewport();

  return (
    <BlurSurface style={styles.panel}>
      <View style={!isLargeText && styles.row}>
        <CaptionedField
          label={t('pacer.setup.pages')}
          caption={t('pacer.setup.pagesCaption', { count: values.pagesPerCue ?? 0 })}
          value={texts.pagesPerCue}
          onChangeText={(pagesPerCue) => applyEdits({ pagesPerCue })}
          isValid={values.pagesPerCue !== null}
          inputMode="numeric"
        />
        <Text variant="footnote" isCentered style={styles.connective}>
          {t('pacer.setup.every')}
        </Text>
        <CaptionedField
          label={t('pacer.setup.minutes')}
          caption={t('pacer.setup.minutesCaption', { count: values.minutesPerCue ?? 0 })}
          value={texts.minutesPerCue}
          onChangeText={(minutesPerCue) => applyEdits({ minutesPerCue })}
          isValid={values.minutesPerCue !== null}
          inputMode="decimal"
        />
        <Text variant="footnote" isCentered style={styles.connective}>
          {t('pacer.setup.from')}
        </Text>
        <CaptionedField
          label={t('pacer.setup.startPage')}
          caption={t('pacer.setup.startPageCaption')}
          value={texts.startPage}
          onChangeText={(startPage) => applyEdits({ startPage })}
          placeholder={String(defaultPage)}
          isWide
          isValid={values.startPage !== null}
          inputMode="numeric"
        />
      </View>
      {values.pagesPerCue === null && (
        <FieldError message={t('pacer.setup.pagesError', PAGES_PER_CUE_RANGE)} />
      )}
      {values.minutesPerCue === null && (
        <FieldError message={t('pacer.setup.minutesError', MINUTES_PER_CUE_RANGE)} />
      )}
      {values.startPage === null && <FieldError message={t('pacer.pageError', pageRange)} />}
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.xs },
  field: { gap: spacing.xs },
  column: { flex: 1 },
  wideColumn: { flex: 1.3 },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.xs,
    fontFamily: fonts.bold,
    fontSize: 19,
    textAlign: 'center',
  },
  invalidInput: { borderColor: colors.danger, color: colors.dangerText },
  connective: { paddingVertical: spacing.md },
});
