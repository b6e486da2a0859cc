import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { EditorValues } from '../../hooks/useEditorValues';
import type { CardCalibration } from '../../utils/cardCalibration';
import { formatDiameter } from '../../utils/formatting';
import type { Line, Point } from '../../utils/geometry';
import { getCrossSection, roundToTenth, type TargetShape } from '../../utils/measureDiameter';
import { AppText } from '../common/AppText';
import { SPACING } from '../theme';

type LiveDiameterProps = {
  calibration: CardCalibration;
  line: Line;
  shape: TargetShape;
  points: EditorValues['points'];
};

/** The only component that renders during a drag. */
export function LiveDiameter({ calibration, line, shape, points }: LiveDiameterProps): ReactNode {
  const [drag, setDrag] = useState<{ origin: Line; line: Line }>();
  const updateDrag = (ends: readonly Point[]): void =>
    setDrag({ origin: line, line: [ends[0], ends[1]] });

  useAnimatedReaction(
    () => points.get(),
    (ends, previousEnds) => {
      if (previousEnds && ends !== previousEnds) scheduleOnRN(updateDrag, ends);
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
