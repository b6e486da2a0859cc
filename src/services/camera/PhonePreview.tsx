import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
  type CameraPhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import { clampValue, type Size } from '../../utils/geometry';
import type { CameraPreviewProps, CapturedFrame } from './camera';
import { createNativeFrame } from './nativeFrame';

/** Lets a card fill the guide from beyond 20 cm, the closest focus of some main cameras. */
const CAMERA_ZOOM = 1.5;
/** A module constant, because usePhotoOutput recreates the output when its identity changes. */
const TARGET_RESOLUTION: Size = { width: 1440, height: 1920 };
/** useCameraDevice returns undefined both while it loads and when there is no camera. */
const DEVICE_DISCOVERY_TIMEOUT_MS = 2000;

async function captureFrame(output: CameraPhotoOutput, zoom: number): Promise<CapturedFrame> {
  const photo = await output.capturePhoto({ flashMode: 'off', enableShutterSound: false }, {});
  try {
    return await createNativeFrame(await photo.toImageAsync(), zoom);
  } finally {
    photo.dispose();
  }
}

export function PhonePreview({ isTorchOn, onReady, onFailure }: CameraPreviewProps): ReactNode {
  const device = useCameraDevice('back');
  const output = usePhotoOutput({ containerFormat: 'jpeg', targetResolution: TARGET_RESOLUTION });
  const cameraRef = useRef<CameraRef>(null);
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    if (device) return undefined;
    const timeout = setTimeout(() => onFailure('missing'), DEVICE_DISCOVERY_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [device, onFailure]);

  // CameraX rejects zoom and torch changes until the session runs, so both wait for onStarted.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (!isStarted || !device || !controller) return;
    const reportReady = (): void =>
      onReady({
        previewSize: TARGET_RESOLUTION,
        hasTorch: device.hasTorch,
        captureFrame: () => captureFrame(output, controller.zoom),
      });
    // A refused zoom is harmless, because each capture reads the zoom that is really applied.
    controller
      .setZoom(clampValue(CAMERA_ZOOM, controller.minZoom, controller.maxZoom))
      .then(reportReady, reportReady);
  }, [isStarted, device, output, onReady]);

  if (!device) return null;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive
      orientationSource="interface"
      resizeMode="contain"
      torchMode={isStarted && device.hasTorch ? torchMode : undefined}
      onStarted={() => setIsStarted(true)}
      onError={() => onFailure('start-failed')}
      onInterruptionStarted={() => onFailure('busy')}
    />
  );
}
