import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/ui/buttons/Pressable';
import { Text } from '@/components/ui/content/Text';
import { colors, DISABLED_OPACITY, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

type Props = {
  dayOfMonth: number;
  label: string;
  isToday: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  marker: ReactNode;
  onPress: () => void;
};

export function CalendarDay({
  dayOfMonth,
  label,
  isToday,
  isSelected,
  isDisabled,
  marker,
  onPress,
}: Props): ReactNode {
  const { accent } = useTheme();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.day,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <View
        style={[
          styles.circle,
          isToday && { borderColor: accent },
          isSelected && { backgroundColor: accent },
        ]}
      >
        <Text
          variant={isToday || isSelected ? 'button' : 'secondary'}
          color={isSelected ? colors.onAccent : colors.text}
          maxFontSizeMultiplier={1.2}
        >
          {dayOfMonth}
        </Text>
      </View>
      <View style={styles.marker}>{marker}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', paddingBottom: spacing.sm, borderRadius: radii.control },
  disabled: { opacity: DISABLED_OPACITY },
  pressed: { backgroundColor: colors.fill },
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  marker: { flexDirection: 'row', alignItems: 'center', height: 16, gap: spacing.xxs },
});
