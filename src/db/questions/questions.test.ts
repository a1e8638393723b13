import { findCard } from '@/db/cards/cards';

import { checkResponse, readQuestion } from './questions';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { buildTypedResponse } from '../../../test/builders/question-builders';
import { createTestTransaction } from '../../../test/support/test-transaction';

test.each([
  ['no other answer', [], 'nearMatch'],
  [
    'an alternative of a nearby card',
    [{ front: 'el efecto', back: 'result; effect' }],
    'incorrect',
  ],
  [
    'the answer of a distant card',
    [...buildCards(501), { front: 'el efecto', back: 'Effect' }],
    'incorrect',
  ],
])('grades a near match that spells %s', async (_, otherCards, expectedStatus) => {
  const transaction = await createTestTransaction();
  const { database } = transaction;
  seedSet(transaction, { cards: [{ front: 'afectar', back: 'affect' }, ...otherCards] });
  const card = findCard(database, 'set-1-card-1');
  const question = readQuestion(database, card, { kinds: ['typed'], seed: 0 });

  expect(checkResponse(database, question, buildTypedResponse('effect'))).toBe(expectedStatus);
});

test.each([
  ['a short prompt', 'big'],
  ['a long prompt', 'Which word describes something of great size?'],
])('accepts the answer to a distant repeat of %s', async (_, front) => {
  const transaction = await createTestTransaction();
  const { database } = transaction;
  const repeatedCard = { front, back: 'gran' };
  seedSet(transaction, {
    cards: [{ front, back: 'grande' }, ...buildCards(501), repeatedCard],
  });
  const card = findCard(database, 'set-1-card-1');

  const question = readQuestion(database, card, { kinds: ['typed'], seed: 0 });

  expect(question.equivalentAnswers).toEqual(['gran']);
});
