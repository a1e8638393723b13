import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Text } from '@/components/ui/content/Text';
import { Slider } from '@/components/ui/inputs/Slider';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { icons } from '@/constants/icons';
import { moduleColors, spacing } from '@/constants/theme';
import { roundToTenth } from '@/lib/brew/round-to-tenth';
import { stepNumber, type NumberRange } from '@/lib/number/step-number';

type Props = {
  label: string;
  value: number;
  valueText: string;
  range: NumberRange;
  /** Called during a drag. */
  onPreview: (value: number) => void;
  onChange: (value: number) => void;
  /** A control beside the label. */
  accessory?: ReactNode;
  /** Spread out under the slider. */
  footnotes?: string[];
};

/** A slider for large changes, with a minus and a plus button for single steps. */
export function SliderPanel({
  label,
  value,
  valueText,
  range,
  onPreview,
  onChange,
  accessory,
  footnotes = [],
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <BlurSurface style={styles.panel}>
      <View style={[styles.row, styles.header]}>
        <View style={styles.row}>
          <Text variant="bodyStrong">{label}</Text>
          {accessory}
        </View>
        <View style={[styles.row, styles.stepper]}>
          <IconButton
            variant="plain"
            symbol={icons.subtract}
            iconSize={18}
            label={t('common.decrease', { label })}
            isDisabled={value === range.min}
            isRepeatable
            onPress={() => onChange(stepNumber(value, -1, range))}
          />
          <Text variant="bodyStrong" isCentered style={styles.value}>
            {valueText}
          </Text>
          <IconButton
            variant="plain"
            symbol={icons.add}
            iconSize={18}
            label={t('common.increase', { label })}
            isDisabled={value === range.max}
            isRepeatable
            onPress={() => onChange(stepNumber(value, 1, range))}
          />
        </View>
      </View>
      {/* The native slider reports single-precision values, such as 16.700001. */}
      <Slider
        {...range}
        label={label}
        value={value}
        color={moduleColors.brew}
        onChange={(sliderValue) => onPreview(roundToTenth(sliderValue))}
        onChangeEnd={(sliderValue) => onChange(roundToTenth(sliderValue))}
      />
      <View style={[styles.row, styles.footnotes]}>
        {footnotes.map((footnote) => (
          <Text key={footnote} variant="footnote">
            {footnote}
          </Text>
        ))}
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
  stepper: { marginLeft: 'auto' },
  value: { minWidth: 52, fontVariant: ['tabular-nums'] },
  footnotes: { marginTop: -spacing.xs },
});
