import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { radii } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';

const FLIP_TIMING = { duration: 420 };
/** The distance of the camera, in card widths. */
const PERSPECTIVE_RATIO = 5;

type Props = { frontFace: ReactNode; backFace: ReactNode; isFlipped: boolean };

/**
 * A glass card that turns over. The faces switch while it is edge-on, where its rotation jumps from
 * 90 to -90 degrees. One blur view therefore serves both faces, and its backface is never drawn.
 */
export function FlipSurface({ frontFace, backFace, isFlipped }: Props): ReactNode {
  const perspective = useViewport().contentWidth * PERSPECTIVE_RATIO;
  const angleDeg = useDerivedValue<number>(() => (isFlipped ? withTiming(180, FLIP_TIMING) : 0));
  const rotationStyle = useAnimatedStyle(() => {
    const rotationDeg = angleDeg.get() < 90 ? angleDeg.get() : angleDeg.get() - 180;
    return { transform: [{ perspective }, { rotateY: `${rotationDeg}deg` }] };
  });
  const frontStyle = useAnimatedStyle(() => ({ display: angleDeg.get() < 90 ? 'flex' : 'none' }));
  const backStyle = useAnimatedStyle(() => ({ opacity: angleDeg.get() < 90 ? 0 : 1 }));

  return (
    // Without a native parent of its own, iOS would draw the far half of the card behind the scene.
    <View collapsable={false} style={styles.fill}>
      <Animated.View style={[styles.fill, rotationStyle]}>
        <BlurSurface radius={radii.card} style={styles.fill}>
          <Animated.View aria-hidden={isFlipped} style={[styles.fill, frontStyle]}>
            {frontFace}
          </Animated.View>
          {isFlipped && (
            <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>{backFace}</Animated.View>
          )}
        </BlurSurface>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
