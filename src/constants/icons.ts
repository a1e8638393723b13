import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

import type { ModuleId } from '@/lib/settings/settings';

export type IconSymbol = { ios: SFSymbol; android: AndroidSymbol };

export const icons = {
  add: { ios: 'plus', android: 'add' },
  arrowLeft: { ios: 'arrow.left', android: 'arrow_back' },
  arrowRight: { ios: 'arrow.right', android: 'arrow_forward' },
  bell: { ios: 'bell', android: 'notifications' },
  bellOff: { ios: 'bell.slash', android: 'notifications_off' },
  bolt: { ios: 'bolt', android: 'bolt' },
  calendar: { ios: 'calendar', android: 'calendar_month' },
  check: { ios: 'checkmark', android: 'check' },
  checkCircle: { ios: 'checkmark.circle', android: 'check_circle' },
  chevronLeft: { ios: 'chevron.left', android: 'arrow_back_ios_new' },
  chevronRight: { ios: 'chevron.right', android: 'arrow_forward_ios' },
  clock: { ios: 'clock', android: 'schedule' },
  close: { ios: 'xmark', android: 'close' },
  document: { ios: 'doc.text', android: 'description' },
  edit: { ios: 'pencil', android: 'edit' },
  error: { ios: 'exclamationmark.circle', android: 'error' },
  flame: { ios: 'flame', android: 'local_fire_department' },
  folder: { ios: 'folder', android: 'folder' },
  info: { ios: 'info.circle', android: 'info' },
  lock: { ios: 'lock', android: 'lock' },
  more: { ios: 'ellipsis', android: 'more_horiz' },
  options: { ios: 'slider.horizontal.3', android: 'tune' },
  paste: { ios: 'doc.on.clipboard', android: 'content_paste_go' },
  pause: { ios: 'pause', android: 'pause' },
  play: { ios: 'play', android: 'play_arrow' },
  repeat: { ios: 'arrow.counterclockwise', android: 'replay' },
  search: { ios: 'magnifyingglass', android: 'search' },
  share: { ios: 'square.and.arrow.up', android: 'share' },
  subtract: { ios: 'minus', android: 'remove' },
  trash: { ios: 'trash', android: 'delete' },
  undo: { ios: 'arrow.uturn.backward', android: 'undo' },
  warning: { ios: 'exclamationmark.triangle', android: 'warning' },
} satisfies Record<string, IconSymbol>;

export const moduleIcons: Record<ModuleId, IconSymbol> = {
  study: { ios: 'square.stack.3d.up', android: 'stacks' },
  pacer: { ios: 'book', android: 'import_contacts' },
  focus: { ios: 'timer', android: 'timer' },
  ambience: { ios: 'waveform', android: 'graphic_eq' },
  brew: { ios: 'cup.and.saucer', android: 'coffee' },
};
