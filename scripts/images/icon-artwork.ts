import { parseColor } from './drawing/color';
import { LOGO_SHAPES, LOGO_VIEW_BOX_SIZE } from '../../src/constants/logo';

/** Shapes with a lower mean channel value are cut out of the monochrome logo. */
const CUTOUT_BRIGHTNESS = 0.35;

const STARS = [
  { x: 76, y: 22, radius: 0.75 },
  { x: 57, y: 14, radius: 0.45 },
  { x: 87, y: 35, radius: 0.45 },
  { x: 66, y: 31, radius: 0.35 },
  { x: 13, y: 20, radius: 0.4 },
];

/** Scales SVG `content` about the center of the view box. */
function scaleContent(content: string, scale: number): string {
  const offset = (LOGO_VIEW_BOX_SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${content}</g>`;
}

function getMaskFill(hexColor: string): string {
  const { red, green, blue } = parseColor(hexColor);
  return (red + green + blue) / 3 < CUTOUT_BRIGHTNESS ? 'black' : 'white';
}

export function buildColorLogo(scale: number): string {
  const paths = LOGO_SHAPES.map(({ path, fill }) => `<path d="${path}" fill="${fill}"/>`);
  return scaleContent(paths.join(''), scale);
}

/** Builds the logo in white, with its eye stripe and feather outlines transparent. */
export function buildMonochromeLogo(scale: number): string {
  const paths = LOGO_SHAPES.map(
    ({ path, fill }) => `<path d="${path}" fill="${getMaskFill(fill)}"/>`,
  );
  return `
    <mask id="logo">${scaleContent(paths.join(''), scale)}</mask>
    <rect width="100%" height="100%" fill="white" mask="url(#logo)"/>`;
}

/** Builds a night sky with an aurora glow in its lower right corner. */
export function buildBackground(cornerRadius: number): string {
  const stars = STARS.map(({ x, y, radius }) => `<circle cx="${x}" cy="${y}" r="${radius}"/>`);
  return `
    <radialGradient id="sky" cx="0.85" cy="1.1" r="1.3">
      <stop stop-color="#169C7C"/>
      <stop offset="0.3" stop-color="#0E6064"/>
      <stop offset="0.55" stop-color="#0E3550"/>
      <stop offset="0.75" stop-color="#112044"/>
      <stop offset="1" stop-color="#15143A"/>
    </radialGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#sky)"/>
    <g fill="#E4ECFF" opacity="0.8">${stars.join('')}</g>`;
}
