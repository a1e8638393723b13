import * as v from 'valibot';

import { readIntegerField, readMessageFields, readStringField } from './protobuf';
import { AnkiError } from '../anki-error';

const ENTRIES_FIELD = 1;
const FILE_NAME_FIELD = 1;
const SIZE_FIELD = 2;
const PARENT_DIRECTORY_SEGMENT = /(?:^|[/\\])\.\.[/\\]/;

const jsonIndexSchema = v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.string()));

/** `sizeBytes` is the declared size of a zstd-compressed file once unpacked, or 0 if unknown. */
export type MediaEntry = { entryName: string; fileName: string; sizeBytes: number };

/** The pictures and sounds of a package, by NFC file name. */
export type MediaIndex = ReadonlyMap<string, MediaEntry>;

function buildMediaIndex(entries: MediaEntry[]): MediaIndex {
  const pathEntry = entries.find(({ fileName }) => PARENT_DIRECTORY_SEGMENT.test(fileName));
  if (pathEntry) throw new AnkiError('damaged', `fileName "${pathEntry.fileName}" is a path`);
  return new Map(entries.map((entry) => [entry.fileName.normalize(), entry]));
}

export function parseJsonMediaIndex(bytes: Uint8Array): MediaIndex {
  const fileNames = v.parse(jsonIndexSchema, new TextDecoder().decode(bytes) || '{}');
  return buildMediaIndex(
    Object.entries(fileNames).map(([entryName, fileName]) => ({
      entryName,
      fileName,
      sizeBytes: 0,
    })),
  );
}

export function parseProtobufMediaIndex(bytes: Uint8Array): MediaIndex {
  return buildMediaIndex(
    readMessageFields(bytes, ENTRIES_FIELD).map((message, index) => ({
      entryName: String(index),
      fileName: readStringField(message, FILE_NAME_FIELD),
      sizeBytes: readIntegerField(message, SIZE_FIELD),
    })),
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
export function findMediaEntry(mediaIndex: MediaIndex, mediaName: string): MediaEntry | undefined {
  return (
    mediaIndex.get(mediaName.normalize()) ??
    mediaIndex.get(decodePercentEscapes(mediaName).normalize())
  );
}
