import { insertSampleData } from '../../dev/sample-data/insert-sample-data';
import { defineScreen } from '../support/define-screen';

const PALETTE_IDS_BY_THEME = {
  mountains: 'cardinal',
  forest: 'goldfinch',
  coast: 'kingfisher',
  plain: 'snowyOwl',
};

// Home and Library put the most text directly on the scene.
for (const [themeId, paletteId] of Object.entries(PALETTE_IDS_BY_THEME)) {
  const options = { isPro: true, seed: insertSampleData, settings: { themeId, paletteId } };
  defineScreen(`theme-${themeId}-home`, options);
  defineScreen(`theme-${themeId}-library`, { ...options, path: '/library' });
}
