import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/Text';
import { UNHINTED_BLANK_TEXT, type TextSegment } from '@/lib/cards/render-card';
import { getSpokenText } from '@/lib/cards/spoken-text';
import { buildStyledRuns, isPlainRun } from '@/lib/cards/styled-runs';

import type { FlowTextProps } from './text/flow-font';
import { FlowText } from './text/FlowText';

export type CardTextProps = FlowTextProps;

type Props = CardTextProps & { segments: TextSegment[] };

/** Draws the text of a card, with its blanks, formulas and furigana, in every mode and list. */
export function CardText({ segments, ...textProps }: Props): ReactNode {
  const { t } = useTranslation();
  const runs = buildStyledRuns(segments);

  if (runs.every(isPlainRun)) {
    return <Text {...textProps}>{runs.map(({ text }) => text).join('')}</Text>;
  }

  const labels = segments.map(({ kind, text }) => {
    if (kind !== 'blank') return text;
    return text === UNHINTED_BLANK_TEXT
      ? t('cards.blank')
      : t('cards.blankWithHint', { hint: text });
  });
  return <FlowText runs={runs} label={getSpokenText(labels.join(''))} {...textProps} />;
}
