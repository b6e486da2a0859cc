import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useDerivedValue, withTiming } from 'react-native-reanimated';
import { useEditorGesture, type EditorCallbacks } from '../../hooks/useEditorGesture';
import type { EditorValues } from '../../hooks/useEditorValues';
import type { CapturedFrame } from '../../services/camera/camera';
import type { Point, Size } from '../../utils/geometry';
import { buildPolygonPath, type PathBuilder } from '../../utils/overlayPaths';
import {
  clampPoint,
  convertFrameToView,
  fitRegion,
  getFrameRegion,
  zoomView,
  type Region,
} from '../../utils/viewTransform';
import { IconButton, TileRow } from '../common/Button';
import { Handle } from './Handle';
import { Loupe } from './Loupe';
import { PathOverlay } from './PathOverlay';
import { TransformedPhoto } from './TransformedPhoto';

const ZOOM_STEP = 1.6;
const ZOOM_ANIMATION = { duration: 160 };

export type PhotoContent = {
  frame: CapturedFrame;
  values: EditorValues;
  /** The view moves to show this region whenever its identity changes. */
  focusRegion: Region;
  handleLabels: string[];
  buildPath: PathBuilder;
  outline?: readonly Point[];
};

type PhotoViewportProps = PhotoContent &
  EditorCallbacks & { viewport: Size; selectedIndex: number };

export function PhotoViewport(props: PhotoViewportProps): ReactNode {
  const { frame, values, focusRegion, handleLabels, buildPath, outline, viewport, selectedIndex } =
    props;
  const { points, transform } = values;
  // Worklets capture this object, so it must not be `frame.image`, which holds the pixels.
  const frameSize = { width: frame.image.width, height: frame.image.height };
  const gesture = useEditorGesture(values, frameSize, viewport, props);
  const outlinePoints = useDerivedValue(() => outline ?? []);

  const showRegion = useEffectEvent((region: Region) => {
    const target = fitRegion(region, viewport);
    const isFirstLayout = transform.get().scale === 0;
    transform.set(isFirstLayout ? target : withTiming(target, ZOOM_ANIMATION));
  });
  // A change of height alone, as when a banner appears, leaves the photo where it is.
  useLayoutEffect(() => showRegion(focusRegion), [focusRegion, viewport.width]);

  function zoomAtSelection(factor: number): void {
    const point = points.get()[selectedIndex];
    const anchor = point
      ? clampPoint(convertFrameToView(point, transform.get()), viewport)
      : getFrameRegion(viewport).center;
    transform.set(
      withTiming(zoomView(transform.get(), factor, anchor, frameSize, viewport), ZOOM_ANIMATION),
    );
  }

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <TransformedPhoto frame={frame} transform={transform} testID="photo" />
          {outline && (
            <PathOverlay
              points={outlinePoints}
              transform={transform}
              buildPath={buildPolygonPath}
              isDashed
            />
          )}
          <PathOverlay points={points} transform={transform} buildPath={buildPath} />
          {handleLabels.map((label, index) => (
            <Handle
              key={label}
              values={values}
              index={index}
              label={label}
              isSelected={index === selectedIndex}
            />
          ))}
        </View>
      </GestureDetector>
      <TileRow style={styles.zoomButtons}>
        <IconButton
          label="Zoom out"
          icon={ZoomOut}
          tone="stage"
          isRepeatable
          onPress={() => zoomAtSelection(1 / ZOOM_STEP)}
        />
        <IconButton
          label="Zoom in"
          icon={ZoomIn}
          tone="stage"
          isRepeatable
          onPress={() => zoomAtSelection(ZOOM_STEP)}
        />
      </TileRow>
      <Loupe frame={frame} values={values} viewport={viewport} buildPath={buildPath} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  zoomButtons: { position: 'absolute', right: 0, bottom: 0, gap: 0 },
});
