import { buildEllipse, repeatPath } from '@/components/timers/artwork/shapes';

import { buildWave, closeAtBottom, type SoundScene } from './scene-parts';

export const FIREPLACE_SCENE: SoundScene = {
  gradient: ['#742F16', '#26100A'],
  drawing: {
    bricks: {
      path: 'M0 18H170M0 38H170M0 58H170M0 78H170M22 0V18M62 0V18M108 0V18M148 0V18M40 18V38M130 18V38M20 38V58M150 38V58M36 58V78M134 58V78',
      color: '#2A0F08',
      opacity: 0.28,
      strokeWidth: 1.2,
    },
    outerGlow: { path: buildEllipse(85, 56, 52), color: '#FF9A3C', opacity: 0.12 },
    innerGlow: { path: buildEllipse(85, 58, 36), color: '#FF9A3C', opacity: 0.16 },
    outerFlame: {
      path: 'M84 10C98 20 100 32 98 42Q104 38 105 30C118 48 116 80 86 82C58 82 54 58 66 40Q67 48 72 50C70 34 86 28 84 10Z',
      color: '#F5702A',
    },
    middleFlame: {
      path: 'M86 32C94 42 92 50 93 57Q99 54 101 49C106 66 100 81 86 81C70 81 66 68 71 58Q73 62 77 63C76 50 86 44 86 32Z',
      color: '#FFAE42',
    },
    innerFlame: {
      path: 'M86 56C90 64 95 67 94 73Q93 81 86 81Q78 81 78 73C78 67 85 64 86 56Z',
      color: '#FFEBA8',
    },
    farLog: { path: 'M58 78L112 88', color: '#54291A', strokeWidth: 9 },
    nearLog: { path: 'M58 88L112 78', color: '#7D4428', strokeWidth: 9 },
    logEnd: { path: buildEllipse(112.4, 78, 3.6, 4), color: '#D49A62' },
    sparks: {
      path: repeatPath(buildEllipse, [
        [66, 24, 1.4],
        [108, 17, 1.2],
        [73, 12, 0.9],
        [120, 36, 1],
        [54, 40, 0.9],
      ]),
      color: '#FFC670',
    },
  },
};

export const COFFEE_SHOP_SCENE: SoundScene = {
  gradient: ['#694830', '#2E1E14'],
  drawing: {
    lampGlow: {
      path: buildEllipse(28, 32, 19) + buildEllipse(146, 22, 16),
      color: '#FFD28A',
      opacity: 0.13,
    },
    bulbs: { path: buildEllipse(28, 31, 4) + buildEllipse(146, 21, 3.4), color: '#FFE3A6' },
    lamps: {
      path: 'M27.4 0h1.2V18Q39 20 40 30H16Q17 20 27.4 18ZM145.4 0h1.2V10Q155 12 156 20H136Q137 12 145.4 10Z',
      color: '#24170F',
    },
    table: { path: closeAtBottom('M0 80H170'), color: '#24160E', opacity: 0.8 },
    saucer: { path: buildEllipse(85, 84, 36, 6), color: '#CDB595' },
    handle: { path: 'M108 53C125 49 125 71 103 72', color: '#E2CFB2', strokeWidth: 4.4 },
    cup: { path: 'M58 47H112C112 68 103 83 85 83C67 83 58 68 58 47Z', color: '#F6E9D3' },
    cupShadow: { path: 'M101 47H112C112 68 103 83 85 83C97 76 101 62 101 47Z', color: '#E2CFB2' },
    rim: { path: buildEllipse(85, 47, 27, 6), color: '#FFF8EA' },
    coffee: { path: buildEllipse(85, 47.4, 23.4, 4.2), color: '#8A5430' },
    crema: { path: buildEllipse(85, 47.4, 10, 1.8), color: '#E4BC8A' },
    steam: {
      path: 'M74 35C68 28 79 24 74 16M86 34C79 25 92 19 86 9M98 35C92 28 103 24 98 16',
      color: '#F6E9D3',
      opacity: 0.55,
      strokeWidth: 2.2,
    },
  },
};

export const BROWN_NOISE_SCENE: SoundScene = {
  gradient: ['#80584A', '#3A241F'],
  drawing: {
    farBand: { path: closeAtBottom(buildWave(-30, 56, 170, 8)), color: '#5B3A31', opacity: 0.7 },
    middleBand: { path: closeAtBottom(buildWave(-100, 78, 180, 7)), color: '#432923' },
    nearBand: { path: closeAtBottom(buildWave(-20, 100, 200, 5)), color: '#2A1916' },
    outerBars: {
      path: 'M22 45v6M31 41v14M40 36v24M130 37v22M139 42v12M148 45v6',
      color: '#D9A585',
      opacity: 0.65,
      strokeWidth: 4.4,
    },
    innerBars: {
      path: 'M49 40v16M58 30v36M67 22v52M76 32v32M85 16v64M94 26v44M103 35v26M112 27v42M121 40v16',
      color: '#F3CBA8',
      strokeWidth: 4.4,
    },
  },
};
