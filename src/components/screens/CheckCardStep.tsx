import { useMemo, useState, type ReactNode } from 'react';
import { useEditorValues } from '../../hooks/useEditorValues';
import type { CaptureStore, CheckCardState } from '../../services/captureStore';
import { calibrateCard } from '../../utils/cardCalibration';
import { estimatePixelsPerMm, getPixelsPerMm } from '../../utils/cardScale';
import { buildExtendedEdgesPath } from '../../utils/overlayPaths';
import { getFrameRegion } from '../../utils/viewTransform';
import { CardStatus } from '../capture/CardStatus';
import { PhotoEditor } from '../capture/PhotoEditor';
import { Button, TileRow } from '../common/Button';
import { Screen } from '../common/Screen';
import { Sheet } from '../common/Sheet';

const HANDLE_LABELS = ['Corner 1', 'Corner 2', 'Corner 3', 'Corner 4'];

export function CheckCardStep({
  store,
  state,
}: {
  store: CaptureStore;
  state: CheckCardState;
}): ReactNode {
  const { frame, corners, isDefaultRectangle } = state;
  const values = useEditorValues(corners);
  const focusRegion = useMemo(() => getFrameRegion(frame.image), [frame]);
  const [isConfirmingDefault, setIsConfirmingDefault] = useState(false);
  const result = useMemo(() => calibrateCard(corners, frame.image), [corners, frame]);

  return (
    <Screen
      title="Check Card"
      isScrollable={false}
      footer={
        <TileRow>
          <Button label="Retake" onPress={store.releaseFrame} />
          <Button
            label="Next"
            tone="primary"
            disabled={!result.ok}
            onPress={isDefaultRectangle ? () => setIsConfirmingDefault(true) : store.acceptCorners}
          />
        </TileRow>
      }
    >
      <PhotoEditor
        frame={frame}
        values={values}
        focusRegion={focusRegion}
        handleLabels={HANDLE_LABELS}
        buildPath={buildExtendedEdgesPath}
        getPixelsPerMm={(point, direction) =>
          result.ok
            ? getPixelsPerMm(result.calibration, point, direction)
            : estimatePixelsPerMm(corners)
        }
        onMove={store.moveCorner}
      >
        <CardStatus state={state} result={result} />
      </PhotoEditor>
      {isConfirmingDefault && (
        <Sheet
          title="Are the corners really on the card?"
          text="The card wasn't found and the corners haven't been moved. If they are not on its corners, the size will be wrong."
          actions={<Button label="Yes, continue" onPress={store.acceptCorners} />}
          dismissLabel="Move the corners"
          onDismiss={() => setIsConfirmingDefault(false)}
        />
      )}
    </Screen>
  );
}
