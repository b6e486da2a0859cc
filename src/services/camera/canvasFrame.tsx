import type { CSSProperties } from 'react';
import type { Size } from '../../utils/geometry';
import { limitFrameSize, type CapturedFrame } from './camera';

/** Without pointer events, the context menu does not offer to save the canvas as a file. */
const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
};

/** Resizing a canvas discards its backing store. */
function clearCanvas(canvas: Size): void {
  canvas.width = 0;
  canvas.height = 0;
}

function readPixels(source: CanvasImageSource, { width, height }: Size): ImageData {
  const canvas = new OffscreenCanvas(width, height);
  try {
    const context = canvas.getContext('2d', { willReadFrequently: true, alpha: false })!;
    context.imageSmoothingQuality = 'high';
    context.drawImage(source, 0, 0, width, height);
    return context.getImageData(0, 0, width, height);
  } finally {
    clearCanvas(canvas);
  }
}

export function createCanvasFrame(source: CanvasImageSource, sourceSize: Size): CapturedFrame {
  const imageData = readPixels(source, limitFrameSize(sourceSize));
  const { data, width, height } = imageData;
  const mountedCanvases = new Set<HTMLCanvasElement>();

  function attachCanvas(canvas: HTMLCanvasElement): () => void {
    Object.assign(canvas, { width, height })
      .getContext('2d', { alpha: false })!
      .putImageData(imageData, 0, 0);
    mountedCanvases.add(canvas);
    return () => {
      clearCanvas(canvas);
      mountedCanvases.delete(canvas);
    };
  }

  return {
    image: { data, width, height },
    Picture: () => <canvas ref={attachCanvas} style={CANVAS_STYLE} aria-hidden />,
    disposePicture: () => mountedCanvases.forEach(clearCanvas),
  };
}
