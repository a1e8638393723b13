import { mkdir } from 'node:fs/promises';

import { createAuroraScene } from './scenes/aurora';
import { createCoastScene } from './scenes/coast';
import { createForestScene } from './scenes/forest';
import { createMountainsScene } from './scenes/mountains';
import { writeBackground } from './write-background';
import { writeIcons } from './write-icons';

const BACKGROUND_DIRECTORY = 'assets/backgrounds';
const ICON_DIRECTORY = 'assets/icons';

const SCENE_FACTORIES = {
  aurora: createAuroraScene,
  mountains: createMountainsScene,
  forest: createForestScene,
  coast: createCoastScene,
};

async function generateImages(): Promise<void> {
  await mkdir(ICON_DIRECTORY, { recursive: true });
  await writeIcons(ICON_DIRECTORY);
  console.log(`Wrote the icons to ${ICON_DIRECTORY}`);

  await mkdir(BACKGROUND_DIRECTORY, { recursive: true });
  for (const [name, createScene] of Object.entries(SCENE_FACTORIES)) {
    await writeBackground(BACKGROUND_DIRECTORY, name, await createScene());
    console.log(`Wrote the ${name} scene to ${BACKGROUND_DIRECTORY}`);
  }
}

void generateImages();
