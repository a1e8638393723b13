import * as v from 'valibot';

import { readMessageFields, readStringField } from './protobuf';
import { AnkiError } from '../anki-error';

const ENTRIES_FIELD = 1;
const FILE_NAME_FIELD = 1;
const PARENT_DIRECTORY_SEGMENT = /(?:^|[/\\])\.\.[/\\]/;

const jsonIndexSchema = v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.string()));

/** Maps the NFC file name of each picture and sound to the name of its ZIP entry. */
export type MediaIndex = ReadonlyMap<string, string>;

function buildMediaIndex(entries: [entryName: string, fileName: string][]): MediaIndex {
  return new Map(
    entries.map(([entryName, fileName]) => {
      if (PARENT_DIRECTORY_SEGMENT.test(fileName)) {
        throw new AnkiError('damaged', `media name "${fileName}" is a relative path`);
      }
      return [fileName.normalize(), entryName];
    }),
  );
}

export function parseJsonMediaIndex(bytes: Uint8Array): MediaIndex {
  const json = new TextDecoder().decode(bytes) || '{}';
  return buildMediaIndex(Object.entries(v.parse(jsonIndexSchema, json)));
}

export function parseProtobufMediaIndex(bytes: Uint8Array): MediaIndex {
  return buildMediaIndex(
    readMessageFields(bytes, ENTRIES_FIELD).map((entry, index) => [
      String(index),
      readStringField(entry, FILE_NAME_FIELD),
    ]),
  );
}

function decodePercentEscapes(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

/** Some versions of Anki percent-encode the `mediaName` in a field. */
export function findMediaEntryName(mediaIndex: MediaIndex, mediaName: string): string | undefined {
  return (
    mediaIndex.get(mediaName.normalize()) ??
    mediaIndex.get(decodePercentEscapes(mediaName).normalize())
  );
}
