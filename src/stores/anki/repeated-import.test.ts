import { listFolders } from '@/db/library/folders';
import { updateSet } from '@/db/library/sets';

import { CLOZE_NOTE_TYPE } from '../../../dev/anki-package/build-collection';
import { HEART_NOTE, LUNG_NOTE } from '../../../test/builders/anki-builders';
import {
  importNotes,
  importOnFreshDevice,
  listAllCards,
  listSetPaths,
} from '../../../test/support/anki-support';

test('adds only the new cards', async () => {
  const { runtime } = await importOnFreshDevice({ notes: [HEART_NOTE] });

  await importNotes(runtime, [LUNG_NOTE, HEART_NOTE]);

  expect(listAllCards(runtime).map(({ front }) => front)).toEqual(['Heart', 'Lung']);
});

test('adds to the set of the earlier cards after it was renamed', async () => {
  const { runtime, cards } = await importOnFreshDevice({ notes: [HEART_NOTE] });
  runtime.commit((transaction) => updateSet(transaction, cards[0].setId, { name: 'Organs' }));

  await importNotes(runtime, [HEART_NOTE, LUNG_NOTE]);

  expect(listSetPaths(runtime)).toEqual([['Biology', 'Organs']]);
});

test('adds a new subdeck to the existing folder', async () => {
  const { runtime } = await importOnFreshDevice({ notes: [HEART_NOTE] });

  await importNotes(runtime, [HEART_NOTE, { ...LUNG_NOTE, deck: 'Biology::Breathing' }]);

  expect(listFolders(runtime.database)).toHaveLength(1);
});

test('adds a new deletion of an imported note as a card of its own', async () => {
  const note = { guid: 'cloze', noteType: CLOZE_NOTE_TYPE };
  const { runtime } = await importOnFreshDevice({
    notes: [{ ...note, fields: ['{{c1::a}} b', ''] }],
  });

  await importNotes(runtime, [{ ...note, fields: ['{{c1::a}} {{c2::b}}', ''], cards: [{}, {}] }]);

  expect(listAllCards(runtime).map(({ front }) => front)).toEqual(['{{c1::a}} b', 'a {{c2::b}}']);
});
