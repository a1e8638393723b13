import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { icons } from '@/constants/icons';
import { colors, radii } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

type Props = { isChecked: boolean };

/** The circle of a selectable row. The row has the `checkbox` or `radio` role. */
export function CheckIndicator({ isChecked }: Props): ReactNode {
  const { accent } = useTheme();
  return (
    <View style={[styles.circle, isChecked && { backgroundColor: accent, borderColor: accent }]}>
      {isChecked && <Icon symbol={icons.check} size={15} color={colors.onAccent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.textTertiary,
  },
});
