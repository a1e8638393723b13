import type { File } from 'expo-file-system';

/**
 * Fills `copy` when `File.copy` has left it empty. On Android that call takes the size of a
 * provider's pipe for zero, whereas `bytes` reads to its end.
 */
export async function completeCopy(source: File, copy: File): Promise<void> {
  if (copy.size === 0) await copy.write(await source.bytes());
}
