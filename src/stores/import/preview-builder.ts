import { shallow } from 'zustand/vanilla/shallow';

import type { Database } from '@/db/database';
import { readSetNotePages } from '@/db/import/set-notes';
import { findSet } from '@/db/library/sets';
import type { ImportDraft } from '@/lib/import/draft/import-draft';
import { parseDraft, type ParsedDraft } from '@/lib/import/draft/parse-draft';
import { buildPreview, getContentKey, type Preview } from '@/lib/import/draft/preview';
import type { Steps } from '@/lib/jobs/steps';

/** Runs `steps` only if `inputs` differ from those of the last completed run. */
type CachedRun<Value> = (inputs: unknown[], steps: Steps<Value>) => Steps<Value>;

/** `revision` identifies the state of the database. */
type BuildDraftPreview = (draft: ImportDraft, revision: number) => Steps<Preview>;

function createCachedRun<Value>(): CachedRun<Value> {
  let cache: { inputs: unknown[]; value: Value } | undefined;
  return function* (inputs, steps) {
    if (!cache || !shallow(cache.inputs, inputs)) cache = { inputs, value: yield* steps };
    return cache.value;
  };
}

function* readContentKeys(database: Database, setId: string | null): Steps<Set<string>> {
  const contentKeys = new Set<string>();
  if (setId === null) return contentKeys;
  for (const notes of readSetNotePages(database, setId)) {
    for (const note of notes) contentKeys.add(getContentKey(note));
    yield 0;
  }
  return contentKeys;
}

/** Returns a builder that parses the notes and reads the destination only when they change. */
export function createPreviewBuilder(database: Database): BuildDraftPreview {
  const runParse = createCachedRun<ParsedDraft>();
  const runSetRead = createCachedRun<Set<string>>();

  return function* (draft, revision) {
    const { notes, format, parseOptions, corrections, setId } = draft;
    const set = setId === null ? undefined : findSet(database, setId);
    const { defaultFormat = 'auto', hasReverseCards: hasReverse = false } = set ?? {};

    const parseInputs = [notes.text, format, parseOptions, defaultFormat];
    const parsedDraft = yield* runParse(parseInputs, parseDraft(draft, defaultFormat));
    const contentKeys = yield* runSetRead([setId, revision], readContentKeys(database, setId));
    return yield* buildPreview(parsedDraft, corrections, { hasReverse, contentKeys });
  };
}
