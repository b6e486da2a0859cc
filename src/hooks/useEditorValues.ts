import { useLayoutEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Point } from '../utils/geometry';
import type { ViewTransform } from '../utils/viewTransform';

/** The editor's state on the UI thread. React state receives `points` only when a move ends. */
export type EditorValues = {
  /** Handle positions in frame pixels. */
  points: SharedValue<readonly Point[]>;
  transform: SharedValue<ViewTransform>;
  /** The handle to magnify and the view position to keep clear of; null hides the loupe. */
  loupe: SharedValue<{ index: number; finger: Point } | null>;
};

export function useEditorValues(committedPoints: readonly Point[]): EditorValues {
  const points = useSharedValue(committedPoints);
  const transform = useSharedValue({ scale: 0, x: 0, y: 0 });
  const loupe = useSharedValue<EditorValues['loupe']['value']>(null);

  useLayoutEffect(() => points.set(committedPoints), [points, committedPoints]);

  return useMemo(() => ({ points, transform, loupe }), [points, transform, loupe]);
}
