import * as v from 'valibot';

import { groupItems } from '@/lib/collection/group-items';

import { readIntegerField, readStringField } from '../archive/protobuf';
import type { AnkiNoteType, SelectRows } from '../types';

const CLOZE_KIND = 1;
const NOTE_TYPE_KIND_FIELD = 1;
const TEMPLATE_QUESTION_FIELD = 1;
const TEMPLATE_ANSWER_FIELD = 2;

/** The note types and the deck names of a collection, by identifier. */
type AnkiCatalog = {
  noteTypes: ReadonlyMap<string, AnkiNoteType>;
  /** From the top-level deck down. */
  deckPaths: ReadonlyMap<string, string[]>;
};

const modelSchema = v.object({
  type: v.optional(v.unknown()),
  flds: v.array(v.object({ name: v.string() })),
  tmpls: v.array(
    v.object({ name: v.optional(v.string(), ''), qfmt: v.string(), afmt: v.string() }),
  ),
});
const jsonCatalogSchema = v.object({
  // A malformed note type has no template, so that only its own cards are skipped.
  models: v.pipe(
    v.string(),
    v.parseJson(),
    v.record(v.string(), v.fallback(modelSchema, { flds: [], tmpls: [] })),
  ),
  decks: v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.object({ name: v.string() }))),
});

/** Reads schema 11, which keeps the catalog as JSON in the `col` table. */
async function readJsonCatalog(selectRows: SelectRows): Promise<AnkiCatalog> {
  const [row] = await selectRows('select models, decks from col');
  const { models, decks } = v.parse(jsonCatalogSchema, row);
  return {
    noteTypes: new Map(
      Object.entries(models).map(([id, { type, flds, tmpls }]) => [
        id,
        {
          isCloze: Number(type) === CLOZE_KIND,
          fieldNames: flds.map(({ name }) => name.trim()),
          templates: tmpls.map(({ name, qfmt, afmt }) => ({ name, question: qfmt, answer: afmt })),
        },
      ]),
    ),
    deckPaths: new Map(Object.entries(decks).map(([id, { name }]) => [id, name.split('::')])),
  };
}

type NamedRow = { id: string; name: string };
type ConfiguredRow = NamedRow & { config: Uint8Array };

/** SQLite refuses some tables whose columns declare `unicase`, which only Anki implements. */
async function replaceUnicaseCollation(selectRows: SelectRows): Promise<void> {
  await selectRows('pragma writable_schema = on');
  await selectRows("update sqlite_master set sql = replace(sql, 'unicase', 'nocase')");
  await selectRows('pragma writable_schema = reset');
}

/** Reads schema 18. No query may search by name, because the indexes keep their `unicase` order. */
async function readTableCatalog(selectRows: SelectRows): Promise<AnkiCatalog> {
  await replaceUnicaseCollation(selectRows);
  const decks = await selectRows<NamedRow>('select cast(id as text) as id, name from decks');
  const noteTypes = await selectRows<ConfiguredRow>(
    'select cast(id as text) as id, name, config from notetypes',
  );
  const fields = await selectRows<ConfiguredRow>(
    'select cast(ntid as text) as id, name, config from fields order by ntid, ord',
  );
  const templates = await selectRows<ConfiguredRow>(
    'select cast(ntid as text) as id, name, config from templates order by ntid, ord',
  );
  const fieldsByNoteType = groupItems(fields, ({ id }) => id);
  const templatesByNoteType = groupItems(templates, ({ id }) => id);

  function buildNoteType({ id, config }: ConfiguredRow): AnkiNoteType {
    return {
      isCloze: readIntegerField(config, NOTE_TYPE_KIND_FIELD) === CLOZE_KIND,
      fieldNames: (fieldsByNoteType.get(id) ?? []).map(({ name }) => name.trim()),
      templates: (templatesByNoteType.get(id) ?? []).map((template) => ({
        name: template.name,
        question: readStringField(template.config, TEMPLATE_QUESTION_FIELD),
        answer: readStringField(template.config, TEMPLATE_ANSWER_FIELD),
      })),
    };
  }

  return {
    noteTypes: new Map(noteTypes.map((row) => [row.id, buildNoteType(row)])),
    deckPaths: new Map(decks.map(({ id, name }) => [id, name.split('\u001F')])),
  };
}

export async function readCatalog(selectRows: SelectRows): Promise<AnkiCatalog> {
  const tables = await selectRows("select name from sqlite_master where name = 'notetypes'");
  return tables.length > 0 ? readTableCatalog(selectRows) : readJsonCatalog(selectRows);
}
