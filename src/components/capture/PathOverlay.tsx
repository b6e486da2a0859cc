import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';
import type { Point } from '../../utils/geometry';
import type { PathBuilder } from '../../utils/overlayPaths';
import { convertFrameToView, type ViewTransform } from '../../utils/viewTransform';
import { OVERLAY_COLORS } from '../theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function Stroke({ pathData, ...props }: PathProps & { pathData: DerivedValue<string> }): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }));
  return <AnimatedPath animatedProps={animatedProps} fill="none" {...props} />;
}

type PathOverlayProps = {
  /** Frame positions. */
  points: DerivedValue<readonly Point[]>;
  transform: DerivedValue<ViewTransform>;
  buildPath: PathBuilder;
  isDashed?: boolean;
};

/** Draws in view space, so that strokes keep their width at any zoom. */
export function PathOverlay({
  points,
  transform,
  buildPath,
  isDashed,
}: PathOverlayProps): ReactNode {
  const pathData = useDerivedValue(() =>
    buildPath(points.get().map((point) => convertFrameToView(point, transform.get()))),
  );
  const strokeProps = { pathData, strokeDasharray: isDashed ? '3 5' : undefined };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%">
        <Stroke {...strokeProps} stroke={OVERLAY_COLORS.casing} strokeWidth={3} />
        <Stroke {...strokeProps} stroke={OVERLAY_COLORS.mark} strokeWidth={1.25} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
