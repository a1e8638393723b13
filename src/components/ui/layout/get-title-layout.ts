import { textVariants, type TextVariant } from '@/constants/typography';
import { estimateWidthEm } from '@/lib/text/max-font-size';

const TITLE_VARIANTS = ['title', 'heading', 'bodyStrong'] as const;
const MAX_LARGE_TITLE_LENGTH = 16;
/** A line can break at a space or a hyphen, and between any two CJK characters. */
const LINE_BREAK_PATTERN = /[\s\-\u2E80-\u9FFF]/;

type TitleLayout = { variant: TextVariant; numberOfLines: number };

/** Returns the largest variant at which no word of `title` wraps, or else one truncated line. */
export function getTitleLayout(title: string, width: number, isCompact: boolean): TitleLayout {
  const longestWordEm = Math.max(...title.split(LINE_BREAK_PATTERN).map(estimateWidthEm));
  let firstIndex = 0;
  if (title.length > MAX_LARGE_TITLE_LENGTH) firstIndex += 1;
  if (isCompact) firstIndex += 1;

  const variant = TITLE_VARIANTS.slice(firstIndex).find(
    (candidate) => longestWordEm * textVariants[candidate].fontSize <= width,
  );
  return variant ? { variant, numberOfLines: 2 } : { variant: 'bodyStrong', numberOfLines: 1 };
}
