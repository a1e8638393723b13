import type { Drawing } from '@/components/timers/artwork/shapes';
import type { PaletteId } from '@/lib/settings/settings';

import { BLUE_JAY } from './blue-jay';
import { CARDINAL } from './cardinal';
import { GOLDFINCH } from './goldfinch';
import { HUMMINGBIRD } from './hummingbird';
import { KINGFISHER } from './kingfisher';
import { SNOWY_OWL } from './snowy-owl';

export const BIRD_DRAWINGS: Record<PaletteId, Drawing> = {
  blueJay: BLUE_JAY,
  goldfinch: GOLDFINCH,
  cardinal: CARDINAL,
  kingfisher: KINGFISHER,
  snowyOwl: SNOWY_OWL,
  hummingbird: HUMMINGBIRD,
};
