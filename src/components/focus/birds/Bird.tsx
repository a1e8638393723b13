import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { DrawingPaths } from '@/components/timers/artwork/DrawingPaths';
import type { PaletteId } from '@/lib/settings/settings';

import { BIRD_DRAWINGS } from './bird-drawings';
import { BIRD_VIEW_BOX_SIZE } from './bird-parts';

type Props = { speciesId: PaletteId; size: number; isMirrored?: boolean };

export function Bird({ speciesId, size, isMirrored }: Props): ReactNode {
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Svg width={size} height={size} viewBox={`0 0 ${BIRD_VIEW_BOX_SIZE} ${BIRD_VIEW_BOX_SIZE}`}>
        <DrawingPaths drawing={BIRD_DRAWINGS[speciesId]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
