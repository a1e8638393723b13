import { buildCards, seedSet } from '../../test/builders/library-builders';
import { defineScreen } from '../support/define-screen';

defineScreen('header-long-word', {
  path: '/sets/set-1',
  seed: (transaction) => seedSet(transaction, { name: 'Pharmacokinetics', cards: buildCards(3) }),
});
