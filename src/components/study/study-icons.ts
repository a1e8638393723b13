import { libraryIcons } from '@/components/library/library-icons';
import type { IconSymbol } from '@/constants/icons';

export const studyIcons = {
  shouldHideAnswer: { ios: 'eye.slash', android: 'visibility_off' },
  shouldSwapSides: { ios: 'arrow.left.arrow.right', android: 'swap_horiz' },
  isFlipMode: { ios: 'arrow.triangle.2.circlepath', android: 'sync' },
  isFirstLetterMode: { ios: 'textformat', android: 'text_fields' },
  shouldShuffle: { ios: 'shuffle', android: 'shuffle' },
  autoplay: { ios: 'play.circle', android: 'play_circle' },
  recite: libraryIcons.recite,
  fade: libraryIcons.fade,
  hint: { ios: 'lightbulb', android: 'lightbulb' },
} satisfies Record<string, IconSymbol>;
