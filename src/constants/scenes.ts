import type { ImageRequireSource } from 'react-native';

import type { SceneId } from '@/lib/settings/settings';

export const scenes: Record<SceneId, { image: ImageRequireSource; thumbnail: ImageRequireSource }> =
  {
    aurora: {
      image: require('../../assets/backgrounds/aurora.jpg'),
      thumbnail: require('../../assets/backgrounds/aurora-thumbnail.jpg'),
    },
    mountains: {
      image: require('../../assets/backgrounds/mountains.jpg'),
      thumbnail: require('../../assets/backgrounds/mountains-thumbnail.jpg'),
    },
    forest: {
      image: require('../../assets/backgrounds/forest.jpg'),
      thumbnail: require('../../assets/backgrounds/forest-thumbnail.jpg'),
    },
    coast: {
      image: require('../../assets/backgrounds/coast.jpg'),
      thumbnail: require('../../assets/backgrounds/coast-thumbnail.jpg'),
    },
  };
