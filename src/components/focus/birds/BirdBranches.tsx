import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FocusBird } from '@/db/focus/focus-birds';

import { Branch } from './Branch';
import { getBranchWidth } from './branch-drawing';

/** Bounds the number of native views. A larger week shows its latest birds. */
const MAX_DRAWN_COUNT = 72;
const MAX_SCALE = 1.5;

type Props = {
  birds: FocusBird[];
  width: number;
  /** The birds per branch in a small flock. A larger flock gets smaller birds and more per branch. */
  minRowLength: number;
  newBirdId?: string;
};

/** Branches that grow from alternating edges of their parent. */
export function BirdBranches({ birds, width, minRowLength, newBirdId }: Props): ReactNode {
  const { t } = useTranslation();
  const drawnBirds = birds.slice(-MAX_DRAWN_COUNT);
  const rowLength = Math.max(minRowLength, Math.round(Math.sqrt(2 * drawnBirds.length)));
  const rowCount = Math.max(1, Math.ceil(drawnBirds.length / rowLength));
  const scale = Math.min(MAX_SCALE, width / getBranchWidth(rowLength + 0.2));

  return (
    <View accessible role="img" aria-label={t('focus.birds.branch', { count: birds.length })}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Branch
          key={rowIndex}
          birds={drawnBirds.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength)}
          scale={scale}
          isMirrored={rowIndex % 2 === 1}
          newBirdId={newBirdId}
        />
      ))}
    </View>
  );
}
