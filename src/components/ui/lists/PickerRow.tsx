import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { OptionPicker, type OptionPickerProps } from '@/components/ui/inputs/OptionPicker';
import { Sheet } from '@/components/ui/overlays/Sheet';
import type { IconSymbol } from '@/constants/icons';

import { ListRow } from './ListRow';

type Props<Value> = OptionPickerProps<Value> & { symbol?: IconSymbol };

/**
 * A row that shows the selected option. A tap opens the wheel in a sheet on iOS, and the system
 * dialog on Android. `onChange` fires once, as the picker closes.
 */
export function PickerRow<Value>({ symbol, ...pickerProps }: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const { label, options, value, onChange } = pickerProps;
  const [wheelSelection, setWheelSelection] = useState<{ value: Value } | null>(null);
  const valueLabel = options.find((option) => option.value === value)?.label;

  function closeWheel(): void {
    setWheelSelection(null);
    if (wheelSelection && wheelSelection.value !== value) onChange(wheelSelection.value);
  }

  if (Platform.OS !== 'ios') {
    return (
      <View>
        <View aria-hidden>
          <ListRow title={label} symbol={symbol} value={valueLabel} hasChevron />
        </View>
        <OptionPicker {...pickerProps} style={styles.transparentPicker} />
      </View>
    );
  }
  return (
    <>
      <ListRow
        title={label}
        symbol={symbol}
        value={valueLabel}
        onPress={() => setWheelSelection({ value })}
      />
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
  // TalkBack may skip a view whose `opacity` is 0.
  transparentPicker: { ...StyleSheet.absoluteFill, width: '100%', height: '100%', opacity: 0.01 },
});
