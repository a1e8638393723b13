import { createContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;
/** How far the second tap of a double tap can land from the first. */
const DOUBLE_TAP_SLOP = 24;

type Press = { pageX: number; pageY: number; isRepeatable: boolean };

/** Records a press, and returns `false` when it is the second tap of a double tap. */
export const AcceptPressContext = createContext<(press: Press) => boolean>(() => true);

function isSecondTap(previousPress: Press, press: Press): boolean {
  if (previousPress.isRepeatable && press.isRepeatable) return false;
  return (
    Math.abs(press.pageX - previousPress.pageX) < DOUBLE_TAP_SLOP &&
    Math.abs(press.pageY - previousPress.pageY) < DOUBLE_TAP_SLOP
  );
}

type Props = { children: ReactNode };

/**
 * Makes a double tap act once, whatever the first tap puts under the finger. It briefly covers the
 * tapped point, and rejects a second press that was queued before the cover rendered.
 */
export function DoubleTapGuard({ children }: Props): ReactNode {
  const containerRef = useRef<View>(null);
  const lastPressRef = useRef<Press | null>(null);
  const [lastPress, setLastPress] = useState<Press | null>(null);
  const [origin, setOrigin] = useState({ pageX: 0, pageY: 0 });

  function acceptPress(press: Press): boolean {
    if (lastPressRef.current && isSecondTap(lastPressRef.current, press)) return false;
    lastPressRef.current = press;
    setLastPress(press);
    return true;
  }

  // The timeout starts after the render, so that a slow action does not consume it.
  useEffect(() => {
    if (!lastPress) return;
    const timeout = setTimeout(() => {
      lastPressRef.current = null;
      setLastPress(null);
    }, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [lastPress]);

  function measureOrigin(): void {
    containerRef.current?.measure((_x, _y, _width, _height, pageX, pageY) =>
      setOrigin({ pageX, pageY }),
    );
  }

  return (
    <View ref={containerRef} onLayout={measureOrigin} style={styles.container}>
      <AcceptPressContext value={acceptPress}>{children}</AcceptPressContext>
      {lastPress && !lastPress.isRepeatable && (
        <View
          collapsable={false}
          style={[
            styles.cover,
            { left: lastPress.pageX - origin.pageX, top: lastPress.pageY - origin.pageY },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  cover: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});
