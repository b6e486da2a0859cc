import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import type { EditorValues } from '../../hooks/useEditorValues';
import type { CapturedFrame } from '../../services/camera/camera';
import type { Size } from '../../utils/geometry';
import { getLoupeCenter, LOUPE_RADIUS } from '../../utils/handleLayout';
import type { PathBuilder } from '../../utils/overlayPaths';
import { createAnchoredTransform } from '../../utils/viewTransform';
import { OVERLAY_COLORS, useTones } from '../theme';
import { PathOverlay } from './PathOverlay';
import { TransformedPhoto } from './TransformedPhoto';

const MAGNIFICATION = 2.5;
const CENTER = { x: LOUPE_RADIUS, y: LOUPE_RADIUS };

type LoupeProps = {
  frame: CapturedFrame;
  values: EditorValues;
  viewport: Size;
  buildPath: PathBuilder;
};

export function Loupe({
  frame,
  values: { points, transform, loupe },
  viewport,
  buildPath,
}: LoupeProps): ReactNode {
  const magnifiedTransform = useDerivedValue(() => {
    const point = points.get()[loupe.get()?.index ?? 0] ?? CENTER;
    return createAnchoredTransform(point, CENTER, transform.get().scale * MAGNIFICATION);
  });
  const animatedStyle = useAnimatedStyle(() => {
    const finger = loupe.get()?.finger;
    if (!finger) return { opacity: 0 };
    const { x, y } = getLoupeCenter(finger, viewport);
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  });
  const backgroundColor = useTones().stage.background;
  return (
    <Animated.View
      aria-hidden
      testID="loupe"
      style={[styles.loupe, { backgroundColor }, animatedStyle]}
    >
      <TransformedPhoto frame={frame} transform={magnifiedTransform} />
      <PathOverlay points={points} transform={magnifiedTransform} buildPath={buildPath} />
      <View style={[StyleSheet.absoluteFill, styles.rim]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  loupe: {
    position: 'absolute',
    left: -LOUPE_RADIUS,
    top: -LOUPE_RADIUS,
    width: 2 * LOUPE_RADIUS,
    height: 2 * LOUPE_RADIUS,
    borderRadius: LOUPE_RADIUS,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  rim: { borderRadius: LOUPE_RADIUS, borderWidth: 3, borderColor: OVERLAY_COLORS.selected },
});
