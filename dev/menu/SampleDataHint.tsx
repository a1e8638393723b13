import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors } from '@/constants/theme';
import { countSets } from '@/db/library/sets';
import type { Runtime } from '@/stores/runtime';

type Props = { runtime: Runtime };

/** Returns `false` for a damaged database, because the menu is outside the error boundary. */
function isLibraryEmpty({ database }: Runtime): boolean {
  try {
    return countSets(database) === 0;
  } catch {
    return false;
  }
}

/** Continues the menu's label until the library has a set, and runs no query after that. */
export function SampleDataHint({ runtime }: Props): ReactNode {
  const [isVisible, setIsVisible] = useState(() => isLibraryEmpty(runtime));

  useEffect(() => {
    if (!isVisible) return;
    return runtime.revisionStore.subscribe(() => setIsVisible(isLibraryEmpty(runtime)));
  }, [isVisible, runtime]);

  return isVisible && <Text style={styles.hint}> · Open for sample data</Text>;
}

const styles = StyleSheet.create({ hint: { fontWeight: 'bold', color: colors.text } });
