import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { EditorValues } from '../../hooks/useEditorValues';
import { convertFrameToView } from '../../utils/viewTransform';
import { OVERLAY_COLORS, TOUCH_TARGET } from '../theme';

const RING_DIAMETER = 30;

type HandleProps = { values: EditorValues; index: number; label: string; isSelected: boolean };

/** An open ring, which leaves the edge under it visible. The viewport's gesture moves it. */
export function Handle({
  values: { points, transform },
  index,
  label,
  isSelected,
}: HandleProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    // A new handle mounts one frame before its point reaches the UI thread.
    const point = points.get()[index];
    if (!point) return { opacity: 0 };
    const { x, y } = convertFrameToView(point, transform.get());
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View
      role="img"
      aria-label={isSelected ? `${label}, selected` : label}
      testID={`handle-${index}`}
      style={[styles.handle, animatedStyle]}
    >
      <View style={styles.casing}>
        <View style={[styles.ring, isSelected && styles.selectedRing]} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: -TOUCH_TARGET / 2,
    top: -TOUCH_TARGET / 2,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: (TOUCH_TARGET - RING_DIAMETER) / 2,
    cursor: 'pointer',
  },
  casing: {
    flex: 1,
    borderRadius: RING_DIAMETER,
    borderWidth: 1.5,
    borderColor: OVERLAY_COLORS.casing,
  },
  ring: { flex: 1, borderRadius: RING_DIAMETER, borderWidth: 2, borderColor: OVERLAY_COLORS.mark },
  selectedRing: { borderWidth: 4, borderColor: OVERLAY_COLORS.selected },
});
