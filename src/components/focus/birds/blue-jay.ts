import type { Drawing } from '@/components/timers/artwork/shapes';

import { buildEye, buildLegs } from './bird-parts';

export const BLUE_JAY: Drawing = {
  tailTip: { path: 'M33 62L5.5 86Q4 88 5.8 89.8L10 93.6Q12 95 13.8 93.2L42 69Z', color: '#F4F7FC' },
  tail: { path: 'M33 62L8.2 83.6Q11 89.2 16.4 91L42 69Z', color: '#3D7BE0' },
  tailBars: {
    path: 'M13.2 80.2Q15.6 85 20.2 86.8M18 76Q20.4 80.8 25 82.7M23 72Q25.4 76.8 29.8 78.6',
    color: '#1B2C5C',
    strokeWidth: 1.2,
  },
  legs: buildLegs('#8696B0'),
  underparts: {
    path: 'M56 22L73 22C76 27 76.4 32 75.5 37C78.5 45 77.6 53.5 73 61.5C67.5 71 57 76.5 46 74.5C40 73.5 35 72 29.5 70L48 38Z',
    color: '#F4F7FC',
  },
  flank: {
    path: 'M50 42L76.8 42C77.6 45.4 77.6 48.6 77 51.6C70 49 66 52 63.5 58C60 66 54 72 46 74.5C40 73.5 35 72 29.5 70Z',
    color: '#C9D4E8',
  },
  back: {
    path: 'M43 9C53 10 66 12.5 72 19.5Q74.4 22.4 75 25.6C70 22.2 63 21.4 58 24L54 44L29 69C32 57 38 46 47 37.5C49 34 49 30 49.4 26.6Q46 25.6 43.6 23Q47 23 49.4 21.8Q44.6 19.6 41.4 15.6Q46 17 50 16.4Q45.6 13.4 43 9Z',
    color: '#7BA3F0',
  },
  collar: {
    path: 'M55 22C50.5 28 51 36 56.5 41.5C62 47 70.5 47 76.8 42.2L76.2 39.4C70.4 43 63.6 42.4 59.6 38.4C56.4 35 56 31.4 57.2 28.6L66 28.4L75.6 28.6L74.8 24.6Q71 26.6 66 26.2L57.6 26Q57.8 23.4 55 22Z',
    color: '#161E36',
  },
  wing: {
    path: 'M50 41.5C58 42 62 48.5 59 56C55 65 40 71.5 22 74.5C27 62 37 43.5 50 41.5Z',
    color: '#2F66CC',
  },
  wingBars: {
    path: 'M35.4 56.4Q37 63 44 65.4M31.6 60.6Q33 66 38.6 68',
    color: '#16234A',
    strokeWidth: 1.2,
  },
  wingTips: { path: 'M27.8 65.4L28.4 67.2M30.4 69.4L32.4 70.2', color: '#F4F7FC', strokeWidth: 2 },
  wingBand: { path: 'M38.6 51.4Q40 60.6 51 62', color: '#F4F7FC', strokeWidth: 2.6 },
  coverts: {
    path: 'M50 41C58.4 41.4 62.6 48.4 59.5 56Q57.6 59.8 53.4 62.2Q51.4 61.4 51 59.2Q47.8 60.4 45 59.2Q44.4 57.8 45 56Q41.6 56.4 39.8 54.4Q39.6 52.8 40.4 51.4Q38 52 36.4 50.8C40 45.4 44.6 41.6 50 41Z',
    color: '#5B8DEB',
  },
  lowerBill: { path: 'M74 29.4L88 30.4Q82 33.6 75.4 33.2Z', color: '#4A5670' },
  upperBill: { path: 'M74.8 25.6Q84 26 89.4 30.4L73 30Z', color: '#76849F' },
  ...buildEye(67, 27.2, '#161E36'),
};
