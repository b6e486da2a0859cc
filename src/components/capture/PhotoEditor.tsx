import { useRef, useState, type ReactNode } from 'react';
import type { EditorCallbacks } from '../../hooks/useEditorGesture';
import type { Point } from '../../utils/geometry';
import { translatePoint } from '../../utils/vector';
import { clampPoint, convertFrameToView } from '../../utils/viewTransform';
import { NUDGE_STEP_MM, NudgePad } from './NudgePad';
import { PhotoViewport, type PhotoContent } from './PhotoViewport';
import { StageLayout } from './StageLayout';

/** A 0.1 mm step is invisible without magnification, so the loupe shows for this long after one. */
const NUDGE_LOUPE_DURATION_MS = 1500;

type PhotoEditorProps = PhotoContent &
  Omit<EditorCallbacks, 'onSelect'> & {
    getPixelsPerMm(point: Point, direction: Point): number;
    /** Shown between the photo and the nudge buttons. */
    children: ReactNode;
  };

/** The photo with movable handles, shared by Check Card and Mark Diameter. */
export function PhotoEditor({
  getPixelsPerMm,
  children,
  ...viewportProps
}: PhotoEditorProps): ReactNode {
  const { frame, values, handleLabels, onMove } = viewportProps;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const loupeTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function selectTouchedHandle(index: number): void {
    clearTimeout(loupeTimeoutRef.current);
    setSelectedIndex(index);
  }

  function nudgeHandle(direction: Point, stepCount: number): void {
    const point = values.points.get()[selectedIndex];
    const distancePx = stepCount * NUDGE_STEP_MM * getPixelsPerMm(point, direction);
    const position = translatePoint(point, direction, distancePx);
    onMove(selectedIndex, clampPoint(position, frame.image));

    values.loupe.set({
      index: selectedIndex,
      finger: convertFrameToView(position, values.transform.get()),
    });
    clearTimeout(loupeTimeoutRef.current);
    loupeTimeoutRef.current = setTimeout(() => values.loupe.set(null), NUDGE_LOUPE_DURATION_MS);
  }

  return (
    <StageLayout
      renderStage={(viewport) => (
        <PhotoViewport
          {...viewportProps}
          viewport={viewport}
          selectedIndex={selectedIndex}
          onSelect={selectTouchedHandle}
        />
      )}
    >
      {children}
      {handleLabels.length > 0 && (
        <NudgePad
          selectedLabel={handleLabels[selectedIndex]}
          onSelectNext={() => setSelectedIndex((selectedIndex + 1) % handleLabels.length)}
          onNudge={nudgeHandle}
        />
      )}
    </StageLayout>
  );
}
