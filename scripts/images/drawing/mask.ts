import sharp from 'sharp';

import { createGradient, type GradientStop, mixColors } from './color';
import { type Field, type Layer, type Point, SCENE_HEIGHT, SCENE_WIDTH } from './layer';
import { getPixelIndex } from './raster';

export type Polygon = readonly Point[];

function formatPolygon(polygon: Polygon): string {
  const points = polygon.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`);
  return `<polygon points="${points.join(' ')}"/>`;
}

/** Rasterizes the union of `polygons` to an antialiased coverage field in [0, 1]. */
export async function createMask(polygons: readonly Polygon[]): Promise<Field> {
  const content = polygons.map(formatPolygon).join('');
  const svg = `<svg width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}">${content}</svg>`;
  const alpha = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  return (x, y) => (alpha[getPixelIndex(x, y)] ?? 0) / 255;
}

/** Fills `polygons` with a vertical gradient. The positions of `stops` are y coordinates. */
export async function createSilhouetteLayer(
  polygons: readonly Polygon[],
  stops: readonly GradientStop[],
): Promise<Layer> {
  const mask = await createMask(polygons);
  const gradient = createGradient(stops);
  return (backdrop, x, y) => {
    const coverage = mask(x, y);
    return coverage === 0 ? backdrop : mixColors(backdrop, gradient(y), coverage);
  };
}
