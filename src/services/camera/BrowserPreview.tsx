import { useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import type { Size } from '../../utils/geometry';
import type { CameraFailure, CameraPreviewProps } from './camera';
import { createCanvasFrame } from './canvasFrame';

const FAILURES_BY_ERROR_NAME: Partial<Record<string, CameraFailure>> = {
  NotFoundError: 'missing',
  NotReadableError: 'busy',
  AbortError: 'busy',
};
/** Requested for both dimensions, because a 16:9 request makes the browser crop the sensor. */
const IDEAL_SIDE_PX = 2048;
const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
};

export async function openVideoStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: IDEAL_SIDE_PX, height: IDEAL_SIDE_PX },
  });
}

export function stopVideoStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function hasTorch(track: MediaStreamTrack): boolean {
  return (track.getCapabilities() as { torch?: boolean }).torch === true;
}

function getVideoSize(video: HTMLVideoElement): Size {
  return { width: video.videoWidth, height: video.videoHeight };
}

export function BrowserPreview({ isTorchOn, onReady, onFailure }: CameraPreviewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();

  useEffect(() => {
    const streamPromise = openVideoStream();
    streamPromise.then(
      (stream) => {
        if (!videoRef.current) return;
        const [videoTrack] = stream.getVideoTracks();
        videoTrack.addEventListener('ended', () => onFailure('start-failed'));
        setTrack(videoTrack);
        videoRef.current.srcObject = stream;
      },
      (error: Error) => onFailure(FAILURES_BY_ERROR_NAME[error.name] ?? 'start-failed'),
    );
    return () => void streamPromise.then(stopVideoStream, () => undefined);
  }, [onFailure]);

  useEffect(() => {
    if (!track || !hasTorch(track)) return;
    track
      .applyConstraints({ advanced: [{ torch: isTorchOn } as MediaTrackConstraintSet] })
      .catch(() => onFailure('start-failed'));
  }, [track, isTorchOn, onFailure]);

  function reportReady({ currentTarget: video }: { currentTarget: HTMLVideoElement }): void {
    if (video.readyState < video.HAVE_CURRENT_DATA) return;
    onReady({
      previewSize: getVideoSize(video),
      hasTorch: (video.srcObject as MediaStream).getVideoTracks().some(hasTorch),
      captureFrame: async () => createCanvasFrame(video, getVideoSize(video)),
    });
  }

  return (
    <video
      ref={videoRef}
      style={VIDEO_STYLE}
      aria-hidden
      autoPlay
      muted
      playsInline
      disablePictureInPicture
      onLoadedData={reportReady}
      onResize={reportReady}
    />
  );
}
