import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its parent briefly after it mounts, so that the second tap of a double tap cannot press a
 * button that has just replaced the tapped one.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
