import { buildEllipse, repeatPath } from '@/components/timers/artwork/shapes';

import { buildPine, buildWave, closeAtBottom, scatterPath, type SoundScene } from './scene-parts';

export const RAIN_SCENE: SoundScene = {
  gradient: ['#46699A', '#15233C'],
  drawing: {
    farRain: {
      path: scatterPath((x, y) => `M${x} ${y}l-2 8`, { count: 44, height: 84, seed: 40 }),
      color: '#A9C8F0',
      opacity: 0.35,
      strokeWidth: 0.9,
    },
    nearRain: {
      path: scatterPath((x, y) => `M${x} ${y}l-3 12`, { count: 19, height: 74, seed: 3 }),
      color: '#D6E7FF',
      opacity: 0.8,
      strokeWidth: 1.3,
    },
    farClouds: {
      path: 'M0 0H170V22Q160 32 146 25Q134 36 118 26Q104 32 94 22Q78 32 64 22Q48 34 32 24Q14 32 0 22Z',
      color: '#6F8FBA',
    },
    nearClouds: {
      path: 'M0 0H170V8Q156 20 140 11Q124 23 106 11Q92 17 82 8Q64 22 46 11Q30 21 18 12Q8 16 0 12Z',
      color: '#9DB6D8',
    },
    puddle: { path: closeAtBottom('M0 86Q85 80 170 86'), color: '#12203A', opacity: 0.7 },
    ripples: {
      path:
        buildEllipse(124, 94, 20, 4.4) +
        buildEllipse(124, 94, 9, 1.8) +
        buildEllipse(44, 92, 14, 3) +
        buildEllipse(44, 92, 5, 1),
      color: '#8FB2E0',
      opacity: 0.45,
      strokeWidth: 0.9,
    },
  },
};

export const OCEAN_SCENE: SoundScene = {
  gradient: ['#1C5A7C', '#58B5BC'],
  drawing: {
    halo: { path: buildEllipse(122, 30, 24), color: '#FFF2CF', opacity: 0.12 },
    sun: { path: buildEllipse(122, 30, 13), color: '#FFF0C8' },
    gulls: {
      path: 'M84 18q4-4 7 0q3-4 7 0M148 14q3-3 5 0q2-3 5 0',
      color: '#E4F5F7',
      strokeWidth: 1.1,
    },
    horizon: { path: closeAtBottom(buildWave(0, 54, 30, 1)), color: '#23809B' },
    reflection: {
      path: 'M110 59h24M115 64h16M119 69h8',
      color: '#FFF0C8',
      opacity: 0.6,
      strokeWidth: 1.4,
    },
    breaker: {
      path: closeAtBottom(
        'M0 66C18 62 24 34 50 34C64 34 73 43 72 52C64 45 53 49 54 60C56 76 90 80 118 77Q146 72 170 76',
      ),
      color: '#35A9C2',
    },
    foam: {
      path: 'M22 49C29 40 37 33 50 33C65 33 75 43 72 54Q68 53 67 48Q63 49 60 44Q55 46 52 41Q46 44 42 41Q38 46 33 44Q29 50 22 49Z',
      color: '#EAFAFA',
    },
    currents: {
      path: 'M44 52C40 66 52 77 68 80M33 56C30 66 36 75 44 80',
      color: '#C4F0F5',
      opacity: 0.55,
      strokeWidth: 1.2,
    },
    swell: { path: closeAtBottom(buildWave(-20, 88, 90, 3.5)), color: '#17678A' },
    depth: { path: closeAtBottom(buildWave(-50, 104, 110, 3.5)), color: '#0A3350' },
  },
};

export const STREAM_SCENE: SoundScene = {
  gradient: ['#6DB3A4', '#1B4A48'],
  drawing: {
    pines: {
      path: repeatPath(buildPine, [
        [14, 2, 42],
        [36, 10, 34],
        [56, 18, 24],
        [136, 12, 30],
        [158, 2, 40],
      ]),
      color: '#2C6E60',
    },
    banks: { path: closeAtBottom('M0 38Q50 34 96 42Q134 34 170 38'), color: '#235A48' },
    water: {
      path: 'M92 41H104C92 48 128 52 126 66C124 78 108 84 138 106H22C30 80 92 72 92 62C92 54 72 48 92 41Z',
      color: '#63BFD6',
    },
    currents: {
      path: 'M94 50Q106 54 110 60M108 68Q102 75 88 79M76 78Q62 83 54 90M102 83Q98 88 102 93',
      color: '#E6FAFF',
      opacity: 0.8,
      strokeWidth: 1.3,
    },
    rocks: {
      path: 'M44 76Q46 63 58 64Q68 65 70 73Q58 79 44 76ZM118 82Q120 69 134 70Q146 72 147 82Q132 86 118 82Z',
      color: '#70878A',
    },
    rockHighlights: {
      path: 'M48 68Q54 61 64 66Q56 66 48 68ZM122 74Q130 67 141 73Q131 71 122 74Z',
      color: '#B3C5C2',
    },
    nearBank: { path: closeAtBottom(buildWave(-30, 95, 150, 3)), color: '#0F302C' },
    reeds: {
      path: 'M14 96Q14 80 8 70M19 96Q20 80 24 72M158 98Q158 84 163 74',
      color: '#0F302C',
      strokeWidth: 2,
    },
  },
};

export const THUNDERSTORM_SCENE: SoundScene = {
  gradient: ['#453C7C', '#161330'],
  drawing: {
    flash: { path: buildEllipse(98, 56, 42), color: '#CDBDFF', opacity: 0.1 },
    rain: {
      path: scatterPath((x, y) => `M${x} ${y + 30}l-4 9`, { count: 26, height: 56, seed: 9 }),
      color: '#B7AEEA',
      opacity: 0.45,
      strokeWidth: 1,
    },
    farCloud: {
      path: 'M4 40A11 11 0 0 1 10 19A17 17 0 0 1 42 14A14 14 0 0 1 66 40Z',
      color: '#5E5599',
    },
    lightning: { path: 'M96 38L82 67H95L87 94L116 58H102L112 38Z', color: '#FFE178' },
    nearCloud: {
      path: 'M62 46A12 12 0 0 1 64 22A16 16 0 0 1 86 14A21 21 0 0 1 124 20A13.5 13.5 0 0 1 138 46Z',
      color: '#9289C9',
    },
    cloudShadow: {
      path: 'M52 37Q66 43 78 36Q94 44 110 36Q128 43 145 36Q144 44 138 46H62Q54 44 52 37Z',
      color: '#756BB0',
    },
    hills: { path: closeAtBottom(buildWave(-10, 98, 130, 5)), color: '#120F28' },
  },
};
