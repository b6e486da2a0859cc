import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCountdown } from '../../hooks/useCountdown';
import { useServices } from '../../hooks/useServices';
import type { CameraFailure, CameraSession } from '../../services/camera/camera';
import type { CaptureStepState, CaptureStore } from '../../services/captureStore';
import type { Size } from '../../utils/geometry';
import { CaptureTip } from '../capture/CaptureTip';
import { CardGuide } from '../capture/CardGuide';
import { ShutterBar, type Toggle } from '../capture/ShutterBar';
import { StageLayout } from '../capture/StageLayout';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Block } from '../common/Block';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { Tile } from '../common/Tile';
import { SPACING } from '../theme';

const TIMER_SECONDS = 3;

const FAILURE_MESSAGES: Record<CameraFailure, { title: string; detail: string }> = {
  missing: { title: 'No camera found', detail: 'Retry, or go back and enter a diameter instead.' },
  busy: {
    title: 'The camera is busy',
    detail: 'Close any other app that is using it, then retry.',
  },
  'start-failed': {
    title: "The camera isn't working",
    detail: 'Retry, or go back and enter a diameter instead.',
  },
  'capture-failed': { title: "Couldn't take the photo", detail: 'Nothing was kept. Please retry.' },
};

type CaptureStepProps = {
  title: string;
  store: CaptureStore;
  state: CaptureStepState;
  isPractice: boolean;
  timer: Toggle;
  torch: Toggle;
  onRetry(): void;
};

export function CaptureStep({
  title,
  store,
  state,
  isPractice,
  timer,
  torch,
  onRetry,
}: CaptureStepProps): ReactNode {
  const { camera, playHapticTick } = useServices();
  const [session, setSession] = useState<CameraSession | null>(null);
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const { remainingSeconds, setRemainingSeconds } = useCountdown(handleTick);
  const isReady = session !== null && !state.isCapturing;

  const handleFailure = useCallback((reason: CameraFailure) => {
    setSession(null);
    setFailure(reason);
  }, []);

  function handleTick(seconds: number): void {
    void playHapticTick();
    if (seconds === 0 && session)
      store.takePhoto(session).catch(() => handleFailure('capture-failed'));
  }

  function startCapture(): void {
    if (!isReady || remainingSeconds > 0) return;
    const seconds = timer.isOn ? TIMER_SECONDS : 0;
    setRemainingSeconds(seconds);
    handleTick(seconds);
  }

  function retryCamera(): void {
    onRetry();
    store.releaseFrame();
    setFailure(null);
  }

  if (failure) {
    return (
      <Screen title={title} footer={<Button label="Retry" tone="primary" onPress={retryCamera} />}>
        <Banner tone="danger" {...FAILURE_MESSAGES[failure]} />
      </Screen>
    );
  }

  const progressText = session ? 'Hold still…' : 'Starting the camera…';
  const renderPreview = (viewport: Size): ReactNode => (
    <>
      {/* The shutter is the accessible equivalent of this tile. */}
      <Tile
        tone="stage"
        role="none"
        accessible={false}
        tabIndex={-1}
        testID="preview"
        style={StyleSheet.absoluteFill}
        onPress={startCapture}
      >
        <camera.Preview isTorchOn={torch.isOn} onReady={setSession} onFailure={handleFailure} />
      </Tile>
      {session && <CardGuide previewSize={session.previewSize} viewport={viewport} />}
      {(!isReady || remainingSeconds > 0) && (
        <View style={styles.statusPosition}>
          <Block tone="stage" aria-live="polite" style={styles.status}>
            {isReady ? (
              <AppText variant="figure">{remainingSeconds}</AppText>
            ) : (
              <AppText variant="caption">{progressText}</AppText>
            )}
          </Block>
        </View>
      )}
    </>
  );

  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={
        <ShutterBar
          timer={timer}
          torch={session?.hasTorch ? torch : undefined}
          isEnabled={isReady}
          isCountingDown={remainingSeconds > 0}
          onPress={remainingSeconds > 0 ? () => setRemainingSeconds(0) : startCapture}
        />
      }
    >
      <StageLayout renderStage={renderPreview}>
        {state.isFrameExpired && (
          <Banner
            tone="caution"
            title="Your photo was cleared"
            detail="For your privacy, it is removed when you are away for over a minute."
          />
        )}
        <CaptureTip isPractice={isPractice} />
      </StageLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusPosition: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  status: { maxWidth: '100%', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
