import type { IconSymbol } from '@/constants/icons';
import type { ReorderDirection } from '@/lib/library/reorder-ids';

export const libraryIcons = {
  addFolder: { ios: 'folder.badge.plus', android: 'create_new_folder' },
  addSet: { ios: 'rectangle.stack.badge.plus', android: 'library_add' },
  chunk: { ios: 'bird', android: 'raven' },
  fade: { ios: 'text.redaction', android: 'blur_linear' },
  move: { ios: 'arrow.turn.up.right', android: 'drive_file_move' },
  recite: { ios: 'keyboard', android: 'keyboard' },
  reorder: { ios: 'arrow.up.arrow.down', android: 'swap_vert' },
} satisfies Record<string, IconSymbol>;

export const reorderIcons = {
  top: { ios: 'arrow.up.to.line', android: 'vertical_align_top' },
  up: { ios: 'arrow.up', android: 'arrow_upward' },
  down: { ios: 'arrow.down', android: 'arrow_downward' },
  bottom: { ios: 'arrow.down.to.line', android: 'vertical_align_bottom' },
} satisfies Record<ReorderDirection, IconSymbol>;
