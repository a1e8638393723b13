import { findCard } from '@/db/cards/cards';
import { insertCards } from '@/db/cards/insert-cards';
import { createFolder } from '@/db/library/folders';
import { createSet, moveSet } from '@/db/library/sets';
import { updateNote } from '@/db/notes/update-note';
import { cards, folders } from '@/db/schema/library';
import { trashedCards } from '@/db/schema/trash';
import { EMPTY_DRAFT } from '@/lib/import/draft/import-draft';
import { editNotes } from '@/lib/import/draft/notes';
import { saveDraft } from '@/stores/import/save-draft';
import { setReverseCards } from '@/stores/library/set-reverse-cards';

import {
  createCardAction,
  listRows,
  restartApp,
  selectItem,
  selectSet,
  storePicture,
} from './action-support';
import { importPackageBytes } from '../support/anki-support';
import { moveCards } from '../support/stepped-writes';
import { flushPromises } from '../support/test-runtime';

const ANKI_CARD_COUNT = 8;
const BOXES = [1, 2].map((variant) => ({ variant, x: 0, y: 0, width: 0.5, height: 0.5 }));

async function buildNote(context, { option, text }) {
  const media = [await storePicture(context)];
  const notes = [
    { front: text, back: '' },
    { front: text, back: 'Nuthatch' },
    { front: text, back: '', backMedia: media },
    { front: '{{c1::Owls}} hunt at {{c2::night}}', back: text },
    { front: 'Owls {{c3::hunt}} at {{c2::night}}', back: text, frontMedia: media },
    { front: '', back: text, frontMedia: media, occlusionBoxes: BOXES },
  ];
  return selectItem(notes, option);
}

function listStoredCards(context, isMatch) {
  return [...listRows(context, cards), ...listRows(context, trashedCards)].filter(isMatch);
}

export const CONTENT_ACTIONS = {
  async importNotesAfterRestart(context, { target }) {
    const set = selectSet(context, target);
    const fileName = await storePicture(context);
    const text = `Q: Which bird is this? ![](media:${fileName})\nA: A jay\n\n{{c1::Jays}} hide {{c2::acorns}}`;
    const { updateDraft, persistDraft } = context.runtime.importDraftStore.getState();
    updateDraft(() => ({ ...editNotes(EMPTY_DRAFT, text), imageFileNames: [fileName] }));
    persistDraft();
    await restartApp(context);
    context.runtime.importDraftStore.getState().loadDraft();

    await saveDraft(context.runtime, { kind: 'existingSet', setId: set.id });

    const pictureMedia = set.hasReverseCards ? [[fileName], [fileName]] : [[fileName]];
    const addedMedia = context.model.syncNewCards().map(({ media }) => media);
    expect(addedMedia).toEqual([...pictureMedia, [], []]);
  },

  async importAnkiPackage({ runtime, model, ankiPackageBytes }, { option }) {
    await importPackageBytes(runtime, ankiPackageBytes, { shouldKeepSchedule: option % 2 === 0 });

    model.syncNewCards();
    const importKeys = model.listLibraryCards().flatMap(({ importKey }) => importKey ?? []);
    expect(new Set(importKeys).size).toBe(ANKI_CARD_COUNT);
  },

  async killAnkiImport(context) {
    const { runtime, ankiPackageBytes } = context;
    const { mediaStorage } = runtime.services;
    const { writeFile } = mediaStorage;
    mediaStorage.writeFile = (...values) => writeFile(...values).then(() => new Promise(() => {}));
    // An import that needs no media file completes.
    void importPackageBytes(runtime, ankiPackageBytes).then(context.model.syncNewCards);
    await flushPromises();
    mediaStorage.writeFile = writeFile;
    await restartApp(context);
  },

  async addNote(context, input) {
    const set = selectSet(context, input.target);
    const note = await buildNote(context, input);

    context.runtime.commit((transaction) => insertCards(transaction, set.id, [note]));

    const [firstCard] = context.model.syncNewCards();
    expect(firstCard).toMatchObject({ setId: set.id, front: note.front, back: note.back });
  },

  editNote: createCardAction(async (context, card, input) => {
    const { runtime, model } = context;
    const { noteId } = findCard(runtime.database, card.id);
    const siblings = noteId ? listStoredCards(context, (other) => other.noteId === noteId) : [card];
    const note = await buildNote(context, input);

    runtime.commit((transaction) => updateNote(transaction, card.id, note));

    model.syncFields(siblings, ['front', 'back', 'media', 'trashEntryId']);
    const noteCards = [...siblings, ...model.syncNewCards()];
    const keptCards = noteCards.filter(({ id }) => model.cardStates[id].trashEntryId === null);
    expect(keptCards).not.toEqual([]);
    const media = note.frontMedia ?? note.backMedia ?? [];
    model.updateCards(keptCards, { front: note.front, back: note.back, media });
  }),

  async toggleReverseCards(context, { target }) {
    const { id, hasReverseCards } = selectSet(context, target);
    const isReverseCard = ({ setId, kind }) => setId === id && kind === 'reverse';
    const reverseCards = listStoredCards(context, isReverseCard);

    await setReverseCards(context.runtime, id, !hasReverseCards);

    context.model.syncFields(reverseCards, ['trashEntryId']);
    context.model.syncNewCards();
  },

  moveCard: createCardAction((context, card, { option }) => {
    const set = selectSet(context, option);
    context.runtime.commit((transaction) => moveCards(transaction, [card.id], set.id));
    context.model.updateCards([card], { setId: set.id });
  }),

  createSet({ runtime }, { text }) {
    runtime.commit((transaction) => createSet(transaction, createFolder(transaction, text), text));
  },

  moveSet(context, { target, option }) {
    const set = selectSet(context, target);
    const folder = selectItem(listRows(context, folders), option);
    context.runtime.commit((transaction) => moveSet(transaction, set.id, folder.id));
  },
};
