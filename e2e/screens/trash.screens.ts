import { moveCardsToTrash } from '@/db/trash/move-to-trash';
import { DAY_MS } from '@/lib/time/units';

import { buildCards, seedSet } from '../../test/builders/library-builders';
import { moveFolderToTrash, moveSetToTrash } from '../../test/support/stepped-writes';
import { defineScreen } from '../support/define-screen';

function seed(transaction) {
  const backdate = (dayCount) => ({ ...transaction, now: transaction.now - dayCount * DAY_MS });
  const front = 'Which organelle packages proteins and ships them to the rest of the cell?';
  seedSet(transaction, { cards: buildCards(45, { front }) });
  seedSet(transaction, { id: 'set-2', name: 'Genetics', cards: buildCards(88) });
  seedSet(transaction, {
    id: 'set-3',
    folderId: 'folder-2',
    folderName: 'Spanish',
    cards: buildCards(120),
  });
  seedSet(transaction, {
    id: 'set-4',
    name: 'Anatomy',
    cards: [{ front: '', back: 'Femur', frontMedia: ['a.jpg'] }],
  });
  moveCardsToTrash(backdate(1), ['set-4-card-1']);
  moveFolderToTrash(backdate(0), 'folder-2');
  moveSetToTrash(backdate(12), 'set-2');
  moveCardsToTrash(backdate(28), ['set-1-card-1', 'set-1-card-2', 'set-1-card-3']);
}

defineScreen('trash-empty', { path: '/trash' });

defineScreen('trash-entries', { path: '/trash', seed });

defineScreen('trash-delete-forever', { path: '/trash', seed }, (page) =>
  page.getByRole('button', { name: 'Delete Genetics forever' }).click(),
);
