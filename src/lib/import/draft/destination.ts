/** A folder whose `id` is `null` is created by the save. */
export type DestinationFolder = { id: string | null; name: string };

export type Destination =
  | { kind: 'existingSet'; setId: string; setName: string }
  | { kind: 'newSet'; setName: string; folder: DestinationFolder };

/** Prefers the folder `folderId`, then the one named `defaultName`, then the first one. */
export function getDefaultFolder(
  folders: DestinationFolder[],
  folderId: string | undefined,
  defaultName: string,
): DestinationFolder {
  const existingFolder =
    folders.find(({ id }) => id === folderId) ??
    folders.find(({ name }) => name === defaultName) ??
    folders[0];
  return existingFolder ?? { id: null, name: defaultName };
}
