import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { buildBackground, buildColorLogo, buildMonochromeLogo } from './icon-artwork';
import { LOGO_VIEW_BOX_SIZE } from '../../src/constants/logo';

const ICON_SIZE = 1024;
/** Keeps the logo inside Android's safe zone: a circle of 66/108 of the icon's width. */
const ADAPTIVE_LOGO_SCALE = 0.52;

function renderIcon(content: string): Sharp {
  const viewBox = `0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`;
  const svg = `<svg width="${ICON_SIZE}" height="${ICON_SIZE}" viewBox="${viewBox}">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

export async function writeIcons(outputDirectory: string): Promise<void> {
  const imagesByFileName = {
    'icon.png': renderIcon(buildBackground(0) + buildColorLogo(0.78)).removeAlpha(),
    'adaptive-background.png': renderIcon(buildBackground(0)).removeAlpha(),
    'adaptive-foreground.png': renderIcon(buildColorLogo(ADAPTIVE_LOGO_SCALE)),
    'adaptive-monochrome.png': renderIcon(buildMonochromeLogo(ADAPTIVE_LOGO_SCALE)),
    'splash.png': renderIcon(buildColorLogo(1)),
    'notification.png': renderIcon(buildMonochromeLogo(0.94)).resize(96),
    'favicon.png': renderIcon(buildBackground(22) + buildColorLogo(0.86)).resize(48),
  };
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(outputDirectory, fileName));
  }
}
