import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Text } from '@/components/ui/content/Text';
import { Slider } from '@/components/ui/inputs/Slider';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { icons } from '@/constants/icons';
import { moduleColors, spacing } from '@/constants/theme';
import type { BrewCalculator } from '@/hooks/brew/use-brew-calculator';
import { formatRatio } from '@/i18n/brew-text';
import { roundToTenth } from '@/lib/brew/round-to-tenth';
import { stepNumber } from '@/lib/number/step-number';

const RATIO_STEP = 0.1;

type Props = { calculator: BrewCalculator };

export function RatioPanel({ calculator: { draft, previewRatio, changeRatio } }: Props): ReactNode {
  const { t } = useTranslation();
  const { method, ratio } = draft;
  const label = t('brew.calculator.ratio');
  const range = { min: method.ratioMin, max: method.ratioMax, step: RATIO_STEP };

  return (
    <BlurSurface style={styles.panel}>
      <View style={[styles.row, styles.header]}>
        <View style={styles.row}>
          <Text variant="bodyStrong">{label}</Text>
          {ratio !== method.defaultRatio && (
            <IconButton
              variant="plain"
              symbol={icons.repeat}
              iconSize={18}
              label={t('brew.calculator.resetRatio', { ratio: formatRatio(method.defaultRatio) })}
              onPress={() => changeRatio(method.defaultRatio)}
            />
          )}
        </View>
        <View style={styles.row}>
          <IconButton
            variant="plain"
            symbol={icons.subtract}
            iconSize={18}
            label={t('common.decrease', { label })}
            isDisabled={ratio === range.min}
            onPress={() => changeRatio(stepNumber(ratio, -1, range))}
          />
          <Text variant="bodyStrong" isCentered style={styles.value}>
            {formatRatio(ratio)}
          </Text>
          <IconButton
            variant="plain"
            symbol={icons.add}
            iconSize={18}
            label={t('common.increase', { label })}
            isDisabled={ratio === range.max}
            onPress={() => changeRatio(stepNumber(ratio, 1, range))}
          />
        </View>
      </View>
      {/* The native slider reports single-precision values, such as 16.700001. */}
      <Slider
        {...range}
        label={label}
        value={ratio}
        color={moduleColors.brew}
        onChange={(value) => previewRatio(roundToTenth(value))}
        onChangeEnd={(value) => changeRatio(roundToTenth(value))}
      />
      <View style={[styles.row, styles.scaleLabels]}>
        <Text variant="footnote">{t('brew.calculator.stronger')}</Text>
        <Text variant="footnote">{t('brew.calculator.lighter')}</Text>
      </View>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  header: { marginRight: -spacing.md },
  value: { minWidth: 52, fontVariant: ['tabular-nums'] },
  scaleLabels: { marginTop: -spacing.xs },
});
