import type { ComponentProps, ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import type { DiffRun } from '@/lib/study/typed-answer/diff-answer';

type Props = Pick<ComponentProps<typeof Text>, 'variant' | 'style' | 'maxFontSizeMultiplier'> & {
  runs: DiffRun[];
  markColor: string;
};

/** Colors and underlines the differing letters of a centered text. */
export function DiffText({ runs, markColor, ...textProps }: Props): ReactNode {
  return (
    <Text isCentered {...textProps}>
      {runs.map(({ text, isDifferent }, index) => (
        <NativeText key={index} style={isDifferent && [styles.mark, { color: markColor }]}>
          {text}
        </NativeText>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({ mark: { textDecorationLine: 'underline' } });
