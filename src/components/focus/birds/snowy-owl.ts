import { buildEllipse, repeatPath, type Drawing } from '@/components/timers/artwork/shapes';

function buildChevron(x: number, y: number, width: number): string {
  return `M${x - width / 2} ${y}q${width / 2} ${width / 2} ${width} 0`;
}

export const SNOWY_OWL: Drawing = {
  tail: { path: 'M33 72L27 89Q32 93.4 39 91.6L47 77Z', color: '#C3CCD8' },
  body: {
    path: 'M54 11C66.6 11 74.4 19 74.4 30Q74.4 34.6 73.4 38C77.6 47 77.4 59 73 68C69 76.4 62 80.6 53 80.6C40 80.6 30.6 72 29.6 58C29.2 50 31 43.6 34.4 38Q33.4 34.4 33.4 30C33.4 19 41.4 11 54 11Z',
    color: '#FBFCFE',
  },
  shadow: {
    path: 'M42 14.4C36.4 17.8 33.4 23.4 33.4 30Q33.4 34.4 34.4 38C31 43.6 29.2 50 29.6 58C30.6 72 40 80.6 53 80.6Q59 80.6 63.6 78.2C52 76 48.6 62 49 46.6Q62 48 72 41Q61 45.4 50 42.6C38 39.4 35.6 24 42 14.4Z',
    color: '#DCE3EC',
  },
  wing: {
    path: 'M37.6 39.6C46 40 49.6 49 47.6 59C45.4 70 37 79.6 25.6 85C23.6 70 24.6 42 37.6 39.6Z',
    color: '#EDF1F6',
  },
  wingEdge: { path: 'M47.8 53C47.6 67 38.6 78.6 26 84.6', color: '#B4BFCD', strokeWidth: 1 },
  wingBars: {
    path: repeatPath(buildChevron, [
      [36, 46, 3.6],
      [42, 49, 3.4],
      [31.6, 53, 3.8],
      [38, 55, 4],
      [43.4, 58.6, 3],
      [30, 61, 4],
      [36.4, 63.4, 4.2],
      [29.6, 69, 4],
      [35.6, 71, 3.4],
      [29.4, 76.6, 3.6],
    ]),
    color: '#4F5868',
    strokeWidth: 1.4,
  },
  breastBars: {
    path: repeatPath(buildChevron, [
      [57, 52, 3],
      [66, 51, 3],
      [61.6, 58, 3.2],
      [70, 58, 2.6],
      [56, 64, 3],
      [65, 65, 3],
      [60, 71, 2.8],
      [49, 16.4, 1.8],
      [55.6, 14.8, 1.8],
      [62, 16.4, 1.8],
    ]),
    color: '#97A2B2',
    strokeWidth: 1.1,
  },
  feet: {
    path: 'M45 80v3.4M48 80v4M51 80v3.4M57 80v3.4M60 79.6v4.4M63 79v4.2',
    color: '#EDF1F6',
    strokeWidth: 3,
  },
  talons: {
    path: 'M45 84.6v1.2M48 85.2v1.2M51 84.6v1.2M57 84.6v1.2M60 85.2v1.2M63 84.4v1.2',
    color: '#2A303C',
    strokeWidth: 1.1,
  },
  eyeRings: { path: buildEllipse(47.6, 28, 4.7) + buildEllipse(64.4, 28, 4.7), color: '#1E2430' },
  irises: { path: buildEllipse(47.6, 28.1, 3.8) + buildEllipse(64.4, 28.1, 3.8), color: '#FBC92E' },
  pupils: { path: buildEllipse(48, 28, 2.2) + buildEllipse(64.4, 28, 2.2), color: '#0B0F1A' },
  eyeHighlights: {
    path: buildEllipse(48.9, 27.1, 0.8) + buildEllipse(65.3, 27.1, 0.8),
    color: '#FFFFFF',
  },
  brows: {
    path: 'M42 24.2Q48 23.4 53.4 26L52 21.6H43ZM70 24.2Q64 23.4 58.6 26L60 21.6H69Z',
    color: '#FBFCFE',
  },
  bill: {
    path: 'M56 31Q58.4 32 58 34.4Q57.4 37 56 38.4Q54.6 37 54 34.4Q53.6 32 56 31Z',
    color: '#2A303C',
  },
};
