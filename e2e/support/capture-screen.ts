import sharp from 'sharp';

import { FONT_SCALE_KEY } from '../../dev/preview/storage-keys';

/** `FONT_SCALE=2 npm run screenshots` captures 200% text on the first device only. */
const FONT_SCALE = process.env.FONT_SCALE;
const OUTPUT_DIRECTORY = 'screenshots';
const SHEET_GAP = 16;
const LAYOUT_TIMEOUT_MS = 700;

const DEVICES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
];

const cdpSessions = new WeakMap();

/** Gives the page a device's size and safe area. */
export async function emulateDevice(page, { width, height, insets } = DEVICES[0]) {
  if (!cdpSessions.has(page)) cdpSessions.set(page, await page.context().newCDPSession(page));
  await page.setViewportSize({ width, height });
  await cdpSessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Sets the system text size to `FONT_SCALE`. Call it before the app loads in `page`. */
export async function emulateFontScale(page) {
  if (!FONT_SCALE) return;
  await page.addInitScript((entries) => Object.assign(localStorage, entries), {
    [FONT_SCALE_KEY]: FONT_SCALE,
  });
}

async function captureDevice(page, name, device) {
  const directoryName = FONT_SCALE
    ? `font-scale-${FONT_SCALE}`
    : `${device.width}x${device.height}`;
  await emulateDevice(page, device);
  await page.waitForTimeout(LAYOUT_TIMEOUT_MS);
  return page.screenshot({ path: `${OUTPUT_DIRECTORY}/${directoryName}/${name}.png` });
}

/** Saves the page at each device size, and all sizes side by side as `<name>.png`. */
async function captureAllDevices(page, name) {
  const sheetHeight = DEVICES[0].height;
  const images = [];
  let left = 0;
  for (const device of DEVICES) {
    const { data, info } = await sharp(await captureDevice(page, name, device))
      .resize({ height: sheetHeight, withoutEnlargement: true })
      .toBuffer({ resolveWithObject: true });
    images.push({ input: data, left, top: 0 });
    left += info.width + SHEET_GAP;
  }
  await sharp({
    create: { width: left - SHEET_GAP, height: sheetHeight, channels: 3, background: '#444' },
  })
    .composite(images)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

export async function captureScreen(page, name) {
  await page.addStyleTag({ content: '[data-testid="developer-menu"] { display: none; }' });
  if (FONT_SCALE) await captureDevice(page, name, DEVICES[0]);
  else await captureAllDevices(page, name);
}
