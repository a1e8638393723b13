import { stagedCards, stagedSrsStates } from '@/db/schema/staging';

import { insertRows } from './insert-rows';
import { buildSrsState } from '../../../test/builders/library-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

const REQUIRED_VALUES = {
  id: 'card-1',
  setId: 'set-1',
  position: 0,
  stage: 'unstudied',
  searchText: '',
  front: '',
  back: '',
  createdAt: 0,
  updatedAt: 0,
};

async function storeCard(values) {
  const { database } = await createTestTransaction();
  insertRows(database, stagedCards, [{ ...REQUIRED_VALUES, ...values }]);
  return database.select().from(stagedCards).get();
}

test.each([
  ['text with escapes', { front: '"Owl"\\\n\t\u2028🦉' }],
  ['text that looks like JSON', { front: '[1, 2]', back: 'null', topic: '007' }],
  ['a flag', { isStarred: true }],
  ['a timestamp', { createdAt: 1803891600000 }],
  ['a JSON column', { occlusionBoxes: [{ variant: 1, x: 0.1, y: 0, width: 0.5, height: 1 }] }],
])('stores %s unchanged', async (_, values) => {
  expect(await storeCard(values)).toMatchObject(values);
});

test('stores every digit of a fraction', async () => {
  const { database } = await createTestTransaction();

  insertRows(database, stagedSrsStates, [
    buildSrsState({ setId: 'set-1', ease: 2.3499999999999996 }),
  ]);

  expect(database.select().from(stagedSrsStates).get().ease).toBe(2.3499999999999996);
});

test('gives an omitted column its default', async () => {
  expect(await storeCard({})).toMatchObject({
    kind: 'basic',
    frontMedia: [],
    isStarred: false,
    noteId: null,
  });
});
