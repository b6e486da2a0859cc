import { useDeferredValue, useMemo, type ReactNode } from 'react';
import type { CheckCardState } from '../../services/captureStore';
import { findRetakeReason, type RetakeReason } from '../../services/vision/photoQuality';
import type { CalibrationError, CalibrationResult } from '../../utils/cardCalibration';
import { Banner } from '../common/Banner';
import { Instruction } from './Instruction';

const CALIBRATION_HINTS: Record<CalibrationError, string> = {
  'not-convex': 'Drag each ring onto its own corner of the card.',
  'too-small': 'Drag the corners onto the card, or move closer and retake.',
  'wrong-ratio': 'Drag the corners onto the card, or hold the phone flatter and retake.',
};

const RETAKE_ADVICE: Record<RetakeReason, { title: string; detail: string }> = {
  'too-dark': {
    title: 'The photo is too dark.',
    detail: 'Turn on a light or the torch, and retake.',
  },
  'too-blurred': {
    title: 'The photo is too blurred.',
    detail: 'Hold still, a little further away, and retake.',
  },
  'too-tilted': {
    title: 'The card is too tilted.',
    detail: 'Hold the phone flat above it, and retake.',
  },
};

export function CardStatus({
  state,
  result,
}: {
  state: CheckCardState;
  result: CalibrationResult;
}): ReactNode {
  const { frame, isCardDetected, isDefaultRectangle } = state;
  // Deferred, so that a run of nudges does not wait for the pixels to be sampled again.
  const deferredResult = useDeferredValue(result);
  const reason = useMemo(
    () => (deferredResult.ok ? findRetakeReason(frame.image, deferredResult.calibration) : null),
    [frame, deferredResult],
  );

  if (!result.ok) {
    return (
      <Banner
        tone="danger"
        title="Corners don't form a card shape."
        detail={CALIBRATION_HINTS[result.reason]}
      />
    );
  }
  if (reason && !isDefaultRectangle) return <Banner tone="caution" {...RETAKE_ADVICE[reason]} />;
  if (isCardDetected)
    return (
      <Instruction text="The four lines should run along the card's edges. Drag a corner if one doesn't." />
    );

  // Blur and tilt are measured at the card's edges, so only darkness is known without them.
  const advice = reason === 'too-dark' ? RETAKE_ADVICE[reason] : undefined;
  return (
    <Banner
      tone="caution"
      title="Card not found — drag the corners onto the card."
      detail={advice && `${advice.title} ${advice.detail}`}
    />
  );
}
