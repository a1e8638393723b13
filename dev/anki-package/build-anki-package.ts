import { strToU8, zipSync } from 'fflate';

import { buildCollection, type CollectionOptions } from './build-collection';
import { encodeProtobuf, encodeZstdFrame } from './encoders';

const COLLECTION_NAMES = { 1: 'collection.anki2', 2: 'collection.anki21', 3: 'collection.anki21b' };
const DECOY_NOTES = [{ fields: ['Please update Anki', ''] }];

type PackageOptions = CollectionOptions & {
  version?: keyof typeof COLLECTION_NAMES;
  media?: Record<string, Uint8Array | string>;
  /** Replaces ZIP entries. `null` removes one. */
  entries?: Record<string, Uint8Array | null>;
};

type MediaFile = { name: string; bytes: Uint8Array };

function encodeMediaIndex(files: MediaFile[], isProtobuf: boolean): Uint8Array {
  if (!isProtobuf) return strToU8(JSON.stringify({ ...files.map(({ name }) => name) }));
  const messages = files.map(({ name, bytes }) =>
    encodeProtobuf([
      [1, name],
      [2, bytes.length],
    ]),
  );
  return encodeProtobuf(messages.map((message) => [1, message]));
}

/** Builds an `.apkg` file for tests and benchmarks. */
export async function buildAnkiPackage(options: PackageOptions): Promise<Uint8Array> {
  const { version = 3, media = {} } = options;
  const encodeEntry = version === 3 ? encodeZstdFrame : (bytes: Uint8Array) => bytes;

  const entries: Record<string, Uint8Array> = {};
  if (version > 1) {
    entries.meta = encodeProtobuf([[1, version]]);
    entries[COLLECTION_NAMES[1]] = await buildCollection({ notes: DECOY_NOTES }, 11);
  }
  entries[COLLECTION_NAMES[version]] = encodeEntry(
    await buildCollection(options, version === 3 ? 18 : 11),
  );
  const files = Object.entries(media).map(([name, content]) => ({
    name,
    bytes: typeof content === 'string' ? strToU8(content) : content,
  }));
  entries.media = encodeEntry(encodeMediaIndex(files, version === 3));
  for (const [index, { bytes }] of files.entries()) entries[index] = encodeEntry(bytes);

  for (const [name, bytes] of Object.entries(options.entries ?? {})) {
    if (bytes) entries[name] = bytes;
    else delete entries[name];
  }
  return zipSync(entries, { level: version === 3 ? 0 : 1, mtime: '2027-01-01' });
}
