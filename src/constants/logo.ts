type LogoShape = { path: string; fill: string };

export const LOGO_VIEW_BOX_SIZE = 100;

const TRUNK: LogoShape = {
  path: 'M1.2 34.6Q0.8 33.4 1.8 32.6L6 29.4Q7.3 28.5 7.8 30L31.2 92.6Q31.6 93.8 30.5 94.3L21.6 97.8Q20.3 98.3 19.9 97Z',
  fill: '#91725A',
};
const TRUNK_SHADOW: LogoShape = {
  path: 'M1.2 34.6Q0.8 33.4 1.8 32.6L3.6 31.2L24.6 96.6L21.6 97.8Q20.3 98.3 19.9 97L15.4 82Q14.8 80 13 78.9L4.4 73.6Q3.6 73.1 4.1 72.3L5.2 70.7Q5.7 70 6.5 70.4L11.2 72.6Q12.8 73.3 12.3 71.6Z',
  fill: '#735847',
};
const UPPER_LEG: LogoShape = {
  path: 'M24 48.4L14.6 44.8Q12.6 39.8 8.2 39.4Q11.4 41.8 12.4 45.2Q9.4 45.4 8 48.2Q10.2 46.8 12.6 47.2Q13.6 50.4 12.2 53.6Q15.6 51.2 14.9 47.3L25 52.4Z',
  fill: '#EFD2A8',
};
const LOWER_LEG: LogoShape = {
  path: 'M33.6 66L26.2 76.2Q24.2 72.6 20 72.2Q23.2 74.6 24.6 78.2Q21 79.2 20 82.6Q22.2 80.4 25 80.1Q26.2 83.8 24.8 87.6Q28.6 84.4 27.3 78.6L37.4 68.4Z',
  fill: '#EFD2A8',
};
const LOWER_BILL: LogoShape = {
  path: 'M78 55L98.8 55.5C93 58.8 86 60 77 60.3Z',
  fill: '#C9D4E3',
};
const UPPER_BILL: LogoShape = {
  path: 'M78 54.2L98.6 55Q99.4 55.25 98.7 55.6Q89 57.6 78 57.85Z',
  fill: '#8696B0',
};
const BELLY: LogoShape = {
  path: 'M20.2 23C21.4 30 19.6 36 20 44C21 62 35 76 54 76C57 76 60 75.5 62.6 74.7L62 50L30 22Z',
  fill: '#F2A15F',
};
const FLANK: LogoShape = {
  path: 'M20.2 23C21.4 30 19.6 36 20 44C20.8 58.4 29.9 70.2 43.3 74.4C32 67 26.5 55 28 40L27 22Z',
  fill: '#D5703C',
};
const CHEEK: LogoShape = {
  path: 'M80 56L79.4 60.1C76 67 70.2 72.3 62.6 74.7C53 72.5 46.5 65 45 55L48 46Z',
  fill: '#FCF3E2',
};
const BACK: LogoShape = {
  path: 'M15.2 9.6Q14.8 8.4 15.7 7.5Q18.4 4.8 22 3.8Q23.3 3.5 23.9 4.6C27 10.4 29.6 14.8 35 18.4C44 24.2 50.4 30 55.4 36.6C57.6 39.5 59.8 40.8 63.2 41.4C71.4 42.8 77.4 47.4 80.3 54.3L66 53L42 47C30 42 23 32 20.2 23Z',
  fill: '#8DB0DA',
};
const EYE_STRIPE: LogoShape = {
  path: 'M80.3 54.3C77.4 52.2 74.4 50.2 70.4 49.5C63 48.2 56 48 47 44.4L48 49.5C57 55.2 68 57.4 79.75 57.8Z',
  fill: '#1E2638',
};
const TAIL_FEATHER: LogoShape = {
  path: 'M15.2 9.6Q14.8 8.4 15.7 7.5Q17.1 6.1 18.8 5.1L30 27L25 35Q22.3 29.2 20.2 23Z',
  fill: '#6B92C3',
};
const WING: LogoShape = {
  path: 'M23 16.6C36 24 49.6 33 50.6 47C51 53.4 47.2 58 42 57.8C29 57 24 38 23 16.6Z',
  fill: '#34507C',
};
const WING_PRIMARIES: LogoShape = {
  path: 'M25.2 19.6C34 25 43.6 31.6 47.6 39.4L43 44C38.4 34 32 26.4 25.2 19.6ZM25 22C31.4 29 37 36.4 41.2 45.4L36.6 49C31.4 41 27.6 32 25 22ZM26 30.4C28.4 37.6 31.6 44.4 36 51L34.4 53C30.2 48.4 27.4 40 26 30.4Z',
  fill: '#4E73A6',
};
const WING_COVERTS: LogoShape = {
  path: 'M39.4 27.6C46 33 51 39.6 51.4 47.6C51.8 54 47.6 58.6 42 58.4C35.6 58.2 31.2 53.4 28.2 45.8Q31 48.2 34 48.4Q32.6 44.8 33 41Q36.2 43.4 39.6 43.4Q37.8 39.4 38.4 35.2Q41 38 44.6 38.6Q43.6 33 39.4 27.6Z',
  fill: '#648CC0',
};
const EYE_RING: LogoShape = {
  path: 'M68.1 53.2a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0Z',
  fill: '#C9D4E3',
};
const PUPIL: LogoShape = {
  path: 'M68.85 53.2a1.9 1.9 0 1 0 3.8 0a1.9 1.9 0 1 0-3.8 0Z',
  fill: '#0B0F1A',
};
const EYE_HIGHLIGHT: LogoShape = {
  path: 'M70.7 52.5a0.65 0.65 0 1 0 1.3 0a0.65 0.65 0 1 0-1.3 0Z',
  fill: '#FFFFFF',
};

/** A nuthatch that descends a trunk head first, as filled SVG paths in painting order. */
export const LOGO_SHAPES: readonly LogoShape[] = [
  TRUNK,
  TRUNK_SHADOW,
  UPPER_LEG,
  LOWER_LEG,
  LOWER_BILL,
  UPPER_BILL,
  BELLY,
  FLANK,
  CHEEK,
  BACK,
  EYE_STRIPE,
  TAIL_FEATHER,
  WING,
  WING_PRIMARIES,
  WING_COVERTS,
  EYE_RING,
  PUPIL,
  EYE_HIGHLIGHT,
];
