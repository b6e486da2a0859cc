import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point } from '../../utils/geometry';

/** A second tap within this time and distance (points) of the first is an accidental repeat. */
const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

const PositionContext = createContext<Point | null>(null);
/** Receives the page position of a press. */
export const DoubleTapGuardContext = createContext<(position: Point) => void>(() => undefined);

/**
 * Briefly covers the position of the last press, so that the second tap of a double tap cannot
 * reach a button of the next screen, such as Save under Confirm.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  const [position, setPosition] = useState<Point | null>(null);

  useEffect(() => {
    if (!position) return undefined;
    const timeout = setTimeout(() => setPosition(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [position]);

  return (
    <DoubleTapGuardContext value={setPosition}>
      <PositionContext value={position}>
        {children}
        <DoubleTapOverlay />
      </PositionContext>
    </DoubleTapGuardContext>
  );
}

/** A modal is a separate window above the root view, so it renders this overlay too. */
export function DoubleTapOverlay(): ReactNode {
  const position = useContext(PositionContext);
  return (
    position && (
      <View
        testID="double-tap-overlay"
        collapsable={false}
        style={[styles.overlay, { left: position.x, top: position.y }]}
      />
    )
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_RADIUS,
    height: 2 * DOUBLE_TAP_RADIUS,
    margin: -DOUBLE_TAP_RADIUS,
  },
});
