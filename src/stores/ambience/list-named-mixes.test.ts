import { createSoundMix } from '@/db/ambience/sound-mixes';
import { isPremiumMix } from '@/lib/ambience/mix';

import { listNamedMixes } from './list-named-mixes';
import { prepareDevice } from '../../../test/support/test-runtime';

test('offers three mixes of free sounds on a new install', async () => {
  const { database } = await prepareDevice();

  expect(listNamedMixes(database).map(({ volumes }) => isPremiumMix(volumes))).toEqual([
    false,
    false,
    false,
  ]);
});

test('numbers saved mixes that share a name', async () => {
  const { database } = await prepareDevice({
    seed: (transaction) =>
      ['Rain', 'rain', 'Rain'].forEach((name) => createSoundMix(transaction, name, { rain: 0.5 })),
  });

  expect(listNamedMixes(database).slice(0, 3)).toMatchObject([
    { name: 'Rain' },
    { name: 'rain 2' },
    { name: 'Rain 3' },
  ]);
});
