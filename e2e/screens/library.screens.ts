import { createFolder } from '@/db/library/folders';

import { insertSampleData } from '../../dev/sample-data/insert-sample-data';
import { buildCards, seedSet } from '../../test/builders/library-builders';
import { clickButtons } from '../support/click-buttons';
import { defineScreen } from '../support/define-screen';

const SAMPLE_LIBRARY = { path: '/library', isPro: true, seed: insertSampleData };

function seedLongNames(transaction) {
  seedSet(transaction, {
    name: 'Pharmacokinetics and pharmacodynamics of the autonomic nervous system, weeks 1–9',
    folderName: 'Second-year pharmacology and clinical therapeutics, term two',
    cards: buildCards(1200, { srs: {} }),
  });
  createFolder(transaction, 'Spanish');
}

defineScreen('library-empty', { path: '/library' });

defineScreen('library-pro', SAMPLE_LIBRARY);

defineScreen('library-free', {
  path: '/library',
  seed: (transaction) => seedSet(transaction, { cards: buildCards(45) }),
});

defineScreen('library-long-names', { path: '/library', isPro: true, seed: seedLongNames });

defineScreen('library-add-menu', SAMPLE_LIBRARY, clickButtons('Add to library'));

defineScreen(
  'library-name-error',
  SAMPLE_LIBRARY,
  clickButtons('Add to library', 'New folder', 'Create'),
);

defineScreen('library-folder-menu', SAMPLE_LIBRARY, clickButtons('Options for Biology'));

defineScreen(
  'library-reorder-folders',
  SAMPLE_LIBRARY,
  clickButtons('Options for Biology', 'Reorder folders', 'Move down'),
);

defineScreen(
  'library-reorder-sets',
  SAMPLE_LIBRARY,
  clickButtons('Options for Biology', 'Reorder sets', 'Move down'),
);

defineScreen(
  'library-delete-folder',
  SAMPLE_LIBRARY,
  clickButtons('Options for Biology', 'Delete folder'),
);

defineScreen(
  'library-emptied',
  { path: '/library', seed: seedSet },
  clickButtons('Options for Biology', 'Delete folder', 'Delete folder'),
);
