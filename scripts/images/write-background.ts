import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { createRandom } from '../seeded-random';
import { type Layer, sampleLayers, SCENE_HEIGHT, SCENE_WIDTH } from './drawing/layer';

const CHANNEL_COUNT = 3;
/** The peak amplitude, in 8-bit levels, of the dither that prevents banding in gradients. */
const DITHER_AMPLITUDE = 2;
/** Table 6 quantizes low frequencies finely, which keeps dark gradients smooth. */
const QUANTIZATION_TABLE = 6;
const MAX_JPEG_QUALITY = 84;
const MAX_JPEG_BYTES = 220 * 1024;
const THUMBNAIL_SIZE = { width: 240, height: 320 };
const THUMBNAIL_REGION = { left: 0, top: 240, width: SCENE_WIDTH, height: 1560 };

function renderPixels(layers: readonly Layer[]): Uint8ClampedArray {
  const random = createRandom(1);
  const pixels = new Uint8ClampedArray(SCENE_WIDTH * SCENE_HEIGHT * CHANNEL_COUNT);
  for (let y = 0; y < SCENE_HEIGHT; y++) {
    for (let x = 0; x < SCENE_WIDTH; x++) {
      const { red, green, blue } = sampleLayers(layers, x, y);
      const dither = (random() - random()) * DITHER_AMPLITUDE;
      const offset = (y * SCENE_WIDTH + x) * CHANNEL_COUNT;
      pixels[offset] = red * 255 + dither;
      pixels[offset + 1] = green * 255 + dither;
      pixels[offset + 2] = blue * 255 + dither;
    }
  }
  return pixels;
}

/** Encodes `image` at the highest quality, up to `quality`, that fits in `MAX_JPEG_BYTES`. */
async function encodeJpeg(image: Sharp, quality: number = MAX_JPEG_QUALITY): Promise<Buffer> {
  const jpeg = await image
    .jpeg({ quality, quantizationTable: QUANTIZATION_TABLE, optimizeScans: true })
    .toBuffer();
  return jpeg.length <= MAX_JPEG_BYTES ? jpeg : encodeJpeg(image, quality - 1);
}

/** Renders `layers` to `<name>.jpg` and `<name>-thumbnail.jpg` in `outputDirectory`. */
export async function writeBackground(
  outputDirectory: string,
  name: string,
  layers: readonly Layer[],
): Promise<void> {
  const image = sharp(renderPixels(layers), {
    raw: { width: SCENE_WIDTH, height: SCENE_HEIGHT, channels: CHANNEL_COUNT },
  });
  const thumbnail = image.clone().extract(THUMBNAIL_REGION).resize(THUMBNAIL_SIZE);
  await writeFile(path.join(outputDirectory, `${name}.jpg`), await encodeJpeg(image));
  await writeFile(path.join(outputDirectory, `${name}-thumbnail.jpg`), await encodeJpeg(thumbnail));
}
