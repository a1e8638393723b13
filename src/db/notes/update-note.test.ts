import { findCard, listCards } from '@/db/cards/cards';
import { CardLimitError } from '@/db/pro/card-limit-error';
import { srsStates } from '@/db/schema/library';
import { trashedCards } from '@/db/schema/trash';
import { moveCardsToTrash } from '@/db/trash/move-to-trash';

import { updateNote } from './update-note';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { moveCards } from '../../../test/support/stepped-writes';
import { createTestTransaction } from '../../../test/support/test-transaction';

const FIRST_ID = 'set-1-card-1';
const SECOND_ID = 'set-1-card-2';
const CLOZE_CARDS = [1, 2].map((variant) => ({
  kind: 'cloze',
  variant,
  noteId: 'note-1',
  front: '{{c1::a}} {{c2::b}} c',
  back: '',
  srs: { reps: variant },
}));
const CARD_PAIR = ['basic', 'reverse'].map((kind) => ({
  kind,
  noteId: 'note-1',
  front: 'sol',
  back: 'sun',
}));

let transaction;

async function seedCards(cards, setOverrides = {}) {
  transaction = await createTestTransaction();
  seedSet(transaction, { cards, ...setOverrides });
}

function updateFront(front, cardId = FIRST_ID) {
  updateNote(transaction, cardId, { front, back: '' });
}

function listVariants() {
  return listCards(transaction.database, 'set-1', 10).map(
    ({ kind, variant }) => `${kind} ${variant}`,
  );
}

function listRows(table) {
  return transaction.database.select().from(table).all();
}

describe('a plain card', () => {
  beforeEach(() => seedCards(buildCards(1, { srs: { reps: 3 } })));

  test('gets new search text', () => {
    updateNote(transaction, FIRST_ID, { front: 'Élève', back: 'Pupil' });

    expect(findCard(transaction.database, FIRST_ID).searchText).toBe('eleve\npupil');
  });

  test.each(['Nucleus', '{{c1::a}} {{c2::b}}'])('keeps its schedule as "%s"', (front) => {
    updateFront(front);

    expect(listRows(srsStates)).toMatchObject([{ cardId: FIRST_ID, reps: 3 }]);
  });

  test('becomes one card per deletion', () => {
    updateFront('{{c1::a}} {{c2::b}}');

    expect(listVariants()).toEqual(['cloze 1', 'cloze 2']);
  });

  test('shares later edits with its new sibling', () => {
    updateFront('{{c1::a}} {{c2::b}}');

    updateFront('{{c1::a}} or {{c2::b}}');

    expect(listCards(transaction.database, 'set-1', 2)[1].front).toBe('{{c1::a}} or {{c2::b}}');
  });

  test('becomes one card per occlusion box', () => {
    const occlusionBoxes = [1, 2].map((variant) => ({ variant, x: 0, y: 0, width: 1, height: 1 }));

    updateNote(transaction, FIRST_ID, {
      front: '',
      back: '',
      frontMedia: ['a.png'],
      occlusionBoxes,
    });

    expect(listVariants()).toEqual(['occlusion 1', 'occlusion 2']);
  });
});

describe('a cloze note', () => {
  beforeEach(() => seedCards(CLOZE_CARDS));

  test('keeps the schedule of each sibling', () => {
    updateFront('{{c1::x}} {{c2::y}}');

    expect(listRows(srsStates)).toMatchObject([{ reps: 1 }, { reps: 2 }]);
  });

  test('updates a sibling in another set', () => {
    seedSet(transaction, { id: 'set-2' });
    moveCards(transaction, [SECOND_ID], 'set-2');

    updateFront('{{c1::x}} {{c2::y}}');

    expect(findCard(transaction.database, SECOND_ID)).toMatchObject({
      setId: 'set-2',
      front: '{{c1::x}} {{c2::y}}',
    });
  });

  test('trashes the card of a removed deletion with its old content', () => {
    updateFront('{{c1::a}} b c');

    expect(listRows(trashedCards)).toMatchObject([
      { id: SECOND_ID, front: '{{c1::a}} {{c2::b}} c', noteId: null },
    ]);
  });

  test('turns the edited card plain when it loses every deletion', () => {
    updateFront('a b c', SECOND_ID);

    expect(listCards(transaction.database, 'set-1', 2)).toMatchObject([
      { id: SECOND_ID, kind: 'basic' },
    ]);
  });

  describe('with a trashed sibling', () => {
    beforeEach(() => {
      moveCardsToTrash(transaction, [SECOND_ID]);
    });

    test('adds only the new deletion', () => {
      updateFront('{{c1::a}} {{c2::b}} {{c3::c}}');

      expect(listVariants()).toEqual(['cloze 1', 'cloze 3']);
    });

    test('updates that sibling for a later restore', () => {
      updateFront('{{c1::x}} {{c2::y}}');

      expect(listRows(trashedCards)).toMatchObject([
        { front: '{{c1::x}} {{c2::y}}', noteId: 'note-1' },
      ]);
    });

    test('keeps a card when only the deletion of that sibling remains', () => {
      updateFront('a {{c2::b}} c');

      expect(listVariants()).toEqual(['cloze 2']);
    });
  });
});

describe('a reverse card', () => {
  test('stays in a set without reverse cards', async () => {
    await seedCards(CARD_PAIR);

    updateNote(transaction, FIRST_ID, { front: 'el sol', back: 'the sun' });

    expect(listVariants()).toEqual(['basic 0', 'reverse 0']);
  });

  test('is removed with the back', async () => {
    await seedCards(CARD_PAIR, { hasReverseCards: true });

    updateFront('sol', SECOND_ID);

    expect(listVariants()).toEqual(['basic 0']);
  });

  test('is added with the back', async () => {
    await seedCards([{ front: 'sol', back: '' }], { hasReverseCards: true });

    updateNote(transaction, FIRST_ID, { front: 'sol', back: 'sun' });

    expect(listVariants()).toEqual(['basic 0', 'reverse 0']);
  });
});

describe('at the free limit', () => {
  beforeAll(async () => {
    await seedCards([...CLOZE_CARDS, ...buildCards(1998)]);
    transaction.isPro = false;
  });

  test('refuses one more deletion', () => {
    expect(() => updateFront('{{c1::a}} {{c2::b}} {{c3::c}} {{c4::d}}')).toThrow(CardLimitError);
  });

  test('accepts one deletion in place of another', () => {
    expect(() => updateFront('{{c1::a}} b {{c3::c}}')).not.toThrow();
  });
});
