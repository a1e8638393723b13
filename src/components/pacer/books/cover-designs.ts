import { buildEllipse, type Drawing } from '@/components/timers/artwork/shapes';

export const COVER_VIEW_BOX = { width: 100, height: 146 };

type CoverDesign = { gradient: readonly [string, string]; drawing: Drawing };

const LIGHT = '#FFFFFF';
const DARK = '#000000';

/** Each top color keeps a contrast of 4.5:1 with the title. */
const GRADIENTS = [
  ['#2F68A6', '#22355F'],
  ['#26734F', '#1B4434'],
  ['#A8426B', '#65284A'],
  ['#8F5E14', '#5C3814'],
  ['#6452B4', '#35296B'],
  ['#1B6F7C', '#143F50'],
  ['#AB4636', '#5F2424'],
] as const;

const MOTIFS: Drawing[] = [
  {
    sun: { path: buildEllipse(68, 106, 15), color: LIGHT, opacity: 0.45 },
    farHills: { path: 'M0 116Q24 102 50 116T100 114V146H0Z', color: DARK, opacity: 0.22 },
    nearHills: { path: 'M0 134Q36 134 60 126T100 124V146H0Z', color: DARK, opacity: 0.26 },
  },
  {
    arcs: {
      path: 'M48 146A52 52 0 0 1 100 94M61 146A39 39 0 0 1 100 107M74 146A26 26 0 0 1 100 120M87 146A13 13 0 0 1 100 133',
      color: LIGHT,
      opacity: 0.3,
      strokeWidth: 5,
    },
  },
  {
    waves: {
      path: 'M0 106q12.5-10 25 0t25 0t25 0t25 0M0 119q12.5-10 25 0t25 0t25 0t25 0M0 132q12.5-10 25 0t25 0t25 0t25 0',
      color: LIGHT,
      opacity: 0.32,
      strokeWidth: 3,
    },
  },
  {
    stem: { path: 'M56 146Q64 126 76 108', color: LIGHT, opacity: 0.4, strokeWidth: 1.6 },
    leaves: {
      path: 'M76 108q-1-14 12-18q3 14-12 18ZM69 119q-15-4-14-19q15 3 14 19ZM68 122q12-10 24-2q-11 11-24 2ZM61 133q-16-2-18-17q16 1 18 17ZM61 137q13-9 24 0q-12 10-24 0Z',
      color: LIGHT,
      opacity: 0.34,
    },
  },
  {
    farPeak: { path: 'M30 146L72 94L100 128V146Z', color: LIGHT, opacity: 0.3 },
    nearPeak: { path: 'M0 146L36 108L76 146Z', color: DARK, opacity: 0.3 },
  },
];

const SPINE: Drawing = {
  spine: { path: 'M0 0H6V146H0Z', color: DARK, opacity: 0.28 },
  hinge: { path: 'M6 0H7.2V146H6Z', color: LIGHT, opacity: 0.16 },
};

/** The same `title` always gets the same design. The two list lengths are coprime, so all pairs occur. */
export function getCoverDesign(title: string): CoverDesign {
  const hash = [...title].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 10_007,
    0,
  );
  return {
    gradient: GRADIENTS[hash % GRADIENTS.length] ?? GRADIENTS[0],
    drawing: { ...MOTIFS[hash % MOTIFS.length], ...SPINE },
  };
}
