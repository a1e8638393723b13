import { clampToUnit, interpolateLinear } from './interpolation';

/** sRGB channels, nominally in [0, 1]. */
export type Color = { red: number; green: number; blue: number };
export type GradientStop = readonly [position: number, hexColor: string];
type Gradient = (position: number) => Color;

export const BLACK: Color = { red: 0, green: 0, blue: 0 };

/** Parses a color of the form #RRGGBB. */
export function parseColor(hexColor: string): Color {
  const channels = Buffer.from(hexColor.slice(1), 'hex');
  return {
    red: channels.readUInt8(0) / 255,
    green: channels.readUInt8(1) / 255,
    blue: channels.readUInt8(2) / 255,
  };
}

export function mixColors(backdrop: Color, source: Color, opacity: number): Color {
  const ratio = clampToUnit(opacity);
  return {
    red: interpolateLinear(backdrop.red, source.red, ratio),
    green: interpolateLinear(backdrop.green, source.green, ratio),
    blue: interpolateLinear(backdrop.blue, source.blue, ratio),
  };
}

export function addLight(backdrop: Color, light: Color, intensity: number): Color {
  return {
    red: backdrop.red + light.red * intensity,
    green: backdrop.green + light.green * intensity,
    blue: backdrop.blue + light.blue * intensity,
  };
}

/** Creates a piecewise linear gradient. `stops` must be in ascending order of position. */
export function createGradient(stops: readonly GradientStop[]): Gradient {
  const colorStops = stops.map(([position, hexColor]) => ({
    position,
    color: parseColor(hexColor),
  }));
  return (position) => {
    let previousStop;
    for (const stop of colorStops) {
      if (position < stop.position) {
        if (!previousStop) return stop.color;
        const ratio = (position - previousStop.position) / (stop.position - previousStop.position);
        return mixColors(previousStop.color, stop.color, ratio);
      }
      previousStop = stop;
    }
    return previousStop?.color ?? BLACK;
  };
}
