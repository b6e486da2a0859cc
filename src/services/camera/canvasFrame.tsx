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

/** Runs `draw` on a temporary canvas, whose backing store is discarded by the final resize. */
function drawOffscreen<Result>(
  { width, height }: Size,
  draw: (context: OffscreenCanvasRenderingContext2D) => Result,
): Result {
  const canvas = new OffscreenCanvas(width, height);
  try {
    return draw(canvas.getContext('2d', { willReadFrequently: true, alpha: false })!);
  } finally {
    canvas.width = 0;
  }
}

/** Without a GPU, Chromium copies a visible 2D canvas on every frame, but not a bitmap renderer. */
function showBitmap(canvas: HTMLCanvasElement, bitmap: ImageBitmap | null): void {
  canvas.width = bitmap?.width ?? 0;
  canvas.height = bitmap?.height ?? 0;
  canvas.getContext('bitmaprenderer')!.transferFromImageBitmap(bitmap);
}

export function createCanvasFrame(source: CanvasImageSource, sourceSize: Size): CapturedFrame {
  const size = limitFrameSize(sourceSize);
  const imageData = drawOffscreen(size, (context) => {
    context.imageSmoothingQuality = 'high';
    context.drawImage(source, 0, 0, size.width, size.height);
    return context.getImageData(0, 0, size.width, size.height);
  });
  const mountedCanvases = new Set<HTMLCanvasElement>();

  function detachCanvas(canvas: HTMLCanvasElement): void {
    if (mountedCanvases.delete(canvas)) showBitmap(canvas, null);
  }

  function attachCanvas(canvas: HTMLCanvasElement): () => void {
    const bitmap = drawOffscreen(size, (context) => {
      context.putImageData(imageData, 0, 0);
      return context.canvas.transferToImageBitmap();
    });
    showBitmap(canvas, bitmap);
    mountedCanvases.add(canvas);
    return () => detachCanvas(canvas);
  }

  return {
    image: { ...size, data: imageData.data },
    Picture: () => <canvas ref={attachCanvas} style={CANVAS_STYLE} aria-hidden />,
    disposePicture: () => mountedCanvases.forEach(detachCanvas),
  };
}
