import type { CapturedFrame } from '../src/services/camera/camera';
import { createCanvasFrame } from '../src/services/camera/canvasFrame';

export async function decodePhoto(buffer: ArrayBuffer): Promise<CapturedFrame> {
  const bitmap = await createImageBitmap(new Blob([buffer]), { imageOrientation: 'from-image' });
  try {
    return createCanvasFrame(bitmap, bitmap);
  } finally {
    bitmap.close();
  }
}
