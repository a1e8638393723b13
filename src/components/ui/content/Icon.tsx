import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { PixelRatio, Platform, View } from 'react-native';

import type { IconSymbol } from '@/constants/icons';
import { colors } from '@/constants/theme';

type Props = { symbol: IconSymbol; size?: number; color?: string };

/** A decorative symbol. The control that contains it provides the accessible label. */
export function Icon({ symbol, size = 22, color = colors.text }: Props): ReactNode {
  // Android draws the symbol as text, which the system font scale would enlarge past its box.
  const glyphSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ...symbol, web: symbol.android }}
        size={glyphSize}
        tintColor={color}
        style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
      />
    </View>
  );
}
