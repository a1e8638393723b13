import { countAllCards, listCards } from '@/db/cards/cards';
import { readDraft } from '@/db/import/draft-entries';
import { listSetChoices } from '@/db/library/set-choices';
import { findSet } from '@/db/library/sets';
import { createNoteGroup, joinNoteToPrevious, replaceNote } from '@/lib/import/draft/corrections';
import { selectSet } from '@/lib/import/draft/destination';
import { countCards, excludeExisting, setInclusion } from '@/lib/import/draft/inclusion';
import { editNotes } from '@/lib/import/draft/notes';
import { swapAllSides } from '@/lib/import/draft/table-columns';

import { saveDraft } from './save-draft';
import { seedSet } from '../../../test/builders/library-builders';
import { restartRuntime, startTestRuntime } from '../../../test/support/test-runtime';

const NOTES = 'nido – nest\nala – wing';
const NEW_SET = { kind: 'newSet', setName: 'Birds', folder: { id: null, name: 'My notes' } };
const EXISTING_SET = { kind: 'existingSet', setId: 'set-1', setName: 'Birds' };

let runtime;

async function updateDraft(update) {
  runtime.importDraftStore.getState().updateDraft(update);
  await runtime.importPreviewStore.getState().refreshPreview();
  return runtime.importPreviewStore.getState().preview;
}

function enterNotes(text) {
  return updateDraft((draft) => editNotes(draft, text));
}

function selectSeededSet(setOptions = {}) {
  runtime.commit((transaction) => seedSet(transaction, setOptions));
  return updateDraft((draft) => selectSet(draft, 'set-1'));
}

async function saveCards() {
  const { setIds } = await saveDraft(runtime, NEW_SET);
  return listCards(runtime.database, setIds[0], 100);
}

async function saveSides() {
  return (await saveCards()).map(({ front, back }) => `${front}|${back}`);
}

beforeEach(async () => {
  runtime = await startTestRuntime();
});

describe('flags', () => {
  test('excludes a repeat', async () => {
    await enterNotes('sol,sun\nsol,sun');

    expect(await saveSides()).toEqual(['sol|sun']);
  });

  test('includes equal cards under different topics', async () => {
    await enterNotes('Front,Back,Topic\nClass,loop,Furosemide\nClass,loop,Bumetanide');

    expect(await saveCards()).toHaveLength(2);
  });

  test('excludes a card without an answer', async () => {
    await enterNotes('nido – nest\n\nAntidote?');

    expect(await saveSides()).toEqual(['nido|nest']);
  });

  test('includes every card when none has an answer', async () => {
    await enterNotes('Why?\n\nHow?');

    expect(await saveSides()).toEqual(['Why?|', 'How?|']);
  });

  test('includes a repeat on request', async () => {
    const { entries } = await enterNotes('sol,sun\nsol,sun');

    await updateDraft((draft) => setInclusion(draft, entries[1].key, true));

    expect(await saveCards()).toHaveLength(2);
  });

  test('includes excluded existing cards again for another destination', async () => {
    await selectSeededSet({ cards: [{ front: 'nido', back: 'nest' }] });
    const { entries } = await enterNotes(NOTES);
    await updateDraft((draft) => excludeExisting(draft, [entries[0]]));

    await updateDraft((draft) => selectSet(draft, null));

    expect(await saveCards()).toHaveLength(2);
  });
});

describe('corrections', () => {
  test('keeps an edit when another line changes', async () => {
    const { entries } = await enterNotes(NOTES);
    await updateDraft((draft) =>
      replaceNote(draft, entries[1], [{ front: 'el ala', back: 'wing' }]),
    );

    await enterNotes('pico – beak\nnido – home\nala – wing');

    expect(await saveSides()).toEqual(['pico|beak', 'nido|home', 'el ala|wing']);
  });

  test('keeps an exclusion when another line changes', async () => {
    const { entries } = await enterNotes('ala – wing');
    await updateDraft((draft) => setInclusion(draft, entries[0].key, false));

    await enterNotes(NOTES);

    expect(await saveSides()).toEqual(['nido|nest']);
  });

  test('gives an edited card the changed topic of its source', async () => {
    const { entries } = await enterNotes('Front,Back,Topic\nala,wing,Bdy');
    await updateDraft((draft) =>
      replaceNote(draft, entries[0], [{ front: 'el ala', back: 'wing', topic: 'Bdy' }]),
    );

    await enterNotes('Front,Back,Topic\nala,wing,Body');

    expect(await saveCards()).toMatchObject([{ front: 'el ala', topic: 'Body' }]);
  });

  test('undoes a join when one of its lines changes', async () => {
    const { entries } = await enterNotes(NOTES);
    await updateDraft((draft) => joinNoteToPrevious(draft, entries[0], entries[1]));

    await enterNotes('nido – home\nala – wing');

    expect(await saveSides()).toEqual(['nido|home', 'ala|wing']);
  });

  test('saves a card made from a skipped line at that position', async () => {
    const { skippedSources } = await enterNotes(
      'nido – nest\n\nWe also saw a beak today.\n\nala – wing',
    );
    const location = { group: createNoteGroup(skippedSources[0]), noteIndex: 0 };

    await updateDraft((draft) => replaceNote(draft, location, [{ front: 'pico', back: 'beak' }]));

    expect(await saveSides()).toEqual(['nido|nest', 'pico|beak', 'ala|wing']);
  });

  test('leaves an edited card outside a swapped table alone', async () => {
    const { entries, parsedDraft } = await enterNotes(
      'ala – wng\n\n| Word | Meaning |\n|---|---|\n| nido | nest |',
    );
    await updateDraft((draft) => replaceNote(draft, entries[0], [{ front: 'ala', back: 'wing' }]));

    await updateDraft((draft) => swapAllSides(draft, parsedDraft.table.columns));

    expect(await saveSides()).toEqual(['ala|wing', 'nest|nido']);
  });

  test('swaps an edited card along with its table', async () => {
    const { entries, parsedDraft } = await enterNotes('nido,nest\nala,wng');
    await updateDraft((draft) => replaceNote(draft, entries[1], [{ front: 'ala', back: 'wing' }]));

    await updateDraft((draft) => swapAllSides(draft, parsedDraft.table.columns));

    expect(await saveSides()).toEqual(['nest|nido', 'wing|ala']);
  });
});

describe('format', () => {
  test.each([
    ['verse', 'The frost lies thick\nThe small birds gather', 'verse'],
    ['verse', 'nido,nest\nala,wing', 'auto'],
    ['verse', NOTES, 'auto'],
    ['list', '1. Why?\nBecause', 'list'],
    ['list', NOTES, 'auto'],
  ])('with the default %s, parses %j as %s', async (defaultFormat, text, expectedFormat) => {
    await selectSeededSet({ defaultFormat });

    const { parsedDraft } = await enterNotes(text);

    expect(parsedDraft.format).toBe(expectedFormat);
  });

  test('stores the chosen format as the default of the set', async () => {
    await selectSeededSet();
    await updateDraft((draft) => ({ ...editNotes(draft, NOTES), format: 'qa' }));

    await saveDraft(runtime, EXISTING_SET);

    expect(findSet(runtime.database, 'set-1').defaultFormat).toBe('qa');
  });
});

describe('counts', () => {
  test('counts one card per cloze deletion', async () => {
    const { entries } = await enterNotes('The {{c1::SA node}} fires at {{c2::60}} bpm');

    expect(countCards(entries)).toBe(2);
  });

  test('counts the reverse cards of the destination', async () => {
    await selectSeededSet({ hasReverseCards: true });

    const { entries } = await enterNotes(NOTES);

    expect(countCards(entries)).toBe(4);
  });

  test('refuses 50,001 cards', async () => {
    const { parsedDraft } = await enterNotes('a\tb\n'.repeat(50_001));

    expect(parsedDraft.status).toBe('tooManyCards');
  });
});

describe('persistence', () => {
  test('saves an edit that the preview has not shown yet', async () => {
    await enterNotes(NOTES);

    runtime.importDraftStore.getState().updateDraft((draft) => editNotes(draft, 'pico – beak'));

    expect(await saveSides()).toEqual(['pico|beak']);
  });

  test('keeps a corrected draft over a restart', async () => {
    const { entries } = await enterNotes(NOTES);
    await updateDraft((draft) => joinNoteToPrevious(draft, entries[0], entries[1]));
    runtime.services.device.setForeground(false);

    runtime = await restartRuntime(runtime);
    runtime.importDraftStore.getState().loadDraft();

    expect(await saveSides()).toEqual(['nido|nest\nala: wing']);
  });

  test('stores the latest notes, in any script', async () => {
    await enterNotes(NOTES);
    runtime.importDraftStore.getState().persistDraft();
    await enterNotes('ゴジュウカラ – sittelle à tête brune 🐦');

    runtime.importDraftStore.getState().persistDraft();

    expect(readDraft(runtime.database).notes.text).toBe('ゴジュウカラ – sittelle à tête brune 🐦');
  });

  test('deletes the stored draft with the save', async () => {
    await enterNotes(NOTES);
    runtime.importDraftStore.getState().persistDraft();

    await saveCards();

    expect(readDraft(runtime.database).notes.text).toBe('');
  });

  test('creates one set when a save is retried after a full disk', async () => {
    await enterNotes(NOTES);
    runtime.services.databaseFile.failWrites();
    await saveDraft(runtime, NEW_SET);
    runtime.services.databaseFile.allowWrites();

    await saveCards();

    expect(listSetChoices(runtime.database)).toMatchObject([
      { name: 'Birds', folderName: 'My notes' },
    ]);
  });

  test('saves nothing when every card is excluded', async () => {
    const { entries } = await enterNotes('ala – wing');
    await updateDraft((draft) => setInclusion(draft, entries[0].key, false));

    await saveDraft(runtime, NEW_SET);

    expect(countAllCards(runtime.database)).toBe(0);
  });
});
