import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditorValues } from '../../hooks/useEditorValues';
import type { CaptureStore, MarkDiameterState } from '../../services/captureStore';
import { estimatePixelsPerMm, getPixelsPerMm } from '../../utils/cardScale';
import type { Point } from '../../utils/geometry';
import { measureDiameter, type LineError, type TargetShape } from '../../utils/measureDiameter';
import { buildDimensionLinePath } from '../../utils/overlayPaths';
import { getBoundingRegion } from '../../utils/viewTransform';
import { Instruction } from '../capture/Instruction';
import { LiveDiameter } from '../capture/LiveDiameter';
import { PhotoEditor } from '../capture/PhotoEditor';
import { Banner } from '../common/Banner';
import { Button, TileRow } from '../common/Button';
import { ChoiceGroup } from '../common/ChoiceGroup';
import { DoubleTapGuardContext } from '../common/DoubleTapGuard';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';

/** Leaves room for a raised target that appears past the card's edge. */
const CARD_MARGIN_MM = 12;
const NO_POINTS: Point[] = [];
const HANDLE_LABELS = ['Line end 1', 'Line end 2'];
const SHAPE_LABELS: Record<TargetShape, string> = { cylinder: 'Rounded', flat: 'Flat' };
const SIDE_INSTRUCTION =
  'Check that the line spans the widest part, not the areola. Use Rounded for a nipple.';
const PRACTICE_INSTRUCTION =
  'Check that the line spans its width. A coin is Flat and a battery is Rounded.';

function LineErrorBanner({
  reason,
  targetName,
}: {
  reason: LineError;
  targetName: string;
}): ReactNode {
  return reason === 'out-of-range' ? (
    <Banner tone="danger" title="Out of range — check the corners and line." />
  ) : (
    <Banner
      tone="danger"
      title="Both ends need to be on the card."
      detail={`Move the ends, or retake with the ${targetName} further onto the card.`}
    />
  );
}

type MarkDiameterStepProps = {
  store: CaptureStore;
  state: MarkDiameterState;
  isPractice: boolean;
  onConfirm(): void;
};

export function MarkDiameterStep({
  store,
  state,
  isPractice,
  onConfirm,
}: MarkDiameterStepProps): ReactNode {
  const { frame, corners, calibration, marking } = state;
  const guardPosition = useContext(DoubleTapGuardContext);
  const values = useEditorValues(marking?.line ?? NO_POINTS);
  const [cardRegion] = useState(() =>
    getBoundingRegion(corners, CARD_MARGIN_MM * estimatePixelsPerMm(corners)),
  );
  const result = marking && measureDiameter(calibration, marking.line, marking.shape);
  const targetName = isPractice ? 'coin or battery' : 'nipple';

  function markTarget(framePosition: Point, pagePosition: Point): void {
    // The first tap zooms, so the second of a double tap would land beside the target.
    guardPosition(pagePosition);
    store.markTarget(framePosition);
  }

  return (
    <Screen
      title="Mark Diameter"
      isScrollable={false}
      footer={
        <TileRow>
          <Button label="Retake" onPress={store.releaseFrame} />
          <Button label="Confirm" tone="primary" disabled={!result?.ok} onPress={onConfirm} />
        </TileRow>
      }
    >
      <PhotoEditor
        frame={frame}
        values={values}
        focusRegion={marking?.focusRegion ?? cardRegion}
        handleLabels={marking ? HANDLE_LABELS : []}
        buildPath={buildDimensionLinePath}
        outline={marking?.points}
        getPixelsPerMm={(point, direction) => getPixelsPerMm(calibration, point, direction)}
        onMove={store.moveLineEnd}
        onTap={markTarget}
      >
        {marking ? (
          <>
            <TileRow>
              <LiveDiameter
                calibration={calibration}
                line={marking.line}
                shape={marking.shape}
                points={values.points}
              />
              <ChoiceGroup
                label="Shape"
                optionLabels={SHAPE_LABELS}
                value={marking.shape}
                onChange={store.overrideShape}
              />
            </TileRow>
            {result?.ok === false ? (
              <LineErrorBanner reason={result.reason} targetName={targetName} />
            ) : marking.isDefaultLine ? (
              <Banner
                tone="caution"
                title="No outline found here"
                detail={`Tap the ${targetName} again, or drag the ends to its edges.`}
              />
            ) : (
              <Instruction text={isPractice ? PRACTICE_INSTRUCTION : SIDE_INSTRUCTION} />
            )}
          </>
        ) : (
          <View style={styles.prompt}>
            <Section
              title={`Tap the ${targetName}`}
              text="Dovelet outlines it and draws a line across for you to check."
            />
          </View>
        )}
      </PhotoEditor>
    </Screen>
  );
}

// As tall as the controls that replace it, so that the viewport keeps its size at the tap.
const styles = StyleSheet.create({ prompt: { minHeight: 160 } });
