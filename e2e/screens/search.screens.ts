import { seedSet } from '../../test/builders/library-builders';
import { defineScreen } from '../support/define-screen';

const options = {
  path: '/search',
  seed(transaction) {
    seedSet(transaction, {
      cards: [
        { front: 'Nucleus', back: 'holds the cell’s DNA' },
        { front: 'What surrounds a plant cell?', back: 'A wall of cellulose' },
        {
          front: 'Describe mitosis',
          back: `${'The chromosomes condense, line up and are drawn apart. '.repeat(30)}Last, the cell pinches in two. ${'Each half then grows. '.repeat(10)}`,
        },
      ],
    });
    seedSet(transaction, {
      id: 'set-2',
      name: 'French words for the laboratory, the lecture hall and the spring field trip',
      cards: [{ front: 'la cellule', back: '' }],
    });
  },
};

defineScreen('search-blank', options);

defineScreen('search-results', options, (page) => page.getByRole('textbox').fill('cell'));

defineScreen('search-no-results', options, (page) => page.getByRole('textbox').fill('kingfisher'));
