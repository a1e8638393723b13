import type { NoteContent, OcclusionBox } from '@/lib/cards/card-content';
import { getMediaKind } from '@/lib/media/media-file-name';
import { readImageSize } from '@/lib/media/read-image-size';

import type { AnkiArchive } from './archive/anki-archive';
import { parseOcclusionMask } from './notes/occlusion-mask';
import { fitBoxToImage, isInPixels } from './notes/shape-bounds';
import type { CardSkipReason, ConvertedNote, SkippedMedia } from './types';

const UNIT_SIZE = { width: 1, height: 1 };

type MediaImporter = {
  /** Stores the files of `note`. Resolves to its final content, or to the reason for skipping it. */
  importNoteMedia: (note: ConvertedNote) => Promise<NoteContent | CardSkipReason>;
  skippedMedia: SkippedMedia[];
};

/** Returns the boxes of an occlusion note in fractions of its image. */
async function resolveOcclusionBoxes(
  { readMedia }: AnkiArchive,
  { content: { occlusionBoxes, frontMedia }, maskName }: ConvertedNote,
): Promise<OcclusionBox[]> {
  if (maskName !== undefined) {
    const mask = await readMedia(maskName);
    return typeof mask === 'string' ? [] : parseOcclusionMask(new TextDecoder().decode(mask));
  }
  if (!occlusionBoxes.some(isInPixels))
    return occlusionBoxes.map((box) => fitBoxToImage(box, UNIT_SIZE));

  const image = await readMedia(frontMedia[0] ?? '');
  const size = typeof image === 'string' ? null : readImageSize(image);
  return size ? occlusionBoxes.map((box) => fitBoxToImage(box, size)) : [];
}

/** Holds one file in memory at a time, and stores a file that several notes share once. */
export function createMediaImporter(
  archive: AnkiArchive,
  writeMedia: (sourceName: string, bytes: Uint8Array) => Promise<string>,
): MediaImporter {
  const storedNames = new Map<string, string | null>();
  const skippedMedia: SkippedMedia[] = [];

  async function copyFile(name: string): Promise<string | null> {
    const result = await archive.readMedia(name);
    if (typeof result !== 'string') return writeMedia(name, result);
    skippedMedia.push({ reason: result, name });
    return null;
  }

  async function importFiles(names: string[]): Promise<string[]> {
    for (const name of names) {
      if (!storedNames.has(name)) storedNames.set(name, await copyFile(name));
    }
    return names.flatMap((name) => storedNames.get(name) ?? []);
  }

  async function importNoteMedia(note: ConvertedNote): Promise<NoteContent | CardSkipReason> {
    const content = { ...note.content };
    const kind = note.cards[0]?.kind;
    if (kind === 'occlusion') {
      const [imageName = ''] = await importFiles(content.frontMedia.slice(0, 1));
      if (getMediaKind(imageName) !== 'image') return 'missingMedia';
      content.occlusionBoxes = await resolveOcclusionBoxes(archive, note);
      if (content.occlusionBoxes.length === 0) return 'unreadableTemplate';
    }
    if (content.frontMedia.length > 0) {
      content.frontMedia = await importFiles(content.frontMedia);
      if (content.front === '' && content.frontMedia.length === 0) return 'missingMedia';
    }
    if (content.backMedia.length > 0) {
      content.backMedia = await importFiles(content.backMedia);
      const isBackEmpty = content.back === '' && content.backMedia.length === 0;
      if (kind === 'basic' && isBackEmpty) return 'missingMedia';
    }
    return content;
  }

  return { importNoteMedia, skippedMedia };
}
