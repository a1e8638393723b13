import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { useNameLineCount } from '@/hooks/library/use-name-line-count';

/** The folder icon before the name and the control after it. */
const RESERVED_WIDTH = 90;

type Props = { name: string };

export function FolderName({ name }: Props): ReactNode {
  const lineCount = useNameLineCount(name, RESERVED_WIDTH);
  return (
    <Text role="heading" variant="bodyStrong" numberOfLines={lineCount} style={styles.name}>
      {name}
    </Text>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexShrink: 1 } });
