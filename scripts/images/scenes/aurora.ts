import { createGlowLayer, createMistLayer, createSkyLayer } from '../drawing/atmosphere';
import { createCurtainLayers, type Curtain } from '../drawing/aurora-curtains';
import { mixColors, parseColor } from '../drawing/color';
import { getSmoothstep } from '../drawing/interpolation';
import { type Layer, sampleLayers, SCENE_HEIGHT } from '../drawing/layer';
import { createSilhouetteLayer } from '../drawing/mask';
import { createMassifLayer } from '../drawing/massif';
import { createFractalNoise } from '../drawing/noise';
import { createStarLayer } from '../drawing/point-lights';
import { buildRidge } from '../drawing/ridge';

const SHORE_Y = 1640;

const CURTAINS: readonly Curtain[] = [
  {
    seed: 11,
    controlPoints: [
      [-380, 600],
      [-120, 720],
      [160, 770],
      [400, 640],
      [640, 530],
      [960, 590],
      [1120, 700],
      [860, 770],
      [640, 960],
      [260, 1030],
      [170, 1170],
      [640, 1180],
      [960, 1260],
      [720, 1370],
      [400, 1420],
    ],
    rayHeight: 215,
    intensity: 2.5,
  },
  {
    seed: 12,
    controlPoints: [
      [1560, 900],
      [1300, 1020],
      [1060, 1090],
      [860, 1040],
      [640, 1090],
      [420, 1150],
    ],
    rayHeight: 170,
    intensity: 0.7,
  },
  {
    seed: 19,
    controlPoints: [
      [-340, 440],
      [-120, 500],
      [90, 520],
      [290, 420],
      [520, 380],
      [700, 380],
    ],
    rayHeight: 160,
    intensity: 0.55,
  },
];

/** Mirrors `layers` about `SHORE_Y`, displaced by ripples and darkened toward the bottom. */
function createLakeLayer(layers: readonly Layer[]): Layer {
  const noise = createFractalNoise(13, 3);
  const waterColor = parseColor('#030C16');
  return (backdrop, x, y) => {
    const offsetY = y - SHORE_Y;
    if (offsetY < 0) return backdrop;
    const ripple = noise(x / 170, 42 * Math.log(offsetY + 110)) * (4 + offsetY * 0.06);
    const reflection = sampleLayers(layers, x + ripple, SHORE_Y - offsetY * 1.5 + ripple);
    return mixColors(reflection, waterColor, 0.2 + 0.8 * getSmoothstep(1800, SCENE_HEIGHT, y));
  };
}

/** Aurora curtains over snowy peaks and a lake. */
export async function createAuroraScene(): Promise<Layer[]> {
  const farShore = buildRidge({
    seed: 14,
    crestY: SHORE_Y - 10,
    amplitude: 10,
    slope: 0,
    treeHeight: 46,
  });
  const nearShore = buildRidge({
    seed: 15,
    crestY: 2230,
    amplitude: 50,
    slope: 0.06,
    treeHeight: 330,
  });
  const reflectedLayers = [
    createSkyLayer([
      [0, '#040716'],
      [400, '#070E26'],
      [900, '#081A32'],
      [1250, '#0A2C42'],
      [1550, '#11505A'],
    ]),
    createGlowLayer({ center: [680, 600], radii: [620, 260], color: '#12A0A0', intensity: 0.1 }),
    ...createCurtainLayers(CURTAINS),
    createStarLayer({ seed: 16, starCount: 700, maxY: 1500 }),
    createMassifLayer({
      seed: 17,
      baseY: SHORE_Y,
      peaks: [
        { x: 20, depth: 300, elevation: 190 },
        { x: 290, depth: 380, elevation: 275 },
        { x: 560, depth: 400, elevation: 140 },
        { x: 850, depth: 400, elevation: 165 },
        { x: 1100, depth: 320, elevation: 225 },
      ],
      surfaceStops: [
        [0, '#061322'],
        [0.45, '#0F2A40'],
        [1, '#3A7C84'],
      ],
      hazeColor: '#0F3644',
      hazeHeight: 220,
    }),
    await createSilhouetteLayer(farShore, [[SHORE_Y, '#061923']]),
  ];
  return [
    ...reflectedLayers,
    createLakeLayer(reflectedLayers),
    createMistLayer({ seed: 18, centerY: SHORE_Y, radiusY: 16, color: '#22606A', opacity: 0.5 }),
    await createSilhouetteLayer(nearShore, [[SCENE_HEIGHT, '#02070D']]),
  ];
}
