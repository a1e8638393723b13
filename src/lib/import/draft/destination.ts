import { EMPTY_DRAFT, type ImportDraft } from './import-draft';
import { isBlank } from './notes';

/** The set or the folder from which the user opened the Import screen. */
export type DestinationLink = { setId?: string; folderId?: string };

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

/** Selects the set `setId`, or a new set for `null`. Another set has other existing cards. */
export function selectSet(draft: ImportDraft, setId: string | null): ImportDraft {
  return setId === draft.setId ? draft : { ...draft, setId, shouldExcludeExisting: false };
}

/** A link with a destination overrides that of `draft`. A draft without notes starts afresh. */
export function applyDestinationLink(
  draft: ImportDraft,
  { setId, folderId }: DestinationLink,
): ImportDraft {
  const baseDraft = isBlank(draft.notes.text) ? EMPTY_DRAFT : draft;
  if (setId !== undefined) return selectSet(baseDraft, setId);
  if (folderId === undefined) return baseDraft;
  return { ...selectSet(baseDraft, null), newSetFolder: { id: folderId, name: '' } };
}
