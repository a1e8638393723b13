import type { NoteContent } from '@/lib/cards/card-content';
import { getMediaKind } from '@/lib/media/media-file-name';

import type { AnkiArchive } from './archive/anki-archive';
import { parseOcclusionMask } from './notes/occlusion-mask';
import type { CardSkipReason, ConvertedNote, SkippedMedia } from './types';

export type MediaImporter = {
  /** Stores the files of `note`. Resolves to its final content, or to the reason for skipping it. */
  importNoteMedia: (note: ConvertedNote) => Promise<NoteContent | CardSkipReason>;
  skippedMedia: SkippedMedia[];
};

/** Holds one file in memory at a time, and stores a file that several notes share once. */
export function createMediaImporter(
  { readMedia }: AnkiArchive,
  writeMedia: (sourceName: string, bytes: Uint8Array) => Promise<string>,
): MediaImporter {
  const storedNames = new Map<string, string | null>();
  const skippedMedia: SkippedMedia[] = [];

  async function copyFile(name: string): Promise<string | null> {
    const result = await readMedia(name);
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

  async function importContent(
    content: NoteContent,
    isBackRequired: boolean,
  ): Promise<NoteContent | CardSkipReason> {
    if (content.occlusionBoxes.length > 0) {
      const [imageName = ''] = await importFiles(content.frontMedia.slice(0, 1));
      if (getMediaKind(imageName) !== 'image') return 'missingMedia';
    }
    if (content.frontMedia.length === 0 && content.backMedia.length === 0) return content;

    const frontMedia = await importFiles(content.frontMedia);
    if (content.front === '' && frontMedia.length === 0) return 'missingMedia';
    const backMedia = await importFiles(content.backMedia);
    if (isBackRequired && content.back === '' && backMedia.length === 0) return 'missingMedia';
    return { ...content, frontMedia, backMedia };
  }

  return {
    skippedMedia,
    async importNoteMedia({ content, cards, maskName }) {
      if (maskName === undefined) {
        return importContent(content, cards[0]?.kind === 'basic' && content.backMedia.length > 0);
      }
      const mask = await readMedia(maskName);
      if (typeof mask === 'string') return 'missingMedia';
      const occlusionBoxes = parseOcclusionMask(new TextDecoder().decode(mask));
      if (occlusionBoxes.length === 0) return 'unreadableTemplate';
      return importContent({ ...content, occlusionBoxes }, false);
    },
  };
}
