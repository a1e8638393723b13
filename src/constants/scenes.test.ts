import sharp from 'sharp';

import { SCENE_IDS } from '@/lib/settings/settings';

import { colors, sceneDimOpacities } from './theme';
import { calculateContrastRatio } from '../../test/support/contrast-ratio';

/** On a 390-point screen each sample covers 10 points, about the size of a letter. */
const SAMPLE_COLUMN_COUNT = 39;
const CHANNEL_COUNT = 3;

async function calculateMinContrastRatio(sceneId, dimOpacity, textColor) {
  const samples = await sharp(`assets/backgrounds/${sceneId}.jpg`)
    .resize({ width: SAMPLE_COLUMN_COUNT, kernel: 'linear' })
    .raw()
    .toBuffer();
  let minRatio = Infinity;
  for (let offset = 0; offset < samples.length; offset += CHANNEL_COUNT) {
    const channels = [...samples.subarray(offset, offset + CHANNEL_COUNT)];
    const dimmedChannels = channels.map((channel) => channel * (1 - dimOpacity));
    minRatio = Math.min(minRatio, calculateContrastRatio(textColor, dimmedChannels));
  }
  return minRatio;
}

describe.each(SCENE_IDS)('%s', (sceneId) => {
  test.each([
    ['text', 'prominent'],
    ['textSecondary', 'standard'],
  ])('keeps %s readable everywhere under %s dimming', async (colorName, dimming) => {
    const minRatio = await calculateMinContrastRatio(
      sceneId,
      sceneDimOpacities[dimming],
      colors[colorName],
    );

    expect(minRatio).toBeGreaterThanOrEqual(4.5);
  });
});
