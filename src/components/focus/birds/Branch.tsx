import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { DrawingPaths } from '@/components/timers/artwork/DrawingPaths';
import { applyOpacity, moduleColors, radii } from '@/constants/theme';
import type { FocusBird } from '@/db/focus/focus-birds';

import { Bird } from './Bird';
import { BIRD_VIEW_BOX_SIZE } from './bird-parts';
import { BRANCH_HEIGHT, buildBranchDrawing, getBirdOrigin, getBranchWidth } from './branch-drawing';

const MIN_CAPACITY = 2;
const ENTERING_ANIMATION = FadeInUp.duration(450);

type Props = {
  birds: FocusBird[];
  /** Points per view box unit. */
  scale: number;
  /** Grows from the right edge. */
  isMirrored: boolean;
  newBirdId?: string;
};

export function Branch({ birds, scale, isMirrored, newBirdId }: Props): ReactNode {
  const capacity = Math.max(birds.length, MIN_CAPACITY);
  const drawing = buildBranchDrawing(capacity);
  const width = getBranchWidth(capacity);

  return (
    <View style={isMirrored && styles.mirrored}>
      <Svg
        width={width * scale}
        height={BRANCH_HEIGHT * scale}
        viewBox={`0 0 ${width} ${BRANCH_HEIGHT}`}
      >
        <DrawingPaths drawing={drawing} />
      </Svg>
      {birds.map(({ id, speciesId }, index) => {
        // A single bird perches toward the tip, nearer the middle of the screen.
        const { x, y } = getBirdOrigin(index + capacity - birds.length);
        const isNew = id === newBirdId;
        return (
          <Animated.View
            key={id}
            entering={isNew ? ENTERING_ANIMATION : undefined}
            style={[styles.bird, isNew && styles.newBird, { left: x * scale, top: y * scale }]}
          >
            <Bird
              speciesId={speciesId}
              size={BIRD_VIEW_BOX_SIZE * scale}
              isMirrored={index % 3 === 2}
            />
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  bird: { position: 'absolute' },
  newBird: { borderRadius: radii.pill, backgroundColor: applyOpacity(moduleColors.focus, 0.22) },
});
