import { equalizeOctaves, measureOctaveLevels, OCTAVE_CENTERS_HZ } from './octaves';
import { renderSignal } from './signal';

const BAND_4_KHZ = OCTAVE_CENTERS_HZ.indexOf(4000);

test('measures a tone of one tenth the amplitude at -20 dB', () => {
  const tones = renderSignal(
    0.2,
    (timeSec) =>
      Math.sin(2 * Math.PI * 500 * timeSec) + 0.1 * Math.sin(2 * Math.PI * 4000 * timeSec),
  );

  expect(measureOctaveLevels([tones])[BAND_4_KHZ]).toBeCloseTo(-20, 1);
});

test('tilts a flat spectrum to the target slope', () => {
  const impulse = new Float32Array(8192);
  impulse[4096] = 1;

  const equalized = equalizeOctaves([impulse, impulse], [0, -1, -2, -3, -4, -5, -6, -7, -8]);

  const levelsDb = measureOctaveLevels(equalized);
  expect(levelsDb[BAND_4_KHZ] - levelsDb[BAND_4_KHZ - 1]).toBeCloseTo(-1, 1);
});
