import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { Chip } from '@/components/ui/buttons/Chip';
import { OptionPicker, type OptionPickerProps } from '@/components/ui/inputs/OptionPicker';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { icons, type IconSymbol } from '@/constants/icons';

import { ListRow } from './ListRow';

type Props<Value> = OptionPickerProps<Value> & { symbol?: IconSymbol; variant?: 'row' | 'chip' };

/**
 * A row or chip that shows the selected option. A tap opens the wheel in a sheet on iOS, and the
 * system dialog on Android. `onChange` fires once, as the picker closes.
 */
export function PickerRow<Value>({
  symbol,
  variant = 'row',
  ...pickerProps
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const { label, options, value, onChange } = pickerProps;
  const [wheelSelection, setWheelSelection] = useState<{ value: Value } | null>(null);
  const valueLabel = options.find((option) => option.value === value)?.label ?? '';

  function closeWheel(): void {
    setWheelSelection(null);
    if (wheelSelection && wheelSelection.value !== value) onChange(wheelSelection.value);
  }

  function renderTrigger(onPress?: () => void): ReactNode {
    return variant === 'chip' ? (
      <Chip
        label={valueLabel}
        aria-label={`${label}, ${valueLabel}`}
        symbol={symbol}
        trailingSymbol={icons.chevronDown}
        disabled={!onPress}
        onPress={() => onPress?.()}
      />
    ) : (
      <ListRow title={label} symbol={symbol} value={valueLabel} hasChevron onPress={onPress} />
    );
  }

  if (Platform.OS !== 'ios') {
    return (
      <View>
        <View aria-hidden>{renderTrigger()}</View>
        <OptionPicker {...pickerProps} style={styles.transparentPicker} />
      </View>
    );
  }
  return (
    <>
      {renderTrigger(() => setWheelSelection({ value }))}
      {wheelSelection && (
        <Sheet title={label} onClose={closeWheel}>
          <OptionPicker
            {...pickerProps}
            value={wheelSelection.value}
            onChange={(nextValue) => setWheelSelection({ value: nextValue })}
          />
          <Button label={t('common.done')} onPress={closeWheel} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  transparentPicker: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    height: '100%',
    minHeight: 0,
    // TalkBack may skip a view whose `opacity` is 0.
    opacity: 0.01,
  },
});
