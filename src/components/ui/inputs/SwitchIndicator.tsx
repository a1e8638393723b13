import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { colors, radii, SPRING_CONFIG } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

const THUMB_OFFSET = 20;

type Props = { isOn: boolean };

/** The track and thumb of a switch. The pressable that contains it has the `switch` role. */
export function SwitchIndicator({ isOn }: Props): ReactNode {
  const { accent } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_OFFSET : 0, SPRING_CONFIG) }],
  }));

  return (
    <View style={[styles.track, { backgroundColor: isOn ? accent : colors.track }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onAccent : colors.textSecondary },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 3, borderRadius: radii.pill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill },
});
