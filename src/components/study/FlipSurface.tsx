import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { useViewport } from '@/hooks/ui/use-viewport';

const FLIP_TIMING = { duration: 420 };
/** The distance of the camera, in card widths. */
const PERSPECTIVE_RATIO = 5;

type Props = { frontFace: ReactNode; backFace: ReactNode; isFlipped: boolean };

/**
 * A card that turns over in either direction. The faces switch while it is edge-on, where its
 * rotation jumps from 90 to -90 degrees, so a backface is never drawn.
 */
export function FlipSurface({ frontFace, backFace, isFlipped }: Props): ReactNode {
  const perspective = useViewport().contentWidth * PERSPECTIVE_RATIO;
  const angleDeg = useDerivedValue<number>(() => withTiming(isFlipped ? 180 : 0, FLIP_TIMING));
  const rotationStyle = useAnimatedStyle(() => {
    const rotationDeg = angleDeg.get() < 90 ? angleDeg.get() : angleDeg.get() - 180;
    return { transform: [{ perspective }, { rotateY: `${rotationDeg}deg` }] };
  });
  const frontStyle = useAnimatedStyle(() => ({ display: angleDeg.get() < 90 ? 'flex' : 'none' }));
  const backStyle = useAnimatedStyle(() => ({ display: angleDeg.get() < 90 ? 'none' : 'flex' }));

  return (
    // Without a native parent of its own, iOS would draw the far half of the card behind the scene.
    <View collapsable={false} style={styles.layer}>
      <Animated.View style={[styles.layer, rotationStyle]}>
        <Animated.View aria-hidden={isFlipped} style={[styles.layer, frontStyle]}>
          {frontFace}
        </Animated.View>
        <Animated.View aria-hidden={!isFlipped} style={[styles.layer, backStyle]}>
          {backFace}
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flexShrink: 1 } });
