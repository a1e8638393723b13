import type { ReportProgress } from '@/lib/jobs/report-progress';
import { SECOND_MS } from '@/lib/time/units';

import { AnkiError } from '../anki-error';
import { MAX_ANKI_CARD_COUNT } from '../anki-limits';
import type { AnkiCard, AnkiNote, SelectRows } from '../types';

const PAGE_CARD_COUNT = 1000;
const MIN_INTEGER = '-9223372036854775808';

// Identifiers are read as text, because they may exceed 2^53. A card in a filtered deck keeps its
// own deck and due value in `odid` and `odue`.
const CARD_PAGE_QUERY = `
  select cast(cards.id as text) as id, cast(nid as text) as noteId,
    cast(iif(odid, odid, did) as text) as deckId, cast(ord as integer) as ordinal,
    iif(guid != '', guid, nid) || ':' || ord as importKey,
    cast(type as integer) as type, cast(queue as integer) as queue,
    cast(iif(odid and odue, odue, due) as integer) as due, cast(ivl as integer) as intervalDays,
    cast(factor as integer) as easePermille, cast(reps as integer) as reps,
    cast(lapses as integer) as lapses, cast(ifnull(cards.data, '') as text) as data
  from cards cross join notes on notes.id = nid
  where cards.id > cast(? as integer) order by cards.id limit ${PAGE_CARD_COUNT}`;

const NOTES_QUERY = `
  select cast(id as text) as id, cast(mid as text) as noteTypeId, cast(flds as text) as fields
  from notes where id in (select cast(value as integer) from json_each(?))`;

/** Returns the time from which the collection counts due days. */
export async function readCreationTime(selectRows: SelectRows): Promise<number> {
  const [row] = await selectRows<{ sec: number }>('select cast(crt as integer) as sec from col');
  return (row?.sec ?? 0) * SECOND_MS;
}

/** Reads every card without its text. Rejects when there are none, or too many. */
export async function readCards(
  selectRows: SelectRows,
  reportProgress: ReportProgress,
): Promise<AnkiCard[]> {
  const [row] = await selectRows<{ total: number }>('select count(*) as total from cards');
  const cardCount = row?.total ?? 0;
  if (cardCount > MAX_ANKI_CARD_COUNT) {
    throw new AnkiError('tooManyCards', `cardCount ${cardCount} exceeds ${MAX_ANKI_CARD_COUNT}`);
  }

  const cards: AnkiCard[] = [];
  for (let index = 0; index < cardCount; index += PAGE_CARD_COUNT) {
    await reportProgress(index / cardCount);
    cards.push(...(await selectRows<AnkiCard>(CARD_PAGE_QUERY, [cards.at(-1)?.id ?? MIN_INTEGER])));
  }
  if (cards.length === 0) throw new AnkiError('noCards', 'the collection has no cards');
  return cards;
}

export async function readNotes(
  selectRows: SelectRows,
  noteIds: string[],
): Promise<Map<string, AnkiNote>> {
  const rows = await selectRows<{ id: string; noteTypeId: string; fields: string }>(NOTES_QUERY, [
    JSON.stringify(noteIds),
  ]);
  return new Map(
    rows.map(({ id, noteTypeId, fields }) => [id, { noteTypeId, fields: fields.split('\u001F') }]),
  );
}
