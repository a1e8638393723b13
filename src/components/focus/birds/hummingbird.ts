import { buildEllipse, type Drawing } from '@/components/timers/artwork/shapes';

import { buildEye } from './bird-parts';

/** A ruby-throated hummingbird, which hovers above the perch. */
export const HUMMINGBIRD: Drawing = {
  farWing: {
    path: 'M50 42C50 28 43 13 31.6 4.6Q29.8 3.8 29.6 6C29.6 20 34 36 43 47Z',
    color: '#6F8F94',
  },
  tail: {
    path: 'M36 59L16.6 70.6Q16 71.6 17.4 71.8L26.4 70.4L23.2 78.6Q23.2 80 24.4 79.2L42 65Z',
    color: '#2B6B5C',
  },
  feet: { path: 'M48 65.6l1.4 3.6l2 .4M52 63.6l1.6 3.4l2 .2', color: '#8696B0', strokeWidth: 1.2 },
  belly: { path: 'M68 34C68.6 41 66.6 47 64 52C59 62 47 68.6 33 67L50 38Z', color: '#F6F4EA' },
  flank: { path: 'M56 46C55 56 46 64.6 33 67L46 44Z', color: '#A9D8B4' },
  back: {
    path: 'M60 22.6C65.6 22.6 69.4 26 70.6 31L62 33.6C57 35.6 54.6 40 53.6 46C51 55 42 62.6 30.6 66.6C34 55 40 44.6 48.4 37.6C48.4 29 52.6 22.6 60 22.6Z',
    color: '#2FB877',
  },
  crownSheen: {
    path: 'M51 30C53 24.6 57 22.6 60 22.6C64.6 22.6 68 25 69.8 28.6C64 25.4 56.6 25.6 51 30Z',
    color: '#7BEBB0',
  },
  gorget: {
    path: 'M70.6 31.4C70.6 37 69 42 66.6 46.4Q64.6 46.6 63.4 45Q61 45.6 59.6 43.6Q57 43.4 55.6 41C57 36 62 33 70.6 31.4Z',
    color: '#DE2F6E',
  },
  gorgetSheen: {
    path: 'M60.4 39.4q1 1.2 2.2.4M64.6 37.2q1 1.2 2.2.4M63.6 41.8q1 1.2 2.2.4',
    color: '#FF93BC',
    strokeWidth: 1,
  },
  nearWing: {
    path: 'M49 43C42 29 25 17.6 8 15Q5.8 15 6.6 17.2C12.6 32 26 47 42 51.6Z',
    color: '#A9C2C4',
  },
  primaries: {
    path: 'M40 40Q27 26 12 18.6M38 43.4Q27 36 17 28M37 47Q30 43.6 24.6 38.6',
    color: '#6F8F94',
    strokeWidth: 1,
  },
  coverts: {
    path: 'M50.6 44C48 38.6 44 34.4 39 31Q39 34.6 40.6 37Q37.6 36.6 35.4 37.2Q36.4 40.4 39 42.4Q36.4 43 35 44.4Q38 50 43 52C47.4 51.6 50.6 48.4 50.6 44Z',
    color: '#1E9463',
  },
  bill: { path: 'M69.6 28.8Q85 28.4 98.6 31.2Q85 30.6 70 32.4Z', color: '#96A3BA' },
  eyeSpot: { path: buildEllipse(58.8, 31, 1.1), color: '#F6F4EA' },
  ...buildEye(63, 30, '#17563F'),
};
