import { buildEllipse, repeatPath } from '@/components/timers/artwork/shapes';

import { buildPine, buildWave, closeAtBottom, scatterPath, type SoundScene } from './scene-parts';

function buildFireflies(radius: number): string {
  return scatterPath((x, y) => buildEllipse(x, y + 52, radius), { count: 7, height: 36, seed: 2 });
}

export const WINDY_FOREST_SCENE: SoundScene = {
  gradient: ['#4E9474', '#123324'],
  drawing: {
    farPines: {
      path: repeatPath(buildPine, [
        [8, 36, 60],
        [48, 40, 56],
        [86, 44, 52],
        [122, 34, 62],
        [164, 38, 58],
      ]),
      color: '#2F7052',
    },
    nearPines: {
      path: repeatPath(buildPine, [
        [26, 30, 74],
        [68, 50, 54],
        [104, 54, 50],
        [144, 14, 90],
      ]),
      color: '#17472F',
    },
    ground: { path: closeAtBottom(buildWave(-20, 101, 140, 3)), color: '#0E2B1D' },
    wind: {
      path: 'M14 20H70C84 20 82 6 73 9M44 29H108C124 29 122 12 111 16M70 38H96',
      color: '#DDF5E6',
      opacity: 0.75,
      strokeWidth: 1.6,
    },
    leaves: { path: 'M88 16q4-7 11-5q-3 7-11 5ZM104 41q6-4 11 0q-6 4-11 0Z', color: '#C6E58B' },
  },
};

export const SUMMER_NIGHT_SCENE: SoundScene = {
  gradient: ['#18215A', '#2F5F7A'],
  drawing: {
    stars: {
      path: scatterPath((x, y) => buildEllipse(x, y, 0.7), { count: 24, height: 56, seed: 17 }),
      color: '#E6ECFF',
      opacity: 0.8,
    },
    halo: { path: buildEllipse(124, 30, 25), color: '#E6ECFF', opacity: 0.08 },
    moon: { path: 'M124 15A15 15 0 1 0 139 33A12.5 12.5 0 0 1 124 15Z', color: '#FBF1C9' },
    hills: { path: closeAtBottom(buildWave(-14, 72, 170, 7)), color: '#173C52' },
    meadow: { path: closeAtBottom(buildWave(-90, 96, 180, 3)), color: '#0B2030' },
    grass: {
      path: scatterPath((x, y) => `M${x} 102q1-14 ${y - 6} ${-18 - y}`, {
        count: 30,
        height: 13,
        seed: 5,
      }),
      color: '#0B2030',
      strokeWidth: 1.5,
    },
    fireflyGlow: { path: buildFireflies(5), color: '#E9F97A', opacity: 0.2 },
    fireflies: { path: buildFireflies(1.6), color: '#F4FF9E' },
  },
};

export const DAWN_BIRDS_SCENE: SoundScene = {
  gradient: ['#A2598A', '#FFC278'],
  drawing: {
    halo: { path: buildEllipse(48, 70, 36), color: '#FFE3A3', opacity: 0.22 },
    sun: { path: buildEllipse(48, 70, 20), color: '#FFE6A6' },
    farHills: { path: closeAtBottom(buildWave(-84, 74, 170, 5)), color: '#84466F' },
    nearHills: { path: closeAtBottom(buildWave(-16, 93, 190, 5)), color: '#3A2142' },
    distantBirds: {
      path: 'M22 26q5-5 9 0q4-5 9 0M50 16q4-4 7 0q3-4 7 0',
      color: '#3A2142',
      strokeWidth: 1.4,
    },
    branch: {
      path: 'M172 54Q138 62 100 58M150 58Q156 46 164 42M124 51v8M129 50v9',
      color: '#2C1834',
      strokeWidth: 2,
    },
    leaves: {
      path: 'M102 58q-8-7-15-3q6 7 15 3ZM162 43q-3-9 4-14q3 8-4 14ZM142 60q0 9 8 11q1-8-8-11Z',
      color: '#2C1834',
    },
    songbird: {
      path: 'M104 21L112 23C117 17 126 20 127 28C134 32 138 39 141 44L153 51L150 54L135 49C122 56 111 47 112 31L104 29L110 26.5Z',
      color: '#2C1834',
    },
    song: {
      path: 'M98 20q-3 5 0 10M92 16q-5 9 0 18',
      color: '#FFF0CF',
      opacity: 0.85,
      strokeWidth: 1.4,
    },
  },
};
