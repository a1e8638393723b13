/** Each action commits, shows a toast with Undo, and returns whether the commit succeeded. */
type TrashActions = {
  trashFolder: (folderId: string) => boolean;
  trashSet: (setId: string) => boolean;
  trashCards: (cardIds: string[]) => boolean;
};

// SKELETON
export function useTrashActions(): TrashActions {
  return { trashFolder: () => false, trashSet: () => false, trashCards: () => false };
}
