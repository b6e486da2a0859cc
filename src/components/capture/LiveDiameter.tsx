import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { EditorValues } from '../../hooks/useEditorValues';
import type { CardCalibration } from '../../utils/cardCalibration';
import { formatDiameter } from '../../utils/formatting';
import type { Line } from '../../utils/geometry';
import { getCrossSection, roundToTenth, type TargetShape } from '../../utils/measureDiameter';
import { AppText } from '../common/AppText';
import { SPACING } from '../theme';

/** As fast as changing digits can be read; a render on every frame would slow the drag. */
const UPDATE_INTERVAL_MS = 80;

type LiveDiameterProps = {
  calibration: CardCalibration;
  line: Line;
  shape: TargetShape;
  points: EditorValues['points'];
};

/** The only component that renders during a drag. */
export function LiveDiameter({ calibration, line, shape, points }: LiveDiameterProps): ReactNode {
  const [drag, setDrag] = useState<{ origin: Line; line: Line }>();
  const isUpdatePendingRef = useRef(false);

  function scheduleUpdate(): void {
    if (isUpdatePendingRef.current) return;
    isUpdatePendingRef.current = true;
    setTimeout(() => {
      isUpdatePendingRef.current = false;
      const [start, end] = points.get();
      setDrag({ origin: line, line: [start, end] });
    }, UPDATE_INTERVAL_MS);
  }

  useAnimatedReaction(
    () => points.get(),
    (ends, previousEnds) => {
      if (previousEnds && ends !== previousEnds) scheduleOnRN(scheduleUpdate);
    },
  );

  const { diameterMm } = getCrossSection(
    calibration,
    drag?.origin === line ? drag.line : line,
    shape,
  );
  return (
    <AppText variant="value" testID="diameter" aria-live="polite" style={styles.value}>
      {formatDiameter(roundToTenth(diameterMm))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The minimum width keeps the neighbouring tiles still while the digits change.
  value: {
    minWidth: 148,
    paddingLeft: SPACING.lg,
    alignSelf: 'center',
    fontVariant: ['tabular-nums'],
  },
});
