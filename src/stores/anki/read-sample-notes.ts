import { strFromU8 } from 'fflate';

import type { DeckPlan } from '@/lib/import/anki/plan-decks';
import type { ConvertedNote } from '@/lib/import/anki/types';
import { getFileExtension, getMediaKind } from '@/lib/media/media-file-name';

import type { AnkiPackage } from './anki-package';

const SAMPLE_NOTE_COUNT = 3;
const MAX_THUMBNAIL_BYTES = 512 * 1024;

/** `thumbnailUri` is a data URI, because no file is stored before the import. */
export type SampleNote = ConvertedNote & { thumbnailUri: string | null };

async function readThumbnailUri(
  { archive }: AnkiPackage,
  { content }: ConvertedNote,
): Promise<string | null> {
  const mediaNames = [...content.frontMedia, ...content.backMedia];
  const imageName = mediaNames.find((name) => getMediaKind(name) === 'image');
  if (imageName === undefined) return null;
  const image = await archive.readMedia(imageName, MAX_THUMBNAIL_BYTES);
  if (typeof image === 'string') return null;

  const subtype = getFileExtension(imageName).replace('jpg', 'jpeg').replace('svg', 'svg+xml');
  return `data:image/${subtype};base64,${btoa(strFromU8(image, true))}`;
}

/** Converts the first new notes of `deck`, without storing anything. */
export async function readSampleNotes(
  ankiPackage: AnkiPackage,
  deck: DeckPlan,
): Promise<SampleNote[]> {
  const { notes } = await ankiPackage.convertNotes(deck.newNotes.slice(0, SAMPLE_NOTE_COUNT));
  return Promise.all(
    notes.slice(0, SAMPLE_NOTE_COUNT).map(async (note) => ({
      ...note,
      thumbnailUri: await readThumbnailUri(ankiPackage, note),
    })),
  );
}
