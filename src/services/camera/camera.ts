import type { ComponentType } from 'react';
import type { RgbaImage } from '../../utils/frame';
import type { Size } from '../../utils/geometry';

export type CameraPermission = 'undetermined' | 'denied' | 'granted';
export type CameraFailure = 'missing' | 'busy' | 'start-failed' | 'capture-failed';

export type CapturedFrame = {
  image: RgbaImage;
  /** Draws the frame stretched over its parent view. */
  Picture: ComponentType;
  /** Frees the copy of the pixels that `Picture` displays. */
  disposePicture(): void;
};

/** A running camera. It is valid until its `Preview` unmounts. */
export type CameraSession = {
  previewSize: Size;
  hasTorch: boolean;
  captureFrame(): Promise<CapturedFrame>;
};

/** Both callbacks must keep their identity while the preview is mounted. */
export type CameraPreviewProps = {
  isTorchOn: boolean;
  onReady(session: CameraSession): void;
  onFailure(failure: CameraFailure): void;
};

export type Camera = {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Absent in a browser, which cannot open its own settings. */
  openSettings?(): Promise<void>;
  /** Runs the camera while mounted, and shows its whole field of view inside the parent view. */
  Preview: ComponentType<CameraPreviewProps>;
};

/** Gives 8 pixels per millimetre on a card that fills the guide. */
const MAX_FRAME_SIDE_PX = 1600;

export function limitFrameSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_FRAME_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function destroyFrame(frame: CapturedFrame): void {
  frame.image.data.fill(0);
  frame.disposePicture();
}
