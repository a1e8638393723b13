import type { Drawing } from '@/components/timers/artwork/shapes';

import { buildEye, buildLegs } from './bird-parts';

export const GOLDFINCH: Drawing = {
  tail: {
    path: 'M35 63L14 80.5Q13.4 81.6 14.8 81.8L20.4 82L20.6 87Q21 88.4 22 87.4L42 70Z',
    color: '#2C2F3C',
  },
  tailEdge: { path: 'M36 73L23 84.6M28 70.4L17 79.8', color: '#F4F1E6', strokeWidth: 1 },
  legs: buildLegs('#EFC29A'),
  undertail: { path: 'M38 62L27 76.5Q37 73.5 48 75L52 66Z', color: '#FCF8EC' },
  body: {
    path: 'M62.5 22C70.5 22 76 27.5 76.2 35Q76.2 38.5 75.6 41C78.6 48 77.6 56.5 73 63.5C67.6 71.6 58 76.4 48 75C42 74 37.6 70.4 34 66C36.5 56 41 48 47.4 41.6C47.4 30 53 22 62.5 22Z',
    color: '#FAD733',
  },
  belly: {
    path: 'M73 63.5C67.6 71.6 58 76.4 48 75C42 74 37.6 70.4 34 66L52 58C55 67 65 68.5 73 63.5Z',
    color: '#EDB820',
  },
  cheek: {
    path: 'M66 39C70 41 73.4 41.4 75.6 41C77.4 45.4 77.8 50 76.8 54.6C72 52 66.6 46.4 66 39Z',
    color: '#FFE970',
  },
  wing: {
    path: 'M52 44.5C59.4 45 62.6 51.4 59.6 58C55.6 66 41.6 71.4 25 73C30 62 40 45.6 52 44.5Z',
    color: '#23252F',
  },
  primaries: {
    path: 'M38.4 59L31.6 67.2M42 62Q37.6 66.6 32.4 69.6M46 64.4Q43 66.8 39.4 68.4',
    color: '#F4F1E6',
    strokeWidth: 1.1,
  },
  wingBar: { path: 'M41 52.6Q43.4 60.4 52.6 62.4', color: '#FCF8EC', strokeWidth: 2.4 },
  shoulder: {
    path: 'M43.6 46.6Q48 43.2 53 43.8C58.4 44.4 61.6 48.4 61.2 53Q58.4 52.8 56.6 50.6Q53.4 51.4 51 49Q47 49.4 43.6 46.6Z',
    color: '#EDB820',
  },
  cap: {
    path: 'M60.6 22C68.6 21 75 25.4 76.2 32.4L73 33.6C71 30.4 68.6 29.4 66 28.6C63 27.4 61 25 60.6 22Z',
    color: '#23252F',
  },
  lowerBill: { path: 'M73 35.6L84 36.4Q80 39.8 75.4 39.8Q73.4 38.2 73 35.6Z', color: '#E98A4A' },
  upperBill: {
    path: 'M75.4 31.4Q81 32.6 84.8 36.4L72.8 36.2Q73.2 33.2 75.4 31.4Z',
    color: '#FFB273',
  },
  ...buildEye(66.8, 33.2, '#FFE970'),
};
