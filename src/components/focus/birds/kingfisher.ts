import type { Drawing } from '@/components/timers/artwork/shapes';

import { buildEye } from './bird-parts';

export const KINGFISHER: Drawing = {
  tail: {
    path: 'M32 70L22.6 88Q22.2 89.6 23.8 90.2L27.6 91.4Q29.2 91.6 30 90.2L41 74Z',
    color: '#1A6FB0',
  },
  feet: {
    path: 'M47 77L48 81.5M44.5 83Q48 80 51.5 83.5M54 76L56 81.5M53.2 83Q56.4 80 59.6 83.5',
    color: '#F0553C',
    strokeWidth: 1.9,
  },
  breast: {
    path: 'M46 26L69 27L69 42C72.6 50 71.6 60 66.6 68C61.6 76 53 80 44 78.6Q37 77.6 31.6 75Z',
    color: '#F59342',
  },
  flank: { path: 'M56 52C58 64 54 74 44 78.6Q37 77.6 31.6 75Z', color: '#D96A2B' },
  back: { path: 'M41 36C33 46 28.6 62 27 80L36 74L50 42Z', color: '#5FE0F2' },
  crown: {
    path: 'M55 15C63.6 15 69.6 20 71.4 27.6L66 28C59 26 51 28.4 45.6 33.6L44 43L38.2 40.6C37 26 43 15 55 15Z',
    color: '#1587A8',
  },
  crownSpots: {
    path: 'M49 20.4l1.4-.6M55 18.6h1.5M61 20l1.3.6M44.6 25.6l1.2-.9M51.4 24l1.4-.4M57.6 23l1.5.2M64.4 23.8l1.1.6M41.8 31.4l.8-1.2',
    color: '#7BE6F5',
    strokeWidth: 1.2,
  },
  neckPatch: {
    path: 'M49.6 31.4C45.4 32.6 41.6 36.6 40.4 41.6C44.4 42.4 49 40.4 52 37Z',
    color: '#FCF3E2',
  },
  throat: { path: 'M71.6 33.6Q71.4 39.4 69.4 43.2C66 44.6 61.6 43.6 58.6 41Z', color: '#FCF3E2' },
  cheekStripe: {
    path: 'M71.6 32C63 35.4 56 35.6 51.6 36.6Q47 41 40.4 41.6L40 47L55 46C58.6 40 64.6 36.6 71.6 34.8Z',
    color: '#1587A8',
  },
  wing: {
    path: 'M46.6 42C55 42 58.6 50 55.6 58.6C52 68.4 41 76 29 80C30 64 35 43 46.6 42Z',
    color: '#0F5C86',
  },
  primaries: {
    path: 'M38 61L32.6 74.6M43.6 63.4Q39.6 71 34.4 75.6M49 64.6Q45.6 69.4 41 72.6',
    color: '#2A93BC',
    strokeWidth: 1.2,
  },
  coverts: {
    path: 'M46.6 41.6C55.4 41.6 59.2 50 56 58.8Q54.4 63 50.8 66Q50.4 63 49 61.2Q46.4 64.2 42.8 65Q43.4 62 42.6 59.4Q39.6 62 36.4 62.4Q37.8 59.6 37.6 57L33.4 58.6C36 49.6 40 42 46.6 41.6Z',
    color: '#1587A8',
  },
  covertSpots: {
    path: 'M44.4 47.4l-.4 1M50.4 48.4l-.3 1M41 53l-.4 1M47 54l-.4 1M52.4 55l-.4 1',
    color: '#7BE6F5',
    strokeWidth: 1.4,
  },
  lowerBill: { path: 'M68.6 30.8L97.6 33.6Q84 36 71 35Z', color: '#E0703A' },
  upperBill: { path: 'M70.8 26.6Q86 28.2 99 33.6L67.6 31.4Z', color: '#66748F' },
  ...buildEye(61.6, 28.6, '#23323F'),
};
