import { createStore, type StoreApi } from 'zustand/vanilla';
import { calibrateCard, type CardCalibration } from '../utils/cardCalibration';
import { createCardGuide } from '../utils/cardGuide';
import { mapQuad, orderClockwise, type Point, type Quad } from '../utils/geometry';
import { measureDiameter, type TargetShape } from '../utils/measureDiameter';
import { destroyFrame, type CameraSession, type CapturedFrame } from './camera/camera';
import {
  createMarking,
  moveMarkingEnd,
  overrideMarkingShape,
  type Marking,
  type MarkingContext,
} from './marking';
import { detectCard } from './vision/detectCard';

const BACKGROUND_TIMEOUT_MS = 60_000;

type CardState = {
  frame: CapturedFrame;
  corners: Quad;
  isCardDetected: boolean;
  /** True while the corners are the default rectangle, neither moved nor accepted. */
  isDefaultRectangle: boolean;
};

export type CaptureStepState = { step: 'capture'; isCapturing: boolean; isFrameExpired: boolean };
export type CheckCardState = CardState & { step: 'check-card' };
export type MarkDiameterState = CardState & {
  step: 'mark-diameter';
  calibration: CardCalibration;
  marking: Marking | null;
};
export type CaptureState =
  CaptureStepState | CheckCardState | MarkDiameterState | { step: 'confirmed' };

/** The only owner of the frame. An action that does not apply to the current step does nothing. */
export type CaptureStore = StoreApi<CaptureState> & {
  /** Rejects when the camera fails. */
  takePhoto(session: CameraSession): Promise<void>;
  moveCorner(index: number, position: Point): void;
  acceptCorners(): void;
  returnToCheckCard(): void;
  markTarget(tap: Point): void;
  moveLineEnd(index: number, position: Point): void;
  overrideShape(shape: TargetShape): void;
  /** Releases the frame and returns the diameter in mm, or returns null without a valid line. */
  confirmDiameter(): number | null;
  /** Zeroes the frame, drops any capture in progress and returns to Capture. Idempotent. */
  releaseFrame(): void;
  setForeground(isForeground: boolean): void;
};

const INITIAL_STATE: CaptureStepState = {
  step: 'capture',
  isCapturing: false,
  isFrameExpired: false,
};

function createCheckCardState(frame: CapturedFrame): CheckCardState {
  const corners = detectCard(frame.image);
  return {
    step: 'check-card',
    frame,
    corners: corners ? orderClockwise(corners) : createCardGuide(frame.image),
    isCardDetected: corners !== null,
    isDefaultRectangle: corners === null,
  };
}

export function createCaptureStore(defaultShape: TargetShape): CaptureStore {
  const store = createStore<CaptureState>(() => INITIAL_STATE);
  const replaceState = (state: CaptureState): void => store.setState(state, true);
  let background: { startTimeMs: number; timeout: ReturnType<typeof setTimeout> } | null = null;

  function releaseFrame(nextState: CaptureState): void {
    const state = store.getState();
    replaceState(nextState);
    if ('frame' in state) destroyFrame(state.frame);
  }

  function expireFrame(): void {
    if ('frame' in store.getState()) releaseFrame({ ...INITIAL_STATE, isFrameExpired: true });
  }

  function updateMarking(
    update: (context: MarkingContext, marking: Marking | null) => Marking | null,
  ): void {
    const state = store.getState();
    if (state.step !== 'mark-diameter') return;
    const context = { image: state.frame.image, calibration: state.calibration, defaultShape };
    replaceState({ ...state, marking: update(context, state.marking) });
  }

  return {
    ...store,
    async takePhoto(session): Promise<void> {
      const state = store.getState();
      if (state.step !== 'capture' || state.isCapturing) return;
      // Any release replaces this object, so a changed identity means that the capture is stale.
      const pendingState = { ...INITIAL_STATE, isCapturing: true };
      replaceState(pendingState);
      let unownedFrame: CapturedFrame | null = null;
      try {
        unownedFrame = await session.captureFrame();
        if (store.getState() !== pendingState) return;
        replaceState(createCheckCardState(unownedFrame));
        unownedFrame = null;
      } finally {
        if (unownedFrame) destroyFrame(unownedFrame);
        if (store.getState() === pendingState) replaceState(INITIAL_STATE);
      }
    },
    moveCorner(movedIndex, position): void {
      const state = store.getState();
      if (state.step !== 'check-card') return;
      const corners = mapQuad(state.corners, (corner, index) =>
        index === movedIndex ? position : corner,
      );
      replaceState({ ...state, corners, isDefaultRectangle: false });
    },
    acceptCorners(): void {
      const state = store.getState();
      if (state.step !== 'check-card') return;
      const result = calibrateCard(state.corners, state.frame.image);
      if (!result.ok) return;
      const { calibration } = result;
      replaceState({
        ...state,
        step: 'mark-diameter',
        isDefaultRectangle: false,
        calibration,
        marking: null,
      });
    },
    returnToCheckCard(): void {
      const state = store.getState();
      if (state.step === 'mark-diameter') replaceState({ ...state, step: 'check-card' });
    },
    markTarget: (tap) => updateMarking((context) => createMarking(context, tap)),
    moveLineEnd: (index, position) =>
      updateMarking(
        (context, marking) => marking && moveMarkingEnd(context, marking, index, position),
      ),
    overrideShape: (shape) =>
      updateMarking((context, marking) => marking && overrideMarkingShape(context, marking, shape)),
    confirmDiameter(): number | null {
      const state = store.getState();
      if (state.step !== 'mark-diameter' || !state.marking) return null;
      const result = measureDiameter(state.calibration, state.marking.line, state.marking.shape);
      if (!result.ok) return null;
      releaseFrame({ step: 'confirmed' });
      return result.diameterMm;
    },
    releaseFrame: () => releaseFrame(INITIAL_STATE),
    setForeground(isForeground): void {
      if (!isForeground && !background) {
        // The camera stops in the background, so a capture in progress may never settle.
        if (store.getState().step === 'capture') releaseFrame(INITIAL_STATE);
        background = {
          startTimeMs: Date.now(),
          timeout: setTimeout(expireFrame, BACKGROUND_TIMEOUT_MS + 1),
        };
      } else if (isForeground && background) {
        // A phone suspends timers in the background. A negative duration means a changed clock.
        const durationMs = Date.now() - background.startTimeMs;
        if (durationMs > BACKGROUND_TIMEOUT_MS || durationMs < 0) expireFrame();
        clearTimeout(background.timeout);
        background = null;
      }
    },
  };
}
