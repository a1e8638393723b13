import initSqlJs, { type Database } from 'sql.js';

import { encodeProtobuf } from './encoders';

type NoteType = {
  isCloze?: boolean;
  fields: string[];
  templates: [question: string, answer: string][];
};

const NEW_CARD = {
  ord: 0,
  type: 0,
  queue: 0,
  due: 0,
  ivl: 0,
  factor: 0,
  reps: 0,
  lapses: 0,
  odue: 0,
  odid: 0,
  data: '',
};

/** Each of `cards` overrides columns of Anki's table. By default a note has one card per template. */
type NoteOptions = {
  fields: string[];
  guid?: string;
  deck?: string;
  noteType?: NoteType;
  cards?: Partial<typeof NEW_CARD>[];
};

/** Decks are numbered from 1 in the order in which `notes` first name them. */
export type CollectionOptions = { notes: NoteOptions[] };

const BASIC_NOTE_TYPE: NoteType = {
  fields: ['Front', 'Back'],
  templates: [['{{Front}}', '{{FrontSide}}\n\n<hr id=answer>\n\n{{Back}}']],
};
export const REVERSE_NOTE_TYPE: NoteType = {
  fields: ['Front', 'Back'],
  templates: [...BASIC_NOTE_TYPE.templates, ['{{Back}}', '{{FrontSide}}<hr id=answer>{{Front}}']],
};
export const CLOZE_NOTE_TYPE: NoteType = {
  isCloze: true,
  fields: ['Text', 'Extra'],
  templates: [['{{cloze:Text}}', '{{cloze:Text}}<br>\n{{Extra}}']],
};

const CREATED_AT_SEC = Date.parse('2027-01-01T09:00:00Z') / 1000;

function writeJsonCatalog(database: Database, noteTypes: NoteType[], deckNames: string[]): void {
  const models = noteTypes.map(({ isCloze = false, fields, templates }, index) => [
    index + 1,
    {
      type: Number(isCloze),
      flds: fields.map((name) => ({ name })),
      tmpls: templates.map(([qfmt, afmt]) => ({ name: 'Card', qfmt, afmt })),
    },
  ]);
  const decks = deckNames.map((name, index) => [index + 1, { name }]);
  database.run(
    'update col set models = ?, decks = ?',
    [models, decks].map((entries) => JSON.stringify(Object.fromEntries(entries))),
  );
}

function writeTableCatalog(database: Database, noteTypes: NoteType[], deckNames: string[]): void {
  database.run(`
    create table decks (id integer primary key, name text collate nocase unique);
    create table notetypes (id integer primary key, name text collate nocase, config);
    create table fields (ntid, ord, name collate nocase, config, primary key (ntid, ord)) without rowid;
    create table templates (ntid, ord, name collate nocase, config, primary key (ntid, ord)) without rowid`);
  deckNames.forEach((name, index) => {
    database.run('insert into decks values (?, ?)', [index + 1, name.replaceAll('::', '\u001F')]);
  });
  noteTypes.forEach(({ isCloze = false, fields, templates }, index) => {
    const id = index + 1;
    database.run("insert into notetypes values (?, 'Type', ?)", [
      id,
      encodeProtobuf([[1, Number(isCloze)]]),
    ]);
    fields.forEach((name, ordinal) => {
      database.run("insert into fields values (?, ?, ?, x'')", [id, ordinal, name]);
    });
    templates.forEach(([question, answer], ordinal) => {
      const config = encodeProtobuf([
        [1, question],
        [2, answer],
      ]);
      database.run("insert into templates values (?, ?, 'Card', ?)", [id, ordinal, config]);
    });
  });
  // Anki declares a collation that only Anki implements.
  database.run(`pragma writable_schema = on;
    update sqlite_master set sql = replace(sql, 'nocase', 'unicase')`);
}

/** Returns the SQLite file of a collection, with only the columns that an importer reads. */
export async function buildCollection(
  { notes }: CollectionOptions,
  schemaVersion: 11 | 18,
): Promise<Uint8Array> {
  const fullNotes = notes.map((note) => ({ noteType: BASIC_NOTE_TYPE, deck: 'Biology', ...note }));
  const noteTypes = [...new Set(fullNotes.map(({ noteType }) => noteType))];
  const deckNames = [...new Set(fullNotes.map(({ deck }) => deck))];
  const cardColumns = ['nid', 'did', ...Object.keys(NEW_CARD)];

  const database = new (await initSqlJs()).Database();
  database.run(`begin;
    create table col (crt, models, decks);
    insert into col values (${CREATED_AT_SEC}, '', '');
    create table notes (id integer primary key, guid, mid, flds);
    create table cards (id integer primary key, ${cardColumns.join()})`);
  const insertNote = database.prepare('insert into notes values (?, ?, ?, ?)');
  const insertCard = database.prepare(
    `insert into cards values (null${', ?'.repeat(cardColumns.length)})`,
  );
  fullNotes.forEach(({ fields, guid, deck, noteType, cards }, index) => {
    const id = index + 1;
    insertNote.run([
      id,
      guid ?? `guid${id}`,
      noteTypes.indexOf(noteType) + 1,
      fields.join('\u001F'),
    ]);
    (cards ?? noteType.templates.map(() => ({}))).forEach((card, ord) => {
      const columns = { ...NEW_CARD, ord, due: id, ...card };
      insertCard.run([id, deckNames.indexOf(deck) + 1, ...Object.values(columns)]);
    });
  });
  database.run('commit');

  const writeCatalog = schemaVersion === 18 ? writeTableCatalog : writeJsonCatalog;
  writeCatalog(database, noteTypes, deckNames);
  const bytes = database.export();
  database.close();
  return bytes;
}
