import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

import type { AmbienceId } from '@/lib/ambience/catalog';
import type { ReorderDirection } from '@/lib/library/reorder-ids';
import type { ModuleId } from '@/lib/settings/settings';
import type { StudyOptions } from '@/lib/study/study-options';

export type IconSymbol = { ios: SFSymbol; android: AndroidSymbol };

export const icons = {
  add: { ios: 'plus', android: 'add' },
  addFolder: { ios: 'folder.badge.plus', android: 'create_new_folder' },
  addSet: { ios: 'rectangle.stack.badge.plus', android: 'library_add' },
  archive: { ios: 'archivebox', android: 'inventory_2' },
  arrowDown: { ios: 'arrow.down', android: 'arrow_downward' },
  arrowLeft: { ios: 'arrow.left', android: 'arrow_back' },
  arrowRight: { ios: 'arrow.right', android: 'arrow_forward' },
  arrowUp: { ios: 'arrow.up', android: 'arrow_upward' },
  bell: { ios: 'bell', android: 'notifications' },
  bellOff: { ios: 'bell.slash', android: 'notifications_off' },
  bird: { ios: 'bird', android: 'raven' },
  bolt: { ios: 'bolt', android: 'bolt' },
  book: { ios: 'book', android: 'menu_book' },
  bookmark: { ios: 'bookmark', android: 'bookmark' },
  calendar: { ios: 'calendar', android: 'calendar_month' },
  check: { ios: 'checkmark', android: 'check' },
  checkCircle: { ios: 'checkmark.circle', android: 'check_circle' },
  chevronLeft: { ios: 'chevron.left', android: 'arrow_back_ios_new' },
  chevronRight: { ios: 'chevron.right', android: 'arrow_forward_ios' },
  circle: { ios: 'circle', android: 'radio_button_unchecked' },
  circleDot: { ios: 'smallcircle.filled.circle', android: 'radio_button_checked' },
  clock: { ios: 'clock', android: 'schedule' },
  close: { ios: 'xmark', android: 'close' },
  document: { ios: 'doc.text', android: 'description' },
  edit: { ios: 'pencil', android: 'edit' },
  eraser: { ios: 'eraser', android: 'ink_eraser' },
  error: { ios: 'exclamationmark.circle', android: 'error' },
  eyeOff: { ios: 'eye.slash', android: 'visibility_off' },
  fade: { ios: 'text.redaction', android: 'blur_linear' },
  flame: { ios: 'flame', android: 'local_fire_department' },
  flip: { ios: 'arrow.triangle.2.circlepath', android: 'sync' },
  folder: { ios: 'folder', android: 'folder' },
  help: { ios: 'questionmark.circle', android: 'help' },
  history: { ios: 'clock.arrow.circlepath', android: 'history' },
  infinity: { ios: 'infinity', android: 'all_inclusive' },
  info: { ios: 'info.circle', android: 'info' },
  keyboard: { ios: 'keyboard', android: 'keyboard' },
  leaf: { ios: 'leaf', android: 'eco' },
  lightbulb: { ios: 'lightbulb', android: 'lightbulb' },
  lock: { ios: 'lock', android: 'lock' },
  moon: { ios: 'moon', android: 'bedtime' },
  more: { ios: 'ellipsis', android: 'more_horiz' },
  move: { ios: 'arrow.turn.up.right', android: 'drive_file_move' },
  offline: { ios: 'wifi.slash', android: 'wifi_off' },
  options: { ios: 'slider.horizontal.3', android: 'tune' },
  paste: { ios: 'doc.on.clipboard', android: 'content_paste_go' },
  pause: { ios: 'pause', android: 'pause' },
  play: { ios: 'play', android: 'play_arrow' },
  playCircle: { ios: 'play.circle', android: 'play_circle' },
  reorder: { ios: 'arrow.up.arrow.down', android: 'swap_vert' },
  repeat: { ios: 'arrow.counterclockwise', android: 'replay' },
  search: { ios: 'magnifyingglass', android: 'search' },
  share: { ios: 'square.and.arrow.up', android: 'share' },
  shield: { ios: 'lock.shield', android: 'shield_lock' },
  shuffle: { ios: 'shuffle', android: 'shuffle' },
  speaker: { ios: 'speaker.wave.2', android: 'volume_up' },
  speakerOff: { ios: 'speaker.slash', android: 'volume_off' },
  stop: { ios: 'stop', android: 'stop' },
  subtract: { ios: 'minus', android: 'remove' },
  swap: { ios: 'arrow.left.arrow.right', android: 'swap_horiz' },
  text: { ios: 'textformat', android: 'text_fields' },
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

export const ambienceIcons: Record<AmbienceId, IconSymbol> = {
  fireplace: icons.flame,
  windy_forest: { ios: 'tree', android: 'forest' },
  coffee_shop: moduleIcons.brew,
  rain: { ios: 'cloud.rain', android: 'rainy' },
  brown_noise: { ios: 'waveform.path', android: 'airwave' },
  ocean: { ios: 'water.waves', android: 'tsunami' },
  stream: { ios: 'drop', android: 'water_drop' },
  summer_night: { ios: 'moon.stars', android: 'moon_stars' },
  dawn_birds: icons.bird,
  thunderstorm: { ios: 'cloud.bolt.rain', android: 'thunderstorm' },
};

export const reorderIcons: Record<ReorderDirection, IconSymbol> = {
  top: { ios: 'arrow.up.to.line', android: 'vertical_align_top' },
  up: icons.arrowUp,
  down: icons.arrowDown,
  bottom: { ios: 'arrow.down.to.line', android: 'vertical_align_bottom' },
};

export const studyOptionIcons: Record<keyof StudyOptions, IconSymbol> = {
  shouldHideAnswer: icons.eyeOff,
  shouldSwapSides: icons.swap,
  isFlipMode: icons.flip,
  isFirstLetterMode: icons.text,
  shouldShuffle: icons.shuffle,
};
