import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { concatenateChunks } from '@/lib/files/concatenate-chunks';

import { buildAnkiPackage } from '../../../dev/anki-package/build-anki-package';
import { encodeProtobuf, encodeZstdFrame } from '../../../dev/anki-package/encoders';
import {
  importOnFreshDevice,
  importPackageBytes,
  listAllCards,
  openPackageBytes,
} from '../../../test/support/anki-support';
import { startTestRuntime } from '../../../test/support/test-runtime';

const PACKAGE_OPTIONS = {
  notes: [{ fields: ['Heart <img src="heart.png">', 'Pumps blood [sound:beat.mp3]'] }],
  media: { 'heart.png': 'image', 'beat.mp3': 'sound' },
};

/** Returns a few bytes of zstd that unpack to `megabytes` of zeros, in run-length blocks of 128 KB. */
function buildZstdZeros(megabytes) {
  const blocks = Array.from({ length: megabytes * 8 }, () => Uint8Array.of(0x02, 0x00, 0x10, 0x00));
  const emptyFrame = encodeZstdFrame(new Uint8Array());
  return concatenateChunks([emptyFrame.subarray(0, -3), ...blocks, emptyFrame.subarray(-3)]);
}

async function openWithEntries(entries) {
  const runtime = await startTestRuntime();
  const step = await openPackageBytes(
    runtime,
    await buildAnkiPackage({ ...PACKAGE_OPTIONS, entries }),
  );
  return { runtime, step };
}

describe.each([1, 2, 3])('package version %i', (version) => {
  test('imports the real collection', async () => {
    const { cards } = await importOnFreshDevice({ ...PACKAGE_OPTIONS, version });

    expect(cards).toMatchObject([{ front: 'Heart', back: 'Pumps blood' }]);
  });

  test('stores the unpacked media of each side', async () => {
    const { runtime, cards } = await importOnFreshDevice({ ...PACKAGE_OPTIONS, version });

    const { storedFiles } = runtime.services.mediaStorage;
    const fileNames = [...cards[0].frontMedia, ...cards[0].backMedia];
    expect(fileNames.map((name) => Buffer.from(storedFiles.get(name)).toString())).toEqual([
      'image',
      'sound',
    ]);
  });

  test('refuses a collection without cards', async () => {
    const { step } = await importOnFreshDevice({ notes: [], version });

    expect(step).toEqual({ kind: 'failed', failure: 'noCards' });
  });

  test('refuses a media name that is a relative path', async () => {
    const { step } = await importOnFreshDevice({
      ...PACKAGE_OPTIONS,
      version,
      media: { '../x.png': 'image' },
    });

    expect(step).toEqual({ kind: 'failed', failure: 'damaged' });
  });
});

test.each([
  ['a version above 3', { meta: encodeProtobuf([[1, 4]]) }, 'newerVersion'],
  ['a collection that is not zstd', { 'collection.anki21b': strToU8('plain text') }, 'damaged'],
  ['a collection that is not SQLite', { 'collection.anki21b': buildZstdZeros(1) }, 'damaged'],
  [
    'a frame that asks for a 1 GB window',
    { media: Uint8Array.of(0x28, 0xb5, 0x2f, 0xfd, 0, 0xa0, 1, 0, 0) },
    'damaged',
  ],
])('refuses %s', async (_description, entries, failure) => {
  const { step } = await openWithEntries(entries);

  expect(step).toEqual({ kind: 'failed', failure });
});

test('refuses a ZIP file without a collection', async () => {
  const step = await openPackageBytes(await startTestRuntime(), zipSync({ 'a.txt': strToU8('a') }));

  expect(step.failure).toBe('damaged');
});

test('refuses a file over 2 GB', async () => {
  const step = await openPackageBytes(await startTestRuntime(), '', 2 ** 31 + 1);

  expect(step.failure).toBe('tooLarge');
});

test('refuses a collection that unpacks to more than 500 MB', async () => {
  const runtime = await startTestRuntime();
  runtime.services.scratchDatabases.open.mockImplementation((writeFile) => writeFile(() => {}));
  const entries = { 'collection.anki21b': buildZstdZeros(501) };

  const step = await openPackageBytes(runtime, await buildAnkiPackage({ notes: [], entries }));

  expect(step.failure).toBe('tooLarge');
});

test('refuses more than 100,000 cards', async () => {
  const { step } = await importOnFreshDevice({
    notes: [{ fields: ['a', 'b'], cards: Array(100_001).fill({}) }],
  });

  expect(step.failure).toBe('tooManyCards');
});

test.each([
  ['declares', { media: { 'heart.png': new Uint8Array(20 * 2 ** 20 + 1), 'beat.mp3': 'sound' } }],
  [
    'unpacks to',
    { media: { 'heart.png': '', 'beat.mp3': 'sound' }, entries: { 0: buildZstdZeros(21) } },
  ],
])('leaves out a media file that %s more than 20 MB', async (_description, overrides) => {
  const { step } = await importOnFreshDevice({ ...PACKAGE_OPTIONS, ...overrides });

  expect(step.report.skippedMedia).toEqual([{ reason: 'tooLarge', name: 'heart.png' }]);
});

test('refuses a media file that is larger than it declares', async () => {
  const { step } = await importOnFreshDevice({
    ...PACKAGE_OPTIONS,
    entries: { 0: buildZstdZeros(1) },
  });

  expect(step.failure).toBe('damaged');
});

test('leaves no file when the archive lacks a media entry that it lists', async () => {
  const { runtime, step } = await importOnFreshDevice({ ...PACKAGE_OPTIONS, entries: { 1: null } });

  expect(step.failure).toBe('damaged');
  expect(runtime.services.mediaStorage.storedFiles.size).toBe(0);
});

test('reports a full disk while the collection is unpacked', async () => {
  const runtime = await startTestRuntime();
  runtime.services.scratchDatabases.open.mockImplementation((writeFile) =>
    writeFile(() => {
      throw new Error('ENOSPC');
    }),
  );

  const step = await openPackageBytes(runtime, await buildAnkiPackage(PACKAGE_OPTIONS));

  expect(step.failure).toBe('noSpace');
});

test('closes the scratch database of a refused collection', async () => {
  const { runtime } = await importOnFreshDevice({ notes: [] });

  expect(runtime.services.scratchDatabases.openConnections.size).toBe(0);
});

test('closes the scratch database after an import', async () => {
  const { runtime } = await importOnFreshDevice(PACKAGE_OPTIONS);

  expect(runtime.services.scratchDatabases.openConnections.size).toBe(0);
});

test('stays idle when opening is cancelled', async () => {
  const runtime = await startTestRuntime();
  runtime.jobStore.subscribe(({ job, cancelJob }) => job?.percent > 0 && cancelJob());

  const step = await openPackageBytes(runtime, await buildAnkiPackage(PACKAGE_OPTIONS));

  expect(step).toEqual({ kind: 'idle' });
});

test('refuses a package that is truncated at any length', async () => {
  const runtime = await startTestRuntime();
  const bytes = await buildAnkiPackage(PACKAGE_OPTIONS);

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async (length) => {
      const step = await openPackageBytes(runtime, bytes.subarray(0, length));

      expect(step).toEqual({ kind: 'failed', failure: 'damaged' });
    }),
    { seed: 13, numRuns: 50 },
  );
});

test('imports a package with any changed byte either whole or not at all', async () => {
  const runtime = await startTestRuntime();
  const { storedFiles } = runtime.services.mediaStorage;
  const bytes = await buildAnkiPackage({ ...PACKAGE_OPTIONS, version: 1 });

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (index, value) => {
      runtime.database.run('delete from folders');
      storedFiles.clear();

      const { report } = await importPackageBytes(runtime, bytes.with(index, value));

      const cards = listAllCards(runtime);
      expect(cards).toHaveLength(report?.cardCount ?? 0);
      expect([...storedFiles.keys()]).toEqual(
        cards.flatMap((card) => [...card.frontMedia, ...card.backMedia]),
      );
    }),
    { seed: 13, numRuns: 150 },
  );
});
