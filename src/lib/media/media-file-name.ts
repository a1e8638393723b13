type MediaKind = 'image' | 'sound';

const IMAGE_EXTENSIONS = ['avif', 'bmp', 'gif', 'jpeg', 'jpg', 'png', 'svg', 'webp'];
const SOUND_EXTENSIONS = ['3gp', 'aac', 'flac', 'm4a', 'mp3', 'oga', 'ogg', 'opus', 'wav'];

/** A generated identifier and an extension, which can never form a path: "3f2a-91.jpg". */
export const MEDIA_FILE_NAME = /^[\w-]{1,64}\.[a-z\d]{3,4}$/;

/** Returns the lower-case text after the last period of `fileName`, or an empty string. */
export function getFileExtension(fileName: string): string {
  const periodIndex = fileName.lastIndexOf('.');
  return periodIndex === -1 ? '' : fileName.slice(periodIndex + 1).toLowerCase();
}

/** Returns `null` for a type that cards do not support. */
export function getMediaKind(fileName: string): MediaKind | null {
  const extension = getFileExtension(fileName);
  if (IMAGE_EXTENSIONS.includes(extension)) return 'image';
  return SOUND_EXTENSIONS.includes(extension) ? 'sound' : null;
}

export function isImageFile(fileName: string): boolean {
  return getMediaKind(fileName) === 'image';
}

/** Names a stored file. Only the extension of `sourceName`, which must be supported, is kept. */
export function buildMediaFileName(id: string, sourceName: string): string {
  if (getMediaKind(sourceName) === null) {
    throw new RangeError(`sourceName must have a media extension, received "${sourceName}"`);
  }
  return `${id}.${getFileExtension(sourceName)}`;
}
